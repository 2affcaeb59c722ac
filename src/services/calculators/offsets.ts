import memoizeOne from 'memoize-one';

import {
  answerOf,
  cutLength,
  formatLength,
  reasonOf,
  remembered,
  showAngle,
  withHint,
} from '../calc';
import { FAMILY, offsetEnd, type MyFitting, type Part, type PipeSetup } from '../catalog';
import {
  backToBack,
  chosenAngle,
  elbowAngle,
  leastInWords,
  solveOffset,
  steepestFit,
  type OffsetTab,
} from '../solvers';
import { calculatorOf, live, pipeOf, type AppState, type Field } from '../store';
import { inputField } from './inputField';

/** An offset's triangle, and the angle of the fitting that it takes on the shared pipe. */
export function workTriangle(state: AppState, tab: OffsetTab | 'rack') {
  const record = calculatorOf(state, tab);
  const pipe = pipeOf(state);
  const result = live(state, solveOffset(record));
  const job = answerOf(result);
  const fromRun = record.angleMode === 'run';
  const angleDeg = fromRun
    ? job && elbowAngle(job, pipe, state.fittings.items, state.settings)
    : answerOf(chosenAngle(record));
  return { job, pipe, fromRun, angleDeg, runError: reasonOf(result) };
}

/** The shared pipe's ends at an angle, which no length changes. */
export const endsOf = memoizeOne(
  (
    pipe: PipeSetup | null,
    angleDeg: number | null,
    saved: MyFitting[],
    ...picked: (Part | null | undefined)[]
  ) => picked.map((part) => (pipe && angleDeg ? offsetEnd(pipe, angleDeg, saved, part) : null)),
);

function workOffset(state: AppState, tab: OffsetTab) {
  const triangle = workTriangle(state, tab);
  const { job, pipe, fromRun, angleDeg } = triangle;
  const { endA, endB } = calculatorOf(state, tab);
  const ends = endsOf(pipe, angleDeg, state.fittings.items, endA, endB);
  const [a = null, b = null] = ends;
  const least = fromRun ? 'travel' : tab === 'rolling' ? 'true offset' : 'offset';
  const cut = withHint(
    cutLength(job?.travel ?? null, a, b),
    () =>
      job &&
      a &&
      b &&
      leastInWords(least, a, b, state.settings, fromRun ? 1 : job.offset / job.travel),
  );
  const fitUp = {
    joint: FAMILY[state.pipe.family].joint,
    tooTight: cut.status === 'invalid',
    parts: ends.map((end) => end?.parts.find(({ shape }) => shape === 'tee')),
  };
  return { ...triangle, ends, cut, fitUp };
}

function offsetCalculator(tab: OffsetTab, lengths: Field[]) {
  const worked = remembered((state: AppState) => workOffset(state, tab));
  const round = (state: AppState): Field[] => (worked(state).fromRun ? [...fields, run] : fields);
  const fields = lengths.map((field) => ({ ...field, round }));
  const run = inputField(tab, 'run', 'Run', { round, error: (state) => worked(state).runError });

  function announcement(state: AppState) {
    const { job, cut, fromRun } = worked(state);
    const say = (label: string, inches?: number) =>
      inches === undefined ? '' : `${label}, ${formatLength(inches, state.settings)}. `;
    return (
      job &&
      say('Cut length', answerOf(cut)?.length) +
        say('Travel', job.travel) +
        (fromRun ? `Angle, ${showAngle(job.angleDeg).main}` : say('Run', job.run))
    );
  }

  function ways(state: AppState) {
    const { job, pipe, cut } = worked(state);
    if (!job || !pipe || cut.status !== 'invalid') return undefined;
    const { endA, endB } = calculatorOf(state, tab);
    return {
      ...steepestFit(job.offset, [pipe], state.fittings.items, [endA, endB]),
      backToBack: backToBack(job.offset, pipe),
    };
  }

  return { tab, fields, run, worked, ways, announcement };
}

export type OffsetCalculator = ReturnType<typeof offsetCalculator>;

export const ROLLING = offsetCalculator('rolling', [
  inputField('rolling', 'set', 'Set / Rise', { kind: 'distance' }),
  inputField('rolling', 'roll', 'Roll', { kind: 'distance' }),
]);

export const SIMPLE = offsetCalculator('simple', [
  inputField('simple', 'offset', 'Offset', { kind: 'distance' }),
]);
