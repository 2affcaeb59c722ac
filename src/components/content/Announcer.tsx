import { useAnnounce } from '../../hooks/useAnnounce';
import { useSettled } from '../../hooks/useSettled';
import type { Select } from '../../services/store';

/** Lets a screen reader finish naming the control that was tapped. */
const AFTER_THE_TAP_MS = 300;

/** Has a screen reader say the answer to a number, and not to each of its digits. */
export function Announcer({ text }: { text: Select<string | null> }) {
  const [words, outdated] = useSettled(text);
  useAnnounce(outdated ? null : (words ?? null), AFTER_THE_TAP_MS);
  return null;
}
