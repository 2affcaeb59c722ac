import { normalize } from './notation';
import { andThen, incomplete, invalid, ok, type Result } from './result';
import { HAIR, MAX_INCHES, MM_PER_INCH, type Display, type Measure } from './units';

export const MAX_TEXT = 64;

/** The unit of a number written without one. */
export type BareUnit = 'inches' | 'mm';

export const bareUnitOf = ({ lengths }: Display): BareUnit => (lengths === 'mm' ? 'mm' : 'inches');

/** What a field makes of the text that it is given. */
export interface ReadingRules {
  bareUnit: BareUnit;
  /** A gap, kerf or wall: it takes 32nds, and is never in feet. */
  fine?: boolean;
  /** From the keys, where a point is always a decimal point. */
  keyed?: boolean;
}

export const notALength = (hint?: string) => invalid('Not a valid length', hint);

/** Why text is more than one value, if it is. */
export function tooMuchText(text: string): string | undefined {
  if (text.length > MAX_TEXT) return `It is over ${MAX_TEXT} characters`;
  const several = /[\t-\r\u2028\u2029]/.test(text.trim());
  return several ? 'That is several cells or lines. Copy just one' : undefined;
}

const DECIMAL = /^(?:\d+\.?\d*|\.\d+)$/;
const MIXED = /^(?:(\d+)[-. ])?(\d+)\/(\d+)$/;
const METRIC = /^(\d{1,3}(?: \d{3})+(?:\.\d*)?|[\d.]+) ?(?:(mm|cm|m)|-)?$/;
const MM_PER = { mm: 1, cm: 10, m: 1000 };

function hintFor(text: string, { bareUnit, fine }: ReadingRules): string | undefined {
  if (/^[-−] ?\d/.test(text)) return 'A length cannot be negative';
  if (/[\d"m](?: -|- |−)/.test(text))
    return 'That dash could be a minus. Write one length, as in 30-1/4';
  if (/[+×÷*=]/.test(text)) return 'Give one length, and not a sum';
  if (text.includes(',')) return 'A comma can mean thousands or decimals: leave it out';
  const pair = /^(\d+)[- ](\d+)(?:$|[ -])/.exec(text);
  if (!pair) return undefined;
  const mayBeFeet = bareUnit === 'inches' && !fine && Number(pair[2]) < 12;
  return mayBeFeet ? `For feet, type ${pair[1]}' ${pair[2]}` : 'That is two numbers. Give one';
}

/** A decimal, a fraction, or a whole number and a fraction. */
function readNumber(text: string, rules: ReadingRules): Result<number> {
  if (DECIMAL.test(text)) return ok(Number(text));
  if (/^\d+-$/.test(text)) return ok(parseInt(text, 10));

  const mixed = MIXED.exec(text);
  if (!mixed) return notALength(hintFor(text, rules));
  const top = Number(mixed[2]);
  const bottom = Number(mixed[3]);
  if (![2, 4, 8, 16].includes(bottom) && !(rules.fine && bottom === 32)) {
    return notALength(
      `Use halves, quarters, eighths${rules.fine ? ', sixteenths or 32nds' : ' or sixteenths'}`,
    );
  }
  if (top >= bottom) return notALength('Put a space between the inches and the fraction');
  return ok(Number(mixed[1] ?? 0) + top / bottom);
}

function readFeetAndInches(text: string, rules: ReadingRules): Result<Measure> {
  const readInches = (part: string) => readNumber(part.replace(/ ?"$/, ''), rules);
  const mark = text.indexOf("'");
  if (mark < 0) return andThen(readInches(text), (value) => ok({ value, feet: false }));
  if (/'\.\d/.test(text)) return notALength('That point could be a decimal or a gap: leave it out');
  if (/'−|'.*\d.*'/.test(text)) return notALength('Give one length, and not a sum');

  const rest = text.slice(mark + 1).replace(/^,? ?-? ?/, '');
  return andThen(readNumber(text.slice(0, mark).trim(), rules), (feet) => {
    if (rest && !Number.isInteger(feet)) return notALength('Use whole feet before inches');
    return andThen(rest ? readInches(rest) : ok(0), (inches) =>
      inches < 12
        ? ok({ value: feet * 12 + inches, feet: true })
        : notALength('Inches after the foot mark must be under 12'),
    );
  });
}

function readForm(text: string, rules: ReadingRules): Result<Measure> {
  const [, digits, unit = rules.bareUnit] = METRIC.exec(text) ?? [];
  if (!digits || unit === 'inches') return readFeetAndInches(text, rules);
  if (unit === 'mm' && !rules.keyed && /^[1-9]\d{0,2}\.\d{3}$/.test(digits))
    return notALength('That point can mean thousands or decimals: leave it out');
  const mmPerUnit = MM_PER[unit as keyof typeof MM_PER];
  return andThen(readNumber(digits.replace(/ /g, ''), rules), (count) =>
    ok({ value: (count * mmPerUnit) / MM_PER_INCH, feet: false }),
  );
}

/** One length of any size. Of several forms of it, as in `28-5/16″ · 28.28″`, the first counts. */
export function readLength(text: string, rules: ReadingRules): Result<Measure> {
  const excess = tooMuchText(text);
  if (excess) return notALength(excess);
  const clean = normalize(text);
  if (!clean) return incomplete;

  const [first = incomplete, ...others] = clean
    .split('·')
    .map((form) => readForm(form.trim(), rules));
  return andThen(first, (measure) => {
    const agrees = (other: Result<Measure>) =>
      other.status === 'ok' && Math.abs(other.value.value - measure.value) < 1 / 16;
    return others.every(agrees) ? ok(measure) : notALength('Give one length');
  });
}

export const withinLengthLimit = (measure: Measure, bareUnit: BareUnit): Result<Measure> =>
  measure.value <= MAX_INCHES + HAIR
    ? ok({ ...measure, value: Math.min(measure.value, MAX_INCHES) })
    : invalid(`Length must be at most ${bareUnit === 'mm' ? '304,800 mm' : '12,000″'}`);

/** Reads a length as people write it (`2'-3 3/16"`, `2 ft 3 in`, `47½`, `806.2 mm`) into inches. */
export const parseLength = (text: string, bareUnit: BareUnit = 'inches') =>
  andThen(readLength(text, { bareUnit }), (measure) => withinLengthLimit(measure, bareUnit));

/** Reads a number that has no unit: `2.5`, `1-1/2`, `¼`. */
export function parseNumber(text: string): Result<number> {
  const clean = normalize(text);
  return clean ? readNumber(clean, { bareUnit: 'inches' }) : incomplete;
}
