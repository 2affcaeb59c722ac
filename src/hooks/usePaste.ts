import { useDevice } from '../contexts/DeviceContext';
import { useKeypad } from '../contexts/KeypadContext';
import { useAppStore } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';

/** Pastes the clipboard into the open field. */
export function usePaste() {
  const { clipboard } = useDevice();
  const { state } = useAppStore();
  const keypad = useKeypad();
  const showToast = useShowToast();
  return () => {
    const asked = state.getState().entry;
    return clipboard.paste().then(
      (text) => {
        if (!text.trim()) showToast({ text: 'Nothing to paste' });
        // The system may take its time to answer, and the user may have moved on.
        else if (state.getState().entry === asked) keypad.paste(text);
      },
      () => showToast({ text: "Couldn't paste. Allow pasting, and try again" }),
    );
  };
}
