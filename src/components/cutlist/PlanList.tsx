import type { ReactElement } from 'react';

import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { useSpoolNotes } from '../../hooks/useSpoolNotes';
import { useStickPlans } from '../../hooks/useStickPlans';
import { formatLength } from '../../services/calc';
import {
  isOfUse,
  leftoverName,
  listSummary,
  pieceTitle,
  pipeTitle,
  planHeadline,
  pullByLength,
  stickSource,
  stickTitle,
  stockName,
  tooLongName,
  unplacedOf,
  type Piece,
  type PipeGroup,
  type PlacedCut,
} from '../../services/cutlist';
import { LongList } from '../content/LongList';
import { Message } from '../content/Message';
import { Panel } from '../content/Panel';
import { Text } from '../content/Text';
import { Row } from '../controls/Row';
import { RowButton } from '../controls/RowButton';
import { GroupHeading } from './GroupHeading';
import { StickBar } from './StickBar';
import { TickRow } from './TickRow';

interface Props {
  onStock(key: string): void;
}

/** Each pipe's sticks, with the pieces to saw from each. */
export function PlanList({ onStock }: Props) {
  const display = useDisplay();
  const rows = useStickPlans()?.flatMap((group) => {
    const pieces = new Map(group.pieces.map((piece) => [piece.number, piece]));
    return [
      <PlanHeading key={group.key} group={group} onStock={onStock} />,
      ...unplacedOf(group).map((piece) => (
        <Message key={`long ${piece.number}`} reason={tooLongName(piece, display)} />
      )),
      ...group.sticks
        .filter(isOfUse)
        .flatMap((stick) => [
          <GroupHeading
            key={`${group.key} ${stick.number}`}
            minor
            title={stickTitle(stick)}
            detail={`${stickSource(stick, display)} · ${leftoverName(stick, display)}`}
          />,
          <StickBar key={`${group.key} bar ${stick.number}`} stick={stick} />,
          ...stick.cuts.flatMap((cut) =>
            cut.copy === null ? (
              []
            ) : (
              <CutRow key={`${cut.number}.${cut.copy}`} {...cut} piece={pieces.get(cut.number)} />
            ),
          ),
        ]),
    ];
  });
  const working = (
    <Panel key="working">
      <Text role="status">Planning the sticks…</Text>
    </Panel>
  );
  return (
    <LongList<ReactElement>
      testID="plan-list"
      items={rows ?? [working]}
      keyOf={(row) => String(row.key)}
      render={(row) => row}
    />
  );
}

function PlanHeading({ group, onStock }: Props & { group: PipeGroup }) {
  const display = useDisplay();
  return (
    <>
      <GroupHeading title={pipeTitle(group.pipe, display)} detail={listSummary(group.pieces)} />
      <Panel>
        <Text testID="plan-headline" variant="heading">
          {planHeadline(group)}
        </Text>
        {group.stock.otherSticks.length > 0 && (
          <Text variant="label">{pullByLength(group, display) || ' '}</Text>
        )}
        <RowButton
          testID="stock"
          icon="expand"
          title={stockName(group, display)}
          detail="Sticks, drops, kerf and trim"
          onPress={() => onStock(group.key)}
        />
      </Panel>
    </>
  );
}

function CutRow({ number, piece, copy, length, sawn }: PlacedCut & { piece?: Piece }) {
  const display = useDisplay();
  const { warning, typed } = useSpoolNotes(piece) ?? {};
  const { tick } = useCutList();
  return (
    <Row>
      <TickRow
        testID={`cut-${number}-${copy}`}
        title={pieceTitle({ number, name: piece?.name ?? '' })}
        amount={formatLength(length, display)}
        detail={typed}
        warning={warning}
        done={sawn}
        ticked={sawn}
        onTick={(ticked) => tick(number, ticked, copy ?? undefined)}
      />
    </Row>
  );
}
