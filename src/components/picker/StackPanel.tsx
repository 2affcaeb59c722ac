import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { useDisplay } from '../../hooks/useDisplay';
import type { EndDraft } from '../../hooks/useEndDraft';
import { formatFine, formatLength } from '../../services/calc';
import {
  faultOf,
  figureSource,
  measuredTo,
  partName,
  partsName,
  placedName,
} from '../../services/catalog';
import { drawEnd } from '../../services/drawing';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
import { SCROLLING } from '../content/scrolling';
import { Text } from '../content/Text';
import { Button, CONTROL_SCALE } from '../controls/Button';
import { Diagram } from '../diagrams/Diagram';

/** The stack so far, drawn and listed. */
export function StackPanel({ draft }: { draft: EndDraft }) {
  const styles = useStyles();
  const display = useDisplay();
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const { end, pipe, parts } = draft;
  const last = end.parts.at(-1);
  const unfitted = end.fault
    ? (parts ?? []).map((part, index) => ({ part, index })).slice(end.fault.index)
    : [];
  const rows = [
    ...end.parts.map((placed) => ({
      ...placed,
      name: placedName(placed, pipe.family, display, pipe.size),
      figure: (placed.shape === 'gasket' ? formatFine : formatLength)(placed.length, display),
    })),
    ...unfitted.map((row) => ({
      ...row,
      name: partName(row.part, pipe.family, null, display),
      figure: '—',
    })),
  ];
  const note =
    faultOf(end, display) ??
    (draft.adding
      ? 'Pick the next part.'
      : last
        ? rows.length === 1 && figureSource(last, pipe.family)
        : parts
          ? 'An open end: nothing comes off.'
          : `Pick a fitting.${draft.groups.all.has('valve') ? ' For a valve, pick its flange first.' : ''}`);

  return (
    <View testID="stack" style={styles.panel}>
      <Diagram
        testID="end-drawing"
        least={SIZE.diagram}
        draw={drawEnd(end.parts, measuredTo({ ...end, fault: undefined }), partsName(end, display))}
      />
      <ScrollView
        {...SCROLLING}
        ref={list}
        tabIndex={0}
        persistentScrollbar
        style={styles.list}
        onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
      >
        {rows.map(({ part, index, name, figure }, i) => (
          <View key={i} testID={`part-${i + 1}`} style={styles.row}>
            <Text variant="label" maxScale={CONTROL_SCALE} style={styles.name}>
              {name}
            </Text>
            <Text variant="label" maxScale={CONTROL_SCALE}>
              {figure}
            </Text>
            {part.kind === 'gasket' && (
              <Button
                kind="quiet"
                testID="gasket"
                icon="expand"
                label="Gasket thickness"
                onPress={draft.showGasket}
              />
            )}
            {index !== null && (
              <Button
                kind="quiet"
                testID={`remove-part-${i + 1}`}
                icon="close"
                label={`Remove ${name}`}
                onPress={() => draft.remove(index)}
              />
            )}
          </View>
        ))}
        {note ? (
          <Text
            variant="small"
            tone={end.fault ? 'error' : 'muted'}
            maxScale={CONTROL_SCALE}
            style={styles.note}
          >
            {note}
          </Text>
        ) : null}
      </ScrollView>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    panel: {
      flexGrow: 1,
      height: 64 + SIZE.target,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    list: { flexGrow: 0 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACE.md,
      borderTopWidth: 1,
      borderColor: colors.key,
    },
    name: { flex: 1 },
    note: { paddingHorizontal: SPACE.md, paddingBottom: 6 },
  }),
);
