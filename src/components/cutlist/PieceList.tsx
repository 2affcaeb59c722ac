import { memo } from 'react';

import { useAppState } from '../../contexts/StoreContext';
import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { useSpoolNotes } from '../../hooks/useSpoolNotes';
import {
  endsInUnits,
  listSummary,
  pieceAmount,
  pieceProgress,
  pieceTitle,
  pipeTitle,
  withWarning,
  type Piece,
  type PipeGroup,
} from '../../services/cutlist';
import { groupsOf } from '../../services/store';
import { LongList } from '../content/LongList';
import { Button } from '../controls/Button';
import { CheckRow } from '../controls/CheckRow';
import { Row } from '../controls/Row';
import { GroupHeading } from './GroupHeading';
import { TickRow } from './TickRow';

interface Props {
  onEdit(piece: Piece): void;
  /** While pieces are being selected, their numbers. A tap then selects, and ticks nothing. */
  selected: ReadonlySet<number> | null;
  onSelect(pieces: Piece[], selected: boolean): void;
}

export function PieceList({ onEdit, selected, onSelect }: Props) {
  const display = useDisplay();
  const groups = useAppState(groupsOf);
  const heading = ({ pipe, pieces }: PipeGroup) =>
    selected ? (
      <CheckRow
        testID={`select-pipe-${pieces[0]?.number}`}
        label={`All of ${pipeTitle(pipe, display)}`}
        checked={pieces.every(({ number }) => selected.has(number))}
        onChange={(checked) => onSelect(pieces, checked)}
      />
    ) : (
      <GroupHeading title={pipeTitle(pipe, display)} detail={listSummary(pieces)} />
    );
  return (
    <LongList<PipeGroup | Piece>
      testID="piece-list"
      items={groups.flatMap((group) => [group, ...group.pieces])}
      keyOf={(item) => ('key' in item ? item.key : String(item.number))}
      render={(item) =>
        'key' in item ? (
          heading(item)
        ) : (
          <PieceRow
            piece={item}
            selected={selected?.has(item.number)}
            onEdit={onEdit}
            onSelect={onSelect}
          />
        )
      }
    />
  );
}

const PieceRow = memo(function PieceRow({
  piece,
  selected,
  onEdit,
  onSelect,
}: Omit<Props, 'selected'> & { piece: Piece; selected?: boolean }) {
  const display = useDisplay();
  const { tick } = useCutList();
  const { warning, typed } = useSpoolNotes(piece) ?? {};
  const done = piece.cut === piece.quantity;
  const selecting = selected !== undefined;
  return (
    <Row>
      <TickRow
        testID={`piece-${piece.number}`}
        title={pieceTitle(piece)}
        amount={pieceAmount(piece, display)}
        detail={[!done && pieceProgress(piece), typed, endsInUnits(withWarning(piece), display)]
          .filter(Boolean)
          .join('\n')}
        warning={warning}
        tally={selecting ? 0 : piece.cut}
        done={done}
        ticked={selected ?? done}
        onTick={(ticked) => (selecting ? onSelect([piece], ticked) : tick(piece.number, ticked))}
      />
      {!selecting && (
        <Button
          testID={`edit-piece-${piece.number}`}
          icon="edit"
          label={`Edit piece ${piece.number}`}
          onPress={() => onEdit(piece)}
        />
      )}
    </Row>
  );
});
