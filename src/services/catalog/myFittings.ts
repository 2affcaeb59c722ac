import { invalid, ok, type Result } from '../calc';
import { FAMILIES, type Pipe } from './families';
import type { OwnJoint } from './joints';
import { cleanName, isSameName, wordsOf } from './names';
import { SIZES } from './sizes';

export const MAX_FITTINGS = 500;

/** A fitting that the user measured. */
export interface MyFitting {
  id: number;
  name: string;
  takeout: number;
  joint: OwnJoint;
  /** How far pipe goes into its socket, where it has one. */
  depth: number | null;
  /** The offsets that use it in place of the table, each a `slotOf` a pipe and an angle. */
  standsIn: string[];
}

export interface MyFittings {
  items: MyFitting[];
  /** No id is given out twice, or an end that held a deleted fitting would take up a new one. */
  nextId: number;
}

export type FittingDraft = Pick<MyFitting, 'name' | 'joint' | 'depth'> & {
  id?: number;
  takeout: number | null;
};

export const slotOf = ({ family, size }: Pipe, angleDeg: number) => `${family}|${size}|${angleDeg}`;

/** The pipe and angle of a slot, in a list that is empty if it names none. */
export function slotParts(slot: string): { pipe: Pipe; angleDeg: number }[] {
  const [name, size = '', angle] = slot.split('|');
  const family = FAMILIES.find((each) => each === name);
  return family && SIZES.includes(size)
    ? [{ pipe: { family, size }, angleDeg: Number(angle) }]
    : [];
}

/** The fittings whose names have every word of `search`, those with the very words first. */
export function findFittings(saved: MyFitting[], search: string): MyFitting[] {
  const wanted = wordsOf(search);
  if (wanted.length === 0) return saved;
  const having = (has: (word: string, part: string) => boolean) =>
    saved.filter(({ name }) =>
      wanted.every((part) => wordsOf(name).some((word) => has(word, part))),
    );
  return [
    ...new Set([
      ...having((word, part) => word === part),
      ...having((word, part) => word.includes(part)),
    ]),
  ];
}

/** Checks a new or edited fitting and gives it an id. */
export function checkFitting(
  { items: saved, nextId }: MyFittings,
  draft: FittingDraft,
): Result<MyFitting> {
  const before = saved.find((fitting) => fitting.id === draft.id);
  if (!before && saved.length >= MAX_FITTINGS) {
    return invalid(`My fittings is full at ${MAX_FITTINGS}. Delete one to add another`);
  }
  const name = cleanName(draft.name);
  if (name.status !== 'ok') return name;
  if (!name.value) return invalid('Give the fitting a name');
  if (
    name.value !== before?.name &&
    saved.some((other) => other !== before && isSameName(other.name, name.value))
  )
    return invalid(`You already have a fitting named “${name.value}”`);
  if (draft.takeout === null) return invalid('Enter the takeout you measured');
  return ok({
    id: before?.id ?? nextId,
    name: name.value,
    takeout: draft.takeout,
    joint: draft.joint,
    depth: draft.depth,
    standsIn: before?.standsIn ?? [],
  });
}

export const withFitting = ({ items, nextId }: MyFittings, fitting: MyFitting): MyFittings => ({
  nextId: Math.max(nextId, fitting.id + 1),
  items: items.some(({ id }) => id === fitting.id)
    ? items.map((other) => (other.id === fitting.id ? fitting : other))
    : [fitting, ...items],
});

/** Gives a slot to one fitting, or with a null id back to the table. */
export const withStandIn = (saved: MyFitting[], slot: string, id: number | null) =>
  saved.map((fitting) => {
    const others = fitting.standsIn.filter((taken) => taken !== slot);
    return { ...fitting, standsIn: fitting.id === id ? [...others, slot] : others };
  });

export const standInFor = (saved: MyFitting[], slot: string) =>
  saved.find((fitting) => fitting.standsIn.includes(slot));
