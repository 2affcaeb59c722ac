import { answerOf, parseNumber } from '../calc';
import {
  FAMILIES,
  FAMILY,
  MAX_MATERIAL,
  STEEL_PIPES,
  timesSize,
  WALL_NAMES,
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

const WALL = /\b(?:(?:sch(?:edule)?\.?|type) ?\w+|std|x?xs)\b/i;

/** A pipe as the app names it, or nearly: `2″ butt-weld · Sch 80 · A106`, `3/4" type L copper pipe`. */
export function readPipe(text: string): Pipe | undefined {
  const [head = '', ...more] = text.split(' · ');
  const [, sizeWords = '', words = ''] =
    /^(dn ?\d+|[\d¼-¾][\d ./¼-¾-]*(?:["”″]|in\b)?) ?(\D.*)$/i.exec(head.slice(0, 60)) ?? [];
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
