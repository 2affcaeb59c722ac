import type { ComponentProps } from 'react';

import type { ControlRow } from './CalculatorLayout';
import { AngleChips } from '../components/controls/AngleChips';

/** The angle chips as a calculator's row, which Custom makes a line taller. */
export function angleRow(props: ComponentProps<typeof AngleChips>): ControlRow {
  const { choice, runField } = props;
  return {
    key: 'angle',
    fields: choice.angleMode === 'run' && runField ? [runField] : [],
    lines: choice.angleMode === 'stock' ? 1 : 2,
    node: <AngleChips {...props} />,
  };
}
