import { use, useEffect, useState, type PropsWithChildren } from 'react';

import { useTyping } from '../../contexts/KeypadContext';
import { SheetGuardContext } from '../../contexts/SheetGuardContext';
import { useOpen } from '../../hooks/useOpen';
import { lengthScale } from '../../services/calc';
import type { Field } from '../../services/store';
import { Message } from '../content/Message';
import { Button } from '../controls/Button';
import { FieldRow } from '../fields/FieldRow';
import { ConfirmPage } from './ConfirmPage';
import { SheetPage } from './SheetPage';

interface Props {
  title: string;
  /** The one length that the form takes on the keypad. */
  length: {
    id: string;
    label: string;
    inches: number | null;
    onChange(inches: number | null): void;
  };
  /** Whether anything has been typed that closing the sheet would lose. */
  changed: boolean;
  /** Why the last Save was refused. */
  refusal?: string;
  onSave(): void;
  onCancel(): void;
  onDelete?(): void;
}

/** A sheet page that edits one saved thing. A stray tap outside it asks before it discards. */
export function FormPage({
  title,
  length,
  changed,
  refusal,
  onSave,
  onCancel,
  onDelete,
  children,
}: PropsWithChildren<Props>) {
  const typing = useTyping('sheet');
  const guard = use(SheetGuardContext);
  const { isOpen: asking, open: ask, close: keepEditing } = useOpen();
  useEffect(() => (changed ? guard(ask) : undefined), [guard, changed, ask]);

  const [feet, setFeet] = useState(false);
  const field: Field = {
    id: length.id,
    label: length.label,
    scale: ({ settings }) => lengthScale(settings),
    read: () => (length.inches === null ? null : { value: length.inches, feet }),
    onEntered(measure) {
      setFeet(measure?.feet ?? false);
      length.onChange(measure?.value ?? null);
    },
  };

  if (asking) {
    return (
      <ConfirmPage
        question="Discard your changes?"
        consequence="What you typed here has not been saved."
        action="Discard"
        onConfirm={onCancel}
        onCancel={keepEditing}
      />
    );
  }
  return (
    <SheetPage
      title={title}
      fields={
        <>
          <FieldRow fields={[field]} />
          {refusal && !typing ? <Message reason={refusal} /> : null}
        </>
      }
      actions={
        <>
          {onDelete && <Button testID="delete" kind="danger" label="Delete" onPress={onDelete} />}
          <Button testID="cancel" label="Cancel" onPress={onCancel} />
        </>
      }
      buttons={<Button grow testID="save" kind="primary" label="Save" onPress={onSave} />}
    >
      {children}
    </SheetPage>
  );
}
