import { cutList, fittings, pipe, tab } from '../test/support/records';

const PIECES = [
  ['Pump suction', 25.3125],
  ['Riser', 138.4375],
  ['', 110.125],
  ['Drop to tank', 71.5],
  ['', 96.75],
  ['Bypass', 18.1875],
];

/** A morning's numbers. */
export const SAMPLES = {
  ...pipe('butt-weld', '2', { rootGap: 1 / 8 }),
  ...tab('rolling', { set: 12, roll: 16 }),
  ...tab('simple', { offset: 12, spread: 8 }),
  ...tab('grade', { run: 450, grade: 0.25, spacing: 48 }, { feet: ['run', 'spacing'] }),
  ...tab('cut', { travel: 42.5, takeoutA: 3, takeoutB: 3 }),
  ...tab('branch', {}, { branchSize: '1-1/2' }),
  ...fittings(1, () => ({ name: 'Sample valve', takeout: 3.5 })),
  ...cutList(PIECES.length, (i) => ({ name: PIECES[i][0], length: PIECES[i][1], equation: '' })),
};
