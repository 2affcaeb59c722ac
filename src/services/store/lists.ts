import { andThen, countOf, invalid, ok, remembered, type Result } from '../calc';
import { cleanName, isolated } from '../catalog';
import {
  countPieces,
  EMPTY_LIST,
  firstStock,
  groupByPipe,
  MAX_LISTS,
  MAX_PIECES,
  type CutList,
} from '../cutlist';
import { documentName, numberOf, type ListName } from '../records';
import type { AppStore } from './appStore';
import { documentsOf } from './select';
import type { AppState } from './state';

/** The lists, oldest first. There is always one, though it may never have been stored. */
export function listNames(state: AppState): ListName[] {
  const names = documentsOf(state, 'cutlist');
  return names.length > 0 ? names : ['cutlist'];
}

export function openListName(state: AppState): ListName {
  const wanted = documentName('cutlist', state.settings.openList);
  return state[wanted] || state.trouble[wanted] ? wanted : (listNames(state)[0] ?? wanted);
}

export const listOf = (state: AppState, name = openListName(state)) => state[name] ?? EMPTY_LIST;

/** Someone with one list never has to name it. */
export const listTitle = (state: AppState, name = openListName(state)) =>
  listOf(state, name).name || (listNames(state).length > 1 ? `List ${numberOf(name)}` : '');

/** ` to Roof`, for saying where pieces went. */
export const toList = (state: AppState, name = openListName(state), word = 'to') =>
  listTitle(state, name) && ` ${word} ${isolated(listTitle(state, name))}`;

const grouped = remembered((list: CutList) =>
  remembered((settings: AppState['settings']) => groupByPipe(list, firstStock(settings))),
);

/** The open list's pipes. */
export const groupsOf = (state: AppState) => grouped(listOf(state))(state.settings);

/** Refuses pieces that the lists have no room for. */
export function checkRoom(state: AppState, more: number): Result<null> {
  const room = listNames(state).reduce(
    (rest, name) => rest - countPieces(listOf(state, name).pieces),
    MAX_PIECES,
  );
  if (more <= Math.max(0, room)) return ok(null);
  const all = listNames(state).length > 1 ? ' with the others' : '';
  return invalid(
    `The cut list holds ${countOf(MAX_PIECES, 'piece')}${all}, and ${room > 0 ? `has room for ${countOf(room, 'piece')} more` : 'is full'}`,
  );
}

/** Changes a list and saves it, unless that would put the lists over their limit. */
export const changeList = (
  store: AppStore,
  name: ListName,
  change: (list: CutList) => Result<CutList>,
) =>
  store.changeKept(name, (stored) => {
    const before = stored ?? EMPTY_LIST;
    return andThen(change(before), (after) =>
      andThen(
        checkRoom(store.shown(), countPieces(after.pieces) - countPieces(before.pieces)),
        () => ok(after),
      ),
    );
  });

export const openList = (store: AppStore, name: ListName) =>
  store.changeSettings({ openList: numberOf(name) });

export function addList(store: AppStore, title: string): Result<ListName> {
  const names = listNames(store.shown());
  if (names.length >= MAX_LISTS)
    return invalid(`You have ${MAX_LISTS} lists already. Delete one first`);
  const added = documentName('cutlist', Math.max(...names.map(numberOf)) + 1);
  return andThen(cleanName(title), (name) =>
    andThen(
      changeList(store, added, () => ok({ ...EMPTY_LIST, name })),
      () => ok(added),
    ),
  );
}
