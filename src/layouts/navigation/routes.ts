import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useKeypad } from '../../contexts/KeypadContext';
import { useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { ArticleName } from '../../services/reference';
import { exactAngle } from '../../services/solvers';
import type { TabName } from '../../services/store';

type PageName =
  | 'settings'
  | 'about'
  | 'hangers'
  | 'marks'
  | 'cutList'
  | 'sixteenths'
  | 'tapeMath'
  | 'takeoutTables'
  | ArticleName;

export type Routes = Record<'tabs' | PageName, undefined>;

export type TabRoutes = Record<TabName, undefined>;

/** Opens a page over the tabs, putting the keypad and any toast away first. */
export function useOpenPage() {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const keypad = useKeypad();
  const showToast = useShowToast();
  return (page: PageName) => {
    showToast(null);
    keypad.close();
    navigation.navigate(page);
  };
}

/** Goes to the Cut tab's Elbow mode, with an offset's unrounded angle filled in. */
export function useOpenElbow() {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const store = useAppStore();
  return (angleDeg: number) => {
    store.edit('elbow', exactAngle(angleDeg));
    store.edit('cut', { cutMode: 'elbow' });
    navigation.navigate('cut');
  };
}
