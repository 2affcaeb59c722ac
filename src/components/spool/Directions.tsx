import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import type { SpoolEntry } from '../../hooks/useSpoolEntry';
import { cursorOf, wouldTurn } from '../../services/calculators';
import { isoView } from '../../services/drawing';
import { WAY, WAYS, type Way } from '../../services/spool';
import { spoolOf } from '../../services/store';
import { RADIUS } from '../../services/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Touchable } from '../controls/Touchable';

const SHORT = { north: 'N', south: 'S', east: 'E', west: 'W', up: 'Up', down: 'Down' };

/** The six directions, each with its arrow as the iso shows it. */
export function WayButtons({
  idPrefix,
  value,
  onPress,
}: {
  idPrefix: string;
  value?: Way;
  onPress(way: Way): void;
}) {
  const styles = useStyles();
  const corner = useAppState((state) => spoolOf(state).corner);
  return (
    <Row>
      {WAYS.map((way) => {
        const [x, y] = isoView(WAY[way], corner);
        const tone = way === value ? 'background' : 'ink';
        return (
          <Touchable
            key={way}
            testID={`${idPrefix}-${way}`}
            label={`${SHORT[way]}${SHORT[way].length > 1 ? '' : `, ${way}`}${way === value ? ', as it goes now' : ''}`}
            onPress={() => onPress(way)}
            style={[styles.way, way === value && styles.taken]}
          >
            <View style={{ transform: [{ rotate: `${Math.atan2(y, x)}rad` }] }}>
              <Icon name="arrow" size={20} tone={tone} />
            </View>
            <Text variant="tag" tone={tone} maxScale={1.15}>
              {SHORT[way]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** A direction starts the next leg. One is marked where a tap would turn the open leg instead. */
export function Directions({ entry }: { entry: SpoolEntry }) {
  const turning = useAppState((state) =>
    wouldTurn(spoolOf(state), cursorOf(state), entry.offsetting),
  );
  return <WayButtons idPrefix="leg" value={turning} onPress={entry.go} />;
}

export const OffsetButton = ({ entry }: { entry: SpoolEntry }) => (
  <Button
    testID="leg-offset"
    role="checkbox"
    variant="tag"
    label="Offset"
    selected={entry.offsetting !== null}
    onPress={entry.toggleOffset}
    style={NARROW}
  />
);

const NARROW = { paddingHorizontal: 6 };

const useStyles = themed((colors) =>
  StyleSheet.create({
    way: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.key,
    },
    taken: { backgroundColor: colors.ink },
  }),
);
