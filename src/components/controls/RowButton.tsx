import { StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SPACE } from '../../services/theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { CONTROL_SCALE } from './Button';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'label'> {
  title: string;
  detail?: string;
  /** `expand` opens a sheet, and `forward` another screen. */
  icon?: IconName;
  /** A `control` sits among a calculator's controls, and an `item` in a list. */
  look?: 'control' | 'item';
  grow?: boolean;
}

/** A wide button that names a choice or a place, with a line of detail. */
export function RowButton({ title, detail, icon, look = 'control', grow, style, ...rest }: Props) {
  const styles = useStyles();
  const maxScale = look === 'control' ? CONTROL_SCALE : undefined;
  return (
    <Touchable
      {...rest}
      label={detail ? `${title}, ${detail}` : title}
      style={[styles.row, styles[look], grow && styles.grow, style]}
    >
      <View style={styles.words}>
        <Text variant={look === 'control' ? 'label' : 'heading'} maxScale={maxScale}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone={look === 'control' ? 'ink' : 'muted'} maxScale={maxScale}>
            {detail}
          </Text>
        ) : null}
      </View>
      {icon && <Icon name={icon} size={20} />}
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.md },
    control: {
      backgroundColor: colors.key,
      borderRadius: RADIUS.control,
      paddingVertical: SPACE.xs,
    },
    item: { backgroundColor: colors.surface, borderRadius: RADIUS.card, paddingVertical: 10 },
    grow: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
    words: { flex: 1 },
  }),
);
