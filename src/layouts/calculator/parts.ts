import type { ReactNode } from 'react';

import { requiredContext } from '../../contexts/requiredContext';
import type { Draw } from '../../services/drawing';
import type { Field } from '../../services/store';

/** A row of controls. Given only `fields`, it is those fields side by side. */
export interface ControlRow {
  key: string;
  fields?: Field[];
  node?: ReactNode;
  lines?: number;
}

/** What a calculator shows, all of which may change with a key. */
export interface Parts {
  cards: ReactNode;
  notes?: ReactNode;
  draw: Draw;
  rows: ControlRow[];
}

/** Carries the parts to their places, so that a key re-renders none of the frame around them. */
export const [PartsContext, useParts] = requiredContext<Parts & { rowsShown: boolean[] }>(
  'CalculatorLayout',
);
