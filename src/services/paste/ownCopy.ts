import { answerOf, incomplete, invalid, MAX_GAP, MAX_INCHES, readLength } from '../calc';
import { pipeKey } from '../catalog';
import { MAX_DROPS, MAX_STICK_LENGTHS, NO_PIPE_TITLE, type Stock } from '../cutlist';
import { gather, pieceOf, visible } from './pieces';
import { readPipe } from './pipes';
import type { PasteSetting, Reading } from './types';

/** Longer than any line that the app writes for one piece. */
const MAX_LINE = 1500;

const HEADING = /^Cut list ?(.*): [\d,]+ pieces?, /;
const PLAN = /^(?:Pull \d|No sticks to pull|Stick \d+ \(|Too long: )/;
const PIECE =
  /^#(\d{1,9})(?: (\u2068[^\u2069]*\u2069|.*?))?: (\d[\d'’/-]*["”″]|\d+ mm)(?: [×x] (\d+))?(?: \((.*)\))?(?: \[(cut|\d+)(?: of \d+ cut)?\])?$/;

const matchPiece = (line: string) => (line.length > MAX_LINE ? null : PIECE.exec(line.trim()));

export const isOwnCopy = (lines: string[]) =>
  lines.some(
    (line) => HEADING.test(visible(line.slice(0, 200))) || matchPiece(line)?.[3]?.endsWith('″'),
  );

function readStock(line: string): Stock | undefined {
  const lengths = (what: string, most: number) =>
    (line.split(/^From | · /).find((part) => part.endsWith(` ${what}`)) ?? '')
      .slice(0, -what.length)
      .split(/ or | and /)
      .flatMap(
        (text) => answerOf(readLength(text, { bareUnit: 'inches', fine: true }))?.value ?? [],
      )
      .filter((inches) => inches <= most);
  const [stick, ...otherSticks] = lengths('sticks', MAX_INCHES).slice(0, MAX_STICK_LENGTHS);
  const [[kerf], [trim = 0]] = [lengths('kerf', MAX_GAP), lengths('trim', MAX_INCHES)];
  return stick && kerf !== undefined
    ? {
        stick,
        otherSticks,
        kerf,
        trim,
        drops: ['drops', 'left on started sticks']
          .flatMap((what) => lengths(what, MAX_INCHES))
          .slice(0, MAX_DROPS),
      }
    : undefined;
}

/** Reads what `listAsText` wrote. The plan's own lines are passed over, as it is made again. */
export function readOwnCopy(lines: string[], setting: PasteSetting): Reading {
  let { pipe } = setting;
  let name = '';
  const stock: Record<string, Stock> = {};
  const reading = gather(lines, String, (line) => {
    const [, number, title = '', length, count = 1, ends = '', done = 0] = matchPiece(line) ?? [];
    if (length) {
      const quantity = Number(count);
      const cut = done === 'cut' ? quantity : Number(done);
      return pieceOf(length, setting.bareUnit, {
        number: Number(number),
        name: visible(title),
        ends: visible(ends),
        pipe,
        quantity,
        cut,
      });
    }
    const text = visible(line);
    if (PLAN.test(text)) return incomplete;
    const [heading, named] = [HEADING.exec(text.slice(0, 200)), readPipe(text)];
    const from = text.startsWith('From ') && readStock(text);
    if (heading) name = heading[1] ?? '';
    else if (named || text === NO_PIPE_TITLE) pipe = named ?? setting.pipe;
    else if (from) stock[pipeKey(pipe)] = from;
    else return invalid('It is not a line of a copied list');
    return incomplete;
  });
  return { ...reading, name, stock };
}
