import { useAppState, useAppStates } from '../../contexts/StoreContext';
import { useOpen } from '../../hooks/useOpen';
import type { OffsetCalculator } from '../../services/calculators';
import { fitUpName } from '../../services/catalog';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { PipeButton } from '../pipe/PipeButton';
import { MathSheet } from './MathSheet';

interface Props {
  offset: OffsetCalculator;
  onMarkElbow(angleDeg: number): void;
}

/** Names an offset's pipe, fitting and gap, and leads to the math and to the marks for a cut elbow. */
export function PipeRow({ offset, onMarkElbow }: Props) {
  const { angleDeg, fitUp, isCutElbow } = useAppStates((state) => {
    const { pipe, end, ...worked } = offset.worked(state);
    return {
      angleDeg: worked.angleDeg,
      fitUp: pipe && fitUpName(pipe, end, state.settings),
      isCutElbow: end?.fitting.kind === 'cut-elbow',
    };
  });
  return (
    <Row>
      <PipeButton angleDeg={angleDeg} detail={fitUp ?? 'to get the length to cut'} />
      {isCutElbow && angleDeg !== null && (
        <Button
          testID="open-elbow"
          variant="tag"
          label={'Mark\nelbow'}
          onPress={() => onMarkElbow(angleDeg)}
        />
      )}
      {fitUp !== null && <MathButton offset={offset} />}
    </Row>
  );
}

function MathButton({ offset }: Pick<Props, 'offset'>) {
  const math = useOpen();
  const hasCut = useAppState((state) => offset.worked(state).cut.status === 'ok');
  return (
    <>
      <Button
        testID="show-equation"
        variant="tag"
        text="Math"
        label="Math for the cut length"
        disabled={!hasCut}
        onPress={math.open}
      />
      {math.isOpen && <MathSheet offset={offset} onClose={math.close} />}
    </>
  );
}
