import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTyping } from '../../contexts/KeypadContext';
import { themed } from '../../contexts/ThemeContext';
import { SPACE, TYPE } from '../../services/theme';
import { Text } from '../content/Text';
import { CONTROL_SCALE } from '../controls/Button';
import { Row } from '../controls/Row';
import { Keys } from '../keypad/Keys';

interface Props {
  title: string;
  /** What the choices so far come to. It stays in view above them. */
  summary?: string;
  /** A list that does its own scrolling, in place of `children`. */
  list?: ReactNode;
  /** Keypad fields. They stay put, and are all that shows above the keypad while it is up. */
  fields?: ReactNode;
  buttons: ReactNode;
}

export function SheetPage({
  title,
  summary,
  list,
  fields,
  buttons,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const typing = useTyping('sheet');
  return (
    <>
      <Text
        role="heading"
        variant="title"
        maxScale={CONTROL_SCALE}
        style={[styles.title, typing && styles.hidden]}
      >
        {title}
      </Text>
      {summary && !typing ? (
        <Text testID="sheet-summary" variant="small" maxScale={1.2} style={styles.summary}>
          {summary}
        </Text>
      ) : null}
      {list ?? (
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          style={[fields ? styles.divided : null, typing && styles.hidden]}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {fields}
      {typing ? <Keys /> : <Row>{buttons}</Row>}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    divided: { borderBottomWidth: 1, borderColor: colors.outline },
    title: { paddingHorizontal: SPACE.xs },
    summary: {
      minHeight: 2 * TYPE.small.lineHeight,
      marginTop: -SPACE.sm,
      paddingHorizontal: SPACE.xs,
    },
    body: { gap: SPACE.md, paddingBottom: SPACE.sm },
    hidden: { display: 'none' },
  }),
);
