import { answerOf, formatLength, reasonOf, remembered } from '../calc';
import { wallKey } from '../records';
import {
  branchFaults,
  branchWrap,
  chosenAngle,
  measuredWall,
  measuresWall,
  miterWrap,
  outsideDiameter,
  solveBranch,
  solveElbow,
  solveMiter,
  usualRadius,
} from '../solvers';
import { calculatorOf, live, patched, pipeOf, type AppState, type Field } from '../store';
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
  const result = live(state, solveMiter(record, state.pipe));
  const job = answerOf(result);
  const restIsSound =
    !reasonOf(chosenAngle(record)) && (record.tube || !reasonOf(outsideDiameter(pipeOf(state))));
  return {
    job,
    wrap: job && miterWrap(job, state.settings),
    lengthError: restIsSound ? reasonOf(result) : undefined,
  };
});

const typedRadius = inputField('miter', 'radius', 'Bend radius');

function assumedRadius(state: AppState) {
  const value = usualRadius(calculatorOf(state, 'miter'), state.pipe);
  return value && !typedRadius.read(state) ? { value, feet: false } : undefined;
}

const radius: Field = {
  ...typedRadius,
  read: (state) => assumedRadius(state) ?? typedRadius.read(state),
  source: (state) => assumedRadius(state) && '1.5 × size',
  placeholder(state) {
    const assumed = assumedRadius(state);
    return assumed && formatLength(assumed.value, state.settings);
  },
  error: (state) => workedMiter(state).lengthError,
};

const miterOd: Field = inputField('miter', 'od', 'Tube OD', {
  kind: 'wall',
  round: () => [miterOd],
});

export const MITER = {
  radius,
  od: miterOd,
  length: inputField('miter', 'length', 'Center to end', { optional: true, error: radius.error }),
  worked: workedMiter,
};

/** The shared pipe is the header. */
const workedBranch = remembered((state: AppState) => {
  const record = calculatorOf(state, 'branch');
  const job = answerOf(live(state, solveBranch(record, state.pipe)));
  return {
    job,
    wrap: job && branchWrap(job, state.settings),
    faults: branchFaults(record, state.pipe),
  };
});

/** The fields that Branch has as it is set now. */
function round(state: AppState): Field[] {
  const record = calculatorOf(state, 'branch');
  const { od, branchOd, wall, length } = BRANCH;
  return record.tube
    ? [od, branchOd, wall, length]
    : measuresWall(record, state.pipe)
      ? [wall, length]
      : [length];
}

export const BRANCH = {
  round,
  worked: workedBranch,
  od: inputField('branch', 'od', 'Header OD', { round, kind: 'wall' }),
  branchOd: inputField('branch', 'branchOd', 'Branch OD', {
    round,
    kind: 'wall',
    error: (state) => workedBranch(state).faults.branch,
  }),
  length: inputField('branch', 'length', 'Center to end', {
    round,
    optional: true,
    error(state) {
      const { job } = workedBranch(state);
      return job ? reasonOf(job.toWrapLine) : undefined;
    },
  }),
  wall: inputField('branch', 'wall', 'Branch wall', {
    round,
    kind: 'wall',
    error: (state) => workedBranch(state).faults.wall,
    read(state) {
      const value = measuredWall(calculatorOf(state, 'branch'), state.pipe);
      return value === null ? null : { value, feet: false };
    },
    write: (state, measure) =>
      patched(state, 'branch', {
        inputs: { wall: measure?.value ?? null },
        wallFor: wallKey(calculatorOf(state, 'branch'), state.pipe),
      }),
  }),
};
