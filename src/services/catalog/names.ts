import { invalid, ok, type Result } from '../calc';

export const MAX_NAME = 60;

const DIRECTION_MARKS = /[\u202a-\u202e\u2066-\u2069]/g;

/** A name on one line, or the reason that it is too long. */
export function cleanName(text: string): Result<string> {
  const name = text.replace(DIRECTION_MARKS, '').replace(/\s+/g, ' ').trim();
  return name.length <= MAX_NAME
    ? ok(name)
    : invalid(`Name must be at most ${MAX_NAME} characters. This one has ${name.length}`);
}

/** A name's words, however its case, inch marks and fractions were typed. */
export const wordsOf = (name: string) =>
  name
    .replace(/(\d)([¼-¾⅛-⅞])/g, '$1-$2')
    .replace(/["'”“″’′]/g, ' ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/(\d) (\d+\/)/g, '$1-$2')
    .replace(/(\d) ?in(?:ch)?\b\.?|[°,]/g, '$1 ')
    .split(' ')
    .filter(Boolean);

export const isSameName = (a: string, b: string) => wordsOf(a).join(' ') === wordsOf(b).join(' ');

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * A name for use among other text. An Arabic or Hebrew one is fenced off, or it would reorder the
 * length beside it, and so is one with a colon, which would read as the name's end.
 */
export function isolated(name: string): string {
  const plain = name.replace(DIRECTION_MARKS, '');
  return RIGHT_TO_LEFT.test(plain) || plain.includes(': ') ? `\u2068${plain}\u2069` : plain;
}
