import { Message } from '../../../components/content/Message';
import { Row } from '../../../components/controls/Row';
import { AngleLink } from '../../../components/offsets/AngleLink';
import { NinetyChoices } from '../../../components/pipe/NinetyChoices';
import { PipeButton } from '../../../components/pipe/PipeButton';
import { LengthCard } from '../../../components/results/LengthCard';
import { useAppState, useAppStore } from '../../../contexts/StoreContext';
import { usePipe } from '../../../hooks/usePipe';
import { ELBOW } from '../../../services/calculators';
import { describeElbow, drawElbow, ELBOW_MARKS, faintUnless } from '../../../services/drawing';
import type { AppState } from '../../../services/store';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { ModeSwitch } from '../../calculator/Modes';

const elbowOf = (state: AppState) => ELBOW.worked(state).job;

function announcement(state: AppState) {
  const elbow = elbowOf(state);
  return elbow && describeElbow(elbow, state.settings);
}

export function ElbowMode() {
  const store = useAppStore();
  const pipe = usePipe();
  const wrongPipe = useAppState((state) => ELBOW.worked(state).wrongPipe);

  const pipeRow = (
    <>
      {wrongPipe ? <Message reason={wrongPipe} /> : <AngleLink />}
      <Row wrap>
        <PipeButton detail={pipe ? undefined : 'to mark its elbow'} />
        {pipe && !wrongPipe && <NinetyChoices pipe={pipe} onChange={store.choosePipe} />}
      </Row>
    </>
  );

  return (
    <CalculatorLayout
      tab="elbow"
      cardCount={4}
      cards={
        <>
          <LengthCard
            name="takeout"
            label="Takeout"
            letter="K"
            tone="ink"
            inches={(state) => elbowOf(state)?.takeout}
          />
          {ELBOW_MARKS.map(({ name, label, letter, tone }) => (
            <LengthCard
              key={name}
              name={name}
              label={label}
              letter={letter}
              tone={tone}
              inches={(state) => elbowOf(state)?.[name]}
            />
          ))}
        </>
      }
      announcement={announcement}
      draw={(state) => faintUnless(elbowOf(state), drawElbow(elbowOf(state), state.settings))}
      rows={[
        { key: 'pipe', node: pipeRow },
        angleRow({
          tab: 'elbow',
          onChange: (angle) => store.edit('elbow', { ...angle, angleFrom: null }),
        }),
      ]}
      modes={<ModeSwitch mode="elbow" />}
    />
  );
}
