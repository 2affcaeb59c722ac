import {
  andThen,
  answerOf,
  cutLength,
  formatLength,
  incomplete,
  jumpOver,
  reasonOf,
  remembered,
} from '../calc';
import { chosenAngle, listed, outsideDiameter, steepestFit } from '../solvers';
import { calculatorOf, live, pipeOf, type AppState, type Field } from '../store';
import { inputField } from './inputField';
import { endsOf } from './offsets';

const worked = remembered((state: AppState) => {
  const record = calculatorOf(state, 'jump');
  const { height, width, clearance } = record.inputs;
  const pipe = pipeOf(state);
  const angleDeg = answerOf(chosenAngle(record));
  const [end = null] = endsOf(pipe, angleDeg, state.fittings.items, null);
  const result = andThen(outsideDiameter(pipe), (od) =>
    end && angleDeg && height !== null && width !== null && clearance !== null
      ? jumpOver({ height, width, clearance, round: record.round }, od, angleDeg, end)
      : incomplete,
  );
  const job = answerOf(live(state, result));
  const ends = [end, end];
  const piece = (travel: number | null = null) => ({
    pipe,
    ends,
    cut: cutLength(travel, end, end),
  });
  return {
    job,
    pipe,
    angleDeg,
    ends,
    fault: reasonOf(result),
    slant: piece(job?.travel),
    top: piece(job?.top),
  };
});

const round = () => fields;
const fields: Field[] = [
  inputField('jump', 'height', 'Height', {
    round,
    kind: 'distance',
    placeholder: () => 'From center',
  }),
  inputField('jump', 'width', 'Width', { round, kind: 'distance' }),
  inputField('jump', 'clearance', 'Clearance', { round }),
];

export const JUMP = {
  fields,
  worked,

  pieces: (state: AppState) => [
    ...listed(worked(state).slant, state.settings, 'Jump-over, slant', 2),
    ...listed(worked(state).top, state.settings, 'Jump-over, top'),
  ],

  ways(state: AppState) {
    const { job, pipe, slant } = worked(state);
    return job && slant.cut.status === 'invalid'
      ? steepestFit(job.offset, [pipe], state.fittings.items)
      : undefined;
  },

  announcement(state: AppState) {
    const { job, slant, top } = worked(state);
    const [two, one, start] = [
      answerOf(slant.cut)?.length,
      answerOf(top.cut)?.length,
      job?.start,
    ].map((inches) => inches && formatLength(inches, state.settings));
    return two ? `Cut two of ${two} and one of ${one}. Start ${start} back` : null;
  },
};
