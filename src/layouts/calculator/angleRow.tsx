import type { ComponentProps } from 'react';

import { AngleChips } from '../../components/controls/AngleChips';
import { useCalculator } from '../../hooks/useCalculator';
import type { CalculatorName } from '../../services/records';
import type { ControlRow } from './Budgeted';

type Props = Partial<Omit<ComponentProps<typeof AngleChips>, 'choice'>> & { tab: CalculatorName };

function Angle({ tab, label = 'Angle', onChange, ...rest }: Props) {
  const { choices, edit } = useCalculator(tab, 'angleDeg', 'angleMode', 'angleText');
  return <AngleChips {...rest} label={label} choice={choices} onChange={onChange ?? edit} />;
}

/** A calculator's row of angle chips. While the angle is worked `fromRun`, it holds that field. */
export const angleRow = (props: Props, fromRun = false): ControlRow => ({
  key: 'angle',
  fields: fromRun && props.runField ? [props.runField] : [],
  node: <Angle {...props} />,
});
