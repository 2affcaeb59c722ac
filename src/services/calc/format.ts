import { isWhole, MM_PER_INCH, roundHalfUp, roundTo, toSixteenths, type Display } from './units';

/** A value as a card writes it. A tap copies `main` and a long press `decimal`. */
export interface Shown {
  main: string;
  decimal: string;
  other?: string;
}

export const fixed = (value: number, places: number) => roundTo(value, places).toFixed(places);

/** At most `places` decimals, without trailing zeros. */
export const trimmed = (value: number, places: number) => String(roundTo(value, places));

/** `count` parts of an inch as a reduced mixed number: 435 sixteenths is `27-3/16`. */
export function mixedNumber(count: number, parts: 16 | 32 = 16): string {
  const whole = Math.floor(count / parts);
  const top = count % parts;
  if (top === 0) return String(whole);
  const divisor = top & -top;
  const fraction = `${top / divisor}/${parts / divisor}`;
  return whole === 0 ? fraction : `${whole}-${fraction}`;
}

export const formatInches = (inches: number) => `${mixedNumber(toSixteenths(inches))}″`;

/** `2'-3-3/16″`. A zero inch is kept (`3'-0-1/2″`), and there are no feet under 12″. */
export function formatFeet(inches: number): string {
  const sixteenths = toSixteenths(inches);
  const feet = Math.floor(sixteenths / 192);
  if (feet === 0) return formatInches(inches);
  const rest = sixteenths % 192;
  return `${feet}'-${rest > 0 && rest < 16 ? '0-' : ''}${mixedNumber(rest)}″`;
}

export const formatDecimal = (inches: number, places: number) => `${fixed(inches, places)}″`;

/** A length in the form that the user reads first. */
export function formatLength(inches: number, { lengths }: Pick<Display, 'lengths'>): string {
  if (lengths === 'mm') return `${roundHalfUp(inches * MM_PER_INCH)} mm`;
  return lengths === 'feet' ? formatFeet(inches) : formatInches(inches);
}

/** A length that never reads in feet: a mark on a pipe, or the answer to an equation. */
export const formatShort = (inches: number, display: Display) =>
  display.lengths === 'mm' ? formatLength(inches, display) : formatInches(inches);

/** A gap, kerf or wall, which a sixteenth is too coarse for: `3/32″`, `0.154″`, `2.4 mm`. */
export function formatFine(inches: number, { lengths }: Pick<Display, 'lengths'>): string {
  if (lengths === 'mm') return `${trimmed(inches * MM_PER_INCH, 1)} mm`;
  return `${isWhole(inches * 32) ? mixedNumber(Math.round(inches * 32), 32) : trimmed(inches, 3)}″`;
}

export function showLength(inches: number, display: Display): Shown {
  const main = formatLength(inches, display);
  const other = display.lengths === 'inches' ? formatFeet(inches) : formatInches(inches);
  const decimal =
    display.lengths === 'mm'
      ? `${fixed(inches * MM_PER_INCH, 1)} mm`
      : formatDecimal(inches, display.decimals);
  return { main, decimal, other: other === main ? undefined : other };
}

export const withCommas = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** `1 piece`, `2,000 pieces`. */
export const countOf = (count: number, noun: string) =>
  `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Runs and sticks are long, so they read in feet unless the user works in millimeters. */
export const formatRun = (run: number, display: Display) =>
  formatLength(run, display.lengths === 'mm' ? display : { lengths: 'feet' });
