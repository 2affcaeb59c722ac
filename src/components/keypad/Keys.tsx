import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeypad, useKeypadState } from '../../contexts/KeypadContext';
import { useAppState } from '../../contexts/StoreContext';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { Key } from './Key';
import { keyRows } from './keyRows';

/** The keypad's keys, for whichever field is open. */
export function Keys() {
  const keypad = useKeypad();
  const scale = useKeypadState((state) => state.scale);
  const hand = useAppState((state) => state.settings.hand);
  const [sixteenths, setSixteenths] = useState(false);
  useHardwareKeys();

  const press = (name: string) => {
    if (name === '16ths') return setSixteenths((shown) => !shown);
    if (name.includes('/') || name === 'next') setSixteenths(false);
    keypad.press(name);
  };

  if (!scale) return null;
  const captions: Record<string, string> = {
    minus: `−${scale.nudge.label}`,
    plus: `+${scale.nudge.label}`,
    '16ths': sixteenths ? '8ths' : '16ths',
  };
  const pad = !scale.fractions ? 'decimal' : sixteenths ? 'sixteenths' : 'eighths';
  return (
    <View id="keypad" testID="keypad" role="group" aria-label="Keypad" style={styles.pad}>
      {keyRows(pad, hand).map((row, i) => (
        <View key={i} style={styles.row}>
          {row.map(([name, span]) => (
            <Key key={name} name={name} span={span} caption={captions[name]} onPress={press} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pad: { marginHorizontal: -2 }, row: { flexDirection: 'row' } });
