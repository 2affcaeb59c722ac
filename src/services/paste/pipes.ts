import { answerOf, parseNumber, readLength } from '../calc';
import {
  FAMILIES,
  FAMILY,
  MAX_MATERIAL,
  STEEL_PIPES,
  timesSize,
  tubeOf,
  WALL_NAMES,
  type Family,
  type Pipe,
} from '../catalog';

const squeezed = (words: string) => words.toLowerCase().replace(/[^a-z\d]/g, '');

/** `1-1/2″`, `1.5`, `DN40`. */
export function readSize(text: string): string | undefined {
  const dn = /^dn ?(\d+)$/i.exec(text)?.[1];
  const inches = answerOf(parseNumber(text.replace(/^nps|["”″]|''|in(?:ch)?\.?$/gi, '')));
  return STEEL_PIPES.find((pipe) =>
    dn ? pipe.dn === Number(dn) : timesSize(1, pipe.size) === inches,
  )?.size;
}

export const readSchedule = (text: string) =>
  WALL_NAMES.find(
    (name) => squeezed(name) === squeezed(text).replace(/^(?:schedule|sch|type)/, ''),
  );

const SIZE_THEN_WORDS = /^(dn ?\d+|[\d¼-¾][\d ./¼-¾-]*(?:["”″]|in(?:ch)?\b)?) ?(\D.*)$/i;
const WALL = /\b(?:(?:sch(?:edule)?\.?|type) ?\w+|std|x?xs)\b/i;

/** A pipe as the app names it, or nearly: `2″ butt-weld · Sch 80 · A106`, `3/4" type L copper pipe`. */
export function readPipe(text: string): Pipe | undefined {
  const [head = '', ...more] = text.split(' · ');
  const od = answerOf(
    readLength(/^(.*) OD tube$/i.exec(head)?.[1] ?? '', { bareUnit: 'inches', fine: true }),
  );
  if (od?.value) return tubeOf(od.value);
  const [, sizeWords = '', words = ''] = SIZE_THEN_WORDS.exec(head.slice(0, 60)) ?? [];
  const size = readSize(sizeWords.trim());
  const kind = squeezed(words.replace(WALL, '').replace(/\b(?:pipe|tube)\b/i, ''));
  const family = FAMILIES.find((each) =>
    [FAMILY[each].name, FAMILY[each].label].map(squeezed).includes(kind),
  );
  if (!size || !family) return undefined;
  const specs = [...(WALL.exec(words) ?? []), ...more];
  const schedule = readSchedule(specs[0] ?? '');
  const material = specs
    .slice(schedule ? 1 : 0)
    .join(' · ')
    .slice(0, MAX_MATERIAL);
  return { family, size, ...(schedule && { schedule }), ...(material && { material }) };
}

/** Words that make the number before them a pipe's size, with the kind of pipe where they tell it. */
const KINDS: [RegExp, Family?][] = [
  [/\b(?:copper|cu)\b/i, 'copper'],
  [/\bdwv\b/i, 'pvc-dwv'],
  [/\bc?pvc\b/i, 'pvc-pressure'],
  [/\b(?:black|galv\w*|threaded)\b/i, 'threaded-150'],
  [/\b(?:steel|carbon|stainless|ss|cs|a53|a106)\b/i, 'butt-weld'],
  [/\b(?:pipe|tube|sch\d*|schedule|std|xs|nps|dn|type)\b/i],
];

export const namesPipe = (text: string) => KINDS.some(([words]) => words.test(text));

/** A heading as people type one: `2" sch 40 CS`, `4 inch carbon`, `2":`, `DN50`. Its other words become the material. */
export function readHeading(text: string, usual: Pipe | null): Pipe | undefined {
  const [, sizeWords = '', words = ''] =
    SIZE_THEN_WORDS.exec(text.replace(/^dn ?\d+$/i, '$&:')) ?? [];
  const size = readSize(sizeWords.trim());
  const rest = words
    .replace(WALL, '')
    .replace(/\b(?:pipe|tube)\b|[:,]/gi, '')
    .replace(/\s+/g, ' ')
    .trim();
  const isHeading =
    (namesPipe(words) || words.endsWith(':')) && !/[x×@] ?\d|\d ?["'”’″]/.test(rest);
  if (!size || !isHeading) return undefined;
  const [schedule, material] = [
    readSchedule(WALL.exec(words)?.[0] ?? ''),
    rest.slice(0, MAX_MATERIAL),
  ];
  const family = KINDS.find(([kind]) => kind.test(words))?.[1] ?? usual?.family ?? 'butt-weld';
  return { family, size, ...(schedule && { schedule }), ...(material && { material }) };
}
