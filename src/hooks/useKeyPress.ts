import { useKeypad } from '../contexts/KeypadContext';
import { useAppStore } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { reasonOf } from '../services/calc';
import { outsideDiameter } from '../services/solvers';
import { pipeOf } from '../services/store';
import { useHaptics } from './useHaptics';
import { usePaste } from './usePaste';

/** Does what a key of the keypad says. */
export function useKeyPress() {
  const keypad = useKeypad();
  const store = useAppStore();
  const paste = usePaste();
  const showToast = useShowToast();
  const tap = useHaptics();

  const enterHalfDiameter = () => {
    const state = store.shown();
    const od = outsideDiameter((state.entry?.field.pipe ?? pipeOf)(state));
    if (od.status === 'ok') keypad.enter('½ OD', { value: od.value / 2, feet: false });
    else showToast({ text: reasonOf(od) ?? 'Choose your pipe first, for its ½ OD' });
  };

  const pasteIntoField = () => {
    const asked = store.shown().entry;
    // The system may take its time to answer, and the user may have moved on.
    void paste((text) => store.shown().entry === asked && keypad.paste(text));
  };

  return (key: string) => {
    if (key === 'paste') pasteIntoField();
    else if (key === 'half-od') enterHalfDiameter();
    else keypad.press(key);
    tap('light');
  };
}
