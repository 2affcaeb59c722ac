import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useRoute, type NavigationState } from '@react-navigation/native';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
} from 'react';

import { useAppStore } from '../../contexts/StoreContext';
import { TABS, type TabName } from '../../services/records';
import { Kept } from '../Kept';
import { CutScreen } from '../screens/cut/CutScreen';
import { GradeScreen } from '../screens/GradeScreen';
import { ReferenceScreen } from '../screens/reference/ReferenceScreen';
import { RollingScreen } from '../screens/RollingScreen';
import { SimpleScreen } from '../screens/simple/SimpleScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const SCREENS: Record<TabName, () => ComponentType> = {
  rolling: () => RollingScreen,
  simple: () => SimpleScreen,
  grade: () => GradeScreen,
  cut: () => CutScreen,
  reference: () => ReferenceScreen,
};

const SelectedContext = createContext<string | undefined>(undefined);

function WhileSelected({ children }: PropsWithChildren) {
  const { name } = useRoute();
  return <Kept shown={use(SelectedContext) === name}>{children}</Kept>;
}

/** It comes before the tabs, so that the one coming into view catches up with the state only once. */
function Remember({ tab }: { tab: TabName }) {
  const store = useAppStore();
  useLayoutEffect(() => {
    if (tab !== store.shown().settings.lastTab) store.changeSettings({ lastTab: tab });
  }, [store, tab]);
  return null;
}

function layout({ state, children }: PropsWithChildren<{ state: NavigationState }>) {
  const tab = TABS[state.index] ?? TABS[0];
  return (
    <SelectedContext value={tab}>
      <Remember tab={tab} />
      {children}
    </SelectedContext>
  );
}
const screenLayout = ({ children }: PropsWithChildren) => <WhileSelected>{children}</WhileSelected>;
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const store = useAppStore();
  const [firstTab] = useState(() => store.state.getState().settings.lastTab);
  return (
    <Tab.Navigator
      initialRouteName={firstTab}
      backBehavior="none"
      layout={layout}
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
