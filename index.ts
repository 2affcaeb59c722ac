import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { expoDevice } from './src/services/device/expo';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { device: expoDevice }));
