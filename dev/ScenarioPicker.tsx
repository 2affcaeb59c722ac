import { useState } from 'react';
import { Button, View } from 'react-native';

import { App } from '../src/App';
import { SCENARIOS } from './scenarios';

/** Starts the real app on the stand-in device that is picked. Reload to pick another. */
export function ScenarioPicker() {
  const [device, setDevice] = useState(null);
  if (device) return <App device={device} />;
  return (
    <View style={{ flex: 1, justifyContent: 'center', gap: 12, padding: 24 }}>
      {Object.entries(SCENARIOS).map(([title, makeDevice]) => (
        <Button key={title} title={title} onPress={() => setDevice(makeDevice())} />
      ))}
    </View>
  );
}
