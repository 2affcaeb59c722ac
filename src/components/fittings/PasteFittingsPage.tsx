import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useDisplay } from '../../hooks/useDisplay';
import {
  andThen,
  answerOf,
  countOf,
  formatAngle,
  formatFine,
  ok,
  reasonOf,
} from '../../services/calc';
import { isolated, pipeName, slotParts } from '../../services/catalog';
import { readFittings } from '../../services/paste';
import { PastePreview } from '../sheets/PastePreview';

export function PasteFittingsPage({ text, onBack }: { text: string; onBack(): void }) {
  const store = useAppStore();
  const display = useDisplay();
  const showToast = useShowToast();
  const found = readFittings(
    text,
    useAppState((state) => state.fittings),
    display,
  );
  const { added = [], unread = [] } = answerOf(found) ?? {};
  const count = countOf(added.length, 'fitting');
  const facts = added.map(({ name, takeout, standsIn }) => {
    const uses = standsIn
      .flatMap(slotParts)
      .map(({ pipe, angleDeg }) => `for ${pipeName(pipe, display)} at ${formatAngle(angleDeg)}`);
    return { name: [isolated(name), ...uses].join(', '), figure: formatFine(takeout, display) };
  });
  const add = () => {
    const result = andThen(found, ({ all }) => store.changeKept('fittings', () => ok(all)));
    showToast({ text: reasonOf(result) ?? `Added ${count}` });
    onBack();
  };
  return (
    <PastePreview
      title="Paste fittings"
      sections={added.length > 0 ? [['Takeouts', facts]] : []}
      unread={unread}
      refusal={found.status === 'invalid' ? found : undefined}
      action={`Add ${count}`}
      onConfirm={add}
      onCancel={onBack}
    />
  );
}
