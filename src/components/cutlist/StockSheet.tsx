import { useState } from 'react';

import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { formatLength, MM_PER_INCH } from '../../services/calc';
import {
  isStarted,
  MAX_DROPS,
  MAX_STICK_LENGTHS,
  pipeTitle,
  stickLength,
  wholeDrops,
  type PipeGroup,
  type Stock,
} from '../../services/cutlist';
import { Message } from '../content/Message';
import { Button } from '../controls/Button';
import { LengthsField } from '../fields/LengthsField';
import { PresetField } from '../fields/PresetField';
import { gapChoices, gapPresets } from '../pipe/choices';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const STICKS = [
  ...[10, 20, 21].map((feet) => ({ value: feet * 12, text: `${feet}'`, testID: `stick-${feet}` })),
  { value: 6000 / MM_PER_INCH, text: '6 m', testID: 'stick-6m' },
];

/** What one pipe's pieces are cut from. */
export function StockSheet({ group, onClose }: { group: PipeGroup; onClose(): void }) {
  const display = useDisplay();
  const list = useCutList();
  const [changes, setChanges] = useState<Partial<Stock> | null>(null);
  const stock = { ...group.stock, drops: wholeDrops(group.stock, group.sticks), ...changes };
  const change = (patch: Partial<Stock>) => setChanges((before) => ({ ...before, ...patch }));
  const trims =
    display.lengths === 'mm' ? [0, 10, 25].map((mm) => mm / MM_PER_INCH) : [0, 0.5, 1, 2];
  const usable = stock.stick > stock.trim;
  const finish = () => {
    if (changes)
      list.setStock(
        group.key,
        usable ? stock : { ...stock, stick: group.stock.stick, trim: group.stock.trim },
        usable && 'stick' in changes,
      );
    onClose();
  };
  const replan = () => {
    finish();
    list.giveUpLeftovers(group.key);
  };

  return (
    <Sheet steady label="Stock" onClose={finish}>
      <SheetPage
        dense
        title={group.pipe ? `Stock of ${pipeTitle(group.pipe, display)}` : 'Stock'}
        actions={!usable && <Message reason="A stick must be longer than its trim" />}
        buttons={
          <>
            {group.sticks.some((stick) => isStarted(stick) && !stick.spent) && (
              <Button grow testID="replan" label="Replan on new sticks" onPress={replan} />
            )}
            <DoneButton disabled={!usable} onPress={finish} />
          </>
        }
      >
        <PresetField
          id="stick"
          label="Stick length"
          kind="tape"
          presets={STICKS}
          value={stock.stick}
          onChange={(stick) => change({ stick })}
        />
        <LengthsField
          id="drop"
          label="Drops on hand"
          one="drop"
          most={MAX_DROPS}
          format={(inches) => formatLength(inches, display)}
          lengths={stock.drops}
          onChange={(drops) => change({ drops })}
        />
        <PresetField
          id="kerf"
          label="Kerf, the width of the blade"
          kind="gap"
          presets={gapChoices('kerf', gapPresets(display), display)}
          value={stock.kerf}
          onChange={(kerf) => change({ kerf })}
        />
        <PresetField
          id="trim"
          label="End trim, off each new stick"
          kind="tape"
          presets={gapChoices('trim', trims, display)}
          value={stock.trim}
          onChange={(trim) => change({ trim })}
        />
        <LengthsField
          id="otherStick"
          label="Other stick lengths"
          one="stick length"
          most={MAX_STICK_LENGTHS - 1}
          format={(inches) => stickLength(inches, display)}
          lengths={stock.otherSticks}
          onChange={(otherSticks) => change({ otherSticks })}
        />
      </SheetPage>
    </Sheet>
  );
}
