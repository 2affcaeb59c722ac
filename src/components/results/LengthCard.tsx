import memoizeOne from 'memoize-one';
import type { ComponentProps } from 'react';

import { showLength, type Display } from '../../services/calc';
import type { AppState, Select } from '../../services/store';
import { ResultCard } from './ResultCard';

export type LengthCardProps = Omit<ComponentProps<typeof ResultCard>, 'shown'> & {
  inches: Select<number | undefined>;
};

/** Gives the same object for as long as the length and its units stay. */
function shownLength(inches: LengthCardProps['inches']) {
  const show = memoizeOne(
    (length: number | undefined, lengths: Display['lengths'], decimals: Display['decimals']) =>
      length === undefined ? null : showLength(length, { lengths, decimals }),
  );
  return (state: AppState) => show(inches(state), state.settings.lengths, state.settings.decimals);
}

export function LengthCard({ inches, ...card }: LengthCardProps) {
  return <ResultCard {...card} shown={shownLength(inches)} />;
}
