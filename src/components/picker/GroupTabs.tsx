import memoizeOne from 'memoize-one';
import { StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import type { EndDraft } from '../../hooks/useEndDraft';
import { GROUPS, type Group, type Shape } from '../../services/catalog';
import { drawPartIcon } from '../../services/drawing';
import { RADIUS } from '../../services/theme';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Thumbnail, Thumbnails } from '../diagrams/Thumbnail';

const FRAME = { width: 44, height: 30 };

const icon = (shape: Shape, ...turns: number[]) =>
  memoizeOne(
    drawPartIcon({
      shape,
      near: { joint: 'other', turn: 0, size: '3' },
      others: turns.map((turn) => ({
        joint: 'other',
        turn,
        size: shape === 'reducer' ? '5' : '3',
      })),
    }),
  );

const LOOKS = {
  elbow: ['Elbow', icon('elbow', -90)],
  tee: ['Tee', icon('tee', 0, 90)],
  flange: ['Flange', icon('weld-neck')],
  valve: ['Valve', icon('gate')],
  reducer: ['Reducer', icon('reducer', 0)],
  other: ['Other', icon('cap')],
} as const satisfies Record<Group, unknown>;

export function GroupTabs({
  draft: { groups, group: shown, showGroup },
}: {
  draft: Pick<EndDraft, 'groups' | 'group' | 'showGroup'>;
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Kind of part" style={styles.tabs}>
      <Thumbnails>
        {GROUPS.filter((group) => groups.all.has(group)).map((group) => (
          <Touchable
            key={group}
            role="radio"
            testID={`group-${group}`}
            label={LOOKS[group][0]}
            selected={group === shown}
            disabled={!groups.open.has(group)}
            onPress={() => showGroup(group)}
            style={[styles.tab, group === shown && styles.shown]}
          >
            <Thumbnail draw={LOOKS[group][1]} frame={FRAME} />
            <Text variant="small" tone={group === shown ? 'background' : 'ink'} maxScale={1}>
              {LOOKS[group][0]}
            </Text>
          </Touchable>
        ))}
      </Thumbnails>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', gap: 2 },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      paddingVertical: 3,
      borderRadius: RADIUS.control,
      backgroundColor: colors.key,
    },
    shown: { backgroundColor: colors.ink },
  }),
);
