import { incomplete, invalid, type Result } from '../calc';
import type { NewPiece } from '../cutlist';
import { gather, isTotal, pieceOf, visible } from './pieces';
import { readPipe } from './pipes';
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

/** Words that make a number a pipe's size, and not a length. */
const OF_PIPE =
  /\b(?:pipe|sch|schedule|std|xs|copper|c?pvc|dwv|steel|galv\w*|ss|cs|nps|dn|type)\b/i;
const NAME_FIRST = /^(\D.*?)(?: ?[:=] ?| - )(.+)$/;
const NAME_THEN_MARKED = /^((?:\p{L}\S* )+)(\d.*)$/u;
const NAME_LAST = /^(.*(?:["”″'’]|\d\/\d+|mm)),? (?:- )?(\p{L}\P{N}*|\p{L}+\d+)$/u;

/** Which of two bare numbers, as in `4 x 6`, is the length. */
type Order = 'first' | 'second';

function readAmount(
  text: string,
  name: string,
  order: Order,
  { bareUnit, pipe }: PasteSetting,
): Result<NewPiece> {
  const first = order === 'first' && ONLY_NUMBERS.test(text) ? null : COUNT_FIRST.exec(text);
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
    /[^\d. ]/.test(marked) && !OF_PIPE.test(line) && [marked, words],
    !OF_PIPE.test(trailing) && [amount, trailing],
  ];
  return ways.flatMap((way) => (way && way[0] ? [[way[0], way[1] ?? '']] : []));
}

function readLines(lines: string[], order: Order, setting: PasteSetting): Reading {
  let { pipe } = setting;
  return gather(lines, String, (raw) => {
    if (raw.length > MAX_LINE) return invalid('It is too long to be one piece');
    const line = visible(raw).replace(/\s+/g, ' ').replace(BULLET, '');
    const named = readPipe(line);
    pipe = named ?? pipe;
    if (named) return incomplete;
    if (isTotal(line)) return invalid('It is a total, and not a piece');
    if (!/[\d¼-¾⅛-⅞]/.test(line)) return invalid('It has no number');
    const tries = splits(line).map(([amount, name]) =>
      readAmount(amount, name, order, { ...setting, pipe }),
    );
    return tries.find(({ status }) => status === 'ok') ?? tries[0] ?? incomplete;
  });
}

/** A list as people type one: a piece to a line, with its quantity and name in any usual place. */
export function readTyped(lines: string[], setting: PasteSetting): Readings {
  const [first, second] = [readLines(lines, 'first', setting), readLines(lines, 'second', setting)];
  const at = first.pieces.findIndex(({ length }, i) => length !== second.pieces[i]?.length);
  const [a, b] = [second.pieces[at]?.quantity, first.pieces[at]?.quantity];
  if (!a || !b) return { readings: [first.pieces.length > second.pieces.length ? first : second] };
  return {
    question: `In “${a} x ${b}”, which number is the length?`,
    readings: [
      { ...first, choice: `The first, ${a}` },
      { ...second, choice: `The second, ${b}` },
    ],
  };
}
