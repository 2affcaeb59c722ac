import { useState } from 'react';

import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useCalculator } from '../../hooks/useCalculator';
import { usePipeChoice } from '../../hooks/usePipe';
import { RACK } from '../../services/calculators';
import { sizesOf } from '../../services/catalog';
import { SPREADS } from '../../services/records';
import { TitledChoices } from '../controls/Choices';
import { FieldRow } from '../fields/FieldRow';
import { SizeChoices } from '../pipe/SizeChoices';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const numbered = (id: string, from: number, count: number) =>
  Array.from({ length: count }, (_, i) => ({
    value: i,
    text: String(from + i),
    testID: `${id}-${from + i}`,
  }));

/** How many lines a rack has, and each one's size and spread. The first has the leads in place of a spread. */
export function RackSheet({ first, onClose }: { first: number; onClose(): void }) {
  const store = useAppStore();
  const pipe = usePipeChoice();
  const { choices, edit } = useCalculator('rack', 'sizes', 'count');
  const touching = useAppState((state) => RACK.worked(state).touching);
  const [picked, setPicked] = useState(first);
  const { sizes, count } = choices;
  const line = Math.min(picked, count - 1);
  const pickSize = (size: string) =>
    line === 0
      ? store.choosePipe({ size })
      : edit({ sizes: SPREADS.map((_, i) => (i === line - 1 ? size : (sizes[i] ?? null))) });

  return (
    <Sheet steady label="Lines" onClose={onClose}>
      <SheetPage
        title="Lines"
        summary={
          touching ??
          (line === 0
            ? 'A lead runs from an open end to the fitting’s center. All lines end level.'
            : 'Lines count toward the outside of the first bend.')
        }
        fields={<FieldRow fields={line === 0 ? RACK.leads : RACK.spreads.slice(line - 1, line)} />}
        buttons={<DoneButton onPress={onClose} />}
      >
        <TitledChoices
          look="dense"
          label="How many"
          choices={numbered('lines', 2, SPREADS.length)}
          value={count - 2}
          onChange={(more) => edit({ count: more + 2 })}
        />
        <TitledChoices
          look="dense"
          label="Which one"
          choices={numbered('pick-line', 1, count)}
          value={line}
          onChange={setPicked}
        />
        <SizeChoices
          label={`Size of line ${line + 1}`}
          idPrefix="size"
          sizes={sizesOf(pipe.family)}
          value={sizes[line - 1] ?? pipe.size}
          onChange={pickSize}
        />
      </SheetPage>
    </Sheet>
  );
}
