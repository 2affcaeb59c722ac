import { StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

/** The box of a checkbox. The Touchable around it carries the state and takes the tap. */
export function CheckBox({ checked, tally = 0 }: { checked: boolean; tally?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="check" tone="background" size={20} />}
      {!checked && tally > 0 && tally < 100 && (
        <Text variant="tag" maxScale={1}>
          {tally}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    box: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
      borderWidth: 2,
      borderColor: colors.muted,
    },
    checked: { backgroundColor: colors.ink, borderColor: colors.ink },
  }),
);
