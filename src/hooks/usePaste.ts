import { useDevice } from '../contexts/DeviceContext';
import { useKeypad } from '../contexts/KeypadContext';
import { useShowToast } from '../contexts/ToastContext';

/** Pastes the clipboard into a keypad field. */
export function usePaste() {
  const { clipboard } = useDevice();
  const keypad = useKeypad();
  const showToast = useShowToast();
  return (fieldId: string) =>
    clipboard.paste().then(
      (text) => {
        if (!text.trim()) return showToast({ text: 'Nothing to paste' });
        keypad.open(fieldId);
        keypad.paste(text);
      },
      () => showToast({ text: "Couldn't paste" }),
    );
}
