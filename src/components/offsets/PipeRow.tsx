import { MathSheet } from './MathSheet';
import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { usePipe } from '../../hooks/usePipe';
import type { Cut } from '../../services/calc';
import {
  FAMILY,
  gapAt,
  gapName,
  jointOf,
  pipeName,
  shortName,
  type End,
} from '../../services/catalog';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { RowButton } from '../controls/RowButton';
import { PipeSheet } from '../pipe/PipeSheet';

interface Props {
  angleDeg: number | null;
  end: End | null;
  cut: Cut | null;
}

/** Names an offset's pipe, fitting and gap, and opens the sheet that picks them. */
export function PipeRow({ angleDeg, end, cut }: Props) {
  const display = useDisplay();
  const pipe = usePipe();
  const pipeSheet = useOpen();
  const mathSheet = useOpen();

  const joint = pipe && (end ? jointOf(end.fitting) : FAMILY[pipe.family].joint);
  const detail =
    pipe && joint
      ? [end && shortName(end.fitting), gapName(joint, gapAt(joint, pipe), display)]
          .filter(Boolean)
          .join(' · ')
      : 'to get the length to cut';

  return (
    <Row>
      <RowButton
        grow
        testID="pipe"
        icon="expand"
        title={pipe ? pipeName(pipe, display) : 'Choose your pipe'}
        detail={detail}
        onPress={pipeSheet.open}
      />
      {pipe && (
        <Button
          testID="show-equation"
          text="Math"
          label="Math for the cut length"
          disabled={!cut}
          onPress={mathSheet.open}
        />
      )}
      {pipeSheet.isOpen && <PipeSheet angleDeg={angleDeg} onClose={pipeSheet.close} />}
      {mathSheet.isOpen && cut && end && (
        <MathSheet cut={cut} end={end} onClose={mathSheet.close} />
      )}
    </Row>
  );
}
