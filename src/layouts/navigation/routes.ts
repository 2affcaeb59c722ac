import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useKeypad } from '../../contexts/KeypadContext';
import { useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useElbowAngle } from '../../hooks/useElbowAngle';
import type { AngleSource } from '../../services/calculators';
import { pipeInWords, recall } from '../../services/recent';
import type { Calculation, TabName } from '../../services/records';
import type { ArticleName } from '../../services/reference';
import { showJob, tabOf, type JobName } from '../../services/store';

type PageName =
  | 'recent'
  | 'settings'
  | 'about'
  | 'licenses'
  | 'hangers'
  | 'marks'
  | 'materials'
  | 'cutList'
  | 'sixteenths'
  | 'size'
  | 'tapeMath'
  | 'takeoutTables';

export type TabRoutes = Record<TabName, undefined>;

export type Routes = Record<PageName, undefined> & {
  tabs: NavigatorScreenParams<TabRoutes>;
  article: { article: ArticleName };
};

/** Opens a page over the tabs, putting the keypad and any toast away first. */
export function useOpenPage() {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const keypad = useKeypad();
  const showToast = useShowToast();
  return (page: PageName | Routes['article']) => {
    showToast(null);
    keypad.close();
    if (typeof page === 'string') navigation.navigate(page);
    else navigation.navigate('article', page);
  };
}

/** Goes to a calculator, on its tab and in its mode. */
export function useOpenJob() {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const store = useAppStore();
  return (job: JobName) => {
    showJob(store, job);
    navigation.navigate(tabOf(job));
  };
}

/** Goes to Elbow, with the angle of this offset's elbows filled in. */
export function useOpenElbow(tab: AngleSource['tab']) {
  const openJob = useOpenJob();
  const carry = useElbowAngle();
  return (backToBack = false) => {
    carry({ tab, backToBack });
    openJob('elbow');
  };
}

/** Puts a calculation back and goes to it, saying so if that changes the shared pipe. */
export function useRecall() {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const store = useAppStore();
  const showToast = useShowToast();
  return (calculation: Calculation) => {
    const { tab, pipeChanged } = recall(store, calculation);
    showToast(pipeChanged ? { text: `Pipe changed to ${pipeInWords(store.shown())}` } : null);
    navigation.popTo('tabs', { screen: tab });
    if (calculation.record.tab === 'tape') navigation.navigate('tapeMath');
  };
}
