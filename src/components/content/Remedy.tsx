import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Message } from './Message';

interface Props {
  testID: string;
  reason: string;
  action: string;
  onPress(): void;
}

/** What is out of date, beside the one tap that mends it. */
export function Remedy({ reason, action, ...button }: Props) {
  return (
    <Row style={styles.row}>
      <View style={styles.reason}>
        <Message reason={reason} />
      </View>
      <Button {...button} kind="primary" label={action} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center' }, reason: { flex: 1 } });
