import { LengthCard } from '../../../components/results/LengthCard';
import { Note } from '../../../components/results/Note';
import { BranchRow } from '../../../components/wraps/BranchRow';
import { useAppStates } from '../../../contexts/StoreContext';
import { useCalculator } from '../../../hooks/useCalculator';
import { formatLength } from '../../../services/calc';
import { BRANCH } from '../../../services/calculators';
import { drawBranch, faintUnless } from '../../../services/drawing';
import { calculatorOf, type AppState } from '../../../services/store';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { CutModes } from './CutModes';
import { MarksRow } from './MarksRow';

const ANGLES = [30, 45, 60, 90];

const depth = (state: AppState) => BRANCH.worked(state).depth;
const basis = (state: AppState) => BRANCH.worked(state).wrap?.detail ?? '';
const draw = (state: AppState) =>
  faintUnless(
    BRANCH.worked(state).job,
    drawBranch(BRANCH.worked(state).job, calculatorOf(state, 'branch').stations, state.settings),
  );

function announcement(state: AppState) {
  const longest = depth(state);
  return longest === undefined
    ? null
    : `Longest ordinate, ${formatLength(longest, state.settings)}`;
}

export function BranchMode() {
  const { choices, edit } = useCalculator('branch');
  const [branchFault, angleFault] = useAppStates((state) => {
    const { faults } = BRANCH.worked(state);
    return [faults.branch, faults.angle];
  });
  const measured = choices.schedule === 'measured' && choices.laidOutOn === 'inside';
  return (
    <CalculatorLayout
      tab="branch"
      title="Branch"
      cardCount={1}
      cards={<LengthCard name="cutback" label="Longest Ordinate" tone="travel" inches={depth} />}
      notes={<Note testID="note" text={basis} />}
      announcement={announcement}
      draw={draw}
      rows={[
        { key: 'pipe', node: <MarksRow part="Header" worked={BRANCH.worked} /> },
        { key: 'branch', node: <BranchRow fault={branchFault} /> },
        ...(measured ? [{ key: 'wall', fields: [BRANCH.wall] }] : []),
        angleRow({
          label: 'Branch angle',
          choice: choices,
          onChange: edit,
          angles: ANGLES,
          error: angleFault,
        }),
      ]}
      modes={<CutModes />}
    />
  );
}
