import { useDeferredValue, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import type { KeypadHost } from '../../services/store';
import { Keys } from './Keys';

/**
 * Shows the keys while a field of this host is open, and only hides them after. The screen's are
 * made ready behind the first frame, and a sheet's when they are first wanted.
 */
export function Tray({ host, style }: { host: KeypadHost } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  const { keypadHeight, gutter } = useMetrics();
  const typing = useTyping(host);
  const idle = useDeferredValue(host === 'screen', false);
  const [wanted, setWanted] = useState(false);
  if (typing && !idle && !wanted) setWanted(true);
  return (
    <View
      style={
        typing
          ? [styles.tray, { height: keypadHeight, paddingHorizontal: gutter - 2 }, style]
          : styles.hidden
      }
    >
      {(idle || wanted) && <Keys />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tray: { paddingTop: 2, backgroundColor: colors.tray },
    hidden: { display: 'none' },
  }),
);
