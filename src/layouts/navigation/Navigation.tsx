import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { useColors, useScheme } from '../../contexts/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useSaveWarning } from '../../hooks/useSaveWarning';
import { AboutScreen } from '../screens/AboutScreen';
import { MarksScreen } from '../screens/cut/MarksScreen';
import { MaterialsScreen } from '../screens/cut/MaterialsScreen';
import { CutListScreen } from '../screens/CutListScreen';
import { HangersScreen } from '../screens/HangersScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { RecentScreen } from '../screens/RecentScreen';
import { ArticleScreen } from '../screens/reference/ArticleScreen';
import { SixteenthsScreen } from '../screens/reference/SixteenthsScreen';
import { SizeScreen } from '../screens/reference/SizeScreen';
import { TakeoutTablesScreen } from '../screens/reference/TakeoutTablesScreen';
import { TapeMathScreen } from '../screens/reference/TapeMathScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function Navigation() {
  const dark = useScheme() === 'dark';
  const { background } = useColors();
  const reducedMotion = useReducedMotion();
  useSaveWarning();
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationBar style={dark ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // From iOS 26 a slide to the right anywhere would go back, and lose a gloved tap.
          fullScreenGestureEnabled: false,
          animation: reducedMotion ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="tabs" component={Tabs} />
        <Stack.Screen name="recent" getComponent={() => RecentScreen} />
        <Stack.Screen name="settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="about" getComponent={() => AboutScreen} />
        <Stack.Screen name="licenses" getComponent={() => LicensesScreen} />
        <Stack.Screen name="cutList" getComponent={() => CutListScreen} />
        <Stack.Screen name="marks" getComponent={() => MarksScreen} />
        <Stack.Screen name="materials" getComponent={() => MaterialsScreen} />
        <Stack.Screen name="hangers" getComponent={() => HangersScreen} />
        <Stack.Screen name="sixteenths" getComponent={() => SixteenthsScreen} />
        <Stack.Screen name="size" getComponent={() => SizeScreen} />
        <Stack.Screen name="tapeMath" getComponent={() => TapeMathScreen} />
        <Stack.Screen name="takeoutTables" getComponent={() => TakeoutTablesScreen} />
        <Stack.Screen name="article" getComponent={() => ArticleScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
