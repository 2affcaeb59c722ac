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
