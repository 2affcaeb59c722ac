import { andThen, invalid, ok, remembered, type Result } from '../calc';
import { documentName, numberOf, type SpoolName } from '../records';
import {
  MAX_SPOOLS,
  reportOf,
  withinLimits,
  workSpool,
  type Spool,
  type WorkedLeg,
} from '../spool';
import type { AppStore } from './appStore';
import { documentsOf } from './select';
import type { AppState } from './state';

export const openSpoolName = ({ settings }: AppState) => documentName('spool', settings.openSpool);

/** A spool is stored, and its pipe becomes its own, at its first change. */
export const emptySpool = remembered((pipe: Spool['pipe']): Spool => ({
  stamp: '',
  name: '',
  corner: 0,
  legs: [],
  pipe,
}));

export const spoolOf = (state: AppState, name = openSpoolName(state)) =>
  state[name] ?? emptySpool(state.pipe);

export const spoolTitle = (state: AppState, name = openSpoolName(state)) =>
  spoolOf(state, name).name || `Spool ${numberOf(name)}`;

export const shopOf = ({ fittings, settings }: AppState) => ({
  saved: fittings.items,
  display: settings,
});

const lastWorked = remembered((_pipe: Spool['pipe']) => ({
  fittings: {},
  lengths: '',
  spool: {},
  legs: [] as WorkedLeg[],
}));

/** A spool's legs. A key works only those that it changes. */
export function legsOf(state: AppState, name?: SpoolName) {
  const [spool, { fittings, settings }] = [spoolOf(state, name), state];
  const last = lastWorked(spool.pipe);
  const sameShop = last.fittings === fittings && last.lengths === settings.lengths;
  if (sameShop && last.spool === spool) return last.legs;
  const legs = workSpool(spool, shopOf(state), sameShop ? last.legs : []);
  return Object.assign(last, { fittings, lengths: settings.lengths, spool, legs }).legs;
}

export const spoolReport = remembered((state: AppState) =>
  reportOf(spoolTitle(state), spoolOf(state), legsOf(state), state.settings),
);

const MOST_UNDOS = 100;

/** What Undo and Redo would bring back. It holds only for the spool that it led to. */
export function historyOf(state: AppState) {
  const { history } = state;
  return history?.at === spoolOf(state) ? history : { past: [], future: [] };
}

/** The state's changes for a new version of the open spool. One that only `completes` the last change is undone with it. */
export function spoolChanged(state: AppState, spool: Spool, completes = false): Partial<AppState> {
  const { past } = historyOf(state);
  const history = {
    at: spool,
    future: [],
    past: completes && past.length > 0 ? past : [...past, spoolOf(state)].slice(-MOST_UNDOS),
  };
  return { history, [openSpoolName(state) as 'spool']: spool };
}

const stamped = (spool: Spool) => ({ ...spool, stamp: spool.stamp || Date.now().toString(36) });

export function changeSpool(
  store: AppStore,
  change: (spool: Spool) => Spool,
  completes = false,
): Result<unknown> {
  const before = store.shown();
  return andThen(withinLimits(stamped(change(spoolOf(before)))), (spool) =>
    andThen(
      store.changeKept(openSpoolName(before), () => ok(spool)),
      () => ok(store.state.setState(spoolChanged(before, spool, completes))),
    ),
  );
}

export function stepThroughHistory(store: AppStore, way: 'past' | 'future') {
  const state = store.shown();
  const [history, now] = [historyOf(state), spoolOf(state)];
  const then = history[way].at(-1);
  if (!then) return;
  const at = { ...then, stamp: now.stamp, corner: now.corner };
  const moved = (side: typeof way) =>
    side === way ? history[side].slice(0, -1) : [...history[side], now];
  store.changeKept(openSpoolName(state), () => ok(at));
  store.state.setState({ history: { at, past: moved('past'), future: moved('future') } });
}

/** Looks from the next corner, which is nothing to undo. */
export function turnIso(store: AppStore) {
  const history = historyOf(store.shown());
  changeSpool(store, (spool) => ({ ...spool, corner: (spool.corner + 1) % 4 }));
  store.state.setState({ history: { ...history, at: spoolOf(store.shown()) } });
}

/** Stores another spool, under the next number unless it has a `name` that is free. */
export function addSpool(store: AppStore, spool: Spool, name?: SpoolName): Result<SpoolName> {
  const names = documentsOf(store.shown(), 'spool');
  if (names.length >= MAX_SPOOLS)
    return invalid(`You have ${MAX_SPOOLS} spools already. Delete one first`);
  const added = name ?? documentName('spool', Math.max(0, ...names.map(numberOf)) + 1);
  return andThen(
    store.changeKept(added, () => ok(stamped(spool))),
    () => ok(added),
  );
}
