import { useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useMyFittings } from '../../hooks/useMyFittings';
import { useOpen } from '../../hooks/useOpen';
import { usePipe, usePipeChoice } from '../../hooks/usePipe';
import { catalogElbow, describeEnd, noFittingAt, offsetEnd, slotOf } from '../../services/catalog';
import { Button } from '../controls/Button';
import { StandInPages } from '../fittings/StandInPages';
import { Sheet } from '../sheets/Sheet';
import { PipePage } from './PipePage';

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
    : 'Every calculator uses this pipe, and a new spool starts on it.';

  return (
    <Sheet steady label="Pipe" onClose={onClose}>
      {mine.isOpen && slot ? (
        <StandInPages {...slot} onBack={mine.close} onChosen={onClose} />
      ) : (
        <PipePage
          shared
          value={choice}
          onChange={store.choosePipe}
          summary={end ? describeEnd(end, display) : missing}
          onDone={onClose}
          buttons={
            <>
              {slot &&
                end?.parts[0]?.part.kind === 'mine' &&
                catalogElbow(slot.pipe, slot.angleDeg) && (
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
            </>
          }
        />
      )}
    </Sheet>
  );
}
