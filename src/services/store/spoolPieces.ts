import { andThen, countOf, ok, remembered } from '../calc';
import { checkPiece, savePieces, type CutList, type Piece } from '../cutlist';
import type { SpoolName } from '../records';
import { piecesOf, relisted, staleAmong, stampOf } from '../spool';
import type { AppStore } from './appStore';
import { changeList, checkRoom, groupsOf, listNames, listOf, openListName, toList } from './lists';
import { documentsOf } from './select';
import { legsOf, spoolOf, spoolTitle } from './spools';
import type { AppState } from './state';

const allPieces = (state: AppState) =>
  listNames(state).flatMap((name) => listOf(state, name).pieces);

const piecesFrom = (state: AppState, name?: SpoolName) =>
  piecesOf(spoolTitle(state, name), spoolOf(state, name), legsOf(state, name), state.settings);

export const isListedStale = (state: AppState) =>
  staleAmong(allPieces(state), spoolOf(state), legsOf(state)).length > 0;

const stampsIn = remembered(
  ({ pieces }: CutList) => new Set(pieces.flatMap((piece) => stampOf(piece) ?? [])),
);

/** The spools that have been read, and that the open list has pieces from. */
const listedSpools = (state: AppState) =>
  (stampsIn(listOf(state)).size > 0 ? documentsOf(state, 'spool') : []).filter((name) =>
    stampsIn(listOf(state)).has(spoolOf(state, name).stamp),
  );

/** The stamps of the spools that the open list has pieces from, once storage has said what it holds. */
export const listedStamps = (state: AppState) =>
  state.surveyed ? [...stampsIn(listOf(state))] : [];

/** Has those of these spools read that are not in yet, and no others. */
export function seekSpools(store: AppStore, stamps: string[]) {
  const state = store.shown();
  const names = documentsOf(state, 'spool');
  const missing = stamps.filter((stamp) => !names.some((name) => state[name]?.stamp === stamp));
  for (const name of missing.length > 0 ? names : [])
    if (state.trouble[name] === 'unread') void store.readIfMentions(name, missing);
}

/** The numbers of the open list's pieces that differ from their spools. */
export const outdatedPieces = remembered(
  (state: AppState) =>
    new Set(
      listedSpools(state)
        .flatMap((name) =>
          staleAmong(listOf(state).pieces, spoolOf(state, name), legsOf(state, name)),
        )
        .map(({ number }) => number),
    ),
);

export const OUTDATED = 'Its spool gives another length';

const CHECK = `CHECK: ${OUTDATED}.`;

const flagged = (piece: Piece) =>
  piece.ends.startsWith(CHECK) ? piece : { ...piece, ends: `${CHECK} ${piece.ends}`.trim() };

/** The open list's pipes for Copy and Print, with a word on each piece that is outdated. */
export const groupsToHandOn = (state: AppState) =>
  groupsOf(state).map((group) => ({
    ...group,
    pieces: group.pieces.map((piece) =>
      outdatedPieces(state).has(piece.number) ? flagged(piece) : piece,
    ),
  }));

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

/** For a spool that is about to go: writes the warning on those of its pieces that differ from it. */
export function flagPiecesOf(store: AppStore, spool: SpoolName) {
  const state = store.shown();
  for (const name of listNames(state)) {
    const list = listOf(state, name);
    const stale = staleAmong(list.pieces, spoolOf(state, spool), legsOf(state, spool));
    const pieces = list.pieces.map((piece) => (stale.includes(piece) ? flagged(piece) : piece));
    if (stale.length > 0) changeList(store, name, () => ok({ ...list, pieces }));
  }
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
    const said = [
      added.length > 0 && `Added ${countOf(added.length, 'piece')}${toList(state)}`,
      ...updates,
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
