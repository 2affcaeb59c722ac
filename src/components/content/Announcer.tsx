import { useRef } from 'react';

import { useDevice } from '../../contexts/DeviceContext';
import { useAtRest } from '../../hooks/useAtRest';
import { spoken } from '../../services/calc';
import type { Select } from '../../services/store';

/** Lets a screen reader finish naming the control that was tapped. */
const AFTER_THE_TAP_MS = 300;

/** Has a screen reader say the answer to a number, and not to each of its digits. */
export function Announcer({ text }: { text: Select<string | null> }) {
  const { screen } = useDevice();
  const said = useRef<string | null>(null);
  useAtRest((state) => {
    const words = text(state);
    if (words && words !== said.current) screen.announce(spoken(words));
    said.current = words;
  }, AFTER_THE_TAP_MS);
  return null;
}
