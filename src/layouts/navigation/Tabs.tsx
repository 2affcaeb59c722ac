import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useRoute, type NavigationState } from '@react-navigation/native';
import {
  Activity,
  createContext,
  use,
  useState,
  type ComponentType,
  type PropsWithChildren,
} from 'react';

import { useAppStore } from '../../contexts/StoreContext';
import { TABS, type TabName } from '../../services/records';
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

/** A visited tab stays mounted. Hidden, it follows no state, so no key re-renders it. */
function WhileSelected({ children }: PropsWithChildren) {
  const { key } = useRoute();
  return <Activity mode={use(SelectedContext) === key ? 'visible' : 'hidden'}>{children}</Activity>;
}

const layout = ({ state, children }: PropsWithChildren<{ state: NavigationState }>) => (
  <SelectedContext value={state.routes[state.index]?.key}>{children}</SelectedContext>
);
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
      screenListeners={({ route }) => ({
        focus() {
          if (route.name !== store.state.getState().settings.lastTab)
            store.changeSettings({ lastTab: route.name });
        },
      })}
    >
      {TABS.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
