import { StyleSheet } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import type { SpoolEntry } from '../../hooks/useSpoolEntry';
import { workedLeg } from '../../services/calculators';
import { endNames, isSideways, LEG_ENDS, type LegEnd } from '../../services/spool';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { OffsetButton } from './Directions';
import { RunAngles } from './RunAngles';

export type LegPage = LegEnd | 'more';

export const END_TITLE = { start: 'From', end: 'To' };

function EndButton({ id, end, onPress }: { id: number; end: LegEnd; onPress(): void }) {
  const name = useAppState((state) => {
    const worked = workedLeg(state, id);
    return worked ? endNames(worked, state.settings)[end === 'start' ? 0 : 1] : '';
  });
  const parts = name.split(' + ');
  const brief =
    parts.length > 1 ? `${parts.length} parts` : name.replace(/ cut from.*| \(.*|[,:] .*/, '');
  return (
    <Button
      testID={`leg-${end}`}
      variant="chip"
      label={`${END_TITLE[end]}\n${brief}`}
      hint={name}
      onPress={onPress}
      style={styles.end}
    />
  );
}

/** What can be set on the open leg. While an offset is being typed, that is the angle that gives its run. */
export function LegTools({
  id,
  entry,
  onOpen,
}: {
  id: number;
  entry: SpoolEntry;
  onOpen(page: LegPage): void;
}) {
  const offersRun = useAppState((state) => {
    const route = workedLeg(state, id)?.route;
    return entry.offsetting === id && route !== undefined && isSideways(route.leg, route.parent);
  });
  return (
    <Row>
      {offersRun ? (
        <RunAngles id={id} onChange={entry.runAt} />
      ) : (
        <>
          {LEG_ENDS.map((end) => (
            <EndButton key={end} id={id} end={end} onPress={() => onOpen(end)} />
          ))}
          <Button
            testID="leg-more"
            icon="edit"
            label="More for this leg"
            onPress={() => onOpen('more')}
          />
        </>
      )}
      <OffsetButton entry={entry} />
    </Row>
  );
}

const styles = StyleSheet.create({ end: { flex: 1, paddingHorizontal: 2 } });
