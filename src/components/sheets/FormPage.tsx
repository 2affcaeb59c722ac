import { use, useEffect, useState, type PropsWithChildren } from 'react';

import { useTyping } from '../../contexts/KeypadContext';
import { SheetContext } from '../../contexts/SheetContext';
import { useOpen } from '../../hooks/useOpen';
import { lengthScale } from '../../services/calc';
import type { Field } from '../../services/store';
import { Message } from '../content/Message';
import { Button } from '../controls/Button';
import { FieldRow } from '../fields/FieldRow';
import { ConfirmPage } from './ConfirmPage';
import { SheetPage } from './SheetPage';

interface FormLength {
  id: string;
  label: string;
  inches: number | null;
  source?: string;
  placeholder?: string;
  onChange(inches: number | null): void;
  onNext?(inches: number | null): boolean;
}

interface Props {
  title: string;
  /** The lengths that the form takes on the keypad. */
  lengths?: FormLength[];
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
  lengths = [],
  changed,
  refusal,
  onSave,
  onCancel,
  onDelete,
  children,
}: PropsWithChildren<Props>) {
  const typing = useTyping('sheet');
  const guard = use(SheetContext)?.guard;
  const { isOpen: asking, open: ask, close: keepEditing } = useOpen();
  const onDismiss = asking ? keepEditing : changed ? ask : onCancel;
  useEffect(() => guard?.(onDismiss), [guard, onDismiss]);

  const [inFeet, setInFeet] = useState<Record<string, boolean>>({});
  const fields = lengths.map(
    ({ id, label, inches, source, placeholder, onChange, onNext }): Field => ({
      id,
      label,
      scale: ({ settings }) => lengthScale(settings),
      source: () => source,
      placeholder: () => placeholder,
      onNext: onNext && ((measure) => onNext(measure?.value ?? null)),
      read: () => (inches === null ? null : { value: inches, feet: inFeet[id] ?? false }),
      onEntered(measure) {
        setInFeet((before) => ({ ...before, [id]: measure?.feet ?? false }));
        onChange(measure?.value ?? null);
      },
    }),
  );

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
          {fields.length > 0 && <FieldRow fields={fields} />}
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
