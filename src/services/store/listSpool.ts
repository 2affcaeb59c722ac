import { andThen, answerOf, countOf, ok, type Result } from '../calc';
import { checkPiece, savePieces } from '../cutlist';
import type { ListName, SpoolName } from '../records';
import { isFrom, piecesOf, relisted, staleAmong } from '../spool';
import type { AppStore } from './appStore';
import { changeList, checkRoom, listNames, listOf, openListName, toList } from './lists';
import { listedSpools } from './spoolPieces';
import { legsOf, openSpoolName, spoolOf, spoolTitle } from './spools';
import type { AppState } from './state';

const allPieces = (state: AppState) =>
  listNames(state).flatMap((name) => listOf(state, name).pieces);

const piecesFrom = (state: AppState, name: SpoolName) =>
  piecesOf(spoolTitle(state, name), spoolOf(state, name), legsOf(state, name), state.settings);

export const isListedStale = (state: AppState) =>
  staleAmong(allPieces(state), spoolOf(state), legsOf(state), state.settings).length > 0;

export interface Relisting {
  text: string;
  /** Pieces that were listed before have changed or gone. */
  altered: boolean;
  /** A sentence on each piece already cut that will no longer do. */
  spoiled: string[];
}

/** Brings the pieces that these lists have from these spools up to date. */
function relist(store: AppStore, lists: ListName[], spools: SpoolName[]) {
  const state = store.shown();
  const latest = spools.map((spool) => ({ spool, pieces: piecesFrom(state, spool) }));
  const refusal = latest
    .flatMap(({ pieces }) => pieces.map(checkPiece))
    .find((checked) => checked.status === 'invalid');
  if (refusal) return refusal;
  const spoiled = latest.flatMap(({ spool, pieces }) =>
    lists.flatMap((name) => {
      const update = relisted(
        listOf(store.shown(), name),
        spoolOf(state, spool),
        pieces,
        state.settings,
      );
      changeList(store, name, () => ok(update.list));
      return update.spoiled;
    }),
  );

  const updates = lists.flatMap((name) => {
    const was = new Map(listOf(state, name).pieces.map(({ number, length }) => [number, length]));
    const changed = listOf(store.shown(), name).pieces.filter(
      ({ number, length }) => length !== was.get(number),
    );
    return changed.length > 0
      ? `Updated ${countOf(changed.length, 'piece')}${toList(state, name, 'on')}`
      : [];
  });
  const [before = [], after = []] = [state, store.shown()].map((when) =>
    lists
      .flatMap((name) => listOf(when, name).pieces)
      .filter((piece) => spools.some((spool) => isFrom(spoolOf(state, spool), piece))),
  );
  const [typed = 0, kept = 0] = [before, after].map(
    (pieces) => pieces.filter(({ spoolLength }) => spoolLength).length,
  );
  const removed = before.length - after.length;
  const said = [
    ...updates,
    removed > 0 && `Removed ${removed}`,
    typed > kept && `Dropped ${countOf(typed - kept, 'typed length')}`,
    kept > 0 && `Kept ${countOf(kept, 'typed length')}`,
  ];
  return ok({ said, spoiled, altered: updates.length + removed + spoiled.length > 0 });
}

const inSentences = (...said: (string | false)[]) => said.filter(Boolean).join('. ');

function unlisted(state: AppState, spool: SpoolName) {
  const listed = new Set(allPieces(state).map(({ source }) => source));
  return piecesFrom(state, spool).filter(({ source }) => !listed.has(source));
}

/** Gives the open list the lengths of all of its spools. */
export function followSpools(store: AppStore): Result<Relisting> {
  const state = store.shown();
  const spools = listedSpools(state);
  const { length } = spools.flatMap((spool) => unlisted(state, spool));
  const missing = length > 0 && `Not listed: ${countOf(length, 'leg')}. Tap + List on the spool`;
  return andThen(relist(store, [openListName(state)], spools), ({ said, ...done }) =>
    ok({ ...done, text: inSentences(...said, missing) }),
  );
}

/** Puts the open spool's pieces on the open list. Those on any list already are updated there. */
export function listSpool(store: AppStore): Result<Relisting> {
  const state = store.shown();
  const spool = openSpoolName(state);
  const hasPipe = legsOf(state).some(({ cut }) => answerOf(cut));
  const added = unlisted(state, spool).map(({ exact, ...piece }) => piece);
  const uncut = legsOf(state).filter(({ cut }) => cut.status !== 'ok').length;

  const updated = andThen(checkRoom(state, added.length), () =>
    relist(store, listNames(state), [spool]),
  );
  return andThen(updated, ({ said, ...done }) => {
    const text =
      inSentences(
        added.length > 0 && `Added ${countOf(added.length, 'piece')}${toList(state)}`,
        ...said,
        uncut > 0 && `No cut for ${countOf(uncut, 'leg')}`,
      ) || (hasPipe ? 'Its pieces are up to date' : 'No pipe to cut');
    return andThen(
      changeList(store, openListName(state), (list) => savePieces(list, added)),
      () => ok({ ...done, text }),
    );
  });
}
