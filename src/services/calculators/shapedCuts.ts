import { answerOf, formatLength, incomplete, reasonOf } from '../calc';
import {
  branchFaults,
  branchWrap,
  chosenAngle,
  depthOf,
  miterWrap,
  outsideDiameter,
  solveBranch,
  solveElbow,
  solveMiter,
  usualRadius,
} from '../solvers';
import { calculatorOf, live, pipeOf, remembered, type AppState, type Field } from '../store';
import { inputField } from './inputField';

export const ELBOW = {
  worked: remembered((state: AppState) => {
    const pipe = pipeOf(state);
    const result = live(state, solveElbow(calculatorOf(state, 'elbow'), pipe));
    return {
      job: answerOf(result),
      wrongPipe: pipe?.family === 'butt-weld' ? undefined : reasonOf(result),
    };
  }),
};

const workedMiter = remembered((state: AppState) => {
  const record = calculatorOf(state, 'miter');
  const pipe = pipeOf(state);
  const result = live(state, pipe ? solveMiter(record, pipe) : incomplete);
  const job = answerOf(result);
  const restIsSound = [outsideDiameter(pipe), chosenAngle(record)].every(
    ({ status }) => status === 'ok',
  );
  return {
    job,
    wrap: job && pipe && miterWrap(job, pipe, state.settings),
    radiusError: restIsSound ? reasonOf(result) : undefined,
  };
});

const typedRadius = inputField('miter', 'radius', 'Bend radius');

function assumedRadius(state: AppState) {
  const pipe = pipeOf(state);
  return pipe && !typedRadius.read(state) ? { value: usualRadius(pipe), feet: false } : undefined;
}

const radius: Field = {
  ...typedRadius,
  read: (state) => assumedRadius(state) ?? typedRadius.read(state),
  source: (state) => assumedRadius(state) && '1.5 × size',
  placeholder(state) {
    const assumed = assumedRadius(state);
    return assumed && formatLength(assumed.value, state.settings);
  },
  error: (state) => workedMiter(state).radiusError,
};

export const MITER = { radius, worked: workedMiter };

/** The shared pipe is the header. */
const workedBranch = remembered((state: AppState) => {
  const record = calculatorOf(state, 'branch');
  const pipe = pipeOf(state);
  const job = answerOf(live(state, solveBranch(record, pipe)));
  const wrap = job && branchWrap(job, state.settings);
  return {
    job,
    wrap,
    depth: wrap ? depthOf(wrap) : undefined,
    faults: branchFaults(record, pipe),
  };
});

export const BRANCH = {
  wall: inputField('branch', 'wall', 'Branch wall', {
    kind: 'wall',
    error: (state) => workedBranch(state).faults.wall,
  }),
  worked: workedBranch,
};
