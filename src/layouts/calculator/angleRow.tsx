import type { ComponentProps } from 'react';

import { AngleChips } from '../../components/controls/AngleChips';
import type { ControlRow } from './Budgeted';

/** The angle chips as a calculator's row. */
export function angleRow(props: ComponentProps<typeof AngleChips>): ControlRow {
  const { choice, runField } = props;
  return {
    key: 'angle',
    fields: choice.angleMode === 'run' && runField ? [runField] : [],
    node: <AngleChips {...props} />,
  };
}
