import { Choices } from '../../../components/controls/Choices';
import { AddToListButton } from '../../../components/cutlist/AddToListButton';
import { FieldRow } from '../../../components/fields/FieldRow';
import { LengthCard } from '../../../components/results/LengthCard';
import { ResultCard } from '../../../components/results/ResultCard';
import { MiterPieces } from '../../../components/wraps/MiterPieces';
import { useCalculator } from '../../../hooks/useCalculator';
import { countOf, fixed, formatLength, WELD_COUNTS } from '../../../services/calc';
import { MITER } from '../../../services/calculators';
import { drawMiter, faintUnless } from '../../../services/drawing';
import { formatCutAngle, miterPieces } from '../../../services/solvers';
import { calculatorOf, type AppState } from '../../../services/store';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { ModeSwitch } from '../../calculator/Modes';
import { marksRow } from './MarksRow';

const WELDS = WELD_COUNTS.map((value) => ({
  value,
  text: value === 1 ? '1 weld' : String(value),
  label: countOf(value, 'weld'),
  testID: `welds-${value}`,
}));

const miterOf = (state: AppState) => MITER.worked(state).job;

const draw = (state: AppState) =>
  faintUnless(
    miterOf(state),
    drawMiter(miterOf(state), calculatorOf(state, 'miter').stations, state.settings),
  );

function cutAngle(state: AppState) {
  const job = miterOf(state);
  return job && { main: formatCutAngle(job), decimal: `${fixed(job.cutAngleDeg, 2)}°` };
}

function announcement(state: AppState) {
  const job = miterOf(state);
  return (
    job &&
    `Cut angle, ${formatCutAngle(job)}. Cutback, ${formatLength(job.cutback, state.settings)}`
  );
}

function pieces(state: AppState) {
  const job = miterOf(state);
  return job ? miterPieces(job, state.settings) : [];
}

export function MiterMode() {
  const { choices, edit } = useCalculator('miter', 'welds', 'tube');
  const fields = [choices.welds > 1 ? MITER.radius : MITER.length];
  return (
    <CalculatorLayout
      tab="miter"
      cardCount={2}
      favorLastCard
      cards={
        <>
          <ResultCard name="angle" label="Cut Angle" tone="ink" shown={cutAngle} />
          <LengthCard
            name="cutback"
            label="Cutback"
            letter="B"
            tone="travel"
            inches={(state) => miterOf(state)?.cutback}
          />
        </>
      }
      notes={<MiterPieces welds={choices.welds} />}
      announcement={announcement}
      draw={draw}
      rows={[
        marksRow('miter', choices.tube),
        {
          key: 'length',
          fields,
          node: (
            <FieldRow fields={fields}>
              <AddToListButton pieces={pieces} />
            </FieldRow>
          ),
        },
        {
          key: 'welds',
          node: (
            <Choices
              label="Number of welds"
              choices={WELDS}
              value={choices.welds}
              onChange={(welds) => edit({ welds })}
            />
          ),
        },
        angleRow({ tab: 'miter', label: 'Total turn' }),
      ]}
      modes={<ModeSwitch mode="miter" />}
    />
  );
}
