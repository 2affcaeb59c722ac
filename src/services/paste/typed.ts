import { incomplete, invalid, type Result } from '../calc';
import type { NewPiece } from '../cutlist';
import { gather, isTotal, pieceOf, visible } from './pieces';
import { namesPipe, readHeading, readPipe, readSize } from './pipes';
import type { PasteSetting, Reading, Readings } from './types';

const MAX_LINE = 160;

const BULLET = /^(?:[-–•*] +|\d{1,3}[.)] +(?!\d+\/\d+\W*$))/;
const PIECES = String.raw`(?:pcs?|pieces?|ea|each|off)\b\.?`;
const ONLY_NUMBERS = /^(\d+)(?: [x×*] |[x×*])(\d+)$/i;

/** The ways that a quantity is marked, before its length and after it. */
const COUNT_FIRST = new RegExp(
  String.raw`^(?:qty:? ?(\d+)[ ,@]+|\((\d+)\) ?@? ?|(\d+) ?(?:${PIECES} ?(?:@|at|of|[x×-])?|@|at\b|of\b|[x×*]) ?)(.+)$`,
  'i',
);
const COUNT_LAST = new RegExp(
  String.raw`^(.+?),? ?(?:(?:[x×*]|qty:?) ?(\d+)(?: ?${PIECES})?|\((?:[x×]|qty:?)? ?(\d+)(?: ?${PIECES})?\)|(?:- | )(\d+) ?${PIECES})$`,
  'i',
);

/** A quantity spelled out, which must not pass for a name. */
const SPELLED =
  /\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|dozen|pair|couple)\b/i;
