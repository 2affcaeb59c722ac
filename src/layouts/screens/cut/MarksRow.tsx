import { Message } from '../../../components/content/Message';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { PipeButton } from '../../../components/pipe/PipeButton';
import { useAppState } from '../../../contexts/StoreContext';
import { useDisplay } from '../../../hooks/useDisplay';
import { usePipe } from '../../../hooks/usePipe';
import { formatFine } from '../../../services/calc';
import { outsideDiameter, type Wrap } from '../../../services/solvers';
import type { Select } from '../../../services/store';
import { useOpenPage } from '../../navigation/routes';

/** The pipe of a miter or a branch, and the way to its marks once there are some. */
export function MarksRow({
  part,
  worked,
}: {
  part: string;
  worked: Select<{ wrap: Wrap | null }>;
}) {
  const ready = useAppState((state) => worked(state).wrap !== null);
  const display = useDisplay();
  const openPage = useOpenPage();
  const od = outsideDiameter(usePipe());
  return (
    <>
      {od.status === 'invalid' && <Message reason={od.reason} />}
      <Row>
        <PipeButton
          detail={od.status === 'ok' ? `${part} · OD ${formatFine(od.value, display)}` : part}
        />
        <Button
          testID="open-marks"
          kind="primary"
          variant="tag"
          label={'Marks and\ntemplate'}
          disabled={!ready}
          onPress={() => openPage('marks')}
        />
      </Row>
    </>
  );
}
