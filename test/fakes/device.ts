import { onBack } from '../../src/services/device/expo/back';
import { fakeStorage } from './storage';

/** A device that records what the app asks of it. */
export function fakeDevice(records = {}) {
  const backgroundListeners = new Set();
  const device = {
    copied: '',
    taps: [],
    announced: [],
    printed: [],
    splashShown: true,
    awake: false,
    keepRequests: 0,
    goToBackground: () => backgroundListeners.forEach((listener) => listener()),

    appVersion: '9.9.9',
    storage: fakeStorage(records),
    clipboard: {
      copy: async (text) => void (device.copied = text),
      paste: async () => device.copied,
    },
    haptics: { tap: async (strength) => void device.taps.push(strength) },
    printer: { leftToUser: null, print: async (document) => void device.printed.push(document) },
    lifecycle: {
      onBackground(listener) {
        backgroundListeners.add(listener);
        return () => backgroundListeners.delete(listener);
      },
      onForeignWrite: () => () => {},
      onBack,
      keepStorage: () => void device.keepRequests++,
    },
    screen: {
      hideSplash: () => void (device.splashShown = false),
      announce: (text) => void device.announced.push(text),
      keepAwake() {
        device.awake = true;
        return () => void (device.awake = false);
      },
    },
  };
  return device;
}
