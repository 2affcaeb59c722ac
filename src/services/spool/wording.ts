import { answerOf, cutElbow, formatAngle, formatLength, lengthScale, type Display } from '../calc';
import { partsName, sizeName, steelPipe, tableTakeout } from '../catalog';
import type { Spool, Step } from './types';
import { rollOf, type WorkedLeg } from './work';

export const stepLength = ({ inches, feet }: Step, display: Display) =>
  inches === null ? '' : lengthScale(display).show({ value: inches, feet })[0];

export const stepsInWords = (steps: Step[], display: Display) =>
  steps
    .flatMap((step) => (step.inches === null ? [] : `${stepLength(step, display)} ${step.way}`))
    .join(' and ');

/** `3'-6″ north`, `12″ up and 16″ north, 45° off leg 5`. */
export function legTitle({ route: { leg, parent }, length }: WorkedLeg, display: Display): string {
  const ways = leg.steps.map(({ way }) => way).join(' and ');
  if (leg.tight)
    return `${length === null ? 'Going' : formatLength(length, display)} ${ways}, fitting to fitting`;
  const typed = stepsInWords(leg.steps, display);
  return typed
    ? `${typed}${leg.angleDeg ? `, ${formatAngle(leg.angleDeg)} off leg ${parent?.number}` : ''}`
    : `Going ${ways}, with no length yet`;
}

/** Each end's parts, in the order that the line meets them. */
export function endNames(
  { ends: [start, end], pipe }: WorkedLeg,
  display: Display,
): [string, string] {
  const inward = partsName(start, display, pipe?.size).split(' + ').reverse().join(' + ');
  return [inward, partsName(end, display, pipe?.size)];
}

/** `WN 150 to LR 90`, after its size where that is not the spool's, and the leg that it branches from. */
export function legEnds(
  worked: WorkedLeg,
  { pipe }: Pick<Spool, 'pipe'>,
  display: Display,
): string {
  const { size, leg, parent } = worked.route;
  const joints = [worked.route, worked.next].map((route) => route && answerOf(route.joint));
  const names = endNames(worked, display).map((name, i) =>
    joints[i]?.butted && !worked.ends[i]?.parts.length ? 'Joint' : name,
  );
  return [
    leg.branchOf && parent && `Branch off leg ${parent.number}`,
    size && size !== pipe.size && sizeName(size, display),
    names.join(' to '),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function cutInWords({ cut }: WorkedLeg, display: Display) {
  if (cut.status !== 'ok') return '—';
  return cut.value ? formatLength(cut.value.length, display) : 'No pipe';
}

export const allowanceInWords = ({ cut, route: { leg } }: WorkedLeg, display: Display) =>
  leg.allowance && answerOf(cut) ? `+ ${formatLength(leg.allowance, display)}` : '';

export const faultInWords = ({ cut }: WorkedLeg) =>
  cut.status === 'invalid'
    ? [cut.reason.replace(/\.$/, ''), cut.hint].filter(Boolean).join('. ')
    : '';

/** The tape marks of the elbow at a leg's far end, if that is cut from a 90. */
function elbowMarks({ ends }: WorkedLeg, display: Display): string {
  const { part, near } = ends[1].parts.at(-1) ?? {};
  if (part?.kind !== 'cut-elbow' || !near?.size) return '';
  const radius = tableTakeout({ family: ends[1].family, size: near.size }, part.code) ?? 0;
  const { outerArc, centerArc, innerArc } = cutElbow({
    radius,
    od: steelPipe(near.size).od,
    angleDeg: part.angleDeg,
  });
  const [outside, side, throat] = [outerArc, centerArc, innerArc].map((inches) =>
    formatLength(inches, display),
  );
  return `Mark the ${formatAngle(part.angleDeg)} elbow ${outside} outside, ${side} side, ${throat} throat`;
}

/** What else a fitter needs to know about a leg. */
export function legNotes(worked: WorkedLeg, display: Display): string[] {
  const { allowance } = worked.route.leg;
  const [roll, cut] = [rollOf(worked), answerOf(worked.cut)];
  return [
    allowance && cut
      ? `Plus ${formatLength(allowance, display)} for field fit: ${formatLength(cut.length + allowance, display)} in all`
      : '',
    roll
      ? `Roll the far bend ${formatAngle(Math.abs(roll))} ${roll > 0 ? '' : 'counter'}clockwise of the near one, looking along the leg`
      : '',
    elbowMarks(worked, display),
  ].filter(Boolean);
}
