import * as v from 'valibot';

import { HAIR } from '../calc';
import {
  barePipe,
  FITTING_CODES,
  fitEnd,
  partName,
  pipeKey,
  sizeName,
  type Part,
  type Setting,
} from '../catalog';
import type { Json } from './format';
import { angle, blank, family, gap, inches, name, part, pipe, size } from './shapes';

const code = v.picklist(FITTING_CODES);

/** Version 1 held a copy of an end's figures: its takeout among the inputs, and its gap here. */
const copiedEnd = blank(
  v.object({
    gap,
    pipe: v.nullable(pipe),
    fitting: v.variant('kind', [
      v.object({ kind: v.literal('table'), code, family, size }),
      v.object({ kind: v.literal('cut-elbow'), code, size, angleDeg: angle }),
      v.object({ kind: v.literal('mine'), name }),
      v.object({ kind: v.literal('open') }),
    ]),
  }),
);

const version1 = v.looseObject({
  inputs: v.looseObject({ takeoutA: blank(inches), takeoutB: blank(inches) }),
  endA: copiedEnd,
  endB: copiedEnd,
});

/** The part behind a copied end, and the pipe that it was picked for. */
export const formerPart = v.optional(v.object({ part, pipe: v.nullable(pipe) }));
type Former = v.InferOutput<typeof formerPart>;

const INCHES = { lengths: 'inches', decimals: 2 } as const;

function fromCopy(
  end: v.InferOutput<typeof copiedEnd>,
  takeout: number | null,
): [Part[] | null, Former?] {
  if (!end || takeout === null) return [null];
  const { fitting } = end;
  if (fitting.kind === 'open') return [[]];

  const reduces = fitting.kind === 'table' && end.pipe && end.pipe.size !== fitting.size;
  const was: Part =
    fitting.kind === 'table'
      ? { kind: 'fitting', code: fitting.code, ...(reduces && { other: fitting.size }) }
      : fitting.kind === 'mine'
        ? { ...fitting, id: 1 }
        : fitting;
  const words = [
    'Fixed',
    'size' in fitting && sizeName(fitting.size, INCHES),
    partName(was, end.pipe?.family ?? 'butt-weld', null, INCHES),
  ];
  const fixed: Part = {
    kind: 'fixed',
    name: words.filter(Boolean).join(' '),
    inches: takeout,
    gap: end.gap,
  };
  return [[fixed], { part: was, pipe: end.pipe }];
}

/** Version 1 to 2. Each copied end becomes a fixed figure, so the cut is what it was. */
export function toStackedEnds(older: Json): Json {
  const record = v.parse(version1, older);
  const { takeoutA, takeoutB } = record.inputs;
  const [endA, formerA] = fromCopy(record.endA, takeoutA);
  const [endB, formerB] = fromCopy(record.endB, takeoutB);
  const inputs = {
    ...record.inputs,
    takeoutA: endA ? null : takeoutA,
    takeoutB: endB ? null : takeoutB,
  };
  return { ...record, inputs, endA, endB, formerA, formerB };
}

/**
 * The second half of that migration, which needs the pipe and My fittings: a fixed end goes back to
 * being its part wherever that still gives the same figures.
 */
export function regainedEnd(fixed: Part[] | null, former: Former, setting: Setting): Part[] | null {
  if (!fixed || !former) return fixed;
  const { part: was } = former;
  const candidates =
    was.kind === 'mine'
      ? setting.saved.filter((mine) => mine.name === was.name).map(({ id }) => ({ ...was, id }))
      : [was].filter(() => pipeKey(former.pipe) === pipeKey(barePipe(setting.pipe)));
  const before = fitEnd(fixed, setting);
  const same = candidates.find((candidate) => {
    const now = fitEnd([candidate], setting);
    return (
      !now.fault && Math.abs(now.takeout - before.takeout) + Math.abs(now.gap - before.gap) < HAIR
    );
  });
  return same ? [same] : fixed;
}
