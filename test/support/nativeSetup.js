jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// There is no UI runtime under Jest for Gesture Handler to attach to.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// The bottom sheet passes Reanimated dependency lists, which it warns of on every mount.
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');

configureReanimatedLogger({ level: ReanimatedLogLevel.error });
