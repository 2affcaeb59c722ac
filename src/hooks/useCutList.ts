import { useAppStore } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { countOf, formatLength, ok } from '../services/calc';
import type { Pipe } from '../services/catalog';
import {
  addPieces,
  clearCut,
  countPieces,
  deletePieces,
  firstStock,
  movePieces,
  pieceProgress,
  pipeTitle,
  savePieces,
  setStock,
  tick,
  withoutLeftovers,
  type CutList,
  type Piece,
  type PieceDraft,
  type Stock,
} from '../services/cutlist';
import type { ListName } from '../services/records';
import { changeList, listOf, openListName, toList, typedOver } from '../services/store';
import { useListUndo } from './useListUndo';

const numbersOf = (pieces: Piece[]) => new Set(pieces.map(({ number }) => number));

const named = (pieces: Piece[]) =>
  pieces.length === 1 ? `#${pieces[0]?.number}` : countOf(countPieces(pieces), 'piece');

/** The ways to change the open list. It subscribes to nothing. */
export function useCutList() {
  const store = useAppStore();
  const showToast = useShowToast();
  const wayBack = useListUndo();
  const first = () => firstStock(store.shown().settings);
  const edit = (change: (list: CutList) => CutList, name = openListName(store.shown())) =>
    changeList(store, name, (list) => ok(change(list)));
  const save = (...drafts: PieceDraft[]) => {
    // An Undo still on offer would be for the piece as it was.
    showToast(null);
    const pieces = drafts.map((draft) => typedOver(store.shown(), draft));
    return changeList(store, openListName(store.shown()), (list) => savePieces(list, pieces));
  };

  /** Makes a change, and gives the way to undo it. */
  function reversibly(
    change: (list: CutList) => CutList,
    reverse?: (list: CutList) => CutList,
    name = openListName(store.shown()),
  ) {
    const before = listOf(store.shown(), name);
    edit(change, name);
    return wayBack(name, before, reverse);
  }

  const takeOut = (pieces: Piece[]) =>
    reversibly(
      (list) => deletePieces(list, numbersOf(pieces)),
      (list) => addPieces(list, pieces),
    );

  return {
    save(draft: PieceDraft) {
      const result = save(draft);
      const saved = listOf(store.shown()).pieces.find(({ number }) => number === draft.number);
      if (draft.cut && saved?.cut === 0) showToast({ text: `#${saved.number} is to cut again` });
      return result;
    },

    clearCut: () => showToast({ text: 'Cleared what was cut', undo: reversibly(clearCut) }),

    /** Saves new pieces, and says what went where. */
    add(...drafts: PieceDraft[]) {
      const state = store.shown();
      const result = save(...drafts);
      const to = toList(state);
      const [draft, another] = drafts;
      const what =
        draft && !another
          ? `#${listOf(state).nextNumber}${to}: ${formatLength(draft.length ?? 0, state.settings)} · ${pipeTitle(draft.pipe, state.settings)}`
          : countOf(countPieces(drafts), 'piece') + to;
      if (result.status === 'ok') showToast({ text: `Added ${what}` });
      return result;
    },

    tick(number: number, sawn: boolean, copy?: number) {
      const to = (state: boolean) => (list: CutList) => tick(list, number, state, first(), copy);
      const undo = reversibly(to(sawn), to(!sawn));
      const piece = listOf(store.shown()).pieces.find((each) => each.number === number);
      const progress = piece && pieceProgress(piece);
      showToast({
        text: `#${number}${progress === 'cut' ? ' cut' : progress ? `: ${progress}` : ' is to cut again'}`,
        undo,
      });
    },

    remove: (pieces: Piece[]) =>
      showToast({ text: `Deleted ${named(pieces)}`, undo: takeOut(pieces) }),

    moveToPipe: (pieces: Piece[], pipe: Pipe) =>
      showToast({
        text: `Moved ${named(pieces)} to ${pipeTitle(pipe, store.shown().settings)}`,
        undo: reversibly((list) => movePieces(list, numbersOf(pieces), pipe)),
      }),

    moveToList(pieces: Piece[], target: ListName) {
      const putBack = takeOut(pieces);
      const takeBack = reversibly((list) => addPieces(list, pieces), undefined, target);
      showToast({
        text: `Moved ${named(pieces)}${toList(store.shown(), target)}`,
        undo() {
          takeBack();
          putBack();
        },
      });
    },

    setStock(key: string, stock: Stock, pickedStick: boolean) {
      edit((list) => setStock(list, key, stock, first()));
      if (pickedStick) store.changeSettings({ lastStick: stock.stick });
    },

    giveUpLeftovers: (key: string) =>
      showToast({
        text: 'Planned on new sticks',
        undo: reversibly((list) => withoutLeftovers(list, key)),
      }),
  };
}
