import { answerOf, countOf, formatAngle, formatGrade, formatLength, HAIR, reasonOf } from '../calc';
import {
  BRANCH,
  CUT,
  ELBOW,
  GRADE,
  JUMP,
  MITER,
  RACK,
  ROLLING,
  SIMPLE,
  TAPE,
  TITLE,
  type OffsetCalculator,
} from '../calculators';
import { fitUpName, gapInWords, partsName, pipeName, sizeName } from '../catalog';
import { NO_PIPE, type Calculation, type CalculatorName } from '../records';
import { branchLength, formatCutAngle, rootGapOf, SIDES } from '../solvers';
import { calculatorOf, pipeOf, type AppState, type Field } from '../store';

/** A calculator's answer, and what it was worked from. */
interface Account {
  lengths: Field[];
  /** What was chosen, as against measured. */
  choices: (string | null | undefined)[];
  /** A number is a length. */
  answer: [label: string, value: number | string | undefined | null];
}

const cutOf = (name: string, inches: number | null | undefined, { settings }: AppState) =>
  inches ? `${name} ${formatLength(inches, settings)}` : null;

const offsetAccount =
  ({ worked, fields, run }: OffsetCalculator) =>
  (state: AppState): Account => {
    const { job, cut, fromRun, ends, pipe } = worked(state);
    return {
      lengths: fromRun ? [...fields, run] : fields,
      choices: [
        job && formatAngle(job.angleDeg),
        ...new Set(ends.map((end) => end && partsName(end, state.settings, pipe?.size))),
        reasonOf(cut),
      ],
      answer: cut.status === 'ok' ? ['Cut', cut.value.length] : ['Travel', job?.travel],
    };
  };

const ACCOUNTS: Record<CalculatorName, (state: AppState) => Account> = {
  rolling: offsetAccount(ROLLING),
  simple: offsetAccount(SIMPLE),
  rack(state) {
    const { job, lines, fromRun } = RACK.worked(state);
    const cut = lines[0] && answerOf(lines[0].cut);
    return {
      lengths: [
        ...RACK.fields,
        ...(fromRun ? [RACK.run] : []),
        ...RACK.spreads.slice(0, lines.length - 1),
        ...RACK.leads,
      ],
      choices: [
        job && formatAngle(job.angleDeg),
        countOf(lines.length, 'line'),
        ...new Set(lines.map(({ pipe }) => pipe && sizeName(pipe.size, state.settings))),
      ],
      answer: cut ? ['First cut', cut.length] : ['Stagger', lines[1]?.stagger],
    };
  },
  jump(state) {
    const { job, slant, top } = JUMP.worked(state);
    return {
      lengths: JUMP.fields,
      choices: [
        job && formatAngle(job.angleDeg),
        job?.round ? 'round' : null,
        cutOf('slants', answerOf(slant.cut)?.length, state),
        cutOf('top', answerOf(top.cut)?.length, state),
      ],
      answer: ['Start', job?.start],
    };
  },
  grade(state) {
    const { mode, slope, unit } = GRADE.worked(state);
    const grade = slope && formatGrade(slope.inPerFt, unit);
    return {
      lengths: GRADE.fields[mode].filter((field) => field !== GRADE.grade),
      choices: mode === 'grade' ? [] : [grade],
      answer:
        mode === 'grade' ? ['Grade', grade] : [mode === 'run' ? 'Run' : 'Drop', slope?.[mode]],
    };
  },
  cut(state) {
    const { cut, ends, pipe } = CUT.worked(state);
    return {
      lengths: [CUT.travel, ...SIDES.filter((_, i) => !ends[i]).map((side) => CUT.takeouts[side])],
      choices: ends.map(
        (end, i) => end && `${SIDES[i]}: ${partsName(end, state.settings, pipe?.size)}`,
      ),
      answer: ['Cut', answerOf(cut)?.length],
    };
  },
  elbow(state) {
    const { job } = ELBOW.worked(state);
    return {
      lengths: [],
      choices: [job && formatAngle(job.angleDeg)],
      answer: ['Outside', job?.outerArc],
    };
  },
  miter(state) {
    const { job } = MITER.worked(state);
    const { tube, welds, inputs } = calculatorOf(state, 'miter');
    return {
      lengths: [
        ...(tube ? [MITER.od] : []),
        ...(welds === 1 ? [MITER.length] : inputs.radius ? [MITER.radius] : []),
      ],
      choices: job
        ? [
            `${formatAngle(job.turnDeg)} turn`,
            countOf(job.welds, 'weld'),
            `cut at ${formatCutAngle(job)}`,
          ]
        : [],
      answer: ['Cutback', job?.cutback],
    };
  },
  branch(state) {
    const { wrap, job } = BRANCH.worked(state);
    return {
      lengths: BRANCH.round(state),
      choices: [wrap?.title, cutOf('cut', job && branchLength(job), state)],
      answer: ['Takeout', job?.takeout],
    };
  },
  tape: (state) => ({
    lengths: [TAPE.field],
    choices: [],
    answer: ['Total', TAPE.total(state)],
  }),
};

