import { Message } from '../../../components/content/Message';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { FieldRow } from '../../../components/fields/FieldRow';
import { GapButton } from '../../../components/pipe/GapButton';
import { PipeButton } from '../../../components/pipe/PipeButton';
import { useAppState } from '../../../contexts/StoreContext';
import { useCalculator } from '../../../hooks/useCalculator';
import { useDisplay } from '../../../hooks/useDisplay';
import { usePipe } from '../../../hooks/usePipe';
import { formatFine } from '../../../services/calc';
import { BRANCH, MITER } from '../../../services/calculators';
import { fitUpName } from '../../../services/catalog';
import { outsideDiameter } from '../../../services/solvers';
import type { ControlRow } from '../../calculator/Budgeted';
import { useOpenPage } from '../../navigation/routes';

const SHAPED = { miter: MITER, branch: BRANCH };

/** The pipe of a miter or a branch, or for tube its diameter, and the way to its marks once there are some. */
function MarksRow({ tab }: { tab: keyof typeof SHAPED }) {
  const { choices, edit } = useCalculator(tab, 'tube');
  const ready = useAppState((state) => SHAPED[tab].worked(state).wrap !== null);
  const display = useDisplay();
  const openPage = useOpenPage();
  const pipe = usePipe();
  const od = outsideDiameter(pipe);
  const tube = (
    <Button
      testID="tube"
      role="checkbox"
      variant="tag"
      label="Tube"
      hint="Type its outside diameter"
      selected={choices.tube}
      onPress={() => edit({ tube: !choices.tube })}
    />
  );
  const marks = (
    <Button
      testID="open-marks"
      kind="primary"
      variant="tag"
      label={'Marks and\ntemplate'}
      disabled={!ready}
      onPress={() => openPage('marks')}
    />
  );
  if (choices.tube) {
    return (
      <FieldRow fields={[SHAPED[tab].od]} beside={214}>
        <GapButton />
        {tube}
        {marks}
      </FieldRow>
    );
  }
  return (
    <>
      {od.status === 'invalid' && <Message reason={od.reason} hint="Tap Tube, and type it." />}
      <Row>
        <PipeButton
          detail={[
            tab === 'branch' && 'Header',
            od.status === 'ok' && `OD ${formatFine(od.value, display)}`,
            tab === 'miter' && pipe && fitUpName(pipe, null, display),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
        {tube}
        {marks}
      </Row>
    </>
  );
}

export const marksRow = (tab: keyof typeof SHAPED, tube: boolean): ControlRow => ({
  key: 'pipe',
  fields: tube ? [SHAPED[tab].od] : [],
  node: <MarksRow tab={tab} />,
});
