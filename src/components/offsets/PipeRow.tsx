import { useAppStates } from '../../contexts/StoreContext';
import type { OffsetCalculator } from '../../services/calculators';
import { fitUpName } from '../../services/catalog';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { PipeButton } from '../pipe/PipeButton';
import { MathButton } from '../results/MathButton';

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
      isCutElbow: end?.parts[0]?.part.kind === 'cut-elbow',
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
      {fitUp !== null && <MathButton worked={offset.worked} />}
    </Row>
  );
}
