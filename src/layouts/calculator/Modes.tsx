import { Activity, useState, type ComponentType } from 'react';

import { Choices } from '../../components/controls/Choices';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { modeOf, MODES, showJob, type Mode } from '../../services/store';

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

/** A tab's screen for the mode that it is in. One that was visited stays mounted, and follows nothing while hidden. */
export function ModeScreens({
  tab,
  screens,
}: {
  tab: keyof typeof MODES;
  screens: Partial<Record<Mode, ComponentType>>;
}) {
  const mode = useAppState((state) => modeOf(state, tab));
  const [visited, setVisited] = useState([mode]);
  if (!visited.includes(mode)) setVisited([...visited, mode]);
  return visited.map((each) => {
    const Screen = screens[each];
    return (
      <Activity key={each} mode={each === mode ? 'visible' : 'hidden'}>
        {Screen && <Screen />}
      </Activity>
    );
  });
}
