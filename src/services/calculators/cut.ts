import { answerOf, cutLength, formatLength, remembered, withHint } from '../calc';
import { endName, faultOf, measuredTo, sound } from '../catalog';
import {
  adjustedEnd,
  allowanceAt,
  endAt,
  fillEnd,
  leastInWords,
  SIDES,
  type Side,
} from '../solvers';
import {
  calculatorOf,
  live,
  patched,
  pipeOf,
  settingOf,
  type AppState,
  type Field,
} from '../store';
import { inputField } from './inputField';
import { TITLE } from './titles';

const worked = remembered((state: AppState) => {
  const record = calculatorOf(state, 'cut');
  const ends = SIDES.map((side) => endAt(record, side, settingOf(state)));
  const [a = null, b = null] = SIDES.map((side, i) => allowanceAt(record, side, ends[i] ?? null));
  const cut = live(state, cutLength(record.inputs.travel, a, b));
  return {
    cut: withHint(cut, () => a && b && leastInWords('travel', a, b, state.settings)),
    pipe: pipeOf(state),
    ends,
  };
});

const round = (): Field[] => [travel, takeouts.A, takeouts.B];

const travel = inputField('cut', 'travel', 'Travel', {
  round,
  origin: 'travelFrom',
  source(state) {
    const { travelFrom } = calculatorOf(state, 'cut');
    return travelFrom
      ? `from ${TITLE[travelFrom]}`
      : worked(state).ends.map(measuredTo).join(' to ');
  },
});

function takeout(side: Side): Field {
  const typed = inputField('cut', `takeout${side}`, `Takeout ${side}`, {
    round,
    origin: `end${side}`,
  });
  const endIn = (state: AppState) => worked(state).ends[SIDES.indexOf(side)] ?? null;
  return {
    ...typed,
    read(state) {
      const end = sound(endIn(state));
      return end ? { value: end.takeout, feet: false } : typed.read(state);
    },
    write(state, measure, adjusted) {
      const end = sound(endIn(state));
      return adjusted && measure && end?.parts.length
        ? patched(state, 'cut', fillEnd(side, adjustedEnd(end, measure.value, state.settings)))
        : (typed.write?.(state, measure, adjusted) ?? {});
    },
    placeholder: (state) =>
      endIn(state) ? 'Tap Calc to pick again' : 'Tap to enter. An open end is zero',
    source(state) {
      const end = endIn(state);
      if (end) return endName(end, state.settings);
      return typed.read(state) ? 'as typed, no gap' : undefined;
    },
    error(state) {
      const end = endIn(state);
      return end ? faultOf(end, state.settings) : undefined;
    },
  };
}

const takeouts = { A: takeout('A'), B: takeout('B') };

function announcement(state: AppState) {
  const cut = answerOf(worked(state).cut);
  return cut && `Cut length, ${formatLength(cut.length, state.settings)}`;
}

export const CUT = { travel, takeouts, worked, announcement };
