import { cutList, fittings, pipe, spool, tab } from '../test/support/records';

const PIECES = [
  ['Pump suction', 25.3125],
  ['Riser', 138.4375],
  ['', 110.125],
  ['Drop to tank', 71.5],
  ['', 96.75],
  ['Bypass', 18.1875],
];

const SPOOL_PARTS = [
  { kind: 'fitting', code: 'WN150' },
  { kind: 'valve', valve: 'gate', rating: 150 },
];
const SPOOL_LEGS = [
  { id: 1, steps: [['north', 42, 1]], start: [0] },
  { id: 2, steps: [['up', 38.25, 1]] },
  { id: 3, steps: [['east', 30, 1]] },
  { id: 4, steps: [['north', 48, 1]], end: [0, 1] },
];

/** A morning's numbers. */
export const SAMPLES = {
  ...pipe('butt-weld', '2', { rootGap: 1 / 8 }),
  ...tab('rolling', { set: 12, roll: 16 }),
  ...tab('simple', { offset: 12 }),
  ...tab('rack', { offset: 18, spread: 10 }, { sizes: ['4', '6'] }),
  ...tab('jump', { height: 12, width: 16, clearance: 1 }),
  ...spool(0, { name: 'Pump suction', parts: SPOOL_PARTS, legs: SPOOL_LEGS }),
  ...tab('grade', { run: 450, grade: 0.25, spacing: 48 }, { feet: ['run', 'spacing'] }),
  ...tab('cut', { travel: 42.5, takeoutA: 3, takeoutB: 3 }),
  ...tab('branch', {}, { branchSize: '1-1/2' }),
  ...fittings(1, () => ({ name: 'Sample valve', takeout: 3.5 })),
  ...cutList(PIECES.length, (i) => ({ name: PIECES[i][0], length: PIECES[i][1], equation: '' })),
};
