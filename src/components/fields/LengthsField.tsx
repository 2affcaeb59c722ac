import { useState } from 'react';

import { useKeypad } from '../../contexts/KeypadContext';
import { useAppStates } from '../../contexts/StoreContext';
import { lengthScale, type Measure } from '../../services/calc';
import type { Field } from '../../services/store';
import { Section } from '../content/Section';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { FieldRow } from './FieldRow';

interface Props {
  id: string;
  label: string;
  /** What one of them is called. */
  one: string;
  lengths: number[];
  most: number;
  format(inches: number): string;
  onChange(lengths: number[]): void;
}

/** For a sheet: several lengths, typed one after another with Next. A tap removes one. */
export function LengthsField({ id, label, one, lengths, most, format, onChange }: Props) {
  const keypad = useKeypad();
  const [typing, open] = useAppStates(({ entry }) => [entry !== null, entry?.field.id === id]);
  const [removed, setRemoved] = useState<number[]>([]);
  const [last] = removed;
  const add = (measure: Measure | null) => {
    if (measure?.value) onChange([...lengths, measure.value]);
    return Boolean(measure?.value) && lengths.length + 1 < most;
  };
  const field: Field = {
    id,
    label: `Another ${one}`,
    scale: ({ settings }) => lengthScale(settings),
    placeholder: () => 'Next adds it and starts another',
    read: () => null,
    onEntered: add,
    onNext: add,
  };

  if (typing && !open) return null;
  return (
    <Section minor title={label}>
      {open ? (
        <>
          <Text
            variant="label"
            maxScale={1.2}
          >{`${lengths.length > 8 ? '… ' : ''}${lengths.slice(-8).map(format).join(', ') || 'None yet'}`}</Text>
          <FieldRow fields={[field]} />
        </>
      ) : (
        <Row wrap>
          <Button
            testID={`add-${id}`}
            text="+ Add"
            label={`Add a ${one}`}
            disabled={lengths.length >= most}
            onPress={() => keypad.open(field, 'sheet')}
          />
          {lengths.map((inches, i) => (
            <Button
              key={i}
              testID={`${id}-${i + 1}`}
              text={`${format(inches)}  ×`}
              label={`Remove the ${format(inches)} ${one}`}
              onPress={() => {
                setRemoved([inches, ...removed]);
                onChange(lengths.filter((_, other) => other !== i));
              }}
            />
          ))}
          {last !== undefined && lengths.length < most && (
            <Button
              testID={`restore-${id}`}
              kind="quiet"
              label={`Put ${format(last)} back`}
              onPress={() => {
                setRemoved(removed.slice(1));
                onChange([...lengths, last]);
              }}
            />
          )}
        </Row>
      )}
    </Section>
  );
}
