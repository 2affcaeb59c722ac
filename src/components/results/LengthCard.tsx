import type { ComponentProps } from 'react';

import { showLength } from '../../services/calc';
import type { AppState, Select } from '../../services/store';
import { ResultCard } from './ResultCard';

export type LengthCardProps = Omit<ComponentProps<typeof ResultCard>, 'shown'> & {
  inches: Select<number | undefined>;
};

export function LengthCard({ inches, ...card }: LengthCardProps) {
  const shown = (state: AppState) => {
    const length = inches(state);
    return length === undefined ? null : showLength(length, state.settings);
  };
  return <ResultCard {...card} shown={shown} />;
}
