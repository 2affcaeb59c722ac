import { andThen, countOf, ok, type Result } from '../calc';
import { barePipe, cleanName, MAX_NAME } from '../catalog';
import { listSummary, pipeTitle } from '../cutlist';
import { numberOf, type DocumentName, type ListName, type SpoolName } from '../records';
import type { AppStore } from './appStore';
import { addList, changeList, listNames, listOf, listTitle, openList, openListName } from './lists';
import { documentsOf } from './select';
import { flagPiecesOf } from './spoolPieces';
import { addSpool, emptySpool, openSpoolName, spoolOf, spoolTitle } from './spools';
import type { AppState, Select } from './state';

/** One kind of document that the user keeps many of, and has one of open. */
export interface Shelf<Name extends DocumentName> {
  noun: string;
  names: Select<Name[]>;
  opened: Select<Name>;
  title(state: AppState, name: Name): string;
  detail(state: AppState, name: Name): string;
  open(store: AppStore, name: Name): void;
  add(store: AppStore, title: string): Result<Name>;
  duplicate?(store: AppStore, name: Name): Result<Name>;
  rename(store: AppStore, name: Name, title: string): Result<unknown>;
  /** Gives the way to bring it back. Its number may have gone to a new one by then. */
  remove(store: AppStore, name: Name): () => Result<unknown>;
}

export const LISTS: Shelf<ListName> = {
  noun: 'list',
  names: listNames,
  opened: openListName,
  title: (state, name) => listTitle(state, name) || 'Cut list',
  detail: (state, name) => listSummary(listOf(state, name).pieces),
  open: openList,
  add: addList,
  rename: (store, name, title) =>
    changeList(store, name, (list) =>
      andThen(cleanName(title), (clean) => ok({ ...list, name: clean })),
    ),
  remove(store, name) {
    const list = listOf(store.shown(), name);
    store.changeKept(name, () => ok(null));
    openList(store, openListName(store.shown()));
    return () =>
      andThen(store.shown()[name] ? addList(store, '') : ok(name), (free) =>
        changeList(store, free, () => ok(list)),
      );
  },
};

export const SPOOLS: Shelf<SpoolName> = {
  noun: 'spool',
  names: (state) => documentsOf(state, 'spool').reverse(),
  opened: openSpoolName,
  title: spoolTitle,
  detail(state, name) {
    const { legs, pipe } = spoolOf(state, name);
    return `${countOf(legs.length, 'leg')} · ${pipeTitle(barePipe(pipe), state.settings)}`;
  },
  open: (store, name) => store.changeSettings({ openSpool: numberOf(name) }),
  add(store, title) {
    const state = store.shown();
    const { pipe } = state.pipe.size ? state : spoolOf(state);
    return andThen(cleanName(title), (name) => addSpool(store, { ...emptySpool(pipe), name }));
  },
  duplicate(store, name) {
    const copy = `${spoolTitle(store.shown(), name).slice(0, MAX_NAME - 5)} copy`;
    return addSpool(store, { ...spoolOf(store.shown(), name), stamp: '', name: copy });
  },
  rename: (store, name, title) =>
    store.changeKept(name, (spool) =>
      andThen(cleanName(title), (clean) => ok(spool && { ...spool, name: clean })),
    ),
  remove(store, name) {
    const [spool, wasOpen] = [spoolOf(store.shown(), name), openSpoolName(store.shown()) === name];
    flagPiecesOf(store, name, true);
    store.changeKept(name, () => ok(null));
    if (wasOpen) SPOOLS.open(store, SPOOLS.names(store.shown())[0] ?? name);
    return () => {
      const place = store.shown()[name] ? addSpool(store, spool) : addSpool(store, spool, name);
      return andThen(place, (back) => {
        flagPiecesOf(store, back, false);
        return ok(wasOpen && SPOOLS.open(store, back));
      });
    };
  },
};
