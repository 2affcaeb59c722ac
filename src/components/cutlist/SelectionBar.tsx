import { useState } from 'react';

import { useCutList } from '../../hooks/useCutList';
import type { Piece } from '../../services/cutlist';
import { LISTS } from '../../services/store';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Sheet } from '../sheets/Sheet';
import { ShelfSheet } from '../sheets/ShelfSheet';
import { PiecePipePage } from './PiecePipePage';

/** What can be done with the selected pieces. */
export function SelectionBar({ pieces, onDone }: { pieces: Piece[]; onDone(): void }) {
  const list = useCutList();
  const [movingTo, setMovingTo] = useState<'pipe' | 'list' | null>(null);
  const close = () => setMovingTo(null);
  const disabled = pieces.length === 0;
  return (
    <>
      <Row wrap>
        <Button
          grow
          testID="move-to-pipe"
          label="To a pipe"
          disabled={disabled}
          onPress={() => setMovingTo('pipe')}
        />
        <Button
          grow
          testID="move-to-list"
          label="To a list"
          disabled={disabled}
          onPress={() => setMovingTo('list')}
        />
        <Button
          grow
          testID="delete-selected"
          kind="danger"
          label="Delete"
          disabled={disabled}
          onPress={() => {
            list.remove(pieces);
            onDone();
          }}
        />
      </Row>
      <Button testID="select-done" kind="primary" label="Done" onPress={onDone} />
      {movingTo === 'pipe' && (
        <Sheet steady label="Move to a pipe" onClose={close}>
          <PiecePipePage
            title="Move to a pipe"
            current={pieces[0]?.pipe ?? null}
            onDone={(pipe) => {
              if (!pipe) return close();
              list.moveToPipe(pieces, pipe);
              onDone();
            }}
          />
        </Sheet>
      )}
      {movingTo === 'list' && (
        <ShelfSheet
          asksName
          shelf={LISTS}
          title="Move to a list"
          onClose={close}
          onPick={(name) => {
            list.moveToList(pieces, name);
            onDone();
          }}
        />
      )}
    </>
  );
}
