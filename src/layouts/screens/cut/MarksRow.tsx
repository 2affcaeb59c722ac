import { Message } from '../../../components/content/Message';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { PipeButton } from '../../../components/pipe/PipeButton';
import { useDisplay } from '../../../hooks/useDisplay';
import { usePipe } from '../../../hooks/usePipe';
import { formatFine } from '../../../services/calc';
import { outsideDiameter } from '../../../services/solvers';
import { useOpenPage } from '../../navigation/routes';

/** The pipe of a miter or a branch, and the way to its marks once they are `ready`. */
export function MarksRow({ part, ready }: { part: string; ready: boolean }) {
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
