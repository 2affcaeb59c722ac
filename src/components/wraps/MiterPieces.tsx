import { useAppState } from '../../contexts/StoreContext';
import { useCopy } from '../../hooks/useCopy';
import { useDisplay } from '../../hooks/useDisplay';
import { countOf, formatLength } from '../../services/calc';
import { MITER } from '../../services/calculators';
import { kindsOf } from '../../services/solvers';
import { CutRow } from '../results/CutRow';

/** The lengths to cut for a miter. A tap copies one. */
export function MiterPieces() {
  const job = useAppState((state) => MITER.worked(state).job);
  const display = useDisplay();
  const copy = useCopy();
  const length = (inches: number) => formatLength(inches, display);
  return (job ? kindsOf(job) : []).map(({ kind, quantity, long, center, short }) => (
    <CutRow
      silent
      key={kind}
      testID={`miter-${kind}`}
      cutID={`miter-cut-${kind}`}
      title={`${countOf(quantity, kind)}, long point`}
      details={`${length(center)} center, ${length(short)} short`}
      cut={length(long)}
      hint="Copies it"
      onPress={() => void copy(length(long))}
    />
  ));
}
