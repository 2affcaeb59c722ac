import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { AwayWhileTyping } from '../../components/keypad/AwayWhileTyping';
import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { TABS, type TabName } from '../../services/records';
import { SIZE } from '../../services/theme';

const TITLES: Record<TabName, string> = {
  rolling: 'Rolling',
  simple: 'Simple',
  grade: 'Grade',
  cut: 'Cut',
  reference: 'Reference',
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { insets } = useMetrics();
  return (
    <AwayWhileTyping role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab, index) => (
        <Tab key={tab} tab={tab} selected={state.index === index} onSelect={navigation.navigate} />
      ))}
    </AwayWhileTyping>
  );
}

function Tab({
  tab,
  selected,
  onSelect,
}: {
  tab: TabName;
  selected: boolean;
  onSelect(tab: TabName): void;
}) {
  const styles = useStyles();
  const { columnWidth } = useMetrics();
  return (
    <Touchable
      role="tab"
      testID={`tab-${tab}`}
      label={TITLES[tab]}
      selected={selected}
      onPress={() => onSelect(tab)}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.pill, selected && styles.selected]}>
        <Icon name={tab} tone={selected ? 'onCut' : 'muted'} size={22} />
      </View>
      <Text
        variant="small"
        tone={selected ? 'ink' : 'muted'}
        maxScale={Math.min(columnWidth / 290, 1.6)}
      >
        {TITLES[tab]}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.surface },
    tab: {
      flexGrow: 1,
      maxWidth: SIZE.column / TABS.length,
      minHeight: SIZE.tabBar,
      alignItems: 'center',
      justifyContent: 'center',
    },
    pill: {
      width: 52,
      height: 30,
      borderRadius: 15,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: { backgroundColor: colors.cut },
  }),
);
