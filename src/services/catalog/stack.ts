import { fitEnd, MAX_PARTS, type End } from './ends';
import { FAMILY, type Family } from './families';
import { fittingsOf, listingsOf, portOf } from './fittings';
import { RATINGS, type Rating } from './joints';
import { FITTING, FITTING_CODES, VALVE_CODES } from './kinds';
import type { FittingPart, Part, Setting, TeePort } from './part';
import { SIZES } from './sizes';

export const GROUPS = ['elbow', 'tee', 'flange', 'valve', 'reducer', 'other'] as const;
export type Group = (typeof GROUPS)[number];

const FLANGES = ['weld-neck', 'slip-on', 'stub-end'];

const shapeOf = (part?: Part) => (part?.kind === 'fitting' ? FITTING[part.code].shape : undefined);
const isFlange = (part?: Part) => FLANGES.includes(shapeOf(part) ?? '');

export function groupOf(part: Part): Group {
  if (isFlange(part) || part.kind === 'gasket') return 'flange';
  return GROUPS.find((group) => group === part.kind || group === shapeOf(part)) ?? 'other';
}

/** Every catalog part that goes with a family of pipe. */
export function partsOf(family: Family, rating: Rating = 150): Part[] {
  const flanged = FAMILY[family].joint === 'butt-weld';
  const listed = fittingsOf(family);
  const fittings = FITTING_CODES.filter(
    (code) => listed.includes(code) || (flanged && FITTING[code].shape === 'slip-on'),
  )
    .map((code): Part => ({ kind: 'fitting', code }))
    .map((part) => (isFlange(part) && shapeOf(part) !== 'weld-neck' ? { ...part, rating } : part));
  if (!flanged) return fittings;
  return [
    ...fittings,
    { kind: 'gasket' },
    ...VALVE_CODES.map((valve): Part => ({ kind: 'valve', valve, rating })),
  ];
}

const fits = (parts: Part[], setting: Setting) => {
  const end = fitEnd(parts, setting);
  return !end.fault && end.parts.length <= MAX_PARTS;
};

/** What the other size of a tee or a reducer can be, after the parts `before` it. */
export function otherSizes(before: Part[], part: FittingPart, setting: Setting): string[] {
  const size = fitEnd(before, setting).open?.size;
  const listed = listingsOf(setting.pipe.family, part.code).filter(
    (sizes) => size && sizes.includes(size),
  );
  if (!listed.some((sizes) => sizes.length > 1)) return [];
  return SIZES.filter(
    (other) => listed.flat().includes(other) && fits([...before, { ...part, other }], setting),
  );
}

/** The ports by which a tee or a wye can go on. */
export function teePorts(before: Part[], { code }: FittingPart, setting: Setting): TeePort[] {
  const { shape, flows } = FITTING[code];
  const ports: TeePort[] = flows ? ['branch', 'upstream', 'downstream'] : ['run', 'branch'];
  return shape === 'tee'
    ? ports.filter((port) => fits([...before, { kind: 'fitting', code, port }], setting))
    : [];
}

/** The catalog parts that can join after these. With no size yet, the usual ones that go on pipe. */
export function partsOffered(before: Part[], { pipe, saved }: Setting): Part[] {
  // A part that only waits for its setback can be offered.
  const setting = { pipe: { ...pipe, setback: pipe.setback ?? 0 }, saved };
  return partsOf(pipe.family, fitEnd(before, setting).open?.rating).filter((part) => {
    if (!pipe.size)
      return before.length === 0 && part.kind === 'fitting' && !FITTING[part.code].rare;
    if (part.kind === 'gasket' && before.at(-1)?.kind === 'gasket') return false;
    return (
      fits([...before, part], setting) ||
      (part.kind === 'fitting' && otherSizes(before, part, setting).length > 0)
    );
  });
}

export const canAddPart = (parts: Part[], setting: Setting) =>
  parts.length > 0 && fits([...parts, { kind: 'length', inches: 0 }], setting);

export const ratingOf = (part?: Part): Rating | undefined => {
  if (part?.kind === 'valve') return part.rating;
  return part?.kind === 'fitting' && isFlange(part)
    ? (FITTING[part.code].rating ?? part.rating ?? 150)
    : undefined;
};

function rated(part: Part, rating: Rating): Part {
  if (!ratingOf(part)) return part;
  const code = FITTING_CODES.find(
    (each) => FITTING[each].shape === shapeOf(part) && FITTING[each].rating === rating,
  );
  return code ? { kind: 'fitting', code } : ({ ...part, rating } as Part);
}

/** Gives the last part another class, and with it all that is bolted to it. */
export function withRating(parts: Part[], rating: Rating): Part[] {
  const bolted = (i: number) =>
    isFlange(parts[i]) && parts.slice(0, i).filter(isFlange).length % 2 === 0;
  const from = parts.map((_, i) => bolted(i)).lastIndexOf(true);
  return parts.map((part, i) => (i >= from ? rated(part, rating) : part));
}

/** The classes that the last part, and what is bolted to it, are listed in. */
export const ratingsOffered = (parts: Part[], setting: Setting) =>
  ratingOf(parts.at(-1))
    ? RATINGS.filter(
        (rating) => fitEnd(withRating(parts, rating), setting).fault?.lack !== 'unlisted',
      )
    : [];

/** A tee turned to another port. Its other size was for the old one. */
export const withPort = (part: FittingPart, port: TeePort): FittingPart =>
  (port === 'branch') === (portOf(part) === 'branch')
    ? { ...part, port }
    : { kind: 'fitting', code: part.code, port };

export const needsSetback = (part?: Part) => shapeOf(part) === 'slip-on';

/** The flange that goes on pipe to bolt to an end: one like its last. */
export const matingFlange = ({ parts }: End): Part[] =>
  parts
    .map(({ part }) => part)
    .filter(isFlange)
    .slice(-1);
