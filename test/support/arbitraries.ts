import * as fc from 'fast-check';

export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);

/** Tape readings, from a sixteenth up to the limit, short ones as likely as long. */
export const tapeLength = fc
  .oneof(...[64, 2000, 192_000].map((max) => fc.integer({ min: 1, max })))
  .map((count) => count / 16);

export const angle = fc.oneof(
  fc.constantFrom(0.1, 22.5, 45, 90),
  fc.integer({ min: 1, max: 900 }).map((tenths) => tenths / 10),
);

export const INCHES = { lengths: 'inches', decimals: 2 };
export const FEET = { lengths: 'feet', decimals: 3 };
export const MM = { lengths: 'mm', decimals: 2 };
export const display = fc.constantFrom(INCHES, FEET, MM);
