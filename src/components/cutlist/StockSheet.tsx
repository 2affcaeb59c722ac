import { useState } from 'react';

import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { MM_PER_INCH } from '../../services/calc';
import { pipeTitle, setStock, type PipeGroup } from '../../services/cutlist';
import { Message } from '../content/Message';
import { Text } from '../content/Text';
import { PresetField } from '../fields/PresetField';
import { gapChoices, gapPresets } from '../pipe/choices';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const STICKS = [
  ...[10, 20, 21].map((feet) => ({ value: feet * 12, text: `${feet}'`, testID: `stick-${feet}` })),
  { value: 6000 / MM_PER_INCH, text: '6 m', testID: 'stick-6m' },
];

/** Picks the stick length and saw kerf for one pipe. */
export function StockSheet({ group, onClose }: { group: PipeGroup; onClose(): void }) {
  const display = useDisplay();
  const { change } = useCutList();
  const [stick, setStick] = useState(group.stock.stick);
  const [kerf, setKerf] = useState(group.stock.kerf);
  const finish = () => {
    const changed = stick !== group.stock.stick || kerf !== group.stock.kerf;
    if (changed && stick > 0) change((list) => setStock(list, group.key, { stick, kerf }));
    onClose();
  };
  return (
    <Sheet label="Sticks and kerf" onClose={finish}>
      <SheetPage
        title="Sticks and kerf"
        summary={pipeTitle(group.pipe, display)}
        fields={
          <>
            <PresetField
              id="stick"
              label="Stick length"
              kind="tape"
              presets={STICKS}
              value={stick}
              onChange={setStick}
            />
            <PresetField
              id="kerf"
              label="Kerf"
              kind="gap"
              presets={gapChoices('kerf', gapPresets(display), display)}
              value={kerf}
              onChange={setKerf}
            />
          </>
        }
        buttons={<DoneButton disabled={stick === 0} onPress={finish} />}
      >
        {stick > 0 ? (
          <Text tone="muted">Kerf is the width that the blade takes out at each cut.</Text>
        ) : (
          <Message reason="Enter a stick length greater than 0" />
        )}
      </SheetPage>
    </Sheet>
  );
}
