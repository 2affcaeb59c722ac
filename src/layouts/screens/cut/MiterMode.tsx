import { Choices } from '../../../components/controls/Choices';
import { LengthCard } from '../../../components/results/LengthCard';
import { Note } from '../../../components/results/Note';
import { ResultCard } from '../../../components/results/ResultCard';
import { useCalculator } from '../../../hooks/useCalculator';
import { countOf, fixed, formatLength, WELD_COUNTS } from '../../../services/calc';
import { MITER } from '../../../services/calculators';
import { drawMiter, faintUnless } from '../../../services/drawing';
import { formatCutAngle, piecesInWords } from '../../../services/solvers';
import type { AppState } from '../../../services/store';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { CutModes } from './CutModes';
import { MarksRow } from './MarksRow';

const WELDS = WELD_COUNTS.map((value) => ({
  value,
  text: value === 1 ? '1 weld' : String(value),
  label: countOf(value, 'weld'),
  testID: `welds-${value}`,
}));

const miterOf = (state: AppState) => MITER.worked(state).job;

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

const pieces = (state: AppState) => piecesInWords(miterOf(state), state.settings).join('\n');

export function MiterMode() {
  const { choices, edit } = useCalculator('miter');
  return (
    <CalculatorLayout
      tab="miter"
      title="Miter"
      cardCount={2}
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
      notes={<Note testID="note" text={pieces} />}
      announcement={announcement}
      draw={(state) =>
        faintUnless(miterOf(state), drawMiter(miterOf(state), choices.stations, state.settings))
      }
      rows={[
        { key: 'pipe', node: <MarksRow part="Pipe to miter" worked={MITER.worked} /> },
        ...(choices.welds > 1 ? [{ key: 'radius', fields: [MITER.radius] }] : []),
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
        angleRow({ label: 'Total turn', choice: choices, onChange: edit }),
      ]}
      modes={<CutModes />}
    />
  );
}
