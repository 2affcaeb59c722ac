import type { ReactElement } from 'react';

import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { useStickPlans } from '../../hooks/useStickPlans';
import { formatLength } from '../../services/calc';
import {
  leftoverName,
  listSummary,
  pieceTitle,
  pipeTitle,
  planHeadline,
  replan,
  stockName,
  tooLongName,
  type GroupPlan,
  type PipeGroup,
  type PlannedCut,
} from '../../services/cutlist';
import { LongList } from '../content/LongList';
import { Message } from '../content/Message';
import { Panel } from '../content/Panel';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { RowButton } from '../controls/RowButton';
import { GroupHeading } from './GroupHeading';
import { StickBar } from './StickBar';
import { TickRow } from './TickRow';

interface Props {
  onStock(group: PipeGroup): void;
}

/** Each pipe's sticks, with the pieces to saw from each. */
export function PlanList({ onStock }: Props) {
  const display = useDisplay();
  const plans = useStickPlans();

  const rows = plans?.flatMap((plan) => [
    <PlanHeading key={plan.key} plan={plan} onStock={onStock} />,
    ...plan.tooLong.map((piece) => (
      <Message key={`long ${piece.number}`} reason={tooLongName(piece, display)} />
    )),
    ...plan.sticks.flatMap((stick, i) => [
      <GroupHeading
        key={`${plan.key} ${i}`}
        minor
        title={`Stick ${i + 1}`}
        detail={leftoverName(stick, display)}
      />,
      <StickBar key={`${plan.key} bar ${i}`} stick={stick} stock={plan.stock} />,
      ...stick.cuts.map((cut) => <CutRow key={`${cut.piece.number}.${cut.copy}`} {...cut} />),
    ]),
  ]);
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

function PlanHeading({ plan, onStock }: Props & { plan: GroupPlan }) {
  const display = useDisplay();
  const { change } = useCutList();
  const ticks = plan.sticks.flatMap(({ cuts }) => cuts.map(({ ticked }) => ticked));
  return (
    <>
      <GroupHeading title={pipeTitle(plan.pipe, display)} detail={listSummary(plan.pieces)} />
      <Panel>
        <Text testID="plan-headline" variant="title">
          {planHeadline(plan)}
        </Text>
        <Row wrap>
          <RowButton
            grow
            testID="stock"
            icon="expand"
            title={stockName(plan.stock, display)}
            onPress={() => onStock(plan)}
          />
          {ticks.includes(true) && ticks.includes(false) && (
            <Button
              testID="replan"
              variant="tag"
              text="Replan"
              label="Replan the uncut pieces on new sticks"
              onPress={() => change((list) => replan(list, plan.key))}
            />
          )}
        </Row>
      </Panel>
    </>
  );
}

function CutRow({ piece, copy, ticked }: PlannedCut) {
  const display = useDisplay();
  const { tick } = useCutList();
  return (
    <Row>
      <TickRow
        testID={`cut-${piece.number}-${copy + 1}`}
        title={pieceTitle(piece)}
        amount={formatLength(piece.length, display)}
        ticked={ticked}
        onTick={(cut) => tick(piece, cut, copy)}
      />
    </Row>
  );
}
