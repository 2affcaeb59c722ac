import { Button } from './Button';
import { Row } from './Row';
import { RowButton } from './RowButton';

interface Props {
  testID: string;
  editID?: string;
  title: string;
  detail: string;
  inUse: boolean;
  onPress(): void;
  onEdit(): void;
}

/** Something saved: a tap picks it, and its pencil edits it. */
export function EditableRow({ editID, inUse, onEdit, ...row }: Props) {
  return (
    <Row>
      <RowButton grow look="item" icon={inUse ? 'check' : undefined} {...row} />
      <Button
        testID={editID ?? `edit-${row.testID}`}
        icon="edit"
        label={`Edit ${row.title}`}
        onPress={onEdit}
      />
    </Row>
  );
}
