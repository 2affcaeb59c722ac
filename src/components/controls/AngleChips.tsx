import { useState } from 'react';

import { useKeypadState } from '../../contexts/KeypadContext';
import { angleText, FITTING_ANGLES, formatAngle, reasonOf } from '../../services/calc';
import {
  chosenAngle,
  exactAngle,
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
  angles?: number[];
  idPrefix?: string;
  /** Offers "From run" under Custom, with this as the run. */
  runField?: Field;
  /** Why this angle, though it reads, will not do here. */
  error?: string;
}

/** The stock angles, and under Custom a typed one. */
export function AngleChips({
  label,
  choice,
  onChange,
  angles = FITTING_ANGLES,
  idPrefix = '',
  runField,
  error,
}: Props) {
  const [justChosen, setJustChosen] = useState(false);
  const { angleDeg, angleMode, angleText: text } = choice;
  const custom = isCustom(choice, angles);
  const fromRun = angleMode === 'run' && runField;
  // The chips share the run's row, and would take height from the results.
  const typingRun = useKeypadState(({ activeId }) => activeId === runField?.id);
  const problem = fromRun ? undefined : (reasonOf(chosenAngle(choice)) ?? error);

  const chips: Choice<number | 'custom'>[] = [
    ...angles.map((angle) => ({
      value: angle,
      text: formatAngle(angle),
      testID: `${idPrefix}angle-${angle}`,
    })),
    { value: 'custom', text: 'Custom', testID: `${idPrefix}angle-custom` },
  ];
  const choose = (chip: number | 'custom') => {
    setJustChosen(chip === 'custom');
    if (chip !== 'custom') return onChange(exactAngle(chip));
    onChange({ angleDeg, angleMode: 'custom', angleText: custom ? text : '' });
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

  return (
    <>
      {problem ? <Message reason={problem} /> : null}
      {fromRun && <FieldRow fields={[fromRun]}>{runSwitch}</FieldRow>}
      {custom && !fromRun && (
        <Row>
          <TextField
            testID={`${idPrefix}field-angle`}
            label={`${label} in degrees`}
            inputMode="decimal"
            value={text ?? angleText(angleDeg)}
            onChangeText={(typed) => onChange(typedAngle(choice, typed))}
            invalid={problem !== undefined}
            autoFocus={justChosen && text === ''}
          />
          {runSwitch}
        </Row>
      )}
      {!typingRun && (
        <Choices
          label={label}
          choices={chips}
          value={custom ? 'custom' : angleDeg}
          onChange={choose}
        />
      )}
    </>
  );
}
