import { use, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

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
import { textWidth, TYPE } from '../../services/theme';
import { Text } from '../content/Text';
import { CONTROL_SCALE } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { useFieldStyles } from './fieldStyles';

/** Of an entry longer than any real length, only the end shows, so that the field stays small. */
const MAX_SHOWN = 15;

/** A tap opens the keypad, and a long press pastes. `room` is the width that its text has. */
export function KeypadField({ field, room }: { field: Field; room: number }) {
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
  const rest = large ? small : (placeholder ?? (entry ? '' : 'Tap to enter'));
  const title = source ? `${label} · ${source}` : label;
  const invalid = Boolean(entry?.problem ?? field.error);

  return (
    <Touchable
      testID={`field-${id}`}
      label={`${title} ${large} ${rest}`}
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
      <Text variant="small" tone="muted" maxScale={CONTROL_SCALE} fit={room}>
        {title}
      </Text>
      <View style={styles.value}>
        <Text
          variant={textWidth(large, 'title') > room ? 'label' : 'title'}
          maxScale={CONTROL_SCALE}
          fit={room}
        >
          {large && `${large} `}
        </Text>
        <Text variant="small" tone="muted" maxScale={CONTROL_SCALE} fit={room} style={styles.rest}>
          {rest}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    minHeight: TYPE.title.lineHeight,
  },
  rest: { flexShrink: 1 },
});
