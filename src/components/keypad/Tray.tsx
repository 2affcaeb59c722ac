import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import type { KeypadHost } from '../../services/store';
import { APART } from '../content/apart';
import { Keys } from './Keys';

/**
 * Shows the keys while a field of this host is open, and only hides them after. The screen's are
 * made ready at once, and a sheet's when they are first wanted.
 */
export function Tray({ host, style }: { host: KeypadHost } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  const { keypadHeight, gutter } = useMetrics();
  const typing = useTyping(host);
  const [wanted, setWanted] = useState(host === 'screen');
  if (typing && !wanted) setWanted(true);
  const hidden = host === 'screen' ? APART.hidden : styles.gone;
  return (
    wanted && (
      <View
        style={[
          styles.tray,
          { height: keypadHeight, paddingHorizontal: gutter - 2 },
          style,
          !typing && hidden,
        ]}
      >
        <Keys />
      </View>
    )
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tray: { paddingTop: 2, backgroundColor: colors.tray },
    gone: { display: 'none' },
  }),
);
