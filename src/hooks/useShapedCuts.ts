import { answerOf, incomplete } from '../services/calc';
import { branchWrap, miterWrap, solveBranch, solveMiter } from '../services/solvers';
import { useCalculator, useLive } from './useCalculator';
import { usePipe } from './usePipe';

export function useMiter() {
  const calculator = useCalculator('miter');
  const pipe = usePipe();
  const result = useLive(pipe ? solveMiter(calculator.state, pipe) : incomplete);
  const job = answerOf(result);
  return {
    ...calculator,
    pipe,
    result,
    job,
    wrap: job && pipe && miterWrap(job, pipe, calculator.display),
  };
}

/** The shared pipe is the header. */
export function useBranch() {
  const calculator = useCalculator('branch');
  const pipe = usePipe();
  const job = answerOf(useLive(solveBranch(calculator.state, pipe)));
  return { ...calculator, pipe, job, wrap: job && branchWrap(job, calculator.display) };
}
