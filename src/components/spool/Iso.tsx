import { StyleSheet, View } from 'react-native';

import { useKeypad } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates, useAppStore } from '../../contexts/StoreContext';
import { useSpool } from '../../hooks/useSpool';
import { drawSpool } from '../../services/drawing';
import type { SpoolName } from '../../services/records';
import {
  historyOf,
  legsOf,
  spoolOf,
  stepThroughHistory,
  turnIso,
  type AppState,
} from '../../services/store';
import { SIZE } from '../../services/theme';
import { Button } from '../controls/Button';
import { LiveDiagram } from '../diagrams/LiveDiagram';

/** Above the keypad, only this many legs up to the open one and the next are drawn, so that they stay legible. */
const IN_VIEW = 4;

function draw(state: AppState, open?: number) {
  const legs = legsOf(state);
  const from = Math.max(
    0,
    Math.min(legs.findIndex(({ route }) => route.leg.id === open) + 2, legs.length) - IN_VIEW,
  );
  return drawSpool(
    open ? legs.slice(from, from + IN_VIEW) : legs,
    spoolOf(state).corner,
    state.settings,
    open,
  );
}

/** The spool's drawing, with Undo, Redo and the turn in its corners. */
export function Iso({ name, open }: { name: SpoolName; open?: number }) {
  const spool = useSpool();
  const { safeHeight, textScale } = useMetrics();
  return (
    <View style={[styles.room, !open && { minHeight: (safeHeight * 0.27) / textScale }]}>
      <LiveDiagram of={name} focus={open} draw={draw} onPick={spool.type}>
        {open && <Corners typing />}
      </LiveDiagram>
      {!open && <Corners />}
    </View>
  );
}

function Corners({ typing }: { typing?: boolean }) {
  const store = useAppStore();
  const keypad = useKeypad();
  const [canUndo, canRedo] = useAppStates((state) => [
    historyOf(state).past.length > 0,
    historyOf(state).future.length > 0,
  ]);
  const step = (way: 'past' | 'future') => {
    keypad.close();
    stepThroughHistory(store, way);
  };
  return (
    <>
      <Button
        testID="spool-undo"
        kind="quiet"
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => step('past')}
        style={styles.undo}
      />
      <Button
        testID="spool-redo"
        kind="quiet"
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => step('future')}
        style={[styles.redo, typing && styles.hidden]}
      />
      <Button
        testID="spool-turn"
        kind="quiet"
        icon="turn"
        label="Look from the next corner"
        onPress={() => {
          keypad.commit();
          turnIso(store);
        }}
        style={styles.turn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  undo: { position: 'absolute', top: 0, left: 0 },
  redo: { position: 'absolute', top: 0, left: SIZE.target },
  hidden: { display: 'none' },
  turn: { position: 'absolute', bottom: 0, right: 0 },
});
