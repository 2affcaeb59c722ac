import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/content/Text';
import { Button, CONTROL_SCALE } from '../components/controls/Button';
import { ListButton } from '../components/cutlist/ListButton';
import { useKeypad } from '../contexts/KeypadContext';
import { useMetrics } from '../contexts/MetricsContext';
import { useShowToast } from '../contexts/ToastContext';
import { useBack } from '../hooks/useBack';
import { SIZE, SPACE } from '../services/theme';
import { useOpenPage } from './navigation/routes';

function Title({ text, buttons }: { text: string; buttons: number }) {
  const { innerWidth } = useMetrics();
  return (
    <Text
      role="heading"
      variant="title"
      maxScale={CONTROL_SCALE}
      fit={innerWidth - buttons * 60}
      style={styles.title}
    >
      {text}
    </Text>
  );
}

/** The header of a tab: its title, its own actions, and the ways to the pages that all tabs share. */
export function TabHeader({
  title,
  hidden,
  children,
}: PropsWithChildren<{ title: string; hidden?: boolean }>) {
  const openPage = useOpenPage();
  return (
    <View style={[styles.header, hidden && styles.hidden]}>
      <Title text={title} buttons={children ? 3.7 : 2.6} />
      {children}
      <Button
        testID="open-recent"
        kind="quiet"
        icon="recent"
        label="Recent"
        onPress={() => openPage('recent')}
      />
      <ListButton onPress={() => openPage('cutList')} />
      <Button
        testID="open-settings"
        kind="quiet"
        icon="settings"
        label="Settings"
        onPress={() => openPage('settings')}
      />
    </View>
  );
}

/** The header of a page that lies over the tabs. */
export function PageHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const navigation = useNavigation();
  const keypad = useKeypad();
  const showToast = useShowToast();
  const leave = () => {
    // An Undo left behind would lie over a calculator's controls.
    showToast(null);
    keypad.close();
    if (navigation.canGoBack()) navigation.goBack();
  };
  useBack(leave);
  return (
    <View style={styles.header}>
      <Button testID="back" kind="quiet" icon="back" label="Back" onPress={leave} />
      <Title text={title} buttons={children ? 4 : 1} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.header },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  hidden: { display: 'none' },
  title: { flex: 1, paddingLeft: SPACE.xs },
});
