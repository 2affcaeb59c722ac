import { useState } from 'react';

import { useAppState, useAppStates, useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { andThen, ok, reasonOf } from '../../services/calc';
import { cleanName } from '../../services/catalog';
import { listSummary } from '../../services/cutlist';
import { numberOf, type ListName } from '../../services/records';
import {
  addList,
  changeList,
  listNames,
  listOf,
  listTitle,
  locks,
  openListName,
} from '../../services/store';
import { LongList } from '../content/LongList';
import { Button } from '../controls/Button';
import { EditableRow } from '../controls/EditableRow';
import { NamePage } from '../sheets/NamePage';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

interface Props {
  title: string;
  /** Offers only lists that pieces can be moved to. */
  moving?: boolean;
  onPick(name: ListName): void;
  onClose(): void;
}

/** Picks a list, or starts, renames or deletes one. */
export function ListsSheet({ title, moving, onPick, onClose }: Props) {
  const store = useAppStore();
  const showToast = useShowToast();
  const names = useAppStates((state) =>
    listNames(state).filter(
      (name) => !moving || (name !== openListName(state) && !locks(state.trouble[name])),
    ),
  );
  const [editing, setEditing] = useState<ListName | 'new' | null>(null);
  const pick = (name: ListName) => {
    onClose();
    onPick(name);
  };
  const rename = (name: ListName, typed: string) =>
    changeList(store, name, (list) =>
      andThen(cleanName(typed), (clean) => ok({ ...list, name: clean })),
    );
  const remove = (name: ListName) => {
    const [list, text] = [
      listOf(store.shown(), name),
      `Deleted ${listTitle(store.shown(), name) || 'the list'}`,
    ];
    store.changeKept(name, () => ok(null));
    setEditing(null);
    const undo = () => {
      // Its number may have gone to a new list meanwhile.
      const place = store.shown()[name] ? addList(store, '') : ok(name);
      const refusal = reasonOf(andThen(place, (free) => changeList(store, free, () => ok(list))));
      if (refusal) showToast({ text: refusal });
    };
    showToast({ text, undo });
  };

  return (
    <Sheet label={title} onClose={onClose}>
      {editing === 'new' ? (
        <NamePage
          title="New list"
          name=""
          save={(typed) => addList(store, typed)}
          onSaved={pick}
          onCancel={() => setEditing(null)}
        />
      ) : editing ? (
        <NamePage
          title="Name the list"
          name={listOf(store.shown(), editing).name}
          save={(typed) => rename(editing, typed)}
          onSaved={() => setEditing(null)}
          onCancel={() => setEditing(null)}
          onDelete={() => remove(editing)}
        />
      ) : (
        <SheetPage
          title={title}
          list={
            <LongList
              testID="all-lists"
              items={names}
              keyOf={String}
              render={(name) => <ListRow name={name} onPick={pick} onEdit={setEditing} />}
            />
          }
          buttons={
            <>
              <Button grow testID="lists-back" label="Back" onPress={onClose} />
              <Button
                grow
                testID="new-list"
                kind="primary"
                label="New list"
                onPress={() => setEditing('new')}
              />
            </>
          }
        />
      )}
    </Sheet>
  );
}

function ListRow({
  name,
  onPick,
  onEdit,
}: { name: ListName } & Record<'onPick' | 'onEdit', (name: ListName) => void>) {
  const title = useAppState((state) => listTitle(state, name) || 'Cut list');
  const detail = useAppState((state) =>
    locks(state.trouble[name]) ? "Couldn't be loaded" : listSummary(listOf(state, name).pieces),
  );
  const isOpen = useAppState((state) => openListName(state) === name);
  return (
    <EditableRow
      testID={`list-${numberOf(name)}`}
      title={title}
      detail={detail}
      inUse={isOpen}
      onPress={() => onPick(name)}
      onEdit={() => onEdit(name)}
    />
  );
}
