import { useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useMyFittings } from '../../hooks/useMyFittings';
import { useOpen } from '../../hooks/useOpen';
import { usePipe, usePipeChoice } from '../../hooks/usePipe';
import {
  catalogElbow,
  describeEnd,
  FAMILY,
  ninetiesOf,
  noFittingAt,
  offsetEnd,
  slotOf,
} from '../../services/catalog';
import { Section } from '../content/Section';
import { Button } from '../controls/Button';
import { StandInPages } from '../fittings/StandInPages';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';
import { GapChoices } from './GapChoices';
import { NinetyChoices } from './NinetyChoices';
import { PipeChoices } from './PipeChoices';

/** Picks the shared pipe and its gap, and shows the fitting that an offset at `angleDeg` gets. */
export function PipeSheet({ angleDeg, onClose }: { angleDeg: number | null; onClose(): void }) {
  const store = useAppStore();
  const choice = usePipeChoice();
  const pipe = usePipe();
  const mine = useOpen();
  const display = useDisplay();
  const { saved, standIn } = useMyFittings();
  const slot = pipe && angleDeg ? { pipe, angleDeg } : null;
  const end = slot && offsetEnd(slot.pipe, slot.angleDeg, saved);
  const missing = slot
    ? noFittingAt(slot.pipe, slot.angleDeg, display)
    : 'Every calculator uses this pipe.';

  return (
    <Sheet steady label="Pipe" onClose={onClose}>
      {mine.isOpen && slot ? (
        <StandInPages {...slot} onBack={mine.close} onChosen={onClose} />
      ) : (
        <SheetPage
          title="Pipe"
          summary={end ? describeEnd(end, display) : missing}
          fields={<GapChoices joint={FAMILY[choice.family].joint} />}
          buttons={
            <>
              {slot && end?.fitting.kind === 'mine' && catalogElbow(slot.pipe, slot.angleDeg) && (
                <Button
                  grow
                  testID="use-table"
                  label="Use the table"
                  onPress={() => standIn(slotOf(slot.pipe, slot.angleDeg), null)}
                />
              )}
              {angleDeg !== null && (
                <Button
                  grow
                  testID="my-fittings"
                  label="My fittings"
                  disabled={!slot}
                  onPress={mine.open}
                />
              )}
              <DoneButton onPress={onClose} />
            </>
          }
        >
          <PipeChoices value={choice} onChange={store.choosePipe} />
          {pipe && ninetiesOf(pipe).length > 1 && (
            <Section minor title="Which 90">
              <NinetyChoices pipe={pipe} />
            </Section>
          )}
        </SheetPage>
      )}
    </Sheet>
  );
}
