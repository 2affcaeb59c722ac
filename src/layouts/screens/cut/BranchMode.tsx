import { Message } from '../../../components/content/Message';
import { FieldRow } from '../../../components/fields/FieldRow';
import { CutCard } from '../../../components/results/CutCard';
import { LengthCard } from '../../../components/results/LengthCard';
import { Note } from '../../../components/results/Note';
import { BranchRow } from '../../../components/wraps/BranchRow';
import { useTyping } from '../../../contexts/KeypadContext';
import { useAppStates } from '../../../contexts/StoreContext';
import { useCalculator } from '../../../hooks/useCalculator';
import { formatLength, incomplete, ok } from '../../../services/calc';
import { BRANCH } from '../../../services/calculators';
import { drawBranch, faintUnless } from '../../../services/drawing';
import { branchLength, branchPieces } from '../../../services/solvers';
import { calculatorOf, type AppState } from '../../../services/store';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { ModeSwitch } from '../../calculator/Modes';
import { marksRow } from './MarksRow';

const jobOf = (state: AppState) => BRANCH.worked(state).job;
const note = (state: AppState) => BRANCH.worked(state).wrap?.facts[0] ?? '';
const draw = (state: AppState) =>
  faintUnless(
    jobOf(state),
    drawBranch(jobOf(state), calculatorOf(state, 'branch').stations, state.settings),
  );

function cut(state: AppState) {
  const job = jobOf(state);
  const length = job && branchLength(job);
  return length ? ok({ length }) : incomplete;
}

function pieces(state: AppState) {
  const job = jobOf(state);
  return job ? branchPieces(job, state.settings) : [];
}

function announcement(state: AppState) {
  const job = jobOf(state);
  const length = job && branchLength(job);
  return (
    job &&
    `${length ? 'Cut length' : 'Takeout'}, ${formatLength(length ?? job.takeout, state.settings)}`
  );
}

export function BranchMode() {
  const { choices } = useCalculator('branch', 'tube');
  const { branch, angle, hasWall } = useAppStates((state) => ({
    ...BRANCH.worked(state).faults,
    hasWall: BRANCH.round(state).includes(BRANCH.wall),
  }));
  const typing = useTyping();
  const { branchOd, wall, length } = BRANCH;
  const listedBranch = (
    <>
      {branch ? <Message reason={branch} /> : null}
      <FieldRow fields={[length]} beside={170}>
        <BranchRow fault={branch} />
      </FieldRow>
    </>
  );
  return (
    <CalculatorLayout
      tab="branch"
      cardCount={3}
      favorLastCard={typing}
      cards={
        <>
          <LengthCard
            name="takeout"
            label="Takeout to wrap line"
            tone="ink"
            inches={(state) => jobOf(state)?.takeout}
          />
          <LengthCard
            name="cutback"
            label="Longest Ordinate"
            tone="travel"
            inches={(state) => jobOf(state)?.depth}
          />
          <CutCard cut={cut} pieces={pieces} />
        </>
      }
      notes={<Note testID="note" text={note} />}
      announcement={announcement}
      draw={draw}
      rows={[
        marksRow('branch', choices.tube),
        ...(choices.tube
          ? [{ key: 'tube', fields: [branchOd, wall, length] }]
          : [
              ...(hasWall ? [{ key: 'wall', fields: [wall] }] : []),
              { key: 'branch', fields: [length], node: listedBranch },
            ]),
        angleRow({ tab: 'branch', label: 'Branch angle', error: angle }),
      ]}
      modes={<ModeSwitch mode="branch" />}
    />
  );
}
