import { useAppStore } from '../../contexts/StoreContext';
import { TITLE } from '../../services/calculators';
import type { CalculatorName } from '../../services/records';
import { ConfirmButton } from './ConfirmButton';

/** What else each Reset clears. */
const ALSO: Partial<Record<CalculatorName, string>> = {
  rolling: 'the angle and any end picked in Math',
  simple: 'the angle and any end picked in Math',
  rack: 'the angle, and each line’s size, spread and leads',
  jump: 'the angle and Round obstacle',
  grade: 'the hangers’ spacing and start height',
  cut: 'the parts at both ends',
  elbow: 'the angle',
  miter: 'the angle, the welds, the stations and Tube',
  branch: 'the angle, the branch’s size and wall, the stations and Tube',
};

export function ResetButton({ tab }: { tab: CalculatorName }) {
  const store = useAppStore();
  const also = ALSO[tab] ? `, and ${ALSO[tab]}` : '';
  return (
    <ConfirmButton
      testID="reset"
      kind="quiet"
      label="Reset"
      question={`Reset ${TITLE[tab]}?`}
      consequence={`This clears the numbers on this screen${also}. Your pipe and the other calculators stay as they are.`}
      action="Reset"
      onConfirm={() => store.reset(tab)}
    />
  );
}
