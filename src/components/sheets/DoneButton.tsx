import { Button } from '../controls/Button';

export function DoneButton({
  label = 'Done',
  ...rest
}: {
  label?: string;
  disabled?: boolean;
  onPress(): void;
}) {
  return <Button grow kind="primary" testID="sheet-done" label={label} {...rest} />;
}
