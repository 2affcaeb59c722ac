import { StyleSheet, View, type ViewProps } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SPACE } from '../../services/theme';

export function Panel({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...rest} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    panel: {
      backgroundColor: colors.surface,
      borderRadius: RADIUS.card,
      padding: SPACE.md,
      gap: SPACE.xs,
    },
  }),
);
