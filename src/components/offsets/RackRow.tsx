import { useAppStates } from '../../contexts/StoreContext';
import { answerOf, formatLength, reasonOf } from '../../services/calc';
import { RACK, type RackLine } from '../../services/calculators';
import { fitUpName, noFittingAt, sizeName } from '../../services/catalog';
import { NO_PIPE_TITLE } from '../../services/cutlist';
import type { AppState } from '../../services/store';
import { CutRow } from '../results/CutRow';

function wordsOf(state: AppState, { pipe, stagger, cut, leads, ends: [end = null] }: RackLine) {
  const { settings } = state;
  const { angleDeg } = RACK.worked(state);
  const length = (inches?: number | null) =>
    typeof inches === 'number' ? formatLength(inches, settings) : '—';
  const given = Object.entries(leads).flatMap(([name, lead]) =>
    lead ? { name, cut: lead.cut } : [],
  );
  return {
    title: stagger === 0 ? 'Turns first' : `Stagger ${length(stagger)}`,
    details: [
      pipe ? `${sizeName(pipe.size, settings)} ${fitUpName(pipe, end, settings)}` : NO_PIPE_TITLE,
      ...given.map((lead) => `${lead.name}: cut ${length(answerOf(lead.cut)?.length)}`),
    ].join('\n'),
    fault:
      pipe && angleDeg && !end
        ? noFittingAt(pipe, angleDeg, settings)
        : (reasonOf(cut) ??
          given
            .flatMap((lead) => (reasonOf(lead.cut) ? `${lead.name} is too short` : []))
            .join('. ')),
    cut: length(answerOf(cut)?.length),
  };
}

export function RackRow({ line, onPress }: { line: number; onPress(): void }) {
  const words = useAppStates((state) => {
    const worked = RACK.worked(state).lines[line];
    return worked && wordsOf(state, worked);
  });
  const number = line + 1;
  return (
    words && (
      <CutRow
        {...words}
        number={number}
        testID={`line-${number}`}
        cutID={`line-cut-${number}`}
        hint="Sets this line’s size"
        onPress={onPress}
      />
    )
  );
}
