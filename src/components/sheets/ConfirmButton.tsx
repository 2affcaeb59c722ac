import type { ComponentProps } from 'react';

import { useOpen } from '../../hooks/useOpen';
import { Button } from '../controls/Button';
import { ConfirmPage, type Confirmation } from './ConfirmPage';
import { Sheet } from './Sheet';

type Props = Confirmation & Pick<ComponentProps<typeof Button>, 'label' | 'kind' | 'testID'>;

/** A button that asks before it acts. */
export function ConfirmButton({ label, kind, testID, onConfirm, ...confirmation }: Props) {
  const sheet = useOpen();
  const confirm = () => {
    sheet.close();
    onConfirm();
  };
  return (
    <>
      <Button label={label} kind={kind} testID={testID} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet label={confirmation.question} onClose={sheet.close}>
          <ConfirmPage {...confirmation} onConfirm={confirm} onCancel={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
