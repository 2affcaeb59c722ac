import { useAppState } from '../../contexts/StoreContext';
import { usePainted } from '../../hooks/usePainted';
import { KeypadSheet } from './KeypadSheet';

/** The keypad and its libraries load behind the first frame, while the user is still reaching for a field. */
export function ScreenKeypad() {
  const painted = usePainted();
  return useAppState(({ entry }) => painted || entry !== null) && <KeypadSheet />;
}
