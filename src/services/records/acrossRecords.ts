import type { Records } from '.';
import { freshCalculator, wallKey } from './calculators';
import { regainedEnd } from './cutEnds';

function endsAsParts({ cut, pipe, fittings }: Records): Partial<Records> {
  if (!cut?.formerA && !cut?.formerB) return {};
  const { formerA, formerB, ...rest } = cut;
  const setting = { pipe, saved: fittings.items };
  return {
    cut: {
      ...rest,
      endA: regainedEnd(cut.endA, formerA, setting),
      endB: regainedEnd(cut.endB, formerB, setting),
    },
  };
}

function spreadAsRack({ simple }: Records): Partial<Records> {
  if (!simple?.inputs.spread) return {};
  const { inputs, feet, angleDeg, angleMode, angleText } = simple;
  const fresh = freshCalculator('rack', angleDeg);
  return {
    rack: { ...fresh, feet, angleMode, angleText, inputs: { ...fresh.inputs, ...inputs } },
    simple: { ...simple, simpleMode: 'rack', inputs: { ...inputs, spread: null } },
  };
}

function wallOnItsPipe({ branch, pipe }: Records): Partial<Records> {
  return branch?.inputs.wall && !branch.wallFor
    ? { branch: { ...branch, wallFor: wallKey(branch, pipe) } }
    : {};
}

/** What is left of a migration once every record is in, because it needs more than one of them. */
export const finishMigrations = (records: Records) => ({
  ...endsAsParts(records),
  ...spreadAsRack(records),
  ...wallOnItsPipe(records),
});
