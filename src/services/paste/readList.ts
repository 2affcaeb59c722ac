import { andThen, countOf, invalid, ok, type Result } from '../calc';
import { MAX_PIECES } from '../cutlist';
import { readBare, readHeaded, splitCells } from './cells';
import { isOwnCopy, readOwnCopy } from './ownCopy';
import { linesOf } from './pieces';
import { readTyped } from './typed';
import type { PasteSetting, Readings } from './types';

const MAX_BYTES = 500_000;

/** The lines of pasted text, unless there are too many to be meant. */
export function pastedLines(text: string, most: number, what: string): Result<string[]> {
  if (text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES)
    return invalid('That text is over 500 kB', 'Copy a part of it');
  const lines = linesOf(text.trimEnd());
  // A copied plan has a line for each stick, and some for each pipe, besides its pieces.
  if (lines.filter((line) => /\d/.test(line)).length > 3 * most)
    return invalid(`That is more than ${countOf(most, what)}`, 'Copy a part of it');
  return text.trim() ? ok(lines) : invalid('Nothing to paste', 'Copy a list first');
}

function readAnyList(lines: string[], setting: PasteSetting): Readings {
  if (isOwnCopy(lines)) return { readings: [readOwnCopy(lines, setting)] };
  const having = (mark: string) =>
    lines.filter((line) => line.trim().slice(0, -1).includes(mark)).length;
  const delimiters = ['\t', ';', '|', ','].filter(having);
  for (const delimiter of [...delimiters, '\t']) {
    const headed = readHeaded(splitCells(lines, delimiter), setting);
    if (headed) return { readings: [headed] };
  }

  const typed = readTyped(lines, setting);
  const delimiter = delimiters.find(
    (mark) => having(mark) > lines.filter((line) => /\d/.test(line)).length / 2,
  );
  const cells = delimiter ? readBare(splitCells(lines, delimiter), setting) : null;
  const most = (found: Readings | null) =>
    Math.min(...(found?.readings.map(({ unread }) => unread.length) ?? []));
  if (!cells || most(typed) < most(cells)) return typed;
  if (most(cells) < most(typed) || delimiter !== ',' || !lines.some((line) => /\d,\d/.test(line)))
    return cells;
  // `2,36` is two pieces of 36, or one of 2.36.
  const decimals = typed.readings
    .slice(0, 1)
    .map((reading) => ({ ...reading, choice: 'The commas are decimal marks' }));
  return { question: 'Which column is the length?', readings: [...cells.readings, ...decimals] };
}

/** Reads the app's own Copy, spreadsheet cells, or a list as people type one. */
export const readList = (text: string, setting: PasteSetting): Result<Readings> =>
  andThen(pastedLines(text, MAX_PIECES, 'piece'), (lines) => ok(readAnyList(lines, setting)));
