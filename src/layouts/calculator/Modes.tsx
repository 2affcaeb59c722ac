import { useState, type ReactElement } from 'react';

import { Choices } from '../../components/controls/Choices';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { modeOf, MODES, showJob, type Mode } from '../../services/store';
import { Kept } from '../Kept';

const TITLES: Record<Mode, string> = {
  single: 'One line',
  rack: 'Rack',
  jump: 'Jump-over',
  length: 'Length',
  spool: 'Spool',
  elbow: 'Elbow',
  miter: 'Miter',
  branch: 'Branch',
};

export function ModeSwitch({ tab }: { tab: keyof typeof MODES }) {
  const store = useAppStore();
  return (
    <Choices<Mode>
      look="segments"
      label="What to lay out"
      choices={MODES[tab].map((value) => ({ value, text: TITLES[value], testID: `mode-${value}` }))}
      value={useAppState((state) => modeOf(state, tab))}
      onChange={(mode) => showJob(store, mode)}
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
