import { useCalculator } from '../../hooks/useCalculator';
import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { usePipeChoice } from '../../hooks/usePipe';
import {
  diameterOf,
  FAMILY,
  scheduleName,
  SCHEDULES,
  sizeName,
  SIZES,
} from '../../services/catalog';
import { measuresWall } from '../../services/solvers';
import { Message } from '../content/Message';
import { TitledChoices } from '../controls/Choices';
import { RowButton } from '../controls/RowButton';
import { SizeChoices } from '../pipe/SizeChoices';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const WALLS = [
  ...SCHEDULES.map((value) => ({ value, text: scheduleName(value), testID: `wall-${value}` })),
  { value: 'measured' as const, text: 'Other', testID: 'wall-other' },
];

const DIAMETERS = [
  { value: 'inside' as const, text: 'Inside diameter', testID: 'layout-inside' },
  { value: 'outside' as const, text: 'Outside diameter', testID: 'layout-outside' },
];

/** Names the branch pipe, and opens the sheet that picks its size, wall and layout diameter. */
export function BranchRow({ fault }: { fault?: string }) {
  const { choices, edit } = useCalculator('branch', 'branchSize', 'laidOutOn', 'schedule');
  const display = useDisplay();
  const pipe = usePipeChoice();
  const sheet = useOpen();
  const { branchSize, laidOutOn } = choices;
  const message = fault ? <Message reason={fault} /> : null;
  return (
    <>
      <RowButton
        grow
        testID="branch"
        icon="expand"
        title={branchSize ? `${sizeName(branchSize, display)} branch` : 'Choose the branch'}
        detail={
          laidOutOn === 'inside'
            ? `Inside · ${measuresWall(choices, pipe) ? 'measured' : scheduleName(choices.schedule)} wall`
            : 'Outside diameter'
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet steady label="Branch" onClose={sheet.close}>
          <SheetPage title="Branch" fields={message} buttons={<DoneButton onPress={sheet.close} />}>
            <SizeChoices
              label="Size"
              idPrefix="branch-size"
              sizes={SIZES.filter((size) => diameterOf({ ...pipe, size }))}
              value={branchSize}
              onChange={(size) => edit({ branchSize: size })}
            />
            <TitledChoices
              label="Lay it out on its"
              choices={DIAMETERS}
              value={laidOutOn}
              onChange={(side) => edit({ laidOutOn: side })}
            />
            {laidOutOn === 'inside' && FAMILY[pipe.family].pipe === 'steel' && (
              <TitledChoices
                look="grid"
                label="Wall"
                choices={WALLS}
                value={choices.schedule}
                onChange={(schedule) => edit({ schedule })}
              />
            )}
          </SheetPage>
        </Sheet>
      )}
    </>
  );
}
