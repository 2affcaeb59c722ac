import { StyleSheet } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SPACE, type Tone, type Variant } from '../../services/theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = {
  plain: 'ink',
  quiet: 'muted',
  primary: 'background',
  danger: 'onDanger',
} satisfies Record<string, Tone>;

/** Controls stay put while results scroll, so their text grows only this much. */
export const CONTROL_SCALE = 1.4;

interface Props extends TouchableProps {
  kind?: keyof typeof INK;
  /** What is written on it, where that is shorter than the spoken label. */
  text?: string;
  /** Shown in place of any text. */
  icon?: IconName;
  variant?: Variant;
  grow?: boolean;
}

export function Button({
  kind = 'plain',
  text,
  icon,
  variant = 'label',
  grow,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const look = rest.selected ? 'primary' : kind;
  return (
    <Touchable {...rest} style={[styles.button, styles[look], grow && styles.grow, style]}>
      {icon ? (
        <Icon name={icon} tone={INK[look]} />
      ) : (
        <Text variant={variant} tone={INK[look]} maxScale={CONTROL_SCALE} center>
          {text ?? rest.label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.control,
    },
    grow: { flexGrow: 1, flexShrink: 1 },

    plain: { backgroundColor: colors.key },
    quiet: { paddingHorizontal: SPACE.xs },
    primary: { backgroundColor: colors.ink },
    danger: { backgroundColor: colors.danger },
  }),
);
