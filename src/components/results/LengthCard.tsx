import type { ComponentProps } from 'react';

import { ResultCard } from './ResultCard';
import { useDisplay } from '../../hooks/useDisplay';
import { showLength } from '../../services/calc';

export type LengthCardProps = Omit<ComponentProps<typeof ResultCard>, 'shown'> & {
  inches: number | undefined;
};

export function LengthCard({ inches, ...card }: LengthCardProps) {
  const display = useDisplay();
  return <ResultCard {...card} shown={inches === undefined ? null : showLength(inches, display)} />;
}