const NAME_FIRST = /^(\D.*?)(?: ?[:=] ?| - )(.+)$/;
const NAME_THEN_MARKED = /^((?:\p{L}\S* )+)(\d.*)$/u;
const NAME_LAST = /^(.*(?:["”″'’]|\d\/\d+|mm)),? (?:- )?(\p{L}\P{N}*|\p{L}+\d+)$/u;

/** Which of two bare numbers, as in `4 x 6`, is the length. */
type Order = 'first' | 'second' | 'larger';

function readAmount(
  text: string,
  name: string,
  order: Order,
  { bareUnit, pipe }: PasteSetting,
): Result<NewPiece> {
  const [, a, b] = ONLY_NUMBERS.exec(text) ?? [];
  const first =
    a && (order === 'first' || (order === 'larger' && Number(a) > Number(b)))
      ? null
      : COUNT_FIRST.exec(text);
  const last = first ? null : COUNT_LAST.exec(text);
  const count = (first?.slice(1, -1) ?? last?.slice(2))?.find(Boolean) ?? 1;
  return pieceOf(first?.at(-1) ?? last?.[1] ?? text, bareUnit, {
    name,
    pipe,
    quantity: Number(count),
  });
}

/** The ways that a line might divide into an amount and a name, the likeliest first. */
function splits(line: string): [amount: string, name: string][] {
  const [, before, after] = NAME_FIRST.exec(line) ?? [];
  const [, words, marked = ''] = NAME_THEN_MARKED.exec(line) ?? [];
  const [, amount, trailing = ''] = NAME_LAST.exec(line) ?? [];
  const ways: (false | [string | undefined, string | undefined])[] = [
    [line, ''],
    [after, before],
    // "Level 2" is a title. Only a unit, a fraction or a quantity shows that such a number is a length.
    /[^\d. ]/.test(marked) && !namesPipe(line) && !SPELLED.test(line) && [marked, words],
    !namesPipe(trailing) && !SPELLED.test(trailing) && [amount, trailing],
  ];
  return ways.flatMap((way) => (way && way[0] ? [[way[0], way[1] ?? '']] : []));
}

const tidy = (raw: string) =>
  visible(raw.slice(0, MAX_LINE)).replace(/\s+/g, ' ').replace(BULLET, '');

function readLines(lines: string[], order: Order, setting: PasteSetting): Reading {
  let { pipe } = setting;
  let underDn = false;
  const headingIn = (raw: string) =>
    readPipe(tidy(raw).replace(/:$/, '')) ?? readHeading(tidy(raw), setting.pipe);
  return gather(lines, String, (raw, i) => {
    if (raw.length > MAX_LINE) return invalid('It is too long to be one piece');
    const line = tidy(raw);
    const named = headingIn(raw);
    pipe = named ?? pipe;
    if (named) {
      underDn = /^dn/i.test(line);
      const next = lines.slice(i + 1, i + 5).find(visible);
      return next && !headingIn(next)
        ? incomplete
        : invalid('It reads as a pipe, with no pieces under it');
    }
    if (/["”″] ?[x×] ?[\d ./-]+["'”’″]/.test(line))
      return invalid('Put the pipe’s size on a line above, as in 2″ pipe');
    if (/\d, \d+,/.test(line)) return invalid('Put each length on a line of its own');
    if (isTotal(line)) return invalid('It is a total, and not a piece');
    if (!/[\d¼-¾⅛-⅞]/.test(line)) return invalid('It has no number');
    if (underDn && setting.bareUnit !== 'mm' && /^[\d.x×*@ ]+$/.test(line))
      return invalid('Under a DN size it may be millimeters. Add mm or ″, or show millimeters');
    const tries = splits(line).map(([amount, name]) =>
      readAmount(amount, name, order, { ...setting, pipe }),
    );
    return tries.find(({ status }) => status === 'ok') ?? tries[0] ?? incomplete;
  });
}

function readInEachOrder(lines: string[], setting: PasteSetting): Readings {
  const first = readLines(lines, 'first', setting);
  if (!lines.some((line) => /\d\s*[x×*]\s*\d/i.test(line.slice(0, MAX_LINE))))
    return { readings: [first] };
  const second = readLines(lines, 'second', setting);
  const differ = (one: Reading, other: Reading) =>
    one.pieces.findIndex(({ length }, i) => length !== other.pieces[i]?.length);
  const at = differ(first, second);
  const [a, b] = [second.pieces[at]?.quantity, first.pieces[at]?.quantity];
  if (!a || !b) return { readings: [first.pieces.length > second.pieces.length ? first : second] };
  const larger = readLines(lines, 'larger', setting);
  return {
    question: `In “${a} x ${b}”, which number is the length?`,
    readings: [
      { ...first, choice: `The first, ${a}` },
      { ...second, choice: `The second, ${b}` },
      ...(differ(larger, first) >= 0 && differ(larger, second) >= 0
        ? [{ ...larger, choice: 'The larger one, on each line' }]
        : []),
    ],
  };
}

const INCH_MARK = /["”″]$/;

/**
 * The lines such as `3"` that may be headings. The list starts with a heading, and each is very
 * short or the only kind of line with a mark.
 */
function loneSizes(lines: string[]) {
  const numbered = lines.map(tidy).filter((line) => /^(?:[\d¼-¾(]|dn ?\d)/i.test(line));
  const isSize = (line: string) => INCH_MARK.test(line) && readSize(line) !== undefined;
  const isShort = (line: string) => /^[1-6¼-¾](?!\d)/.test(line);
  const [first = '', second = ''] = numbered;
  const isHeaded = readHeading(first, null) !== undefined;
  if (!second || !(isHeaded || isSize(first))) return [];
  const othersAreBare = numbered.every((line) => isSize(line) || !/["”″]/.test(line));
  const sizes = numbered.filter(
    (line) => isSize(line) && (isShort(line) || (othersAreBare && !isHeaded)),
  );
  return (isHeaded || sizes.includes(first)) && !sizes.includes(second) ? sizes : [];
}

/** A list as people type one: a piece to a line, with its quantity and name in any usual place. */
export function readTyped(lines: string[], setting: PasteSetting): Readings {
  const asLengths = readInEachOrder(lines, setting);
  const sizes = new Set(loneSizes(lines));
  if (sizes.size === 0) return asLengths;
  const asSizes = readInEachOrder(
    lines.map((raw) => (sizes.has(tidy(raw)) ? `${tidy(raw)}:` : raw)),
    setting,
  );
  const answers = (answer: string, { readings }: Readings) =>
    readings.map((reading) => ({
      ...reading,
      choice: [answer, reading.choice].filter(Boolean).join('. '),
    }));
  return {
    question: [`Is ${[...sizes][0]} a size of pipe, or a length to cut?`, asLengths.question]
      .filter(Boolean)
      .join(' '),
    readings: [...answers('A size of pipe', asSizes), ...answers('A length', asLengths)],
  };
}
