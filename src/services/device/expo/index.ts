import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '../../../../package.json';
import type { Device } from '../types';
import { clipboard } from './clipboard';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { printer } from './printer';
import { screen } from './screen';

export const expoDevice: Device = {
  appVersion: version,
  storage: AsyncStorage,
  clipboard,
  haptics,
  printer,
  lifecycle,
  screen,
};
