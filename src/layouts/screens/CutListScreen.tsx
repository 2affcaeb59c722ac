import { useState } from 'react';

import { Panel } from '../../components/content/Panel';
import { Section } from '../../components/content/Section';
import { Text } from '../../components/content/Text';
import { TroubleNotice } from '../../components/content/TroubleNotice';
import { Button } from '../../components/controls/Button';
import { Choices } from '../../components/controls/Choices';
import { Row } from '../../components/controls/Row';
import { AddPiecesButtons } from '../../components/cutlist/AddPiecesButtons';
import { HandOnButtons } from '../../components/cutlist/HandOnButtons';
import { OutdatedNotice } from '../../components/cutlist/OutdatedNotice';
import { PieceList } from '../../components/cutlist/PieceList';
import { PieceSheet } from '../../components/cutlist/PieceSheet';
import { PlanList } from '../../components/cutlist/PlanList';
import { SelectionBar } from '../../components/cutlist/SelectionBar';
import { StockSheet } from '../../components/cutlist/StockSheet';
import { ConfirmButton } from '../../components/sheets/ConfirmButton';
import { ShelfSheet } from '../../components/sheets/ShelfSheet';
import { useAppState, useAppStates, useAppStore } from '../../contexts/StoreContext';
import { useCutList } from '../../hooks/useCutList';
import { useOpen } from '../../hooks/useOpen';
import { countOf } from '../../services/calc';
import { countCut, type Piece } from '../../services/cutlist';
import { groupsOf, listOf, listTitle, locks, LISTS, openListName } from '../../services/store';
import { Page } from '../Page';

const VIEWS = [
  { value: 'pieces' as const, text: 'Pieces', testID: 'view-pieces' },
  { value: 'plan' as const, text: 'Stick plan', testID: 'view-plan' },
];

export function CutListScreen() {
  const store = useAppStore();
  const { clearCut } = useCutList();
  const { name, title, pieces, locked, view } = useAppStates((state) => ({
    name: openListName(state),
    title: listTitle(state) || 'Cut list',
    pieces: listOf(state).pieces,
    locked: locks(state.trouble[openListName(state)]),
    view: state.settings.listView,
  }));
  const lists = useOpen();
  const [editing, setEditing] = useState<Piece | null>(null);
  const [stockKey, setStockKey] = useState<string | null>(null);
  const [selected, setSelected] = useState<ReadonlySet<number> | null>(null);
  const stocking = useAppState((state) => groupsOf(state).find(({ key }) => key === stockKey));
  const filled = pieces.length > 0 && !locked;
  const done = countCut(pieces);

  const select = (some: Piece[], chosen: boolean) =>
    setSelected((before) => {
      const after = new Set(before);
      for (const { number } of some) after[chosen ? 'add' : 'delete'](number);
      return after;
    });

  const controls = selected ? (
    <SelectionBar
      pieces={pieces.filter(({ number }) => selected.has(number))}
      onDone={() => setSelected(null)}
    />
  ) : (
    <>
      <Row wrap>
        <AddPiecesButtons prominent={!filled} />
        {filled && <HandOnButtons withPlan={view === 'plan'} />}
      </Row>
      {filled && (
        <Row>
          <Choices
            look="segments"
            label="View"
            choices={VIEWS}
            value={view}
            onChange={(listView) => store.changeSettings({ listView })}
            style={{ flex: 1 }}
          />
          <Button testID="select" label="Select" onPress={() => setSelected(new Set())} />
        </Row>
      )}
    </>
  );

  return (
    <Page
      title={selected ? `${selected.size} selected` : title}
      menu={
        selected
          ? undefined
          : { testID: 'open-lists', hint: 'Opens your lists.', onPress: lists.open }
      }
      actions={
        filled &&
        !selected &&
        done > 0 && (
          <ConfirmButton
            testID="clear-cut"
            kind="quiet"
            label="Clear cut ones"
            question={`Clear ${countOf(done, 'cut piece')}?`}
            consequence="The pieces you ticked off go from the list. The uncut ones stay, and so does what is left of each stick."
            action="Clear"
            onConfirm={clearCut}
          />
        )
      }
      list={
        !filled ? undefined : view === 'plan' && !selected ? (
          <PlanList key={name} onStock={setStockKey} />
        ) : (
          <PieceList key={name} onEdit={setEditing} selected={selected} onSelect={select} />
        )
      }
      controls={
        <>
          <TroubleNotice record={name} />
          <OutdatedNotice />
          {!locked && controls}
          {editing && <PieceSheet opened={editing} onClose={() => setEditing(null)} />}
          {stocking && <StockSheet group={stocking} onClose={() => setStockKey(null)} />}
          {lists.isOpen && (
            <ShelfSheet asksName shelf={LISTS} title="Your lists" onClose={lists.close} />
          )}
        </>
      }
    >
      {!locked && (
        <Panel>
          <Section title="Nothing to cut yet">
            <Text>Tap + List on any calculator, type pieces in, or paste a list.</Text>
            <Text tone="muted">
              At the saw, the stick plan shows how many sticks to pull and what to cut from each.
            </Text>
          </Section>
        </Panel>
      )}
    </Page>
  );
}
