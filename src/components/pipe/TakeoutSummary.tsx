import { useDisplay } from '../../hooks/useDisplay';
import { formatLength } from '../../services/calc';
import { endSource, sizedName, type End } from '../../services/catalog';
import { Panel } from '../content/Panel';
import { Text } from '../content/Text';

/** A fitting's takeout, what that measures, and where the figure comes from. */
export function TakeoutSummary({ end }: { end: End }) {
  const display = useDisplay();
  return (
    <Panel testID="takeout-summary">
      <Text variant="label">
        {sizedName(end.fitting, display)} · takeout {formatLength(end.takeout, display)}
      </Text>
      <Text variant="small" tone="muted">
        {endSource(end.fitting, display)}
      </Text>
    </Panel>
  );
}
