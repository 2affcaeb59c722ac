import { memo } from 'react';

import { useAppState } from '../../contexts/StoreContext';
import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import {
  groupByPipe,
  isCut,
  listSummary,
  pieceAmount,
  pieceProgress,
  pieceTitle,
  pipeTitle,
  type Piece,
  type PipeGroup,
} from '../../services/cutlist';
import { LongList } from '../content/LongList';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { GroupHeading } from './GroupHeading';
import { TickRow } from './TickRow';

export function PieceList({ onEdit }: { onEdit(piece: Piece): void }) {
  const display = useDisplay();
  const groups = groupByPipe(useAppState((state) => state.cutlist));
  return (
    <LongList<PipeGroup | Piece>
      testID="piece-list"
      items={groups.flatMap((group) => [group, ...group.pieces])}
      keyOf={(item) => ('key' in item ? item.key : String(item.number))}
      render={(item) =>
        'key' in item ? (
          <GroupHeading title={pipeTitle(item.pipe, display)} detail={listSummary(item.pieces)} />
        ) : (
          <PieceRow piece={item} onEdit={onEdit} />
        )
      }
    />
  );
}

const PieceRow = memo(function PieceRow({
  piece,
  onEdit,
}: {
  piece: Piece;
  onEdit(piece: Piece): void;
}) {
  const display = useDisplay();
  const { tick } = useCutList();
  const ticked = piece.copies.every(isCut);
  const detail = [!ticked && pieceProgress(piece), piece.ends].filter(Boolean).join('\n');
  return (
    <Row>
      <TickRow
        testID={`piece-${piece.number}`}
        title={pieceTitle(piece)}
        amount={pieceAmount(piece, display)}
        ticked={ticked}
        onTick={(cut) => tick(piece, cut)}
        detail={detail}
      />
      <Button
        testID={`edit-piece-${piece.number}`}
        icon="edit"
        label={`Edit piece ${piece.number}`}
        onPress={() => onEdit(piece)}
      />
    </Row>
  );
});
