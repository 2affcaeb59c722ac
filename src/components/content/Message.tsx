import { StyleSheet, View } from 'react-native';

import { useAlert } from '../../hooks/useAnnounce';
import { SPACE } from '../../services/theme';
import { Text } from './Text';

/** Says what is wrong with an input, on screen and aloud. */
export function Message({ reason, hint }: { reason: string; hint?: string }) {
  useAlert(hint ? `${reason}. ${hint}` : reason);
  return (
    <View role="alert" testID="message" style={styles.message}>
      <Text variant="tag" tone="error" maxScale={1.4}>
        {reason}
      </Text>
      {hint ? (
        <Text variant="small" maxScale={1.4}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ message: { flexShrink: 1, paddingHorizontal: SPACE.xs } });
