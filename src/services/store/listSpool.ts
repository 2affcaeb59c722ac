import { andThen, countOf, ok } from '../calc';
import { checkPiece, savePieces, type Piece } from '../cutlist';
import type { SpoolName } from '../records';
import { piecesOf, relisted, staleAmong, stampOf } from '../spool';
import type { AppStore } from './appStore';
import { changeList, checkRoom, listNames, listOf, openListName, toList } from './lists';
import { listedSpools } from './spoolPieces';
import { legsOf, spoolOf, spoolTitle } from './spools';
import type { AppState } from './state';

const allPieces = (state: AppState) =>
  listNames(state).flatMap((name) => listOf(state, name).pieces);

const piecesFrom = (state: AppState, name?: SpoolName) =>
  piecesOf(spoolTitle(state, name), spoolOf(state, name), legsOf(state, name), state.settings);

export const isListedStale = (state: AppState) =>
  staleAmong(allPieces(state), spoolOf(state), legsOf(state)).length > 0;

/** What an update did with the lengths that were typed over a spool's. */
export function typedInWords(before: Piece[], after: Piece[]) {
  const [had = 0, kept = 0] = [before, after].map(
    (pieces) => pieces.filter(({ spoolLength }) => spoolLength).length,
  );
  return [
    had > kept && `Replaced ${countOf(had - kept, 'typed length')}`,
    kept > 0 && `Kept ${countOf(kept, 'typed length')}`,
  ];
}

/** The open list, brought up to date with all of its spools, and how many of their legs are on no list. */
export function updatedList(state: AppState) {
  const listed = new Set(allPieces(state).map(({ source }) => source));
  return listedSpools(state).reduce(
    (before, name) => {
      const pieces = piecesFrom(state, name);
      const { list, spoiled } = relisted(before.list, spoolOf(state, name), pieces, state.settings);
      const unlisted = before.unlisted + pieces.filter(({ source }) => !listed.has(source)).length;
      return { list, unlisted, spoiled: [...before.spoiled, ...spoiled] };
    },
    { list: listOf(state), unlisted: 0, spoiled: [] as string[] },
  );
}

/** Puts the open spool's pieces on the open list. Those on any list already are updated there. */
export function listSpool(store: AppStore) {
  const state = store.shown();
  const pieces = piecesFrom(state);
  const listed = new Map(allPieces(state).map(({ source, length }) => [source, length]));
  const added = pieces.filter(({ source }) => !listed.has(source));
  const uncut = legsOf(state).filter(({ cut }) => cut.status !== 'ok').length;

  const refusal = pieces.map(checkPiece).find((checked) => checked.status === 'invalid');
  return andThen(refusal ?? checkRoom(state, added.length), () => {
    const spoiled = listNames(state).flatMap((name) => {
      const update = relisted(listOf(state, name), spoolOf(state), pieces, state.settings);
      changeList(store, name, () => ok(update.list));
      return update.spoiled;
    });
    const updates = listNames(state).map((name) => {
      const { length } = listOf(store.shown(), name).pieces.filter(
        (piece) =>
          pieces.some(({ source }) => source === piece.source) &&
          piece.length !== listed.get(piece.source),
      );
      return length > 0 && `Updated ${countOf(length, 'piece')}${toList(state, name, 'on')}`;
    });
    const removed = allPieces(state).length - allPieces(store.shown()).length;
    const ours = (when: AppState) =>
      allPieces(when).filter((piece) => stampOf(piece) === spoolOf(state).stamp);
    const said = [
      added.length > 0 && `Added ${countOf(added.length, 'piece')}${toList(state)}`,
      ...updates,
      ...typedInWords(ours(state), ours(store.shown())),
      removed > 0 && `Removed ${removed}`,
      uncut > 0 && `No cut for ${countOf(uncut, 'leg')}`,
    ];
    const text =
      said.filter(Boolean).join('. ') ||
      (pieces.length > 0 ? 'Its pieces are up to date' : 'No pipe to cut');
    const fresh = added.map(({ exact, ...piece }) => piece);
    return andThen(
      changeList(store, openListName(state), (list) => savePieces(list, fresh)),
      () => ok({ spoiled, text }),
    );
  });
}
