import { useState } from 'react';

import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { FieldRow } from '../../../components/fields/FieldRow';
import { TravelLink } from '../../../components/offsets/TravelLink';
import { EndSheet } from '../../../components/picker/EndSheet';
import { PipeButton } from '../../../components/pipe/PipeButton';
import { CutCard } from '../../../components/results/CutCard';
import { Equation } from '../../../components/results/Equation';
import { MathButton } from '../../../components/results/MathButton';
import { useAppState, useAppStates, useAppStore } from '../../../contexts/StoreContext';
import { answerOf, writeEquation } from '../../../services/calc';
import { CUT } from '../../../services/calculators';
import type { Part } from '../../../services/catalog';
import { drawCut } from '../../../services/drawing';
import type { PipeChoice } from '../../../services/records';
import { fillEnd, listed, SIDES, type Side } from '../../../services/solvers';
import type { AppState } from '../../../services/store';
import type { ControlRow } from '../../calculator/Budgeted';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { ModeSwitch } from '../../calculator/Modes';

function draw(state: AppState) {
  const { cut, ends } = CUT.worked(state);
  return drawCut(
    answerOf(cut),
    ends.map((end) => end?.parts),
    state.settings,
  );
}

function CutEquation() {
  const equation = useAppState((state) => {
    const cut = answerOf(CUT.worked(state).cut);
    return cut && writeEquation(cut, state.settings);
  });
  return equation && <Equation text={equation} />;
}

function CalcSheet({ side, onClose }: { side: Side; onClose(): void }) {
  const store = useAppStore();
  const current = useAppStates(({ cut, pipe }) => ({ parts: cut?.[`end${side}`] ?? null, pipe }));
  const fill = (sides: readonly Side[]) => (parts: Part[] | null, pipe: PipeChoice) => {
    if (pipe !== current.pipe) store.choosePipe(pipe);
    if (parts)
      for (const each of sides)
        if (each !== side || parts !== current.parts) store.edit('cut', fillEnd(each, parts));
  };
  return (
    <EndSheet
      title={CUT.takeouts[side].label}
      current={current}
      onDone={fill([side])}
      also={{
        testID: 'same-both-ends',
        label: 'Same at both ends',
        needsParts: true,
        onPress: fill(SIDES),
      }}
      onClose={onClose}
    />
  );
}

export function LengthMode() {
  const [calcSide, setCalcSide] = useState<Side | null>(null);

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
        cardCount={1}
        cards={
          <CutCard
            cut={(state) => CUT.worked(state).cut}
            pieces={(state) => listed(CUT.worked(state), state.settings)}
          />
        }
        notes={<CutEquation />}
        announcement={CUT.announcement}
        draw={draw}
        rows={[
          {
            key: 'pipe',
            node: (
              <Row>
                <PipeButton />
                <MathButton worked={CUT.worked} />
              </Row>
            ),
          },
          {
            key: 'travel',
            fields: [CUT.travel],
            node: (
              <FieldRow fields={[CUT.travel]}>
                <TravelLink source="rolling" />
                <TravelLink source="simple" />
              </FieldRow>
            ),
          },
          ...SIDES.map(takeoutRow),
        ]}
        modes={<ModeSwitch mode="length" />}
      />
      {calcSide && <CalcSheet side={calcSide} onClose={() => setCalcSide(null)} />}
    </>
  );
}
