/** Builders for stored records, keyed as storage keys them. */

export const tab = (name, inputs, extras = {}) => ({
  [`tab:${name}`]: { tab: name, inputs, angleDeg: 45, ...extras },
});

export const pipe = (family, size, extras = {}) => ({ pipe: { family, size, ...extras } });

export const fittings = (count, each = (_i) => ({})) => ({
  fittings: {
    items: Array.from({ length: count }, (_, i) => ({
      id: i + 1,
      name: `Fitting ${i + 1}`,
      takeout: 1,
      joint: 'other',
      standsIn: [],
      ...each(i),
    })),
  },
});

export const cutList = (count, each = (_i) => ({})) => ({
  cutlist: {
    nextNumber: count + 1,
    stock: {},
    planned: [],
    pieces: Array.from({ length: count }, (_, i) => ({
      number: i + 1,
      name: '',
      length: 12 + ((i * 737) % 2112) / 16,
      pipe: { family: 'butt-weld', size: '2' },
      ends: 'LR 45 · 1/8″ gap, both ends',
      equation: '28-5/16 − 1-3/8 − 1-3/8 − 1/8 − 1/8 = 25-5/16″',
      copies: ['uncut'],
      ...each(i),
    })),
  },
});

/** Records as [key, text] pairs. Text is stored as it is, so that it can be corrupt. */
export const asStored = (records) =>
  Object.entries(records).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify({ version: 1, ...value }),
  ]);

/** A staircase of legs, as it is stored. */
export const spool = (count, extras = {}, inches = 30) => ({
  spool: {
    stamp: 'sample',
    name: '',
    corner: 0,
    pipe: { family: 'butt-weld', size: '2', rootGap: 1 / 8 },
    parts: [],
    legs: Array.from({ length: count }, (_, i) => ({
      id: i + 1,
      steps: [[['north', 'up', 'east'][i % 3], inches + (i % 7) * 6, 0]],
    })),
    ...extras,
  },
});
