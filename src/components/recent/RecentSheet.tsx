import { useAppState } from '../../contexts/StoreContext';
import { useForm } from '../../hooks/useForm';
import { useRecent } from '../../hooks/useRecent';
import { describeCalculation } from '../../services/recent';
import type { RecentItem } from '../../services/records';
import { CheckRow } from '../controls/CheckRow';
import { NameField } from '../fields/NameField';
import { FormPage } from '../sheets/FormPage';
import { Sheet } from '../sheets/Sheet';

/** Names and pins a row of Recent, or deletes it. */
export function RecentSheet({ opened, onClose }: { opened: RecentItem; onClose(): void }) {
  const recent = useRecent();
  const item =
    useAppState((state) => state.recent.items.find(({ id }) => id === opened.id)) ?? opened;
  const title = useAppState((state) => describeCalculation(state, item).answer);
  const { draft, change, page } = useForm(item, recent.label, onClose);
  // What is worth a name is worth keeping.
  const rename = (name: string) => change(draft.name ? { name } : { name, pinned: true });
  return (
    <Sheet label={title} onClose={onClose}>
      <FormPage
        {...page}
        title={title}
        onCancel={onClose}
        onDelete={() => {
          recent.remove(item);
          onClose();
        }}
      >
        <NameField label="Name (optional)" value={draft.name} onChange={rename} />
        <CheckRow
          testID="pin"
          label="Pin it, so that it never ages out"
          checked={draft.pinned}
          onChange={(pinned) => change({ pinned })}
        />
      </FormPage>
    </Sheet>
  );
}
