import { lengthScale } from '../calc';
import { stepsInWords, withLeg, withStep, type Leg } from '../spool';
import { legsOf, spoolChanged, spoolOf, type AppState, type Field } from '../store';

/** The field for the length of one of a leg's steps. */
export interface StepField extends Field {
  leg: number;
  step: number;
}

export const workedLeg = (state: AppState, id?: number) =>
  legsOf(state).find(({ route }) => route.leg.id === id);

export function stepField(id: number, at: number): StepField {
  const legIn = (state: AppState) => spoolOf(state).legs.find((leg) => leg.id === id);
  return {
    id: `spool${id}_${at}.leg`,
    label: 'Leg',
    leg: id,
    step: at,
    scale: ({ settings }) => lengthScale(settings, 'distance'),
    pipe: (state) => workedLeg(state, id)?.pipe ?? null,
    title: (state) => `Leg ${workedLeg(state, id)?.route.number} · ${legIn(state)?.steps[at]?.way}`,
    source(state) {
      const others = stepsInWords(
        legIn(state)?.steps.filter((_, i) => i !== at) ?? [],
        state.settings,
      );
      return others && `with ${others}`;
    },
    placeholder: (state) => (legIn(state)?.tight ? 'Fitting to fitting' : 'Center to center'),
    read(state) {
      const { inches = null, feet = false } = legIn(state)?.steps[at] ?? {};
      return inches === null || legIn(state)?.tight ? null : { value: inches, feet };
    },
    write(state, measure) {
      const typed = withStep(spoolOf(state), id, at, {
        inches: measure?.value ?? null,
        feet: measure?.feet ?? false,
      });
      const isFirst = legIn(state)?.steps[at]?.inches === null;
      return spoolChanged(
        state,
        withLeg(typed, id, (): Partial<Leg> => ({ tight: undefined })),
        isFirst,
      );
    },
    // Next goes on through an offset's steps, and closes the keypad after the last.
    round: (state) => (legIn(state)?.steps ?? []).map((_, i) => stepField(id, i)).slice(at),
  };
}

/** The step being typed. */
export const openStep = ({ entry }: AppState) =>
  entry && 'step' in entry.field ? (entry.field as StepField) : undefined;
