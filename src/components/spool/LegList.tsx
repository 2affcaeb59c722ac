import { memo, useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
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
import { RADIUS, SPACE } from '../../services/theme';
import { Scroller } from '../content/Scroller';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { MeasureNote } from '../offsets/MeasureNote';
import { Badge } from '../results/Badge';

/** Every leg with its cut. It opens on the one that was typed `last`. */
export function LegList({ last }: { last?: number }) {
  const styles = useStyles();
  const legs = useAppState(legsOf);
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <Scroller
      ref={view}
      testID="legs"
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={styles.rows}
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
  const styles = useStyles();
  const display = useDisplay();
  const spool = useSpool();
  const pipe = useAppState((state) => spoolOf(state).pipe);
  const { number, leg, unlisted } = worked.route;
  const [title, cut, fault] = [
    legTitle(worked, display),
    cutInWords(worked, display),
    unlisted ? '' : faultInWords(worked),
  ];
  const details = [legEnds(worked, { pipe }, display), ...legNotes(worked, display)].join('\n');
  const extra = allowanceInWords(worked, display);
  const isCut = worked.cut.status === 'ok' && worked.cut.value !== null;
  return (
    <Touchable
      testID={`spool-leg-${number}`}
      label={[number, title, details, fault, cut, extra].join(' ')}
      hint="Edits this leg"
      onPress={() => spool.type(leg.id)}
      style={styles.row}
    >
      <Badge letter={String(number)} tone={fault ? 'error' : 'ink'} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {details}
        </Text>
        {fault ? (
          <Text variant="tag" tone="error">
            {fault}
          </Text>
        ) : null}
      </View>
      <View style={[styles.cut, isCut && styles.yellow]}>
        <Text
          testID={`spool-cut-${number}`}
          variant={isCut ? 'figure' : 'body'}
          tone={isCut ? 'onCut' : 'muted'}
          maxScale={1.5}
        >
          {cut}
        </Text>
        {extra ? (
          <Text center variant="tag" tone="onCut" maxScale={1.5}>
            {extra}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

const useStyles = themed((colors) =>
  StyleSheet.create({
    list: { flexGrow: 0 },
    rows: { gap: SPACE.xs },
    hint: { padding: SPACE.md },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACE.sm,
      padding: 5,
      paddingLeft: SPACE.sm,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    cut: {
      marginLeft: 'auto',
      paddingHorizontal: 10,
      paddingVertical: 2,
      borderRadius: RADIUS.control,
    },
    yellow: { backgroundColor: colors.cut },
  }),
);
