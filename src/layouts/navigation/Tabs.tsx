import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ComponentType, type PropsWithChildren } from 'react';

import { useAppStore } from '../../contexts/StoreContext';
import { TABS, type TabName } from '../../services/records';
import { CutScreen } from '../screens/cut/CutScreen';
import { GradeScreen } from '../screens/GradeScreen';
import { ReferenceScreen } from '../screens/reference/ReferenceScreen';
import { RollingScreen } from '../screens/RollingScreen';
import { SimpleScreen } from '../screens/SimpleScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const SCREENS: Record<TabName, ComponentType> = {
  rolling: RollingScreen,
  simple: SimpleScreen,
  grade: GradeScreen,
  cut: CutScreen,
  reference: ReferenceScreen,
};

/** A tab's numbers live in the store, so a hidden tab need not exist, and no key can re-render it. */
function WhileSelected({ children }: PropsWithChildren) {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key) ? children : null;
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
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus() {
          if (route.name !== store.state.getState().settings.lastTab)
            store.changeSettings({ lastTab: route.name });
        },
      })}
    >
      {TABS.map((name) => (
        <Tab.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
