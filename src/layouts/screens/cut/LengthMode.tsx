import { useState } from 'react';

import { Message } from '../../../components/content/Message';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { FieldRow } from '../../../components/fields/FieldRow';
import { TravelLink } from '../../../components/offsets/TravelLink';
import { EndSheet } from '../../../components/pipe/EndSheet';
import { CutCard } from '../../../components/results/CutCard';
import { Equation } from '../../../components/results/Equation';
import { useCalculator, useLive } from '../../../hooks/useCalculator';
import { usePipe } from '../../../hooks/usePipe';
import { answerOf, formatLength, writeEquation } from '../../../services/calc';
import { endName, measuredTo, pipeKey, pipeName } from '../../../services/catalog';
import { drawCut } from '../../../services/drawing';
import { fillEnd, OFFSET_TITLE, SIDES, solveCut, type Side } from '../../../services/solvers';
import { CalculatorLayout, type ControlRow } from '../../calculator/CalculatorLayout';
import { CutModes } from './CutModes';

export function LengthMode() {
  const { state, edit, field, display } = useCalculator('cut');
  const pipe = usePipe();
  const [calcSide, setCalcSide] = useState<Side | null>(null);
  const result = useLive(solveCut(state));
  const cut = answerOf(result);
  const fittingAt = (side: Side) => state[`end${side}`]?.fitting ?? null;
  const [pipeA, pipeB] = SIDES.map((side) => state[`end${side}`]?.pipe);
  const mismatch =
    pipeA && pipeB && pipeKey(pipeA) !== pipeKey(pipeB)
      ? `Check the ends: A is for ${pipeName(pipeA, display)} and B for ${pipeName(pipeB, display)}`
      : null;

  const travel = {
    ...field('travel', 'Travel', 'travelFrom'),
    source: state.travelFrom
      ? `from ${OFFSET_TITLE[state.travelFrom]}`
      : SIDES.map(fittingAt).map(measuredTo).join(' to '),
  };
  const takeoutRow = (side: Side): ControlRow => {
    const filled = state[`end${side}`];
    const takeout = field(`takeout${side}`, `Takeout ${side}`, `end${side}`);
    const typed = takeout.measure ? 'as typed, no gap' : undefined;
    const fields = [
      {
        ...takeout,
        placeholder: 'Tap to enter. An open end is zero',
        source: filled ? endName(filled, display) : typed,
      },
    ];
    return {
      key: side,
      fields,
      node: (
        <FieldRow fields={fields}>
          <Button
            testID={`calc-${side}`}
            text="Calc"
            label={`Calc takeout ${side}`}
            onPress={() => setCalcSide(side)}
          />
        </FieldRow>
      ),
    };
  };

  return (
    <>
      <CalculatorLayout
        tab="cut"
        title="Cut length"
        cardCount={1}
        cards={
          <CutCard
            result={result}
            origin={{ pipe: pipeA ?? pipeB ?? pipe, fittings: SIDES.map(fittingAt) }}
          />
        }
        noteLines={0.6}
        notes={
          <>
            {cut && <Equation text={writeEquation(cut, display)} />}
            {mismatch && <Message reason={mismatch} />}
          </>
        }
        announcement={cut && `Cut length, ${formatLength(cut.length, display)}`}
        draw={drawCut(cut, SIDES.map(fittingAt), display)}
        rows={[
          { key: 'travel', fields: [travel] },
          {
            key: 'links',
            node: (
              <Row>
                <TravelLink source="rolling" />
                <TravelLink source="simple" />
              </Row>
            ),
          },
          ...SIDES.map(takeoutRow),
        ]}
        modes={<CutModes />}
      />
      {calcSide && (
        <EndSheet
          side={calcSide}
          fitting={fittingAt(calcSide)}
          onFill={(sides, end) => sides.forEach((side) => edit(fillEnd(side, end, pipe)))}
          onClose={() => setCalcSide(null)}
        />
      )}
    </>
  );
}
