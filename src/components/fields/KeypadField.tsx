import { use, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useFieldStyles } from './fieldStyles';
import {
  FieldOrderContext,
  KeypadHostContext,
  useKeypad,
  useKeypadState,
} from '../../contexts/KeypadContext';
import { useDisplay } from '../../hooks/useDisplay';
import { usePaste } from '../../hooks/usePaste';
import { previewDraft, startDraft } from '../../services/calc';
import type { Field } from '../../services/store';
import { Text } from '../content/Text';
import { CONTROL_SCALE } from '../controls/Button';
import { Touchable } from '../controls/Touchable';

/** Of an entry longer than any real length, only the end shows, so that the field stays small. */
const MAX_SHOWN = 20;

/** A number edited on the app's own keypad. A tap opens the keypad, and a long press pastes. */
export function KeypadField({ field }: { field: Field }) {
  const { id, label, source, scale, measure, placeholder } = field;
  const fieldStyles = useFieldStyles();
  const display = useDisplay();
  const keypad = useKeypad();
  const paste = usePaste();
  const host = use(KeypadHostContext);
  const order = use(FieldOrderContext).split(' ');
  const nextId = order.length > 1 ? order[(order.indexOf(id) + 1) % order.length] : undefined;
  const entry = useKeypadState((state) => (state.activeId === id ? state : null));

  useLayoutEffect(() => keypad.register({ ...field, host, nextId }), [keypad, field, host, nextId]);
  useLayoutEffect(() => () => keypad.unregister(id), [keypad, id]);

  const [typed, small] = previewDraft(entry?.draft ?? startDraft(measure, scale), scale, display);
  const large = typed.length > MAX_SHOWN ? `…${typed.slice(-MAX_SHOWN)}` : typed;
  const rest = large ? ` ${small}` : (placeholder ?? (entry ? ' ' : 'Tap to enter'));
  const title = source ? `${label} · ${source}` : label;
  const invalid = Boolean(entry?.problem ?? field.error);

  return (
    <Touchable
      testID={`field-${id}`}
      label={`${title} ${large}${rest}`}
      summary={[title, large || 'empty', entry && 'editing', invalid && 'invalid']
        .filter(Boolean)
        .join(', ')}
      hint="Opens the keypad. A long press pastes."
      onPress={() => {
        Keyboard.dismiss();
        keypad.open(id);
      }}
      onLongPress={() => paste(id)}
      style={[fieldStyles.box, entry && fieldStyles.active, invalid && fieldStyles.invalid]}
    >
      <Text variant="small" tone="muted" maxScale={CONTROL_SCALE}>
        {title}
      </Text>
      <Text variant="title" maxScale={CONTROL_SCALE}>
        {large}
        <Text variant="small" tone="muted" maxScale={CONTROL_SCALE} style={styles.small}>
          {rest}
        </Text>
      </Text>
    </Touchable>
  );
}

// A phone gives a line the height of its last run of text, which here is the small one.
const styles = StyleSheet.create({ small: { lineHeight: undefined } });
