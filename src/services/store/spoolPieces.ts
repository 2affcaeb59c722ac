import { andThen, countOf, ok } from '../calc';
import { checkPiece, savePieces } from '../cutlist';
import { anyStale, piecesOf, relisted } from '../spool';
import type { AppStore } from './appStore';
import { changeList, checkRoom, listNames, listOf, openListName, toList } from './lists';
import { legsOf, spoolOf, spoolTitle } from './spools';
import type { AppState } from './state';

const allPieces = (state: AppState) =>
  listNames(state).flatMap((name) => listOf(state, name).pieces);

export const isListedStale = (state: AppState) =>
  anyStale(allPieces(state), spoolOf(state), legsOf(state));

/** Puts the open spool's pieces on the open list. Those on any list already are updated there. */
export function listSpool(store: AppStore) {
  const state = store.shown();
  const [spool, legs] = [spoolOf(state), legsOf(state)];
  const pieces = piecesOf(spoolTitle(state), spool, legs, state.settings);
  const listed = new Set(allPieces(state).map(({ source }) => source));
  const added = pieces.filter(({ source }) => !listed.has(source));
  const uncut = legs.filter(({ cut }) => cut.status !== 'ok').length;

  const refusal = pieces.map(checkPiece).find((checked) => checked.status === 'invalid');
  return andThen(refusal ?? checkRoom(state, added.length), () => {
    const spoiled = listNames(state).flatMap((name) => {
      const update = relisted(listOf(state, name), spool, pieces, state.settings);
      changeList(store, name, () => ok(update.list));
      return update.spoiled;
    });
    const removed = allPieces(state).length - allPieces(store.shown()).length;
    const said = [
      added.length > 0 && `Added ${countOf(added.length, 'piece')}${toList(state)}`,
      pieces.length > added.length && `Updated ${countOf(pieces.length - added.length, 'piece')}`,
      removed > 0 && `Removed ${removed}`,
      uncut > 0 && `No cut for ${countOf(uncut, 'leg')}`,
    ];
    return andThen(
      changeList(store, openListName(state), (list) =>
        savePieces(
          list,
          added.map(({ exact, ...piece }) => piece),
        ),
      ),
      () => ok({ spoiled, text: said.filter(Boolean).join('. ') || 'No pipe to cut' }),
    );
  });
}
