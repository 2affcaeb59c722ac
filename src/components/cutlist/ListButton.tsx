import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { countUncut } from '../../services/cutlist';
import { listOf, openListName } from '../../services/store';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

/** Opens the cut list, and shows how many pieces are still to cut. */
export function ListButton({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  const count = countUncut(useAppState((state) => listOf(state).pieces));
  const troubled = useAppState(
    (state) => (state.trouble[openListName(state)] ?? 'unread') !== 'unread',
  );
  return (
    <Touchable
      testID="open-list"
      label={`Cut list, ${troubled ? 'needs attention' : `${count} to cut`}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="list" tone="muted" />
      {(troubled || count > 0) && (
        <View style={[styles.count, troubled && styles.troubled]}>
          <Text variant="tag" tone={troubled ? 'onDanger' : 'onCut'} maxScale={1} center>
            {troubled ? '!' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    count: {
      position: 'absolute',
      top: 2,
      right: 0,
      minWidth: 18,
      paddingHorizontal: 4,
      borderRadius: 9,
      backgroundColor: colors.cut,
    },
    troubled: { backgroundColor: colors.danger },
  }),
);
