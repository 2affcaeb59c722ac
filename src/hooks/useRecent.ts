import { useAppStore } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { andThen, ok, type Result } from '../services/calc';
import { withLabel, withRowBack } from '../services/recent';
import type { RecentItem } from '../services/records';

/** The ways to change a row of Recent. */
export function useRecent() {
  const store = useAppStore();
  const showToast = useShowToast();
  const change = (next: (items: RecentItem[]) => Result<RecentItem[]>) =>
    store.changeKept('recent', (recent) => andThen(next(recent.items), (items) => ok({ items })));

  return {
    label: (row: RecentItem) => change((items) => withLabel(items, row)),
    remove(row: RecentItem) {
      change((items) => ok(items.filter(({ id }) => id !== row.id)));
      showToast({
        text: 'Deleted from Recent',
        undo: () => change((items) => ok(withRowBack(items, row))),
      });
    },
  };
}
