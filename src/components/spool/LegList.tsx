import { memo, useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useSpool } from '../../hooks/useSpool';
import {
  allowanceInWords,
  cutInWords,
  faultInWords,
  legEnds,
  legNotes,
  legTitle,
  type WorkedLeg,
} from '../../services/spool';
import { legsOf, spoolOf } from '../../services/store';
import { SPACE } from '../../services/theme';
import { Scroller } from '../content/Scroller';
import { Text } from '../content/Text';
import { MeasureNote } from '../offsets/MeasureNote';
import { CutRow } from '../results/CutRow';

/** Every leg with its cut. It opens on the one that was typed `last`. */
export function LegList({ last }: { last?: number }) {
  const legs = useAppState(legsOf);
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <Scroller
      ref={view}
      testID="legs"
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={[styles.rows, styles.end]}
    >
      {legs.map((worked) => (
        <View
          key={worked.route.leg.id}
          style={styles.rows}
          onLayout={
            worked.route.leg.id === last
              ? ({ nativeEvent }) =>
                  view.current?.scrollTo({ y: nativeEvent.layout.y - 60, animated: false })
              : undefined
          }
        >
          <LegRow worked={worked} />
          {worked.route.unlisted && <MeasureNote {...worked.route.unlisted} />}
        </View>
      ))}
      {legs.length === 0 && (
        <Text center tone="muted" style={styles.hint}>
          Tap a direction and type the length, center to center. Then tap the next direction.
        </Text>
      )}
    </Scroller>
  );
}

const LegRow = memo(function LegRow({ worked }: { worked: WorkedLeg }) {
  const display = useDisplay();
  const spool = useSpool();
  const pipe = useAppState((state) => spoolOf(state).pipe);
  const { number, leg, unlisted } = worked.route;
  return (
    <CutRow
      number={number}
      testID={`spool-leg-${number}`}
      cutID={`spool-cut-${number}`}
      title={legTitle(worked, display)}
      details={[legEnds(worked, { pipe }, display), ...legNotes(worked, display)].join('\n')}
      fault={unlisted ? '' : faultInWords(worked)}
      cut={cutInWords(worked, display)}
      extra={allowanceInWords(worked, display)}
      hint="Edits this leg"
      onPress={() => spool.type(leg.id)}
    />
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  rows: { gap: SPACE.xs },
  end: { paddingBottom: SPACE.md },
  hint: { padding: SPACE.md },
});
