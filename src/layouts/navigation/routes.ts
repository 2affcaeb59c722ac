import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useKeypad } from '../../contexts/KeypadContext';
import type { ArticleName } from '../../services/reference';

type PageName = 'settings' | 'about' | 'sixteenths' | 'takeoutTables' | ArticleName;

export type Routes = Record<'tabs' | PageName, undefined>;

/** Opens a page over the tabs, putting the keypad away first. */
export function useOpenPage() {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const keypad = useKeypad();
  return (page: PageName) => {
    keypad.close();
    navigation.navigate(page);
  };
}
