import { useDevice } from '../contexts/DeviceContext';
import { useShowToast } from '../contexts/ToastContext';

/** Hands the clipboard's text to `take`, or says why there is none. */
export function usePaste() {
  const { clipboard } = useDevice();
  const showToast = useShowToast();
  return (take: (text: string) => void) =>
    clipboard.paste().then(
      (text) => (text.trim() ? take(text) : showToast({ text: 'Nothing to paste' })),
      () => showToast({ text: "Couldn't paste. Allow pasting, and try again" }),
    );
}
