import { useState } from 'react';

import { Panel } from '../../components/content/Panel';
import { Section } from '../../components/content/Section';
import { Text } from '../../components/content/Text';
import { TroubleNotice } from '../../components/content/TroubleNotice';
import { Button } from '../../components/controls/Button';
import { Choices } from '../../components/controls/Choices';
import { Row } from '../../components/controls/Row';
import { PieceList } from '../../components/cutlist/PieceList';
import { PieceSheet } from '../../components/cutlist/PieceSheet';
import { PlanList } from '../../components/cutlist/PlanList';
import { PrintListButton } from '../../components/cutlist/PrintListButton';
import { StockSheet } from '../../components/cutlist/StockSheet';
import { ConfirmButton } from '../../components/sheets/ConfirmButton';
import { useAppState } from '../../contexts/StoreContext';
import { useCopy } from '../../hooks/useCopy';
import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { countOf } from '../../services/calc';
import {
  clearCut,
  countCopies,
  isCut,
  listAsText,
  type Piece,
  type PipeGroup,
} from '../../services/cutlist';
import { locks } from '../../services/store';
import { Page } from '../Page';

const VIEWS = [
  { value: 'pieces', text: 'Pieces', testID: 'view-pieces' },
  { value: 'plan', text: 'Stick plan', testID: 'view-plan' },
];

export function CutListScreen() {
  const display = useDisplay();
  const copy = useCopy();
  const { change } = useCutList();
  const list = useAppState((state) => state.cutlist);
  const locked = useAppState((state) => locks(state.trouble.cutlist));
  const [view, setView] = useState('pieces');
  const [editing, setEditing] = useState<Piece | 'new' | null>(null);
  const [stocking, setStocking] = useState<PipeGroup | null>(null);
  const filled = list.pieces.length > 0 && !locked;
  const done = countCopies(list.pieces, isCut);

  const controls = (
    <>
      <TroubleNotice record="cutlist" />
      <Row wrap>
        <Button
          grow
          testID="type-piece"
          kind={filled ? 'plain' : 'primary'}
          label="Type a piece"
          onPress={() => setEditing('new')}
        />
        {filled && (
          <Button
            grow
            silent
            testID="copy-list"
            label="Copy"
            onPress={() => copy(listAsText(list, display), 'the cut list')}
          />
        )}
        {filled && <PrintListButton />}
      </Row>
      {filled && (
        <Choices look="segments" label="View" choices={VIEWS} value={view} onChange={setView} />
      )}
      {editing && (
        <PieceSheet opened={editing === 'new' ? null : editing} onClose={() => setEditing(null)} />
      )}
      {stocking && <StockSheet group={stocking} onClose={() => setStocking(null)} />}
    </>
  );

  return (
    <Page
      title="Cut list"
      actions={
        filled &&
        done > 0 && (
          <ConfirmButton
            testID="clear-cut"
            kind="quiet"
            label="Clear cut ones"
            question={`Clear ${countOf(done, 'cut piece')}?`}
            consequence="The pieces you ticked off go from the list. The uncut ones stay, and are planned on new sticks."
            action="Clear"
            onConfirm={() => change(clearCut)}
          />
        )
      }
      list={
        !filled ? undefined : view === 'plan' ? (
          <PlanList onStock={setStocking} />
        ) : (
          <PieceList onEdit={setEditing} />
        )
      }
      controls={!locked && controls}
    >
      {locked ? (
        <TroubleNotice record="cutlist" />
      ) : (
        <Panel>
          <Section title="Nothing to cut yet">
            <Text>Tap + List beside any yellow cut length, or type a piece in below.</Text>
            <Text tone="muted">
              At the saw, the stick plan shows how many sticks to pull and what to cut from each.
            </Text>
          </Section>
        </Panel>
      )}
    </Page>
  );
}
