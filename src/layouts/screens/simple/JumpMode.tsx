import { Button } from '../../../components/controls/Button';
import { MeasureNote } from '../../../components/offsets/MeasureNote';
import { PipeRow } from '../../../components/offsets/PipeRow';
import { TightWays } from '../../../components/offsets/TightWays';
import { CutCard } from '../../../components/results/CutCard';
import { LengthCard } from '../../../components/results/LengthCard';
import { Note } from '../../../components/results/Note';
import { useAppStates } from '../../../contexts/StoreContext';
import { useCalculator } from '../../../hooks/useCalculator';
import { answerOf } from '../../../services/calc';
import { JUMP } from '../../../services/calculators';
import { FAMILY } from '../../../services/catalog';
import { drawJump } from '../../../services/drawing';
import { exactAngle } from '../../../services/solvers';
import { calculatorOf, type AppState } from '../../../services/store';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { ModeSwitch } from '../../calculator/Modes';
import { useOpenElbow } from '../../navigation/routes';

function draw(state: AppState) {
  const { job, slant } = JUMP.worked(state);
  const fitUp = {
    joint: FAMILY[state.pipe.family].joint,
    tooTight: slant.cut.status === 'invalid',
  };
  return drawJump(job, calculatorOf(state, 'jump').round, fitUp, state.settings);
}

/** The top is no use without the slants. */
function topCut(state: AppState) {
  const { slant, top } = JUMP.worked(state);
  return slant.cut.status === 'ok' ? answerOf(top.cut)?.length : undefined;
}

export function JumpMode() {
  const { choices, edit } = useCalculator('jump', 'round');
  const openElbow = useOpenElbow('jump');
  const { pipe, unlisted } = useAppStates((state) => {
    const { ends, angleDeg, ...rest } = JUMP.worked(state);
    return { pipe: rest.pipe, unlisted: ends.includes(null) && angleDeg };
  });
  return (
    <CalculatorLayout
      tab="jump"
      cardCount={4}
      favorLastCard
      cards={
        <>
          <LengthCard
            name="trueOffset"
            label="Offset"
            letter="O"
            tone="offset"
            inches={(state) => JUMP.worked(state).job?.offset}
          />
          <LengthCard
            name="start"
            label={`Start, to ${choices.round ? 'center' : 'face'}`}
            letter="S"
            tone="run"
            inches={(state) => JUMP.worked(state).job?.start}
          />
          <LengthCard name="top" label="Top" tone="onCut" inches={topCut} />
          <CutCard
            label="Slant × 2"
            cut={(state) => JUMP.worked(state).slant.cut}
            pieces={JUMP.pieces}
          />
        </>
      }
      notes={
        <>
          <Note testID="note" text={(state) => JUMP.worked(state).fault ?? ''} />
          {pipe && unlisted ? <MeasureNote pipe={pipe} angleDeg={unlisted} /> : null}
          <TightWays ways={JUMP.ways} onAngle={(angleDeg) => edit(exactAngle(angleDeg))} />
        </>
      }
      announcement={JUMP.announcement}
      draw={draw}
      rows={[
        {
          key: 'pipe',
          node: (
            <PipeRow worked={JUMP.worked} onMarkElbow={openElbow}>
              <Button
                testID="round"
                role="checkbox"
                variant="tag"
                label={'Round\nobstacle'}
                selected={choices.round}
                onPress={() => edit({ round: !choices.round })}
              />
            </PipeRow>
          ),
        },
        { key: 'fields', fields: JUMP.fields },
        angleRow({ tab: 'jump' }),
      ]}
      modes={<ModeSwitch mode="jump" />}
    />
  );
}
