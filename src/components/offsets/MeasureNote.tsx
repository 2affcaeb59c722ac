import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { noFittingAt, type PipeSetup } from '../../services/catalog';
import { Button } from '../controls/Button';
import { StandInPages } from '../fittings/StandInPages';
import { Note } from '../results/Note';
import { Sheet } from '../sheets/Sheet';

/** Says that the catalog has nothing at this angle, and offers a measured takeout. */
export function MeasureNote({ pipe, angleDeg }: { pipe: PipeSetup; angleDeg: number }) {
  const display = useDisplay();
  const sheet = useOpen();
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
