import { useAppStore } from '../../contexts/StoreContext';
import type { CalculatorName } from '../../services/records';
import { ConfirmButton } from './ConfirmButton';

export function ResetButton({ tab, title }: { tab: CalculatorName; title: string }) {
  const store = useAppStore();
  const also = tab === 'grade' ? ', and the hangers’ spacing and start height' : '';
  return (
    <ConfirmButton
      testID="reset"
      kind="quiet"
      label="Reset"
      question={`Reset ${title}?`}
      consequence={`This clears the numbers on this screen${also}. Your pipe and the other calculators stay as they are.`}
      action="Reset"
      onConfirm={() => store.reset(tab)}
    />
  );
}
