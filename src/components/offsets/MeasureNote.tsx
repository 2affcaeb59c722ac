import { useAppState } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import type { OffsetCalculator } from '../../services/calculators';
import { noFittingAt } from '../../services/catalog';
import { Button } from '../controls/Button';
import { StandInPages } from '../fittings/StandInPages';
import { Note } from '../results/Note';
import { Sheet } from '../sheets/Sheet';

/** Says that the catalog has nothing at this angle, and offers a measured takeout. */
export function MeasureNote({ offset }: { offset: OffsetCalculator }) {
  const display = useDisplay();
  const sheet = useOpen();
  const { pipe, angleDeg } = useAppState(offset.worked);
  if (!pipe || angleDeg === null) return null;
  return (
    <Note testID="no-fitting" text={noFittingAt(pipe, angleDeg, display)}>
      <Button testID="measure-takeout" kind="primary" label="Measure it" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet label="My fittings" onClose={sheet.close}>
          <StandInPages
            pipe={pipe}
            angleDeg={angleDeg}
            onBack={sheet.close}
            onChosen={sheet.close}
          />
        </Sheet>
      )}
    </Note>
  );
}
