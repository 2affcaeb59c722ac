import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useCopy } from '../../hooks/useCopy';
import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { useStickPlans } from '../../hooks/useStickPlans';
import { listAsText, needsPlanning } from '../../services/cutlist';
import { cutListDocument } from '../../services/print';
import { groupsOf, groupsToHandOn, listOf } from '../../services/store';
import { Button } from '../controls/Button';
import { PrintSheet } from '../sheets/PrintSheet';

/** Copy and Print, for the open list. */
export function HandOnButtons({ withPlan }: { withPlan: boolean }) {
  const store = useAppStore();
  const copy = useCopy();
  const printing = useOpen();
  const planning = useAppState((state) => withPlan && groupsOf(state).some(needsPlanning));
  const copyList = () => {
    const state = store.shown();
    void copy(
      listAsText(listOf(state).name, groupsToHandOn(state), state.settings, withPlan),
      withPlan ? 'the stick plan' : 'the cut list',
    );
  };
  return (
    <>
      <Button grow silent testID="copy-list" label="Copy" disabled={planning} onPress={copyList} />
      <Button grow testID="print" label="Print" onPress={printing.open} />
      {printing.isOpen && <PrintListSheet onClose={printing.close} />}
    </>
  );
}

function PrintListSheet({ onClose }: { onClose(): void }) {
  const store = useAppStore();
  const display = useDisplay();
  const name = useAppState((state) => listOf(state).name);
  const groups = useStickPlans();
  return (
    <PrintSheet
      title="Print the cut list"
      describe={() =>
        groups ? 'Each pipe’s pieces, followed by its stick plan.' : 'Planning the sticks…'
      }
      build={
        groups && ((paper) => cutListDocument(name, groupsToHandOn(store.shown()), paper, display))
      }
      onClose={onClose}
    />
  );
}
