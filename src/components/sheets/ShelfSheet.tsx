import { useState } from 'react';

import { useAppStates, useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useWanted } from '../../hooks/useWanted';
import { andThen, ok, reasonOf, type Result } from '../../services/calc';
import { isolated } from '../../services/catalog';
import { numberOf, type DocumentName } from '../../services/records';
import { locks, type Shelf } from '../../services/store';
import { LongList } from '../content/LongList';
import { Button } from '../controls/Button';
import { EditableRow } from '../controls/EditableRow';
import { NamePage } from './NamePage';
import { Sheet } from './Sheet';
import { SheetPage } from './SheetPage';

interface Props<Name extends DocumentName> {
  shelf: Shelf<Name>;
  title: string;
  asksName?: boolean;
  /** Takes the pick, in place of opening it. Only others that can be changed are then offered. */
  onPick?(name: Name): void;
  onClose(): void;
}

/** Picks a list or a spool, or starts, names, duplicates or deletes one. */
export function ShelfSheet<Name extends DocumentName>({
  shelf,
  title,
  asksName,
  onPick,
  onClose,
}: Props<Name>) {
  const store = useAppStore();
  const showToast = useShowToast();
  const names = useAppStates((state) =>
    shelf
      .names(state)
      .filter((name) => !onPick || (name !== shelf.opened(state) && !locks(state.trouble[name]))),
  );
  const [editing, setEditing] = useState<Name | 'new' | null>(null);
  const { noun, duplicate } = shelf;
  const back = () => setEditing(null);
  const pick = (name: Name) => {
    onClose();
    if (onPick) onPick(name);
    else shelf.open(store, name);
  };
  const sayIfRefused = (result: Result<unknown>) => {
    const refusal = reasonOf(result);
    if (refusal) showToast({ text: refusal });
  };
  const goTo = (added: Result<Name>) => sayIfRefused(andThen(added, (name) => ok(pick(name))));
  const remove = (name: Name) => {
    const text = `Deleted ${isolated(shelf.title(store.shown(), name))}`;
    const restore = shelf.remove(store, name);
    back();
    showToast({ text, undo: () => sayIfRefused(restore()) });
  };

  return (
    <Sheet label={title} onClose={onClose}>
      {editing === 'new' ? (
        <NamePage
          title={`New ${noun}`}
          name=""
          save={(typed) => shelf.add(store, typed)}
          onSaved={pick}
          onCancel={back}
        />
      ) : editing ? (
        <NamePage
          title={`Name the ${noun}`}
          name={store.shown()[editing]?.name ?? ''}
          save={(typed) => shelf.rename(store, editing, typed)}
          onSaved={back}
          onCancel={back}
          onDelete={() => remove(editing)}
        />
      ) : (
        <SheetPage
          title={title}
          list={
            <LongList
              testID={`all-${noun}s`}
              items={names}
              keyOf={String}
              render={(name) => (
                <ShelfRow shelf={shelf} name={name} onPick={pick} onEdit={setEditing} />
              )}
            />
          }
          buttons={
            <>
              <Button grow testID={`${noun}s-back`} label="Back" onPress={onClose} />
              {duplicate && names.length > 0 && (
                <Button
                  grow
                  testID="duplicate"
                  label="Duplicate"
                  hint={`Copies the open ${noun}`}
                  onPress={() => goTo(duplicate(store, shelf.opened(store.shown())))}
                />
              )}
              <Button
                grow
                testID={`new-${noun}`}
                kind="primary"
                label={`New ${noun}`}
                onPress={() => (asksName ? setEditing('new') : goTo(shelf.add(store, '')))}
              />
            </>
          }
        />
      )}
    </Sheet>
  );
}

function ShelfRow<Name extends DocumentName>({
  shelf,
  name,
  onPick,
  onEdit,
}: { shelf: Shelf<Name>; name: Name } & Record<'onPick' | 'onEdit', (name: Name) => void>) {
  const trouble = useWanted(name);
  const row = useAppStates((state) => ({
    title: shelf.title(state, name),
    detail:
      trouble === 'unread'
        ? ' '
        : locks(trouble)
          ? "Couldn't be loaded"
          : shelf.detail(state, name),
    inUse: shelf.opened(state) === name,
  }));
  return (
    <EditableRow
      {...row}
      testID={`${shelf.noun}-${numberOf(name)}`}
      onPress={() => onPick(name)}
      // Opened, it says what is wrong and what can be done.
      onEdit={() => (locks(trouble) ? onPick : onEdit)(name)}
    />
  );
}
