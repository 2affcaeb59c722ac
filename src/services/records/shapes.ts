import * as v from 'valibot';

import { MAX_GAP, MAX_INCHES } from '../calc';
import {
  FAMILIES,
  FITTING_CODES,
  MAX_MATERIAL,
  MAX_NAME,
  MAX_PARTS,
  OWN_JOINTS,
  POINTS,
  RATINGS,
  SIZES,
  TEE_PORTS,
  VALVE_CODES,
  WALL_NAMES,
  type Part,
} from '../catalog';

export const between = (min: number, max: number) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

/** A field that starts as null. */
export const blank = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.optional(v.nullable(schema), null);

export const inches = between(0, MAX_INCHES);
export const gap = between(0, MAX_GAP);
export const angle = between(0.1, 90);
export const serial = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
export const name = v.pipe(v.string(), v.maxLength(MAX_NAME));
export const family = v.picklist(FAMILIES);
export const size = v.picklist(SIZES);
export const joint = v.picklist(OWN_JOINTS);
export const pipeSpec = {
  schedule: v.optional(v.picklist(WALL_NAMES)),
  material: v.optional(v.pipe(v.string(), v.maxLength(MAX_MATERIAL))),
};
export const pipe = v.object({ family, size, ...pipeSpec, od: v.optional(inches) });

const code = v.picklist(FITTING_CODES);
const rating = v.picklist(RATINGS);

export const part: v.GenericSchema<unknown, Part> = v.variant('kind', [
  v.object({
    kind: v.literal('fitting'),
    code,
    port: v.optional(v.picklist(TEE_PORTS)),
    other: v.optional(size),
    rating: v.optional(rating),
  }),
  v.object({ kind: v.literal('valve'), valve: v.picklist(VALVE_CODES), rating }),
  v.object({ kind: v.literal('gasket') }),
  v.object({ kind: v.literal('cut-elbow'), code, angleDeg: angle }),
  v.object({ kind: v.literal('length'), inches: v.nullable(inches) }),
  v.object({ kind: v.literal('mine'), id: serial, name }),
  v.object({
    kind: v.literal('fixed'),
    name: v.string(),
    inches,
    gap,
    depth: v.optional(inches),
    shortest: v.optional(inches),
    point: v.optional(v.picklist(POINTS)),
    on: v.optional(pipe),
  }),
]);

export const stack = v.pipe(v.array(part), v.maxLength(MAX_PARTS));
