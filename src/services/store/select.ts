import { answerOf, incomplete, isUnchanged, readDraft, remembered, type Result } from '../calc';
import { sized, type Setting } from '../catalog';
import {
  freshCalculator,
  kindOf,
  numberOf,
  type DocumentKind,
  type DocumentName,
  type CalculatorName,
  type CalculatorPatch,
  type CalculatorStates,
  type PipeChoice,
  type Records,
} from '../records';
import { locks, type AppState, type Field } from './state';

const freshCalculators = remembered((_settings: object): Partial<CalculatorStates> => ({}));

export const calculatorOf = <Name extends CalculatorName>(state: AppState, tab: Name) =>
  (state[tab] ??
    (freshCalculators(state.settings)[tab] ??= freshCalculator(
      tab,
      state.settings.defaultAngleDeg,
    ))) as CalculatorStates[Name];

/** A calculator's record with some of it changed. */
export function patched<Name extends CalculatorName>(
  state: AppState,
  tab: Name,
  patch: CalculatorPatch<Name>,
): Partial<Records> {
  const current = calculatorOf(state, tab);
  const inputs = patch.inputs ? { ...current.inputs, ...patch.inputs } : current.inputs;
  const updatedAt = new Date().toISOString();
  return { [tab]: { ...current, ...patch, inputs, updatedAt } } as Partial<CalculatorStates>;
}

const setupOf = remembered(sized<PipeChoice>);

/** The pipe that the calculators share, or null until the user has picked a size. */
export const pipeOf = (state: AppState) => setupOf(state.pipe);

/** The documents of one kind, oldest first, those that could not be read among them. */
export const documentsOf = <Kind extends DocumentKind>(state: AppState, kind: Kind) =>
  (
    Object.keys({ ...state, ...state.trouble }).filter(
      (key) => key.startsWith(kind) && kindOf(key) === kind,
    ) as DocumentName<Kind>[]
  )
    .filter((name) => state[name as DocumentName] ?? locks(state.trouble[name as DocumentName]))
    .sort((a, b) => numberOf(a) - numberOf(b));

export const settingOf = ({ pipe, fittings }: AppState): Setting => ({
  pipe,
  saved: fittings.items,
});

export const scaleOf = (state: AppState, field: Field) =>
  field.scale(state.entry ? { ...state, settings: state.entry.settings } : state);

const readingOf = remembered((state: AppState) =>
  state.entry?.draft ? readDraft(state.entry.draft, scaleOf(state, state.entry.field)) : incomplete,
);

export const isSumming = ({ entry }: AppState) => Boolean(entry?.draft?.earlier.length);

/** What is wrong with the entry being typed. */
export function problemOf(state: AppState) {
  const reading = readingOf(state);
  return reading.status === 'invalid' ? reading : null;
}

/** The value that finishing the entry would give its field, or undefined if it would give none. */
export function enteredValue(state: AppState) {
  const draft = state.entry?.draft;
  return !draft || isUnchanged(draft) || problemOf(state) ? undefined : answerOf(readingOf(state));
}

/** The records that finishing the entry would change. */
export const enteredRecords = remembered((state: AppState) => {
  const measure = enteredValue(state);
  if (measure === undefined) return undefined;
  return state.entry?.field.write?.(state, measure, state.entry.draft?.base !== undefined);
});

/** The state as the screen shows it: the draft laid over the stored value, so results follow every key. */
export const withDraft = remembered((state: AppState): AppState => {
  const records = enteredRecords(state);
  return records ? { ...state, ...records } : state;
});

/** Withholds a result while an entry is invalid, so that an old answer never stands beside it. */
export const live = <T>(state: AppState, result: Result<T>): Result<T> =>
  problemOf(state) ? incomplete : result;
