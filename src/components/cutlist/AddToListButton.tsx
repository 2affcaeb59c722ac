import { StyleSheet } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE } from '../../services/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

export function AddToListButton(props: { disabled: boolean; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable testID="add-to-list" label="Add to list" style={styles.button} {...props}>
      <Icon name="plus" size={22} />
      <Text variant="tag" maxScale={1.4}>
        List
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: {
      width: SIZE.target,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      borderWidth: 3,
      borderColor: colors.cut,
      backgroundColor: colors.surface,
    },
  }),
);
