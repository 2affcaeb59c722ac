import type { Settings } from '../../services/store';

/** A key and its width, in sixths of the keypad. */
type KeySpec = [key: string, span: number];

const block = (rows: string[], span = 1): KeySpec[][] =>
  rows.map((row) => row.split(' ').map((key) => [key, span]));

const DIGITS = ['7 8 9', '4 5 6', '1 2 3'];
const SIXTEENTHS = block(['1/16 3/16 5/16', '7/16 9/16 11/16', '13/16 15/16 16ths']);
const EIGHTHS: KeySpec[][] = [
  ...block(['1/8 1/4 3/8', '1/2 5/8 3/4']),
  [
    ['7/8', 1],
    ['16ths', 2],
  ],
];

type Pad = 'eighths' | 'sixteenths' | 'decimal';

/** The keypad's five rows, with the digits on the side of the thumb. */
export function keyRows(pad: Pad, hand: Settings['hand']): KeySpec[][] {
  const fractions = { eighths: EIGHTHS, sixteenths: SIXTEENTHS, decimal: [[], [], []] }[pad];
  const decimal = pad === 'decimal';
  const far = [
    ...block(['clear minus plus'], decimal ? 1.5 : 1),
    ...fractions,
    ...block(['done'], decimal ? 2 : 3),
  ];
  const near = decimal
    ? [...block(['back'], 1.5), ...block(DIGITS, 2), ...block(['dot 0 next'], 4 / 3)]
    : block(['feet sep back', ...DIGITS, 'dot 0 next']);

  return near.map((thumbSide, row) => {
    const farSide = far[row] ?? [];
    if (hand === 'right') return [...farSide, ...thumbSide];
    const isDigitRow = row > 0 && row < 4;
    return [...(isDigitRow ? thumbSide : [...thumbSide].reverse()), ...farSide];
  });
}
