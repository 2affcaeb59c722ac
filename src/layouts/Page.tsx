import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCROLLING } from '../components/content/scrolling';
import { Toast } from '../components/content/Toast';
import { useMetrics } from '../contexts/MetricsContext';
import { SPACE } from '../services/theme';
import { PageHeader, TabHeader, type Menu } from './Header';
import { Screen } from './Screen';

interface Props {
  title: string;
  menu?: Menu;
  inTabs?: boolean;
  /** Buttons for the header. */
  actions?: ReactNode;
  /** A list that does its own scrolling, in place of `children`. */
  list?: ReactNode;
  /** Controls that stay put at the bottom. */
  controls?: ReactNode;
}

/** A screen to read or scroll through, in one column. */
export function Page({
  title,
  menu,
  inTabs,
  actions,
  list,
  controls,
  children,
}: PropsWithChildren<Props>) {
  const { columnWidth, gap } = useMetrics();
  return (
    <Screen inTabs={inTabs}>
      {inTabs ? (
        <TabHeader title={title} />
      ) : (
        <PageHeader title={title} menu={menu}>
          {actions}
        </PageHeader>
      )}
      <View style={[styles.column, { width: columnWidth, gap }]}>
        {list ?? (
          <ScrollView {...SCROLLING} tabIndex={0} contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
        <Toast />
        {controls}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center' },
  body: { gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
