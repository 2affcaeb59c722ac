import { useAppStore } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { ok, reasonOf } from '../services/calc';
import type { CutList } from '../services/cutlist';
import type { ListName } from '../services/records';
import { changeList, listOf } from '../services/store';

/** For a list just changed, gives the way back to how it was `before`: wholly if nothing has changed since, or else by `reverse`. */
export function useListUndo() {
  const store = useAppStore();
  const showToast = useShowToast();
  return (name: ListName, before: CutList, reverse?: (list: CutList) => CutList) => {
    const after = listOf(store.shown(), name);
    return () => {
      const now = listOf(store.shown(), name);
      const back = (['pieces', 'stock', 'name'] as const).every((part) => now[part] === after[part])
        ? () => before
        : reverse;
      const refusal = back
        ? reasonOf(changeList(store, name, (list) => ok(back(list))))
        : 'The list has changed since, so that stays';
      if (refusal) showToast({ text: refusal });
    };
  };
}
