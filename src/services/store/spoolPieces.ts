import { ok, remembered } from '../calc';
import { typedNote, type CutList, type Piece, type PieceDraft } from '../cutlist';
import type { SpoolName } from '../records';
import { overruledBy, staleAmong, stampOf } from '../spool';
import type { AppStore } from './appStore';
import { changeList, groupsOf, listNames, listOf } from './lists';
import { documentsOf } from './select';
import { legsOf, spoolOf } from './spools';
import type { AppState } from './state';

const stampsIn = remembered(
  ({ pieces }: CutList) => new Set(pieces.flatMap((piece) => stampOf(piece) ?? [])),
);

/** The spools that have been read, and that the open list has pieces from. */
export const listedSpools = (state: AppState) =>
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

/** The open list's pipes for Copy and Print, with a word on each piece that is outdated or typed by hand. */
export const groupsToHandOn = (state: AppState) =>
  groupsOf(state).map((group) => ({
    ...group,
    pieces: group.pieces.map((piece) => {
      const { ends } = outdatedPieces(state).has(piece.number) ? flagged(piece) : piece;
      return { ...piece, ends: `${typedNote(piece, state.settings)} ${ends}`.trim() };
    }),
  }));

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

/** An edit to a piece of the open list. A new length answers any warning, and overrules its spool as that now is. */
export function typedOver(state: AppState, draft: PieceDraft): PieceDraft {
  const { source, length, ends } = draft;
  const before = source && listOf(state).pieces.find(({ number }) => number === draft.number);
  if (!before || length === null || length === before.length) return draft;
  const spoolLength = listedSpools(state)
    .map((name) =>
      overruledBy(length, source, spoolOf(state, name), legsOf(state, name), state.settings),
    )
    .find(Boolean);
  return { ...draft, spoolLength, ends: ends.replace(CHECK, '').trim() };
}
