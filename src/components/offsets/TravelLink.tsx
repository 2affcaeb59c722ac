import { StyleSheet } from 'react-native';

import { useDisplay } from '../../hooks/useDisplay';
import { useTravelLink } from '../../hooks/useTravelLink';
import { formatLength } from '../../services/calc';
import { TITLE } from '../../services/calculators';
import type { OffsetTab } from '../../services/solvers';
import { Button } from '../controls/Button';

export function TravelLink({ source }: { source: OffsetTab }) {
  const display = useDisplay();
  const { travel, stale, carry } = useTravelLink(source);
  const title = TITLE[source];
  const update =
    travel === null ? 'It has no travel now' : `Update to ${formatLength(travel, display)}`;
  return (
    <Button
      testID={`use-${source}`}
      variant="tag"
      kind={stale && travel !== null ? 'primary' : 'plain'}
      text={stale ? `${title}\nchanged` : `Use\n${title}`}
      label={stale ? `${title} changed. ${update}` : `Use ${title} travel`}
      disabled={travel === null}
      onPress={carry}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { minWidth: 64, paddingHorizontal: 2 } });
