import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { useStickPlans } from '../../hooks/useStickPlans';
import { cutListDocument } from '../../services/print';
import { Button } from '../controls/Button';
import { PrintSheet } from '../sheets/PrintSheet';

export function PrintListButton() {
  const sheet = useOpen();
  return (
    <>
      <Button grow testID="print" label="Print" onPress={sheet.open} />
      {sheet.isOpen && <PrintListSheet onClose={sheet.close} />}
    </>
  );
}

function PrintListSheet({ onClose }: { onClose(): void }) {
  const display = useDisplay();
  const plans = useStickPlans();
  return (
    <PrintSheet
      title="Print the cut list"
      describe={() =>
        plans ? 'Each pipe’s pieces, followed by its stick plan.' : 'Planning the sticks…'
      }
      build={plans && ((paper) => cutListDocument(plans, paper, display))}
      onClose={onClose}
    />
  );
}
