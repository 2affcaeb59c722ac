import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import type { Select } from '../../services/store';
import { SPACE } from '../../services/theme';
import { Text } from '../content/Text';
import { Row } from '../controls/Row';

/** A line under the cards that adds to the answer, with any button that follows from it. */
export function Note({
  text,
  testID,
  children,
}: PropsWithChildren<{ text: string | Select<string>; testID: string }>) {
  const words = useAppState((state) => (typeof text === 'string' ? text : text(state)));
  if (!words) return null;
  return (
    <Row wrap style={styles.note}>
      <Text testID={testID} variant="tag" center={!children} style={styles.text}>
        {words}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingHorizontal: SPACE.xs },
});
