import { useAppState } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { writeEquation } from '../../services/calc';
import type { OffsetCalculator } from '../../services/calculators';
import { describeEnd } from '../../services/catalog';
import { Panel } from '../content/Panel';
import { Text } from '../content/Text';
import { Equation } from '../results/Equation';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const TITLE = 'How the cut is figured';

export function MathSheet({ offset, onClose }: { offset: OffsetCalculator; onClose(): void }) {
  const display = useDisplay();
  const { cut, end } = useAppState(offset.worked);
  if (cut.status !== 'ok' || !end) return null;
  return (
    <Sheet label={TITLE} onClose={onClose}>
      <SheetPage title={TITLE} buttons={<DoneButton onPress={onClose} />}>
        <Panel>
          <Text variant="small" tone="muted" center>
            Travel less two takeouts{end.gap > 0 ? ' and two gaps' : ''}
          </Text>
          <Equation text={writeEquation(cut.value, display)} />
        </Panel>
        <Panel>
          <Text>{describeEnd(end, display)}</Text>
        </Panel>
      </SheetPage>
    </Sheet>
  );
}
