import { Table } from '../../../components/content/Table';
import { Choices } from '../../../components/controls/Choices';
import { LengthCard } from '../../../components/results/LengthCard';
import { ResultCard } from '../../../components/results/ResultCard';
import { useMiter } from '../../../hooks/useShapedCuts';
import {
  countOf,
  fixed,
  formatLength,
  reasonOf,
  WELD_COUNTS,
  type MiterPiece,
} from '../../../services/calc';
import { drawMiter } from '../../../services/drawing';
import {
  chosenAngle,
  formatCutAngle,
  outsideDiameter,
  usualRadius,
} from '../../../services/solvers';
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

export function MiterMode() {
  const { state, edit, field, display, pipe, result, job } = useMiter();
  const length = (inches: number) => formatLength(inches, display);
  const pieceRow = (name: string, { long, center, short }: MiterPiece) => [
    name,
    ...[long, center, short].map(length),
  ];

  const restIsSound = [outsideDiameter(pipe), chosenAngle(state)].every(
    ({ status }) => status === 'ok',
  );
  const typedRadius = {
    ...field('radius', 'Bend radius'),
    error: restIsSound ? reasonOf(result) : undefined,
  };
  const radius =
    pipe && !typedRadius.measure
      ? {
          ...typedRadius,
          source: '1.5 × size',
          measure: { value: usualRadius(pipe), feet: false },
          placeholder: length(usualRadius(pipe)),
        }
      : typedRadius;

  return (
    <CalculatorLayout
      tab="miter"
      title="Miter"
      cardCount={2}
      cards={
        <>
          <ResultCard
            name="angle"
            label="Cut Angle"
            tone="ink"
            shown={job && { main: formatCutAngle(job), decimal: `${fixed(job.cutAngleDeg, 2)}°` }}
          />
          <LengthCard
            name="cutback"
            label="Cutback"
            letter="B"
            tone="travel"
            inches={job?.cutback}
          />
        </>
      }
      noteLines={state.welds > 1 ? 2.3 : 0}
      notes={
        job?.pieces && (
          <Table
            title="Piece lengths"
            head={['Pieces', 'Long', 'Center', 'Short']}
            rows={[
              pieceRow('2 end', job.pieces.end),
              pieceRow(`${job.welds - 1} middle`, job.pieces.middle),
            ]}
          />
        )
      }
      announcement={job && `Cut angle, ${formatCutAngle(job)}. Cutback, ${length(job.cutback)}`}
      draw={drawMiter(job, display)}
      rows={[
        { key: 'pipe', node: <MarksRow part="Pipe to miter" ready={job !== null} /> },
        ...(state.welds > 1 ? [{ key: 'radius', fields: [radius] }] : []),
        {
          key: 'welds',
          node: (
            <Choices
              label="Number of welds"
              choices={WELDS}
              value={state.welds}
              onChange={(welds) => edit({ welds })}
            />
          ),
        },
        angleRow({ label: 'Total turn', choice: state, onChange: edit }),
      ]}
      modes={<CutModes />}
    />
  );
}
