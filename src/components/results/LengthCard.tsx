import type { ComponentProps } from 'react';

import { useDisplay } from '../../hooks/useDisplay';
import { showLength } from '../../services/calc';
import { ResultCard } from './ResultCard';

export type LengthCardProps = Omit<ComponentProps<typeof ResultCard>, 'shown'> & {
  inches: number | undefined;
};

export function LengthCard({ inches, ...card }: LengthCardProps) {
  const display = useDisplay();
  return <ResultCard {...card} shown={inches === undefined ? null : showLength(inches, display)} />;
}
