import * as v from 'valibot';

import type { Part } from '../catalog';
import { keyOfPart, kindsOf, LEG_ENDS, MAX_LEGS, WAYS, type Spool } from '../spool/types';
import type { Format } from './format';
import { PIPE } from './pipe';
import { angle, inches, name, part, serial, size } from './shapes';

const head = v.object({
  stamp: v.string(),
  name,
  pipe: v.looseObject({}),
  corner: v.picklist([0, 1, 2, 3]),
  parts: v.array(part),
});

const step = v.pipe(
  v.tuple([v.picklist(WAYS), v.nullable(inches), v.picklist([0, 1])]),
  v.transform(([way, length, feet]) => ({ way, inches: length, feet: feet === 1 })),
);

function legsOf(parts: Part[]) {
  const stack = v.optional(
    v.array(
      v.pipe(
        v.number(),
        v.transform((i): unknown => parts[i]),
        part,
      ),
    ),
  );
  const leg = v.object({
    id: serial,
    steps: v.pipe(v.array(step), v.minLength(1), v.maxLength(3)),
    angleDeg: v.optional(angle),
    branchOf: v.optional(v.object({ leg: serial, end: v.picklist(LEG_ENDS), index: v.number() })),
    start: stack,
    end: stack,
    size: v.optional(size),
    tight: v.optional(v.boolean()),
    allowance: v.optional(inches),
  });
  return v.pipe(v.array(leg), v.maxLength(MAX_LEGS));
}

/**
 * Each kind of part is stored once, and a leg's ends hold places in that table. A spool is read whole
 * or not at all: less one leg it would give wrong cuts.
 */
export const SPOOL: Format<Spool> = {
  migrations: [],
  read(json, reject) {
    const { parts, pipe, ...rest } = v.parse(head, json);
    return { ...rest, pipe: PIPE.read(pipe, reject), legs: v.parse(legsOf(parts), json.legs) };
  },
  write(spool) {
    const kinds = kindsOf(spool);
    const keys = [...kinds.keys()];
    const places = (stack?: Part[]) => stack?.map((each) => keys.indexOf(keyOfPart(each)));
    return {
      ...spool,
      parts: [...kinds.values()],
      legs: spool.legs.map((leg) => ({
        ...leg,
        steps: leg.steps.map((each) => [each.way, each.inches, Number(each.feet)]),
        start: places(leg.start),
        end: places(leg.end),
      })),
    };
  },
};
