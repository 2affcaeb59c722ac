import { reasonOf } from '../../services/calc';
import { cleanName } from '../../services/catalog';
import { Message } from '../content/Message';
import { Row } from '../controls/Row';
import { TextField } from './TextField';

/** A name that is too long is refused with its length, and never cut short. */
export function NameField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(name: string): void;
}) {
  const reason = reasonOf(cleanName(value));
  return (
    <>
      {reason ? <Message reason={reason} /> : null}
      <Row>
        <TextField
          testID="field-name"
          label={label}
          value={value}
          onChangeText={onChange}
          invalid={reason !== undefined}
        />
      </Row>
    </>
  );
}
