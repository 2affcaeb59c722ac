import { Panel } from '../content/Panel';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { SheetPage } from './SheetPage';

export interface Confirmation {
  question: string;
  /** Names what goes, and what stays. */
  consequence: string;
  action: string;
  onConfirm(): void;
}

export function ConfirmPage({
  question,
  consequence,
  action,
  onConfirm,
  onCancel,
}: Confirmation & { onCancel(): void }) {
  return (
    <SheetPage
      title={question}
      buttons={
        <>
          <Button grow testID="cancel" label="Cancel" onPress={onCancel} />
          <Button grow testID="confirm" kind="danger" label={action} onPress={onConfirm} />
        </>
      }
    >
      <Panel>
        <Text>{consequence}</Text>
      </Panel>
    </SheetPage>
  );
}
