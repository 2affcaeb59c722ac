import { answerOf, formatLength } from '../calc';
import { endName, measuredTo, pipeKey, pipeName } from '../catalog';
import { OFFSET_TITLE, SIDES, solveCut, type Side } from '../solvers';
import { calculatorOf, live, pipeOf, remembered, type AppState, type Field } from '../store';
import { inputField } from './inputField';

const worked = remembered((state: AppState) => {
  const record = calculatorOf(state, 'cut');
  const [pipeA, pipeB] = SIDES.map((side) => record[`end${side}`]?.pipe);
  return {
    cut: live(state, solveCut(record)),
    pipe: pipeA ?? pipeB ?? pipeOf(state),
    fittings: SIDES.map((side) => record[`end${side}`]?.fitting ?? null),
    mismatch:
      pipeA && pipeB && pipeKey(pipeA) !== pipeKey(pipeB)
        ? `Check the ends: A is for ${pipeName(pipeA, state.settings)} and B for ${pipeName(pipeB, state.settings)}`
        : null,
  };
});

const round = (): Field[] => [travel, takeouts.A, takeouts.B];

const travel = inputField('cut', 'travel', 'Travel', {
  round,
  origin: 'travelFrom',
  source(state) {
    const { travelFrom } = calculatorOf(state, 'cut');
    return travelFrom
      ? `from ${OFFSET_TITLE[travelFrom]}`
      : worked(state).fittings.map(measuredTo).join(' to ');
  },
});

const takeout = (side: Side) =>
  inputField('cut', `takeout${side}`, `Takeout ${side}`, {
    round,
    origin: `end${side}`,
    placeholder: () => 'Tap to enter. An open end is zero',
    source(state) {
      const record = calculatorOf(state, 'cut');
      const filled = record[`end${side}`];
      if (filled) return endName(filled, state.settings);
      return record.inputs[`takeout${side}`] === null ? undefined : 'as typed, no gap';
    },
  });

const takeouts = { A: takeout('A'), B: takeout('B') };

function announcement(state: AppState) {
  const cut = answerOf(worked(state).cut);
  return cut && `Cut length, ${formatLength(cut.length, state.settings)}`;
}

export const CUT = { travel, takeouts, worked, announcement };
