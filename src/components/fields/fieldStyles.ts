import { StyleSheet } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE } from '../../services/theme';

/** The box that keypad fields and text fields share. A thick outline takes its width from the padding. */
export const useFieldStyles = themed((colors) => {
  const thick = { borderWidth: 3, paddingHorizontal: 8, paddingVertical: 2 };
  return StyleSheet.create({
    box: {
      flex: 1,
      justifyContent: 'center',
      minHeight: SIZE.field,
      paddingHorizontal: 9,
      paddingVertical: 3,
      borderWidth: 2,
      borderRadius: RADIUS.control,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    inviting: { borderColor: colors.ink, backgroundColor: colors.ink },
    active: { ...thick, borderColor: colors.focus },
    invalid: { ...thick, borderColor: colors.error },
  });
});
