import Papa from 'papaparse';

import { incomplete, invalid, ok, parseLength, type Result } from '../calc';
import { MAX_MATERIAL, type Pipe } from '../catalog';
import type { NewPiece } from '../cutlist';
import { columnsNamedBy, type Columns } from './columns';
import { gather, isTotal, pieceOf, visible } from './pieces';
import { readPipe, readSchedule, readSize } from './pipes';
import type { PasteSetting, Reading, Readings } from './types';

type Row = string[];

/** More columns than these are not asked about. */
const MOST_COLUMNS = 6;

export function splitCells(lines: string[], delimiter: string): Row[] {
  const split = (line: string, quoteChar: string) =>
    Papa.parse<Row>(line, { delimiter, quoteChar, newline: '\n' });
  const quoted = split(lines.join('\n'), '"');
  // An inch mark is no quote. Where taking it for one breaks the text, there are none.
  const { data } = quoted.errors.length > 0 ? split(lines.join('\n'), '\0') : quoted;
  return data.map((row) =>
    row
      .map(visible)
      .map((cell) =>
        delimiter === ';' && /^[\d ]+,\d+\W*\w{0,2}$/.test(cell)
          ? cell.replace(/,(\d+)/, '.$10')
          : cell,
      ),
  );
}

const countIn = (cell: string) =>
  Number(/^[x×]? ?(\d+)(?:[.,]0{1,2}0?(?<!,000))? ?(?:[x×]|pcs?|ea)?$/i.exec(cell)?.[1] ?? NaN);

function pipeIn(row: Row, columns: Columns, current: Pipe | null): Result<Pipe | null> {
  const [words, wall, material] = [columns.pipe, columns.schedule, columns.material].map(
    (at) => row[at ?? -1],
  );
  const size = words && (readSize(words) ?? readSize(`DN${words}`));
  const sized = size
    ? ({ family: 'butt-weld', ...current, size, od: undefined } as const)
    : undefined;
  const pipe = words ? (readPipe(words) ?? sized) : current;
  const schedule = wall ? readSchedule(wall) : undefined;
  if (pipe === undefined) return invalid(`“${words}” is not a pipe size`);
  if (wall && !schedule) return invalid(`“${wall}” is not a schedule`);
  if (material && material.length > MAX_MATERIAL)
    return invalid(`A material has at most ${MAX_MATERIAL} characters`);
  return ok(pipe && { ...pipe, ...(schedule && { schedule }), ...(material && { material }) });
}

function readRow(row: Row, columns: Columns, setting: PasteSetting): Result<NewPiece> {
  if (row.some(isTotal)) return invalid('It is a total, and not a piece');
  const [length = '', feet, count, name = ''] = [
    columns.length,
    columns.feet,
    columns.quantity,
    columns.name,
  ].map((at) => row[at ?? -1]);
  const pipe = pipeIn(row, columns, setting.pipe);
  if (pipe.status !== 'ok') return pipe;
  const withUnit =
    columns.unit && /^[\d\s.,/¼-¾⅛-⅞-]+$/.test(length) ? `${length} ${columns.unit}` : length;
  return pieceOf(feet ? `${feet}' ${length}` : withUnit, setting.bareUnit, {
    name,
    pipe: pipe.value,
    quantity: count ? countIn(count) : 1,
  });
}

const textOf = (row: Row) => row.filter(Boolean).join(' · ');

/** Cells under a row of headings, or null where no row is one. */
export function readHeaded(rows: Row[], setting: PasteSetting): Reading | null {
  if (!rows.slice(0, 30).some(columnsNamedBy)) return null;
  let columns: (Columns & { count: number }) | null = null;
  return gather(rows, textOf, (row) => {
    const named = columnsNamedBy(row);
    if (named) columns = { ...named, count: row.length };
    if (named || row.every((cell) => /^[-=:]*$|^sep=/.test(cell))) return incomplete;
    if (!columns) return invalid('It is above the headings');
    return row.slice(columns.count).some(Boolean)
      ? invalid('It has more cells than there are headings')
      : readRow(row, columns, setting);
  });
}

/** Cells with no headings. What a column holds is told from its cells, or else asked. */
export function readBare(rows: Row[], setting: PasteSetting): Readings {
  const cellsAt = (at: number) => rows.flatMap((row) => row[at] || []);
  const mostly = (test: (cell: string, i: number) => boolean) => (at: number) =>
    cellsAt(at).filter(test).length > cellsAt(at).length / 2;
  const all = Array.from({ length: MOST_COLUMNS }, (_, at) => at);
  const numbers = all.filter(
    mostly((cell) => parseLength(cell).status === 'ok' || countIn(cell) > 0),
  );
  const counts = numbers.filter((at) =>
    cellsAt(at).every((cell) => countIn(cell) >= 0 || !/\d/.test(cell)),
  );
  const measured = numbers.filter((at) => !counts.includes(at));
  const name = all.find((at) => !numbers.includes(at) && cellsAt(at).length > 0);
  const isNumbering = (at: number) =>
    cellsAt(at).length > 1 && cellsAt(at).every((cell, i) => countIn(cell) === i + 1);

  const shown = (at: number) => `column ${at + 1} (${cellsAt(at).slice(0, 2).join(', ')})`;
  const readings: Reading[] = (measured.length > 0 ? measured : numbers).flatMap((length) => {
    const others = counts.filter((at) => at !== length);
    const quantities =
      others.length === 0 || others.every(isNumbering) ? [...others, undefined] : others;
    return quantities.map((quantity) => ({
      ...gather(rows, textOf, (row) => readRow(row, { length, quantity, name }, setting)),
      choice: `Length in ${shown(length)}, ${quantity === undefined ? 'one of each' : `quantity in column ${quantity + 1}`}`,
    }));
  });
  const isOneRow = rows.filter(textOf).length === 1;
  if (name === undefined && numbers.length > 1 && (readings.length > 1 || isOneRow)) {
    const everyCell = (row: Row) => {
      const pieces = row
        .filter(Boolean)
        .map((cell) => pieceOf(cell, setting.bareUnit, { pipe: setting.pipe }));
      return (
        pieces.find(({ status }) => status !== 'ok') ??
        ok(pieces.flatMap((piece) => (piece.status === 'ok' ? piece.value : [])))
      );
    };
    readings.push({ ...gather(rows, textOf, everyCell), choice: 'Every number is a length' });
  }
  return { question: readings.length > 1 ? 'Which column is the length?' : undefined, readings };
}
