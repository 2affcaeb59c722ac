import { registerRootComponent } from 'expo';

import { ScenarioPicker } from './ScenarioPicker';

registerRootComponent(ScenarioPicker);
