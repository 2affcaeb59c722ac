import type { Settings } from '../records';
import type { KeypadPage } from '../store';

export const KEY_ROWS = 5;

/** Where a key lies: its row, and its left edge and width as shares of the keypad's width. */
export interface KeyPlace {
  row: number;
  left: number;
  width: number;
}

export type KeyLayout = Map<string, KeyPlace>;

export interface PadKind {
  fractions: boolean;
  /** A gap or a kerf, which takes 32nds. */
  fine: boolean;
  page: KeypadPage;
  hand: Settings['hand'];
}

/** Each row is the keys far from the thumb, then those near it. `done*2` is twice as wide. */
type Rows = [far: string, near: string][];

function swapBlock({ page, fine }: PadKind): [string, string, string] {
  if (page === 'main') return ['1/8 1/4 3/8', '1/2 5/8 3/4', '7/8 16ths more'];
  if (page === 'sixteenths') return ['1/16 3/16 5/16', '7/16 9/16 11/16', '13/16 16ths 15/16'];
  if (fine) return ['divide multiply half-od', '1/32 3/32 5/32', 'paste*2 more'];
  return ['divide*1.5 multiply*1.5', 'half-od*3', 'paste*2 more'];
}

function fractionRows(kind: PadKind): Rows {
  const [top, middle, bottom] = swapBlock(kind);
  return [
    ['clear minus plus', 'feet sep back'],
    [top, '7 8 9'],
    [middle, '4 5 6'],
    [bottom, '1 2 3'],
    [kind.hand === 'right' ? 'done subtract add' : 'subtract add done', 'dot 0 next'],
  ];
}

const decimalRows = ({ page }: PadKind): Rows => [
  [page === 'more' ? 'divide*.75 multiply*.75 half-od*.75 paste*.75' : 'clear minus plus', 'back'],
  ['more', '7 8 9'],
  ['add', '4 5 6'],
  ['subtract', '1 2 3'],
  ['done', 'dot 0 next'],
];

/** The keys that show, with the digits on the side of the thumb. */
export function keyLayout(kind: PadKind): KeyLayout {
  const layout: KeyLayout = new Map();
  (kind.fractions ? fractionRows(kind) : decimalRows(kind)).forEach((sides, row) => {
    const [far = [], near = []] = sides.map((side) => side.split(' '));
    const isDigitRow = row > 0 && row < KEY_ROWS - 1;
    const order =
      kind.hand === 'right' ? [...far, ...near] : [...(isDigitRow ? near : near.reverse()), ...far];
    let left = 0;
    for (const key of order) {
      const [name = key, span = 1] = key.split('*');
      const width = Number(span) / (kind.fractions ? 6 : 4);
      layout.set(name, { row, left, width });
      left += width;
    }
  });
  return layout;
}

/** Every key of every page, in the order that a screen reader meets them. */
export const ALL_KEYS = [
  ...new Set(
    (['main', 'sixteenths', 'more'] as const)
      .flatMap((page) => [...keyLayout({ page, fractions: true, fine: true, hand: 'right' })])
      .sort(([, a], [, b]) => a.row - b.row || a.left - b.left)
      .map(([name]) => name),
  ),
];

/** The key at a point, given as shares of the keypad's width and height. */
export function keyAt(layout: KeyLayout, across: number, down: number): string | undefined {
  for (const [name, { row, left, width }] of layout)
    if (Math.floor(down * KEY_ROWS) === row && across >= left && across < left + width) return name;
  return undefined;
}

/** Whether a key's tap puts other keys under the thumb. */
const swaps = (key: string) =>
  /^(?:16ths|more|divide|multiply|half-od|paste)$|\/(?:16|32)$/.test(key);

/** Keys repeat at any speed, except where the first of two put the second there. A second Next would go round to a field just filled. */
export function keyMayFollow(key: string, previous: string): boolean {
  if (!ALL_KEYS.includes(previous) || (key === 'next' && previous === key)) return false;
  return !swaps(previous) || /^\d$/.test(key) || (previous === '16ths' && key.endsWith('/16'));
}
