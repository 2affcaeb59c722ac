import {
  countOf,
  formatFine,
  formatLength,
  formatRun,
  MM_PER_INCH,
  roundAsShown,
  trimmed,
  withCommas,
  type Display,
} from '../calc';
import { isolated, pipeName, type Pipe } from '../catalog';
import { unplacedOf, type PipeGroup } from './groups';
import { asSawn, isStarted, leftOf, wholeDrops, WORTH_KEEPING } from './sticks';
import { countPieces, countUncut, type Piece, type Stick } from './types';

export const NO_PIPE_TITLE = 'No pipe chosen';

export const pipeTitle = (pipe: Pipe | null, display: Display) =>
  pipe ? pipeName(pipe, display) : NO_PIPE_TITLE;

export const pieceTitle = ({ number, name }: Pick<Piece, 'number' | 'name'>) =>
  `#${number}${name && ` ${isolated(name)}`}`;

/** `25-5/16″ × 3`. */
export const pieceAmount = (
  { length, quantity }: Pick<Piece, 'length' | 'quantity'>,
  display: Display,
) => `${formatLength(length, display)}${quantity > 1 ? ` × ${quantity}` : ''}`;

/** `cut`, `2 of 3 cut`, or nothing. */
export const pieceProgress = ({ cut, quantity }: Pick<Piece, 'cut' | 'quantity'>) =>
  cut === 0 ? '' : cut === quantity ? 'cut' : `${cut} of ${quantity} cut`;

export const listSummary = (pieces: Piece[]) =>
  `${countOf(countPieces(pieces), 'piece')}, ${withCommas(countUncut(pieces))} to cut`;

export const stickLength = (stick: number, display: Display) =>
  display.lengths === 'mm'
    ? `${trimmed((stick * MM_PER_INCH) / 1000, 3)} m`
    : formatRun(stick, display).replace("'-0″", "'");

/** `20' or 10' sticks · 1/8″ kerf · 2 drops`, or `inFull` with each drop's length. */
export function stockName(
  { stock, sticks }: Pick<PipeGroup, 'stock' | 'sticks'>,
  display: Display,
  inFull = false,
) {
  const drops = wholeDrops(stock, sticks);
  const left = sticks
    .filter((stick) => isStarted(stick) && !stick.spent)
    .map((stick) => leftOf(asSawn(stick)))
    .filter((inches) => inches >= 1);
  return [
    `${[stock.stick, ...stock.otherSticks].map((stick) => stickLength(stick, display)).join(' or ')} sticks`,
    `${formatFine(stock.kerf, display)} kerf`,
    stock.trim > 0 && `${formatFine(stock.trim, display)} trim`,
    drops.length > 0 &&
      (inFull
        ? `${drops.map((drop) => formatLength(drop, display)).join(' and ')} drops`
        : countOf(drops.length, 'drop')),
    inFull &&
      left.length > 0 &&
      `${left.map((inches) => formatLength(inches, display)).join(' and ')} left on started sticks`,
  ]
    .filter(Boolean)
    .join(' · ');
}

const stillToPull = ({ sticks }: PipeGroup) =>
  sticks.filter((stick) => !stick.drop && !isStarted(stick));

export function planHeadline(group: PipeGroup): string {
  const count = stillToPull(group).length;
  if (count === 0) return 'No sticks to pull';
  const proof = group.stock.otherSticks.length > 0 ? ', least pipe possible' : ', fewest possible';
  return `Pull ${countOf(count, 'stick')}${unplacedOf(group).length > 0 ? ' for the pieces that fit' : ''}${group.least ? proof : ''}`;
}

/** Where sticks come in several lengths, how many of each: `2 of 21', 1 of 10'`. */
export function pullByLength(group: PipeGroup, display: Display): string {
  const lengths =
    group.stock.otherSticks.length > 0 ? stillToPull(group).map(({ length }) => length) : [];
  return [...new Set(lengths)]
    .map(
      (length) =>
        `${lengths.filter((each) => each === length).length} of ${stickLength(length, display)}`,
    )
    .join(', ');
}

export const stickTitle = ({ number }: Stick) => `Stick ${number}`;

export const stickSource = (stick: Stick, display: Display) =>
  `${stick.drop ? `${formatLength(stick.length, display)} drop` : stickLength(stick.length, display)}${isStarted(stick) ? ', started' : ''}`;

export function leftoverName(stick: Stick, display: Display) {
  const left = stick.spent ? 0 : leftOf(stick);
  if (roundAsShown(left, display) === 0) return 'nothing left';
  return `${formatLength(left, display)} left, ${left >= WORTH_KEEPING ? 'keep it' : 'scrap'}`;
}

export const tooLongName = (piece: Piece, display: Display) =>
  `${pieceTitle(piece)}, ${pieceAmount(piece, display)}, is longer than the stick`;
