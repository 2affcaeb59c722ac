import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/content/Icon';
import { Text } from '../components/content/Text';
import { Button, CONTROL_SCALE } from '../components/controls/Button';
import { Touchable, type TouchableProps } from '../components/controls/Touchable';
import { ListButton } from '../components/cutlist/ListButton';
import { useKeypad } from '../contexts/KeypadContext';
import { useMetrics } from '../contexts/MetricsContext';
import { useShowToast } from '../contexts/ToastContext';
import { useBack } from '../hooks/useBack';
import { SIZE, SPACE, textWidth } from '../services/theme';
import { useOpenPage } from './navigation/routes';

/** Makes a title the button that opens a choice of what the screen shows. */
export type Menu = Pick<TouchableProps, 'testID' | 'hint' | 'onPress'>;

function Title({ text, buttons, menu }: { text: string; buttons: number; menu?: Menu }) {
  const { innerWidth } = useMetrics();
  const look = {
    variant: textWidth(text, 'title') > innerWidth - buttons * 56 ? 'heading' : 'title',
    maxScale: CONTROL_SCALE,
    fit: innerWidth - buttons * 60,
  } as const;
  if (!menu) {
    return (
      <Text {...look} role="heading" style={styles.title}>
        {text}
      </Text>
    );
  }
  return (
    <View role="heading" style={styles.title}>
      <Touchable {...menu} label={text} style={styles.menu}>
        <Text {...look} numberOfLines={1} style={styles.name}>
          {text}
        </Text>
        <Icon name="expand" size={20} />
      </Touchable>
    </View>
  );
}

/** The header of a tab: its title, its own actions, and the ways to the pages that all tabs share. */
export function TabHeader({
  title,
  menu,
  hidden,
  children,
}: PropsWithChildren<{ title: string; menu?: Menu; hidden?: boolean }>) {
  const openPage = useOpenPage();
  return (
    <View style={[styles.header, hidden && styles.hidden]}>
      <Title text={title} menu={menu} buttons={children ? 3.7 : 2.6} />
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
export function PageHeader({
  title,
  menu,
  children,
}: PropsWithChildren<{ title: string; menu?: Menu }>) {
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
      <Title text={title} menu={menu} buttons={children ? 4 : 1} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.header },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  menu: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flexShrink: 1 },
  hidden: { display: 'none' },
  title: { flex: 1, paddingLeft: SPACE.xs },
});
