import { LengthCard } from '../../../components/results/LengthCard';
import { Note } from '../../../components/results/Note';
import { BranchRow } from '../../../components/wraps/BranchRow';
import { useBranch } from '../../../hooks/useShapedCuts';
import { formatLength, lengthScale } from '../../../services/calc';
import { drawBranch } from '../../../services/drawing';
import { branchFaults, depthOf } from '../../../services/solvers';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { CutModes } from './CutModes';
import { MarksRow } from './MarksRow';

const ANGLES = [30, 45, 60, 90];

export function BranchMode() {
  const { state, edit, field, display, pipe, job, wrap } = useBranch();
  const faults = branchFaults(state, pipe);
  const depth = wrap ? depthOf(wrap, state.stations) : undefined;
  const measured = state.schedule === 'measured' && state.laidOutOn === 'inside';
  return (
    <CalculatorLayout
      tab="branch"
      title="Branch"
      cardCount={1}
      cards={<LengthCard name="cutback" label="Longest Ordinate" tone="travel" inches={depth} />}
      noteLines={0.6}
      notes={wrap && <Note testID="note" text={wrap.detail} />}
      announcement={
        depth === undefined ? null : `Longest ordinate, ${formatLength(depth, display)}`
      }
      draw={drawBranch(job, display)}
      rows={[
        { key: 'pipe', node: <MarksRow part="Header" ready={job !== null} /> },
        { key: 'branch', node: <BranchRow fault={faults.branch} /> },
        ...(measured
          ? [
              {
                key: 'wall',
                fields: [
                  {
                    ...field('wall', 'Branch wall'),
                    scale: lengthScale(display, 'wall'),
                    error: faults.wall,
                  },
                ],
              },
            ]
          : []),
        angleRow({
          label: 'Branch angle',
          choice: state,
          onChange: edit,
          angles: ANGLES,
          error: faults.angle,
        }),
      ]}
      modes={<CutModes />}
    />
  );
}
