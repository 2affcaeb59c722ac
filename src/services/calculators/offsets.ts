import {
  answerOf,
  cutLength,
  formatLength,
  rackAdvance,
  reasonOf,
  showAngle,
  withHint,
} from '../calc';
import { FAMILY, offsetEnd } from '../catalog';
import { chosenAngle, elbowAngle, leastInWords, solveOffset, type OffsetTab } from '../solvers';
import { calculatorOf, live, pipeOf, remembered, type AppState, type Field } from '../store';
import { inputField } from './inputField';

/** An offset's triangle, and on the shared pipe its fitting and its cut. */
function workOffset(state: AppState, tab: OffsetTab) {
  const record = calculatorOf(state, tab);
  const pipe = pipeOf(state);
  const result = live(state, solveOffset(record));
  const job = answerOf(result);
  const fromRun = record.angleMode === 'run';
  const saved = state.fittings.items;
  const angleDeg = fromRun
    ? job && elbowAngle(job, pipe, saved, state.settings)
    : answerOf(chosenAngle(record));
  const end = pipe && angleDeg ? offsetEnd(pipe, angleDeg, saved) : null;
  const cut = withHint(
    cutLength(job?.travel ?? null, end, end),
    () =>
      job &&
      end &&
      (fromRun
        ? leastInWords('travel', end, end, state.settings)
        : leastInWords(
            tab === 'rolling' ? 'true offset' : 'offset',
            end,
            end,
            state.settings,
            job.offset / job.travel,
          )),
  );
  const fitUp = { joint: FAMILY[state.pipe.family].joint, tooTight: cut.status === 'invalid' };
  return {
    job,
    fitUp,
    runError: reasonOf(result),
    fromRun,
    pipe,
    angleDeg,
    end,
    ends: [end, end],
    cut,
  };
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

  return { tab, fields, run, worked, announcement };
}

export type OffsetCalculator = ReturnType<typeof offsetCalculator>;

export const ROLLING = offsetCalculator('rolling', [
  inputField('rolling', 'set', 'Set / Rise', { kind: 'distance' }),
  inputField('rolling', 'roll', 'Roll', { kind: 'distance' }),
]);

export const SIMPLE = offsetCalculator('simple', [
  inputField('simple', 'offset', 'Offset', { kind: 'distance' }),
  inputField('simple', 'spread', 'Spread (optional)', {
    optional: true,
    placeholder: () => 'Center to center',
  }),
]);

/** How much further along each next line of Simple's rack turns. */
export function advanceOf(state: AppState) {
  const { job } = SIMPLE.worked(state);
  const { spread } = calculatorOf(state, 'simple').inputs;
  return job && spread ? rackAdvance(spread, job.angleDeg) : undefined;
}
