import { useState, type ReactNode } from 'react';

import { useAppState } from '../../contexts/StoreContext';
import { FITTING_ANGLES, formatAngle, reasonOf } from '../../services/calc';
import {
  chipAngle,
  chosenAngle,
  customText,
  isCustom,
  typedAngle,
  type AngleChoice,
} from '../../services/solvers';
import type { Field } from '../../services/store';
import { Message } from '../content/Message';
import { FieldRow } from '../fields/FieldRow';
import { TextField } from '../fields/TextField';
import { Button } from './Button';
import { Choices, type Choice } from './Choices';
import { Row } from './Row';

interface Props {
  label: string;
  choice: AngleChoice;
  onChange(choice: AngleChoice): void;
  idPrefix?: string;
  /** Offers "From run" under Custom, with this as the run. */
  runField?: Field;
  besideRun?: ReactNode;
  /** Why this angle, though it reads, will not do here. */
  error?: string;
  /** For a page that grows downward: Custom's field goes under the chips, so that they stay put. */
  chipsFirst?: boolean;
}

/** The stock angles, and under Custom a typed one. */
export function AngleChips({
  label,
  choice,
  onChange,
  idPrefix = '',
  runField,
  besideRun,
  error,
  chipsFirst,
}: Props) {
  const [justChosen, setJustChosen] = useState(false);
  const { angleDeg, angleMode, angleText: text } = choice;
  const custom = isCustom(choice);
  const fromRun = angleMode === 'run' && runField;
  // The chips share the run's row, and would take height from the results.
  const typingRun = useAppState(({ entry }) => entry !== null && entry.field.id === runField?.id);
  const problem = fromRun ? undefined : (reasonOf(chosenAngle(choice)) ?? error);

  const chips: Choice<number | 'custom'>[] = [
    ...FITTING_ANGLES.map((angle) => ({
      value: angle,
      text: formatAngle(angle),
      testID: `${idPrefix}angle-${angle}`,
    })),
    { value: 'custom', text: 'Custom', testID: `${idPrefix}angle-custom` },
  ];
  const choose = (chip: number | 'custom') => {
    setJustChosen(chip === 'custom');
    onChange(chipAngle(choice, chip));
  };
  const runSwitch = runField && (
    <Button
      testID="angle-from-run"
      role="checkbox"
      label="From run"
      selected={angleMode === 'run'}
      onPress={() =>
        onChange({ angleDeg, angleText: text, angleMode: angleMode === 'run' ? 'custom' : 'run' })
      }
    />
  );

  const chipRow = (
    <Choices label={label} choices={chips} value={custom ? 'custom' : angleDeg} onChange={choose} />
  );

  return (
    <>
      {chipsFirst && chipRow}
      {problem ? <Message reason={problem} /> : null}
      {fromRun && (
        <FieldRow fields={[fromRun]}>
          {besideRun}
          {runSwitch}
        </FieldRow>
      )}
      {custom && !fromRun && (
        <Row>
          <TextField
            testID={`${idPrefix}field-angle`}
            label={`${label} in degrees`}
            inputMode="decimal"
            value={customText(choice)}
            onChangeText={(typed) => onChange(typedAngle(choice, typed))}
            invalid={problem !== undefined}
            autoFocus={justChosen && text === ''}
          />
          {runSwitch}
        </Row>
      )}
      {!chipsFirst && !typingRun && chipRow}
    </>
  );
}
