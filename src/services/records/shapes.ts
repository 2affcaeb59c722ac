import * as v from 'valibot';

import { MAX_GAP, MAX_INCHES } from '../calc';
import { FAMILIES, FITTING_CODES, JOINTS, MAX_NAME, SIZES } from '../catalog';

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
export const joint = v.picklist(JOINTS);
export const pipe = v.object({ family, size });

const code = v.picklist(FITTING_CODES);

export const endFitting = v.variant('kind', [
  v.object({ kind: v.literal('table'), code, family, size }),
  v.object({ kind: v.literal('cut-elbow'), code, size, angleDeg: angle }),
  v.object({ kind: v.literal('mine'), name, joint }),
  v.object({ kind: v.literal('open') }),
]);
