import type { ComponentProps } from 'react';

import { AngleChips } from '../../components/controls/AngleChips';
import { isCustom } from '../../services/solvers';
import type { ControlRow } from './ControlsPane';

/** The angle chips as a calculator's row, which Custom makes a line taller. */
export function angleRow(props: ComponentProps<typeof AngleChips>): ControlRow {
  const { choice, angles, runField } = props;
  return {
    key: 'angle',
    fields: choice.angleMode === 'run' && runField ? [runField] : [],
    lines: isCustom(choice, angles) ? 2 : 1,
    node: <AngleChips {...props} />,
  };
}
