import { useDisplay } from '../../hooks/useDisplay';
import { writeEquation, type Cut } from '../../services/calc';
import { describeEnd, type End } from '../../services/catalog';
import { Panel } from '../content/Panel';
import { Text } from '../content/Text';
import { Equation } from '../results/Equation';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const TITLE = 'How the cut is figured';

export function MathSheet({ cut, end, onClose }: { cut: Cut; end: End; onClose(): void }) {
  const display = useDisplay();
  return (
    <Sheet label={TITLE} onClose={onClose}>
      <SheetPage title={TITLE} buttons={<DoneButton onPress={onClose} />}>
        <Panel>
          <Text variant="small" tone="muted" center>
            Travel less two takeouts{end.gap > 0 ? ' and two gaps' : ''}
          </Text>
          <Equation text={writeEquation(cut, display)} />
        </Panel>
        <Panel>
          <Text>{describeEnd(end, display)}</Text>
        </Panel>
      </SheetPage>
    </Sheet>
  );
}
