import { useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { usePipeChoice } from '../../hooks/usePipe';
import { gapInWords } from '../../services/catalog';
import { hasRootGap } from '../../services/solvers';
import { Button } from '../controls/Button';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';
import { GapChoices } from './GapChoices';

/** Names and changes the root gap, on a screen that has no pipe row. Only butt-weld has one. */
export function GapButton() {
  const store = useAppStore();
  const pipe = usePipeChoice();
  const display = useDisplay();
  const sheet = useOpen();
  if (!hasRootGap(pipe)) return null;
  return (
    <>
      <Button
        testID="open-gap"
        variant="tag"
        label={gapInWords(pipe.rootGap, display, '\n')}
        onPress={sheet.open}
        style={NARROW}
      />
      {sheet.isOpen && (
        <Sheet label="Gap" onClose={sheet.close}>
          <SheetPage
            title="Gap"
            summary="Every calculator uses this gap."
            fields={
              <GapChoices shared joint="butt-weld" value={pipe} onChange={store.choosePipe} />
            }
            buttons={<DoneButton onPress={sheet.close} />}
          />
        </Sheet>
      )}
    </>
  );
}

const NARROW = { paddingHorizontal: 4 };
