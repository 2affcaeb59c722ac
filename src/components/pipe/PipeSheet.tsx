import { GapChoices } from './GapChoices';
import { NinetyChoices } from './NinetyChoices';
import { PipeChoices } from './PipeChoices';
import { TakeoutSummary } from './TakeoutSummary';
import { useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useMyFittings } from '../../hooks/useMyFittings';
import { useOpen } from '../../hooks/useOpen';
import { usePipe, usePipeChoice } from '../../hooks/usePipe';
import { formatAngle } from '../../services/calc';
import {
  catalogElbow,
  FAMILY,
  ninetiesOf,
  noFittingAt,
  offsetEnd,
  slotOf,
  type PipeSetup,
} from '../../services/catalog';
import { Section } from '../content/Section';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { StandInPages } from '../fittings/StandInPages';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

/** Picks the shared pipe and its gap, and shows the fitting that an offset at `angleDeg` gets. */
export function PipeSheet({ angleDeg, onClose }: { angleDeg: number | null; onClose(): void }) {
  const store = useAppStore();
  const choice = usePipeChoice();
  const pipe = usePipe();
  const mine = useOpen();

  return (
    <Sheet label="Pipe" onClose={onClose}>
      {mine.isOpen && pipe && angleDeg ? (
        <StandInPages pipe={pipe} angleDeg={angleDeg} onBack={mine.close} onChosen={onClose} />
      ) : (
        <SheetPage
          title="Pipe"
          fields={<GapChoices joint={FAMILY[choice.family].joint} />}
          buttons={<DoneButton onPress={onClose} />}
        >
          <PipeChoices value={choice} onChange={store.choosePipe} />
          {pipe && ninetiesOf(pipe).length > 1 && (
            <Section minor title="Which 90">
              <NinetyChoices pipe={pipe} />
            </Section>
          )}
          {pipe && angleDeg ? (
            <FittingAtAngle pipe={pipe} angleDeg={angleDeg} onMeasure={mine.open} />
          ) : null}
        </SheetPage>
      )}
    </Sheet>
  );
}

function FittingAtAngle({
  pipe,
  angleDeg,
  onMeasure,
}: {
  pipe: PipeSetup;
  angleDeg: number;
  onMeasure(): void;
}) {
  const display = useDisplay();
  const { saved, standIn } = useMyFittings();
  const end = offsetEnd(pipe, angleDeg, saved);
  return (
    <Section minor title={`Fitting at ${formatAngle(angleDeg)}`}>
      {end ? <TakeoutSummary end={end} /> : <Text>{noFittingAt(pipe, angleDeg, display)}</Text>}
      <Row wrap>
        {end?.fitting.kind === 'mine' && catalogElbow(pipe, angleDeg) && (
          <Button
            grow
            testID="use-table"
            label="Use the table"
            onPress={() => standIn(slotOf(pipe, angleDeg), null)}
          />
        )}
        <Button grow testID="my-fittings" label="Use my own fitting" onPress={onMeasure} />
      </Row>
    </Section>
  );
}
