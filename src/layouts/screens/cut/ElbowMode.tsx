import { Message } from '../../../components/content/Message';
import { Row } from '../../../components/controls/Row';
import { NinetyChoices } from '../../../components/pipe/NinetyChoices';
import { PipeButton } from '../../../components/pipe/PipeButton';
import { LengthCard } from '../../../components/results/LengthCard';
import { useCalculator } from '../../../hooks/useCalculator';
import { usePipe } from '../../../hooks/usePipe';
import { answerOf, reasonOf } from '../../../services/calc';
import { describeElbow, drawElbow, ELBOW_MARKS } from '../../../services/drawing';
import { solveElbow } from '../../../services/solvers';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { CutModes } from './CutModes';

export function ElbowMode() {
  const { state, edit, display } = useCalculator('elbow');
  const pipe = usePipe();
  const result = solveElbow(state, pipe);
  const elbow = answerOf(result);
  const wrongPipe = pipe?.family === 'butt-weld' ? undefined : reasonOf(result);

  const pipeRow = (
    <>
      {wrongPipe ? <Message reason={wrongPipe} /> : null}
      <Row wrap>
        <PipeButton detail={pipe ? undefined : 'to mark its elbow'} />
        {pipe && !wrongPipe && <NinetyChoices pipe={pipe} />}
      </Row>
    </>
  );

  return (
    <CalculatorLayout
      tab="elbow"
      title="Cut an elbow"
      cardCount={4}
      cards={
        <>
          <LengthCard
            name="takeout"
            label="Takeout"
            letter="K"
            tone="ink"
            inches={elbow?.takeout}
          />
          {ELBOW_MARKS.map(({ name, label, letter, tone }) => (
            <LengthCard
              key={name}
              name={name}
              label={label}
              letter={letter}
              tone={tone}
              inches={elbow?.[name]}
            />
          ))}
        </>
      }
      announcement={elbow && describeElbow(elbow, display)}
      draw={drawElbow(elbow, display)}
      rows={[
        { key: 'pipe', node: pipeRow },
        angleRow({ label: 'Angle', choice: state, onChange: edit }),
      ]}
      modes={<CutModes />}
    />
  );
}
