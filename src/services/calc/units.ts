export const MM_PER_INCH = 25.4;
export const MAX_INCHES = 12_000;

/** How the user wants lengths written. Every stored and computed length is in inches. */
export interface Display {
  lengths: 'inches' | 'feet' | 'mm';
  decimals: 2 | 3;
}

/** A typed value, and whether it was typed in feet. */
export interface Measure {
  value: number;
  feet: boolean;
}

/** Far above floating-point error, and far below anything a tape can read. */
export const HAIR = 1e-7;

/** Halves go up, even where floating point lands a hair under: 1.005 × 100 gives 101. */
export const roundHalfUp = (value: number) => Math.floor(value + 0.5 + HAIR);

export const roundTo = (value: number, places: number) =>
  roundHalfUp(value * 10 ** places) / 10 ** places;

export const isWhole = (value: number) => Math.abs(value - Math.round(value)) < HAIR;

export const toSixteenths = (inches: number) => roundHalfUp(inches * 16);

/** The length that the user reads on a card: whole sixteenths or whole millimeters, in inches. */
export const roundAsShown = (inches: number, { lengths }: Pick<Display, 'lengths'>) =>
  lengths === 'mm' ? roundHalfUp(inches * MM_PER_INCH) / MM_PER_INCH : toSixteenths(inches) / 16;

export function roundUpAsShown(inches: number, { lengths }: Display) {
  const steps = lengths === 'mm' ? MM_PER_INCH : 16;
  return Math.ceil(inches * steps - HAIR) / steps;
}

export const radians = (angleDeg: number) => (angleDeg * Math.PI) / 180;

export const degrees = (angleRad: number) => (angleRad * 180) / Math.PI;