/** The state with a calculation put back in it. */
const staged = (state: AppState, { record, pipe }: Calculation): AppState => ({
  ...state,
  [record.tab]: record,
  pipe: pipe ?? NO_PIPE,
  entry: null,
});

/** What a calculator holds now, if that has an answer. */
export function calculationIn(state: AppState, tab: CalculatorName): Calculation | null {
  const usesPipe = tab !== 'grade' && tab !== 'tape' && pipeOf(state);
  const [, answer = null] = ACCOUNTS[tab](state).answer;
  const gave = typeof answer === 'number' ? answer : null;
  return answer === null
    ? null
    : { record: calculatorOf(state, tab), pipe: usesPipe ? state.pipe : null, gave };
}

/** Equal for two calculations exactly when they were worked from the same typed lengths. */
export function typedLengths(state: AppState, calculation: Calculation): string {
  const stage = staged(state, calculation);
  const { lengths } = ACCOUNTS[calculation.record.tab](stage);
  const { record } = calculation;
  return [
    record.tab,
    record.tab === 'branch' && record.branchSize,
    ...lengths.flatMap(({ id, read }) => [id, read(stage)?.value]),
  ].join();
}

/** The shared pipe and its gap: `2″ butt-weld · 1/8″ gap`. */
export function pipeInWords(state: AppState): string {
  const pipe = pipeOf(state);
  const words = pipe ? [pipeName(pipe, state.settings), fitUpName(pipe, null, state.settings)] : [];
  return words.filter(Boolean).join(' · ');
}

/** A row of Recent, in the units of the moment. */
export function describeCalculation(state: AppState, calculation: Calculation) {
  const stage = staged(state, calculation);
  const { lengths, choices, answer } = ACCOUNTS[calculation.record.tab](stage);
  const [answerLabel, value] = answer;
  const typed = lengths.map(({ label, read, scale }) => {
    const measure = read(stage);
    return measure && `${label.replace(/ [/(].*/, '')} ${scale(stage).show(measure)[0]}`;
  });
  const { gave, record } = calculation;
  const isTube = 'tube' in record && record.tube;
  const was =
    gave !== null &&
    !(Math.abs(Number(value) - gave) < HAIR) &&
    `It gave ${formatLength(gave, state.settings)} before My fittings changed`;
  return {
    title: TITLE[record.tab],
    inputs: [...typed, ...choices, was].filter(Boolean).join(' · '),
    pipe: isTube
      ? `Tube · ${gapInWords(rootGapOf(stage.pipe), state.settings)}`
      : pipeInWords(stage),
    answerLabel,
    answer: typeof value === 'number' ? formatLength(value, state.settings) : (value ?? '—'),
  };
}
