import * as v from 'valibot';

import { NINETIES } from '../catalog';
import { gainedDefaults, wholeFormat } from './format';
import { blank, family, gap, inches, pipeSpec, size } from './shapes';

const pipeChoice = v.object({
  family: v.optional(family, 'butt-weld'),
  size: blank(size),
  ...pipeSpec,
  ninety: v.optional(v.picklist(NINETIES), 'LR90'),
  rootGap: v.optional(gap, 0),
  socketGap: v.optional(v.picklist([1 / 16, 1 / 8]), 1 / 16),
  couplingGap: v.optional(gap, 0),
  gasket: v.optional(gap, 1 / 8),
  setback: blank(inches),
});

export type PipeChoice = v.InferOutput<typeof pipeChoice>;

export const PIPE = wholeFormat(pipeChoice, gainedDefaults);
export const NO_PIPE = v.parse(pipeChoice, {});
