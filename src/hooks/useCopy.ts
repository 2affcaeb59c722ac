import { useDevice } from '../contexts/DeviceContext';
import { useShowToast } from '../contexts/ToastContext';
import { useHaptics } from './useHaptics';

/** Copies text and says so. The toast repeats the text, or gives `summary` for one too long to. */
export function useCopy() {
  const { clipboard } = useDevice();
  const showToast = useShowToast();
  const tap = useHaptics();
  return (text: string, summary?: string) =>
    clipboard.copy(text).then(
      () => {
        tap('medium');
        showToast({ text: `Copied ${summary ?? text}` });
      },
      () => showToast({ text: "Couldn't copy" }),
    );
}
