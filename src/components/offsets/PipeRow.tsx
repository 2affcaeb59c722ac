import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { usePipe } from '../../hooks/usePipe';
import type { Cut } from '../../services/calc';
import { fitUpName, type End } from '../../services/catalog';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { PipeButton } from '../pipe/PipeButton';
import { MathSheet } from './MathSheet';

interface Props {
  angleDeg: number | null;
  end: End | null;
  cut: Cut | null;
  onMarkElbow(): void;
}

/** Names an offset's pipe, fitting and gap, and leads to the math and to the marks for a cut elbow. */
export function PipeRow({ angleDeg, end, cut, onMarkElbow }: Props) {
  const display = useDisplay();
  const pipe = usePipe();
  const math = useOpen();
  return (
    <Row>
      <PipeButton
        angleDeg={angleDeg}
        detail={pipe ? fitUpName(pipe, end, display) : 'to get the length to cut'}
      />
      {end?.fitting.kind === 'cut-elbow' && (
        <Button testID="open-elbow" variant="tag" label={'Mark\nelbow'} onPress={onMarkElbow} />
      )}
      {pipe && (
        <Button
          testID="show-equation"
          variant="tag"
          text="Math"
          label="Math for the cut length"
          disabled={!cut}
          onPress={math.open}
        />
      )}
      {math.isOpen && cut && end && <MathSheet cut={cut} end={end} onClose={math.close} />}
    </Row>
  );
}
