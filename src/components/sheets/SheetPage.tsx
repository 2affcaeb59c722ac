import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { useTyping } from '../../contexts/KeypadContext';
import { SPACE } from '../../services/theme';
import { Scroller } from '../content/Scroller';
import { Text } from '../content/Text';
import { CONTROL_SCALE } from '../controls/Button';
import { Row } from '../controls/Row';
import { AwayWhileTyping } from '../keypad/AwayWhileTyping';

interface Props {
  title: string;
  /** Buttons beside the title, well away from where Done was. */
  actions?: ReactNode;
  /** What the choices so far come to. It stays in view, under them so that its length moves none. */
  summary?: string;
  /** A list that does its own scrolling, in place of `children`. */
  list?: ReactNode;
  /** Keypad fields. They stay put, and are all that shows above the keypad while it is up. */
  fields?: ReactNode;
  /** The body fills the sheet, holds its own fields, and puts the rest in a `DenseSection`. */
  dense?: boolean;
  buttons: ReactNode;
}

export const DenseSection = ({ style, children }: ViewProps) => (
  <AwayWhileTyping style={[styles.close, style]}>{children}</AwayWhileTyping>
);

/** It never gives height back, which would slide choices that are scrolled to their end. */
function Summary({ text }: { text: string }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Text
      testID="sheet-summary"
      variant="small"
      maxScale={1.2}
      style={[styles.summary, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {text}
    </Text>
  );
}

export function SheetPage({
  title,
  actions,
  summary,
  list,
  fields,
  dense,
  buttons,
  children,
}: PropsWithChildren<Props>) {
  const typing = useTyping('sheet');
  return (
    <>
      <Row style={typing ? styles.hidden : styles.head}>
        <Text role="heading" variant="title" maxScale={CONTROL_SCALE} style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
      {list ?? (
        <Scroller
          tabIndex={0}
          style={typing && !dense && styles.hidden}
          contentContainerStyle={dense ? [styles.close, styles.filling] : styles.body}
          steady={!dense}
        >
          {children}
        </Scroller>
      )}
      {summary && !typing ? <Summary text={summary} /> : null}
      {fields}
      {!typing && <Row>{buttons}</Row>}
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: SPACE.xs },
  summary: { flexShrink: 0, paddingHorizontal: SPACE.xs },
  body: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  close: { gap: 5 },
  filling: { flexGrow: 1 },
  hidden: { display: 'none' },
});
