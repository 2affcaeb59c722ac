import { useState, type ReactElement } from 'react';

import { Choices } from '../../components/controls/Choices';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { TITLE } from '../../services/calculators';
import { modeOf, MODES, showJob, type Mode } from '../../services/store';
import { Kept } from '../Kept';

const TITLES: Record<Mode, string> = {
  ...TITLE,
  single: 'One line',
  length: 'Length',
  spool: 'Spool',
};

/** On the screen of one `mode`, the way to the others of its tab. */
export function ModeSwitch({ mode }: { mode: Mode }) {
  const store = useAppStore();
  const modes = Object.values<readonly Mode[]>(MODES).find((each) => each.includes(mode)) ?? [];
  return (
    <Choices
      look="segments"
      label="What to lay out"
      choices={modes.map((value) => ({ value, text: TITLES[value], testID: `mode-${value}` }))}
      value={mode}
      onChange={(other) => showJob(store, other)}
    />
  );
}

/** A tab's screen for the mode that it is in. */
export function ModeScreens({
  tab,
  screens,
}: {
  tab: keyof typeof MODES;
  /** Each is asked for only when it is first wanted, so that its code does not run before. */
  screens: Partial<Record<Mode, () => ReactElement>>;
}) {
  const mode = useAppState((state) => modeOf(state, tab));
  const [visited, setVisited] = useState<{ mode: Mode; screen?: ReactElement }[]>([]);
  if (!visited.some((each) => each.mode === mode))
    setVisited([...visited, { mode, screen: screens[mode]?.() }]);
  return visited.map((each) => (
    <Kept key={each.mode} shown={each.mode === mode}>
      {each.screen}
    </Kept>
  ));
}
