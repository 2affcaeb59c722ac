import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ScreenKeypad } from './components/keypad/ScreenKeypad';
import { BounceProvider } from './contexts/BounceContext';
import { DeviceContext } from './contexts/DeviceContext';
import { KeypadProvider } from './contexts/KeypadContext';
import { MetricsProvider } from './contexts/MetricsContext';
import { ShownProvider } from './contexts/ShownContext';
import { StoreContext } from './contexts/StoreContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { useLaunch } from './hooks/useLaunch';
import { ErrorBoundary } from './layouts/ErrorBoundary';
import { Navigation } from './layouts/navigation/Navigation';
import type { Device } from './services/device/types';
import { createAppStore } from './services/store';

export function App({ device }: { device: Device }) {
  const [store] = useState(() => createAppStore(device.storage));
  const ready = useLaunch(device, store);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceContext value={device}>
        <StoreContext value={store}>{ready && <Shell />}</StoreContext>
      </DeviceContext>
    </SafeAreaProvider>
  );
}

function Shell() {
  return (
    <ShownProvider shown>
      <ThemeProvider>
        <MetricsProvider>
          <ToastProvider>
            <KeypadProvider>
              <BounceProvider>
                <ErrorBoundary>
                  <Navigation />
                  <ScreenKeypad />
                </ErrorBoundary>
              </BounceProvider>
            </KeypadProvider>
          </ToastProvider>
        </MetricsProvider>
      </ThemeProvider>
    </ShownProvider>
  );
}
