import { useState } from 'react';

import { Message } from '../../../components/content/Message';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { FieldRow } from '../../../components/fields/FieldRow';
import { TravelLink } from '../../../components/offsets/TravelLink';
import { EndSheet } from '../../../components/pipe/EndSheet';
import { CutCard } from '../../../components/results/CutCard';
import { Equation } from '../../../components/results/Equation';
import { useAppState, useAppStore } from '../../../contexts/StoreContext';
import { usePipe } from '../../../hooks/usePipe';
import { answerOf, writeEquation } from '../../../services/calc';
import { CUT } from '../../../services/calculators';
import { drawCut } from '../../../services/drawing';
import { fillEnd, SIDES, type Side } from '../../../services/solvers';
import type { AppState } from '../../../services/store';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import type { ControlRow } from '../../calculator/ControlsPane';
import { CutModes } from './CutModes';

function draw(state: AppState) {
  const { cut, fittings } = CUT.worked(state);
  return drawCut(answerOf(cut), fittings, state.settings);
}

function Notes() {
  const mismatch = useAppState((state) => CUT.worked(state).mismatch);
  const equation = useAppState((state) => {
    const cut = answerOf(CUT.worked(state).cut);
    return cut && writeEquation(cut, state.settings);
  });
  return (
    <>
      {equation && <Equation text={equation} />}
      {mismatch && <Message reason={mismatch} />}
    </>
  );
}

export function LengthMode() {
  const store = useAppStore();
  const pipe = usePipe();
  const [calcSide, setCalcSide] = useState<Side | null>(null);
  const fitting = useAppState(({ cut }) => (calcSide && cut?.[`end${calcSide}`]?.fitting) ?? null);

  const takeoutRow = (side: Side): ControlRow => ({
    key: side,
    fields: [CUT.takeouts[side]],
    node: (
      <FieldRow fields={[CUT.takeouts[side]]}>
        <Button
          testID={`calc-${side}`}
          text="Calc"
          label={`Calc takeout ${side}`}
          onPress={() => setCalcSide(side)}
        />
      </FieldRow>
    ),
  });

  return (
    <>
      <CalculatorLayout
        tab="cut"
        title="Cut length"
        cardCount={1}
        cards={<CutCard worked={CUT.worked} />}
        noteLines={0.6}
        notes={<Notes />}
        announcement={CUT.announcement}
        draw={draw}
        rows={[
          { key: 'travel', fields: [CUT.travel] },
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
          fitting={fitting}
          onFill={(sides, end) =>
            sides.forEach((side) => store.edit('cut', fillEnd(side, end, pipe)))
          }
          onClose={() => setCalcSide(null)}
        />
      )}
    </>
  );
}
