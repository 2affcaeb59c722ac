import { useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { ConfirmButton } from '../sheets/ConfirmButton';

export function ClearNumbersButton({ onCleared }: { onCleared?(): void }) {
  const store = useAppStore();
  const showToast = useShowToast();
  return (
    <ConfirmButton
      testID="clear-all"
      label="Clear all saved numbers"
      question="Clear all saved numbers?"
      consequence="This clears the numbers on Rolling, Simple, Grade, Cut and Tape math, the pipe and gap you picked, and all of Recent, pinned rows too. Your settings, My fittings, spools and cut lists stay."
      action="Clear all"
      onConfirm={() => {
        store.clearNumbers();
        showToast({ text: 'Saved numbers cleared' });
        onCleared?.();
      }}
    />
  );
}
