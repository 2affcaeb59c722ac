import { useKeypad } from '../contexts/KeypadContext';
import { useAppStore } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { reasonOf } from '../services/calc';
import { stepField } from '../services/calculators';
import { nextLegId, withLeg, type Leg, type Spool } from '../services/spool';
import { changeSpool, spoolOf } from '../services/store';

/** The ways to change the open spool. It subscribes to nothing. */
export function useSpool() {
  const store = useAppStore();
  const keypad = useKeypad();
  const showToast = useShowToast();

  function change(edit: (spool: Spool) => Spool, completes?: boolean) {
    keypad.commit();
    const refusal = reasonOf(changeSpool(store, edit, completes));
    if (refusal) showToast({ text: refusal });
    return !refusal;
  }
  const type = (leg: number, step = 0) => keypad.open(stepField(leg, step), 'screen');

  return {
    change,
    type,
    changeLeg: (id: number, patch: Partial<Leg>) =>
      change((spool) => withLeg(spool, id, () => patch)),

    /** For an edit that adds a leg: makes it, and opens the keypad on that leg. */
    addAndType(edit: (spool: Spool) => Spool) {
      const id = nextLegId(spoolOf(store.shown()));
      if (change(edit)) type(id);
    },
  };
}
