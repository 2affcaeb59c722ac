import { invalid, ok, type Result } from '../calc';
import { pipeKey, type Joint, type Pipe } from './families';

export const MAX_FITTINGS = 500;
export const MAX_NAME = 60;

/** A fitting that the user measured. */
export interface MyFitting {
  id: number;
  name: string;
  takeout: number;
  joint: Joint;
  /** The offsets that use it in place of the table, each a `slotOf` a pipe and an angle. */
  standsIn: string[];
}

export type FittingDraft = Pick<MyFitting, 'name' | 'joint'> & {
  id?: number;
  takeout: number | null;
};

export const slotOf = (pipe: Pipe, angleDeg: number) => `${pipeKey(pipe)}|${angleDeg}`;

/** A name on one line, or the reason that it is too long. */
export function cleanName(text: string): Result<string> {
  const name = text.replace(/\s+/g, ' ').trim();
  return name.length <= MAX_NAME
    ? ok(name)
    : invalid(`Name must be at most ${MAX_NAME} characters. This one has ${name.length}`);
}

/** Checks a new or edited fitting and gives it an id. */
export function checkFitting(saved: MyFitting[], draft: FittingDraft): Result<MyFitting> {
  const before = saved.find((fitting) => fitting.id === draft.id);
  if (!before && saved.length >= MAX_FITTINGS) {
    return invalid(`My fittings is full at ${MAX_FITTINGS}. Delete one to add another`);
  }
  const name = cleanName(draft.name);
  if (name.status !== 'ok') return name;
  if (!name.value) return invalid('Give the fitting a name');
  if (draft.takeout === null) return invalid('Enter the takeout you measured');
  return ok({
    id: before?.id ?? Math.max(0, ...saved.map((fitting) => fitting.id)) + 1,
    name: name.value,
    takeout: draft.takeout,
    joint: draft.joint,
    standsIn: before?.standsIn ?? [],
  });
}

export const withFitting = (saved: MyFitting[], fitting: MyFitting) =>
  saved.some(({ id }) => id === fitting.id)
    ? saved.map((other) => (other.id === fitting.id ? fitting : other))
    : [fitting, ...saved];

/** Gives a slot to one fitting, or with a null id back to the table. */
export const withStandIn = (saved: MyFitting[], slot: string, id: number | null) =>
  saved.map((fitting) => {
    const others = fitting.standsIn.filter((taken) => taken !== slot);
    return { ...fitting, standsIn: fitting.id === id ? [...others, slot] : others };
  });

export const standInFor = (saved: MyFitting[], slot: string) =>
  saved.find((fitting) => fitting.standsIn.includes(slot));
