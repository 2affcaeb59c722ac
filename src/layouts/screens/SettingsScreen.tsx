import { useState } from 'react';

import { Section } from '../../components/content/Section';
import { AngleChips } from '../../components/controls/AngleChips';
import { TitledChoices } from '../../components/controls/Choices';
import { ClearNumbersButton } from '../../components/controls/ClearNumbersButton';
import { RowButton } from '../../components/controls/RowButton';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { answerOf } from '../../services/calc';
import type { Settings } from '../../services/records';
import { chosenAngle, exactAngle, type AngleChoice } from '../../services/solvers';
import { useOpenPage } from '../navigation/routes';
import { Page } from '../Page';

/** A value, its text, and the end of its test id. */
type Option<T> = [value: T, text: string, id?: string];

const ON_OFF: Option<boolean>[] = [
  [true, 'On', 'on'],
  [false, 'Off', 'off'],
];

function Setting<Name extends keyof Settings>({
  name,
  label,
  options,
}: {
  name: Name;
  label: string;
  options: Option<Settings[Name]>[];
}) {
  const store = useAppStore();
  const current = useAppState((state) => state.settings[name]);
  return (
    <TitledChoices
      look="grid"
      label={label}
      choices={options.map(([value, text, id]) => ({
        value,
        text,
        testID: `setting-${name}-${id ?? value}`,
      }))}
      value={current}
      onChange={(value) => store.changeSettings({ [name]: value })}
    />
  );
}

function DefaultAngle() {
  const store = useAppStore();
  const [standing, setStanding] = useState(() => store.state.getState().settings.defaultAngleDeg);
  const [choice, setChoice] = useState(exactAngle(standing));
  const change = (next: AngleChoice) => {
    setChoice(next);
    if (next.angleMode === 'stock') setStanding(next.angleDeg);
    // Typing 95 passes through 9, which must not be left behind as the default.
    store.changeSettings({ defaultAngleDeg: answerOf(chosenAngle(next)) ?? standing });
  };
  return (
    <Section minor title="Default angle, for fresh and reset tabs">
      <AngleChips
        chipsFirst
        label="Default angle"
        idPrefix="setting-"
        choice={choice}
        onChange={change}
      />
    </Section>
  );
}

export function SettingsScreen() {
  const openPage = useOpenPage();
  return (
    <Page title="Settings">
      <Setting
        name="lengths"
        label="Show lengths as"
        options={[
          ['inches', 'Inches'],
          ['feet', 'Feet-inches'],
          ['mm', 'Millimeters'],
        ]}
      />
      <Setting
        name="decimals"
        label="Decimal places for inches"
        options={[
          [2, '2'],
          [3, '3'],
        ]}
      />
      <DefaultAngle />
      <Setting
        name="theme"
        label="Theme"
        options={[
          ['system', 'System'],
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
      />
      <Setting
        name="hand"
        label="Keypad"
        options={[
          ['left', 'Left hand'],
          ['right', 'Right hand'],
        ]}
      />
      <Setting name="haptics" label="Haptics" options={ON_OFF} />
      <Setting name="keepAwake" label="Keep screen awake" options={ON_OFF} />
      <RowButton
        testID="open-about"
        look="item"
        icon="forward"
        title="About"
        detail="Version, privacy, data sources and licenses"
        onPress={() => openPage('about')}
      />
      <ClearNumbersButton />
    </Page>
  );
}
