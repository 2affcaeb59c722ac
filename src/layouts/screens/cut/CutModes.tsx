import { Choices } from '../../../components/controls/Choices';
import { useAppStore } from '../../../contexts/StoreContext';
import { useCutMode } from '../../../hooks/useCutMode';
import { CUT_MODES } from '../../../services/records';

const TITLES = {
  length: 'Length',
  spool: 'Spool',
  elbow: 'Elbow',
  miter: 'Miter',
  branch: 'Branch',
};

const CHOICES = CUT_MODES.map((value) => ({ value, text: TITLES[value], testID: `mode-${value}` }));

export function CutModes() {
  const store = useAppStore();
  const mode = useCutMode();
  return (
    <Choices
      look="segments"
      label="What to cut"
      choices={CHOICES}
      value={mode}
      onChange={(cutMode) => store.edit('cut', { cutMode })}
    />
  );
}
