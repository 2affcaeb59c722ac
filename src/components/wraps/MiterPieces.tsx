import { useTyping } from '../../contexts/KeypadContext';
import { useAppState } from '../../contexts/StoreContext';
import { useCopy } from '../../hooks/useCopy';
import { useDisplay } from '../../hooks/useDisplay';
import { countOf, formatLength } from '../../services/calc';
import { MITER } from '../../services/calculators';
import { miterKinds } from '../../services/solvers';
import { CutRow } from '../results/CutRow';

/** The lengths to cut for a miter. A tap copies one. They hold their place from key to key. */
export function MiterPieces({ welds }: { welds: number }) {
  const pieces = useAppState((state) => MITER.worked(state).job?.pieces);
  const typing = useTyping();
  const display = useDisplay();
  const copy = useCopy();
  if (!pieces && !typing) return null;

  const length = (inches?: number) => (inches === undefined ? '—' : formatLength(inches, display));
  return miterKinds(welds).map(({ kind, quantity }) => {
    const piece = pieces?.[kind];
    return (
      <CutRow
        silent
        key={kind}
        testID={`miter-${kind}`}
        cutID={`miter-cut-${kind}`}
        title={`${countOf(quantity, kind)}, long point`}
        details={`${length(piece?.center)} center, ${length(piece?.short)} short`}
        cut={length(piece?.long)}
        hint="Copies it"
        onPress={() => piece && void copy(length(piece.long))}
      />
    );
  });
}
