import { andThen, countOf, invalid, ok, roundAsShown, type Result } from '../calc';
import { isolated } from '../catalog';
import { addPieces } from '../cutlist';
import { documentName, numberOf, type SpoolName } from '../records';
import {
  isFrom,
  MAX_SPOOLS,
  piecesOf,
  relisted,
  reportOf,
  withinLimits,
  workSpool,
  type Spool,
  type WorkedLeg,
} from '../spool';
import type { AppStore } from './appStore';
import { changeList, checkRoom, listNames, listOf, listTitle, openListName } from './lists';
import { documentsOf, remembered } from './select';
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

const lastWorked = remembered((_pipe: Spool['pipe']) => ({
  fittings: {},
  lengths: '',
  spool: {},
  legs: [] as WorkedLeg[],
}));

/** The open spool's legs. A key works only those that it changes. */
export function legsOf(state: AppState) {
  const [spool, { fittings, settings }] = [spoolOf(state), state];
  const last = lastWorked(spool.pipe);
  const sameShop = last.fittings === fittings && last.lengths === settings.lengths;
  if (sameShop && last.spool === spool) return last.legs;
  const legs = workSpool(
    spool,
    { saved: fittings.items, display: settings },
    sameShop ? last.legs : [],
  );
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
  const at = { ...then, stamp: now.stamp };
  const moved = (side: typeof way) =>
    side === way ? history[side].slice(0, -1) : [...history[side], now];
  store.changeKept(openSpoolName(state), () => ok(at));
  store.state.setState({ history: { at, past: moved('past'), future: moved('future') } });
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

const allPieces = (state: AppState) =>
  listNames(state).flatMap((name) => listOf(state, name).pieces);

/** Whether a list has a piece of the open spool, still to cut, at a length that its leg no longer has. */
export function isListedStale(state: AppState) {
  const spool = spoolOf(state);
  const listed = allPieces(state).filter(
    (piece) => isFrom(spool, piece) && piece.cut < piece.quantity,
  );
  const latest = listed.length > 0 ? piecesOf('', spool, legsOf(state), state.settings) : [];
  return listed.some(
    ({ source, length }) =>
      latest.find((piece) => piece.source === source)?.length !==
      roundAsShown(length, state.settings),
  );
}

/** Puts the open spool's pieces on the open list. Those on any list already are updated there. */
export function listSpool(store: AppStore) {
  const state = store.shown();
  const [spool, legs] = [spoolOf(state), legsOf(state)];
  const pieces = piecesOf(spoolTitle(state), spool, legs, state.settings);
  const listed = new Set(allPieces(state).map(({ source }) => source));
  const added = pieces.filter(({ source }) => !listed.has(source));
  const uncut = legs.filter(({ cut }) => cut.status !== 'ok').length;

  return andThen(checkRoom(state, added.length), () => {
    const spoiled = listNames(state).flatMap((name) => {
      const update = relisted(listOf(state, name), spool, pieces, state.settings);
      changeList(store, name, () => ok(update.list));
      return update.spoiled;
    });
    const removed = allPieces(state).length - allPieces(store.shown()).length;
    const said = [
      added.length > 0 &&
        `Added ${countOf(added.length, 'piece')}${listTitle(state) && ` to ${isolated(listTitle(state))}`}`,
      pieces.length > added.length && `Updated ${countOf(pieces.length - added.length, 'piece')}`,
      removed > 0 && `Removed ${removed}`,
      uncut > 0 && `No cut for ${countOf(uncut, 'leg')}`,
    ];
    return andThen(
      changeList(store, openListName(state), (list) => ok(addPieces(list, added))),
      () => ok({ spoiled, text: said.filter(Boolean).join('. ') || 'No pipe to cut' }),
    );
  });
}
