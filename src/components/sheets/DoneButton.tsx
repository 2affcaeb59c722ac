import { Button } from '../controls/Button';

export function DoneButton(props: { disabled?: boolean; onPress(): void }) {
  return <Button grow kind="primary" testID="sheet-done" label="Done" {...props} />;
}
