import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useKeypad, useKeypadState } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import type { Field } from '../../services/store';
import { Message } from '../content/Message';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { KeypadField } from './KeypadField';

const BUTTON_WIDTH = 110;
const FIELD_PADDING = 26;

/** Keypad fields side by side, any `children` after them, and above them what is wrong with one. */
export function FieldRow({ fields, children }: PropsWithChildren<{ fields: Field[] }>) {
  const keypad = useKeypad();
  const problem = useKeypadState((state) =>
    fields.some(({ id }) => id === state.activeId) ? state.problem : null,
  );
  const room =
    (useMetrics().controlsWidth - (children ? BUTTON_WIDTH : 0)) / fields.length - FIELD_PADDING;
  const error = fields.find((field) => field.error)?.error;
  return (
    <>
      {problem && (
        <Row style={styles.problem}>
          <Message reason={problem.reason} hint={problem.hint} />
          <Button
            testID="entry-cancel"
            text="Cancel"
            label="Cancel this entry"
            onPress={keypad.close}
          />
        </Row>
      )}
      {!problem && error ? <Message reason={error} /> : null}
      <Row>
        {fields.map((field) => (
          <KeypadField key={field.id} field={field} room={room} />
        ))}
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  problem: { alignItems: 'center', justifyContent: 'space-between' },
});
