import { StyleSheet } from 'react-native';

import { useAppState, useAppStore } from '../../contexts/StoreContext';
import type { OffsetTab } from '../../services/solvers';
import { Button } from '../controls/Button';

/** In an offset's diagram, the two buttons that turn it to match the job. */
export function TurnButtons({ tab }: { tab: OffsetTab }) {
  const store = useAppStore();
  const turn = useAppState(({ settings }) => settings[`${tab}Turn`]);
  const flip = (way: keyof typeof turn) =>
    store.changeSettings({ [`${tab}Turn`]: { ...turn, [way]: !turn[way] } });
  return (
    <>
      <Button
        testID="turn-falls"
        kind="quiet"
        icon="upDown"
        label={`Draw it ${turn.falls ? 'rising' : 'falling'}`}
        onPress={() => flip('falls')}
        style={styles.left}
      />
      <Button
        testID="turn-left"
        kind="quiet"
        icon="leftRight"
        label={`Draw it going ${turn.left ? 'right' : 'left'}`}
        onPress={() => flip('left')}
        style={styles.right}
      />
    </>
  );
}

const styles = StyleSheet.create({
  left: { position: 'absolute', bottom: 0, left: 0, paddingTop: 12, paddingRight: 12 },
  right: { position: 'absolute', bottom: 0, right: 0, paddingTop: 12, paddingLeft: 12 },
});
