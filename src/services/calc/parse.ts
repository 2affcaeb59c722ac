import { andThen, incomplete, invalid, ok, type Result } from './result';
import { HAIR, MAX_INCHES, MM_PER_INCH, type Measure } from './units';

export const MAX_TEXT = 64;

/** The unit of a number written without one. */
type BareUnit = 'inches' | 'mm';

const notALength = (hint?: string) => invalid('Not a valid length', hint);

const DECIMAL = /^(?:\d+\.?\d*|\.\d+)$/;
const MIXED = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/;
const METRIC = /^(\d{1,3}(?: \d{3})+(?:\.\d*)?|[\d.]+) ?(?:(mm|cm|m)\.?|-)?$/;
const MM_PER = { mm: 1, cm: 10, m: 1000 };

/** Brings the many ways of writing feet, inches, dashes and fractions down to one each. */
function normalize(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(/\s*[/⁄∕]\s*/g, '/')
    .replace(/(\d),(\d{1,2})(?![\d/])/g, '$1.$2')
    .replace(/millimet(?:er|re)s?/g, 'mm')
    .replace(/centimet(?:er|re)s?/g, 'cm')
    .replace(/met(?:er|re)s?/g, 'm')
    .replace(/(?:feet|foot|ft)(?:\.(?!\d))?,?/g, "'")
    .replace(/(?:inches|inch|in)\.?/g, '"')
    .replace(/\s+(?:and\s+)?/g, ' ')
    .trim();
}

/** A decimal, a fraction, or a whole number and a fraction. */
function readNumber(text: string): Result<number> {
  if (DECIMAL.test(text)) return ok(Number(text));
  if (/^\d+ ?-$/.test(text)) return ok(parseInt(text, 10));

  const mixed = MIXED.exec(text);
  if (!mixed) {
    const feetAndInches = /^(\d+)(?: ?- ?| )(\d+)(?:$|[ -])/.exec(text);
    if (feetAndInches) return notALength(`For feet, type ${feetAndInches[1]}' ${feetAndInches[2]}`);
    if (text.includes(','))
      return notALength('A comma can mean thousands or decimals: leave it out');
    if (/^-\d/.test(text)) return notALength('A length cannot be negative');
    return notALength();
  }
  const top = Number(mixed[2]);
  const bottom = Number(mixed[3]);
  if (![2, 4, 8, 16].includes(bottom))
    return notALength('Use halves, quarters, eighths or sixteenths');
  if (top >= bottom) return notALength('Put a space between the inches and the fraction');
  return ok(Number(mixed[1] ?? 0) + top / bottom);
}

function readFeetAndInches(text: string): Result<Measure> {
  const readInches = (part: string) => readNumber(part.replace(/ ?"$/, ''));
  const mark = text.indexOf("'");
  if (mark < 0) return andThen(readInches(text), (value) => ok({ value, feet: false }));

  const rest = text.slice(mark + 1).replace(/^ ?-? ?/, '');
  return andThen(readNumber(text.slice(0, mark).trim()), (feet) => {
    if (rest && !Number.isInteger(feet)) return notALength('Use whole feet before inches');
    const inches = rest ? readInches(rest) : ok(0);
    return andThen(inches, (value) => ok({ value: feet * 12 + value, feet: true }));
  });
}

function readForm(text: string, bareUnit: BareUnit): Result<Measure> {
  const metric = METRIC.exec(text);
  const unit = metric?.[2] ?? bareUnit;
  if (!metric?.[1] || unit === 'inches') return readFeetAndInches(text);
  const mmPerUnit = MM_PER[unit as keyof typeof MM_PER];
  return andThen(readNumber(metric[1].replace(/ /g, '')), (count) =>
    ok({ value: (count * mmPerUnit) / MM_PER_INCH, feet: false }),
  );
}

/**
 * Reads a length as people write it (`2'-3 3/16"`, `2 ft 3 in`, `47½`, `806.2 mm`) into inches.
 * Of several forms of one length, as in `28-5/16″ · 28.28″`, the first counts.
 */
export function parseLength(text: string, bareUnit: BareUnit = 'inches'): Result<Measure> {
  if (text.length > MAX_TEXT) return notALength(`It is over ${MAX_TEXT} characters`);
  const clean = normalize(text);
  if (!clean) return incomplete;

  const [first = incomplete, ...others] = clean
    .split('·')
    .map((form) => readForm(form.trim(), bareUnit));
  return andThen(first, (measure) => {
    const agrees = (other: Result<Measure>) =>
      other.status === 'ok' && Math.abs(other.value.value - measure.value) < 1 / 16;
    if (!others.every(agrees)) return notALength('Give one length');
    if (measure.value <= MAX_INCHES + HAIR)
      return ok({ ...measure, value: Math.min(measure.value, MAX_INCHES) });
    return invalid(`Length must be at most ${bareUnit === 'mm' ? '304,800 mm' : '12,000″'}`);
  });
}

/** Reads a number that has no unit: `2.5`, `1-1/2`, `¼`. */
export function parseNumber(text: string): Result<number> {
  const clean = normalize(text);
  return clean ? readNumber(clean) : incomplete;
}
