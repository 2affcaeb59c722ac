import { useAppStore } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { formatLength, ok, reasonOf } from '../services/calc';
import {
  deletePiece,
  pipeTitle,
  restorePiece,
  savePiece,
  tickPiece,
  type CutList,
  type Piece,
  type PieceDraft,
  type PieceFacts,
} from '../services/cutlist';
import { useDisplay } from './useDisplay';

/** The ways to change the cut list. It does not subscribe to the list itself. */
export function useCutList() {
  const store = useAppStore();
  const display = useDisplay();
  const showToast = useShowToast();
  const current = () => store.state.getState().cutlist;
  const change = (next: (list: CutList) => CutList) =>
    store.changeKept('cutlist', (list) => ok(next(list)));
  const save = (draft: PieceDraft) => store.changeKept('cutlist', (list) => savePiece(list, draft));

  return {
    change,
    save,
    tick: (piece: Piece, cut: boolean, copy?: number) =>
      change((list) => tickPiece(list, piece, cut, copy)),

    add(facts: PieceFacts) {
      const added = `Added #${current().nextNumber}: ${formatLength(facts.length, display)} · ${pipeTitle(facts.pipe, display)}`;
      showToast({ text: reasonOf(save({ ...facts, name: '', quantity: 1 })) ?? added });
    },

    remove(piece: Piece) {
      const before = current();
      change((list) => deletePiece(list, piece));
      const after = current();
      const undo = () => {
        // With nothing changed since, the stick plan comes back as it was too.
        const refusal = reasonOf(
          store.changeKept('cutlist', (list) =>
            list.pieces === after.pieces ? ok(before) : restorePiece(list, piece),
          ),
        );
        if (refusal) showToast({ text: refusal });
      };
      showToast({ text: `Deleted #${piece.number}`, undo });
    },
  };
}
