import { useAppState, useAppStore } from '../contexts/StoreContext';
import { andThen, ok } from '../services/calc';
import {
  checkFitting,
  withFitting,
  withStandIn,
  type FittingDraft,
  type MyFitting,
} from '../services/catalog';

export function useMyFittings() {
  const store = useAppStore();
  const saved = useAppState((state) => state.fittings.items);
  const change = (next: (items: MyFitting[]) => MyFitting[]) =>
    store.changeKept('fittings', (all) => ok({ ...all, items: next(all.items) }));

  return {
    saved,
    save: (draft: FittingDraft) =>
      andThen(checkFitting(store.shown().fittings, draft), (fitting) =>
        andThen(
          store.changeKept('fittings', (all) => ok(withFitting(all, fitting))),
          () => ok(fitting),
        ),
      ),
    remove: (id: number) => change((items) => items.filter((fitting) => fitting.id !== id)),
    standIn: (slot: string, id: number | null) => change((items) => withStandIn(items, slot, id)),
  };
}
