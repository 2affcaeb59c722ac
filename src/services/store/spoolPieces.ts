import { formatLength, ok, remembered, roundAsShown } from '../calc';
import { warningIn, withWarning, type CutList, type Piece, type PieceDraft } from '../cutlist';
import type { SpoolName } from '../records';
import { isFrom, overruledBy, staleAmong, stampOf } from '../spool';
import type { AppStore } from './appStore';
import { changeList, groupsOf, listNames, listOf } from './lists';
import { documentsOf } from './select';
import { legsOf, spoolOf } from './spools';
import type { AppState } from './state';

/** A list's pieces that came from spools, by their spool's stamp. */
const byStamp = remembered(({ pieces }: CutList) => {
  const groups = new Map<string, Piece[]>();
  for (const piece of pieces) {
    const stamp = stampOf(piece);
    if (stamp) groups.set(stamp, [...(groups.get(stamp) ?? []), piece]);
  }
  return groups;
});

/** The spools that have been read, and that the open list has pieces from. */
export const listedSpools = (state: AppState) =>
  (byStamp(listOf(state)).size > 0 ? documentsOf(state, 'spool') : []).filter((name) =>
    byStamp(listOf(state)).has(spoolOf(state, name).stamp),
  );

/** The stamps of the spools that the open list has pieces from, once storage has said what it holds. */
export const listedStamps = (state: AppState) =>
  state.surveyed ? [...byStamp(listOf(state)).keys()] : [];

/** Has those of these spools read that are not in yet, and no others. */
export function seekSpools(store: AppStore, stamps: string[]) {
  const state = store.shown();
  const names = documentsOf(state, 'spool');
  const missing = stamps.filter((stamp) => !names.some((name) => state[name]?.stamp === stamp));
  for (const name of missing.length > 0 ? names : [])
    if (state.trouble[name] === 'unread') void store.readIfMentions(name, missing);
}

function staleIn(state: AppState, list: CutList, name: SpoolName) {
  const spool = spoolOf(state, name);
  const pieces = byStamp(list).get(spool.stamp) ?? [];
  return staleAmong(pieces, spool, legsOf(state, name), state.settings);
}

/** By number, the warnings on the open list's pieces that differ from their spools. */
export const outdatedPieces = remembered(
  (state: AppState) =>
    new Map(listedSpools(state).flatMap((name) => staleIn(state, listOf(state), name))),
);

/** Why a piece of the open list should not be cut as it reads, or else why it is not what its spool gives. */
export function notesOn(state: AppState, piece: Piece) {
  const warning = outdatedPieces(state).get(piece.number) ?? warningIn(piece);
  if (!piece.spoolLength) return { warning, typed: '' };
  const gave = warning ? '' : ` Its spool gave ${formatLength(piece.spoolLength, state.settings)}.`;
  return { warning, typed: `Typed by hand.${gave}` };
}

/** The open list's pipes for Copy and Print, with those notes written on their pieces. */
export const groupsToHandOn = (state: AppState) =>
  groupsOf(state).map((group) => ({
    ...group,
    pieces: group.pieces.map((piece) => {
      const { warning, typed } = notesOn(state, piece);
      return withWarning({ ...piece, ends: `${typed} ${piece.ends}`.trim() }, warning);
    }),
  }));

/** Writes its warnings on the pieces of a spool that is `going`, or takes them off when it is back. */
export function flagPiecesOf(store: AppStore, spool: SpoolName, going: boolean) {
  const state = store.shown();
  const isOurs = (piece: Piece) => isFrom(spoolOf(state, spool), piece);
  for (const name of listNames(state)) {
    const list = listOf(state, name);
    const warnings = new Map(going ? staleIn(state, list, spool) : []);
    const pieces = list.pieces.map((piece) =>
      isOurs(piece) ? withWarning(piece, warnings.get(piece.number)) : piece,
    );
    if (pieces.some(({ ends }, i) => ends !== list.pieces[i]?.ends))
      changeList(store, name, () => ok({ ...list, pieces }));
  }
}

/** An edit to a piece of the open list. A new length answers any warning, and overrules its spool as that now is. */
export function typedOver(state: AppState, draft: PieceDraft): PieceDraft {
  const { source, length } = draft;
  const before = draft.number && listOf(state).pieces.find(({ number }) => number === draft.number);
  if (!before || length === null || length === before.length) return draft;
  // It is the figure that the list shows, in other units than the piece was listed in.
  if (length === roundAsShown(before.length, state.settings))
    return { ...draft, length: before.length };
  const spoolLength = listedSpools(state)
    .map((name) =>
      overruledBy(length, source, spoolOf(state, name), legsOf(state, name), state.settings),
    )
    .find(Boolean);
  return withWarning({ ...draft, spoolLength });
}
