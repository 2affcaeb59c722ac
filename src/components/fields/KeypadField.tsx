import { use, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { KeypadHostContext, useKeypad } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState, useAppStates } from '../../contexts/StoreContext';
import type { AppState, Field, KeypadPage } from '../../services/store';
import { SIZE, textWidth } from '../../services/theme';
import { LiveText } from '../content/LiveText';
import { Button, CONTROL_SCALE } from '../controls/Button';
import { LiveTouchable } from '../controls/LiveTouchable';
import { useFieldStyles } from './fieldStyles';
import { fieldView, type FieldView } from './fieldView';
import { fitTerms } from './fitTerms';
import { Terms } from './Terms';

const PADDING = 22;
/** What Cancel takes from an open field's text. The rest of its width lies over the padding. */
const CANCEL_WIDTH = 28;

/** The width under which a long value would break at its hyphen. */
const leastWidth = ({ last, open }: ReturnType<FieldView>) =>
  last.length > 8 ? textWidth(last, 'chip') + PADDING + (open ? CANCEL_WIDTH : 0) : undefined;

interface Props {
  field: Field;
  /** Its width, and its share of a row that it is in. */
  width: number;
  whole?: boolean;
  squeezed: boolean;
  hidden: boolean;
}

/** A tap opens the keypad, and a long press opens it on Paste. */
export function KeypadField({ field, width, whole, squeezed, hidden }: Props) {
  const fieldStyles = useFieldStyles();
  const keypad = useKeypad();
  const host = use(KeypadHostContext);
  const view = fieldView(field);
  const [open, invalid, sum, inviting, least] = useAppStates(
    (state) =>
      [
        view(state).open,
        view(state).invalid,
        view(state).earlier.length > 0,
        view(state).inviting,
        leastWidth(view(state)),
      ] as const,
  );
  const room = width - PADDING - (open ? CANCEL_WIDTH : 0);
  const scale = Math.min(useMetrics().textScale, CONTROL_SCALE);

  const { id } = field;
  useEffect(() => keypad.refresh(field), [keypad, field]);
  useEffect(() => () => keypad.closeIf((entry) => entry.field.id === id), [keypad, id]);

  const begin = (page: KeypadPage) => {
    Keyboard.dismiss();
    keypad.open(field, host, page);
  };
  const name = (state: AppState) => {
    const { title, earlier, last, echo } = view(state);
    const terms = [...earlier.map(({ text, sign }) => `${text} ${sign}`), last];
    const value = terms.join(' ');
    const inView = terms.slice(whole ? 0 : fitTerms(view(state), room, scale).dropped);
    return {
      label: [title, ...inView, echo].join(' '),
      summary: [title, value || 'empty', open && 'editing', invalid && 'invalid']
        .filter(Boolean)
        .join(', '),
    };
  };

  return (
    <View style={hidden ? styles.hidden : [styles.frame, { flexBasis: width, minWidth: least }]}>
      <LiveTouchable
        testID={`field-${id.replace(/^\w+\./, '')}`}
        name={name}
        hint="Opens the keypad. A long press offers Paste."
        onPress={() => begin('main')}
        onLongPress={() => begin('more')}
        style={[
          fieldStyles.box,
          inviting && fieldStyles.inviting,
          open && fieldStyles.active,
          invalid && fieldStyles.invalid,
          open && styles.besideCancel,
        ]}
      >
        <LiveText
          variant={sum ? 'tag' : 'small'}
          tone={inviting ? 'background' : sum ? 'ink' : 'muted'}
          maxScale={CONTROL_SCALE}
          fit={room}
          text={(state) => view(state).title}
        />
        <Terms view={view} room={room} whole={whole} squeezed={squeezed} inviting={inviting} />
      </LiveTouchable>
      {open && <Cancel view={view} />}
    </View>
  );
}

function Cancel({ view }: { view: FieldView }) {
  const keypad = useKeypad();
  const edited = useAppState((state) => view(state).edited);
  return (
    edited && (
      <Button
        testID="entry-cancel"
        kind="quiet"
        icon="undo"
        label="Cancel, back to the value before"
        onPress={keypad.cancel}
        style={styles.cancel}
      />
    )
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
  besideCancel: { paddingRight: CANCEL_WIDTH + 8 },
  cancel: { position: 'absolute', top: 0, right: 0, bottom: 0, width: SIZE.target },
});
