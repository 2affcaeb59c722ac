import type { ReactNode } from 'react';

import { TroubleNotice } from '../../components/content/TroubleNotice';
import { MeasureNote } from '../../components/offsets/MeasureNote';
import { OffsetEnds } from '../../components/offsets/OffsetEnds';
import { PipeRow } from '../../components/offsets/PipeRow';
import { StockAngleButton } from '../../components/offsets/StockAngleButton';
import { TightWays } from '../../components/offsets/TightWays';
import { TurnButtons } from '../../components/offsets/TurnButtons';
import { CutCard } from '../../components/results/CutCard';
import { LengthCard, type LengthCardProps } from '../../components/results/LengthCard';
import { MathButton } from '../../components/results/MathButton';
import { ResultCard } from '../../components/results/ResultCard';
import { useAppState } from '../../contexts/StoreContext';
import { useCalculator } from '../../hooks/useCalculator';
import { usePipe } from '../../hooks/usePipe';
import { showAngle } from '../../services/calc';
import type { OffsetCalculator } from '../../services/calculators';
import { isWye } from '../../services/catalog';
import type { Draw } from '../../services/drawing';
import { exactAngle, listed } from '../../services/solvers';
import type { AppState, Select } from '../../services/store';
import { useOpenElbow } from '../navigation/routes';
import { angleRow } from './angleRow';
import { CalculatorLayout } from './CalculatorLayout';

interface Props {
  offset: OffsetCalculator;
  draw: Select<Draw>;
  /** The tab's own card, before Travel and Run. */
  firstCard?: LengthCardProps;
  modes?: ReactNode;
}

/** All that Rolling and Simple share: the angle, the pipe, and the way from travel to a cut. */
export function OffsetLayout({ offset, draw, firstCard, modes }: Props) {
  const { tab, worked } = offset;
  const { edit } = useCalculator(tab);
  const pipe = usePipe();
  const hasPipe = pipe !== null;
  const openElbow = useOpenElbow(tab);
  const unlisted = useAppState(
    (state) => worked(state).ends.includes(null) && worked(state).angleDeg,
  );
  // The pipe's row names it too, but gives way to the keypad.
  const branch = useAppState((state) => {
    const part = worked(state).fitUp.parts.find(Boolean);
    return part && (isWye(part) ? 'wye' : 'tee');
  });
  const takeAngle = (angleDeg: number) => edit(exactAngle(angleDeg));
  const fromRun = useAppState((state) => worked(state).fromRun);
  const angle = (state: AppState) => {
    const { job } = worked(state);
    return job && showAngle(job.angleDeg);
  };

  return (
    <CalculatorLayout
      tab={tab}
      cardCount={2 + [firstCard, hasPipe].filter(Boolean).length}
      favorLastCard={hasPipe}
      cards={
        <>
          {firstCard && <LengthCard {...firstCard} />}
          <LengthCard
            name="travel"
            label="Travel"
            letter="T"
            tone="travel"
            inches={(state) => worked(state).job?.travel}
          />
          {fromRun ? (
            <ResultCard name="angle" label="Angle" tone="ink" shown={angle} />
          ) : (
            <LengthCard
              name="run"
              label="Run"
              letter="R"
              tone="run"
              inches={(state) => worked(state).job?.run}
            />
          )}

          {hasPipe && (
            <CutCard
              label={branch && `Cut, off a ${branch}`}
              cut={(state) => worked(state).cut}
              pieces={(state) => listed(worked(state), state.settings)}
            />
          )}
        </>
      }
      overDiagram={<TurnButtons tab={tab} />}
      notes={
        <>
          {pipe && unlisted ? <MeasureNote pipe={pipe} angleDeg={unlisted} /> : null}

          <TightWays ways={offset.ways} onAngle={takeAngle} onElbows={() => openElbow(true)} />
          {hasPipe && <TroubleNotice record="fittings" />}
        </>
      }
      announcement={offset.announcement}
      draw={draw}
      modes={modes}
      rows={[
        {
          key: 'pipe',
          node: (
            <PipeRow worked={worked} onMarkElbow={openElbow}>
              {hasPipe && (
                <MathButton worked={worked}>
                  <OffsetEnds offset={offset} />
                </MathButton>
              )}
            </PipeRow>
          ),
        },
        { key: 'fields', fields: offset.fields },
        angleRow(
          {
            tab,
            runField: offset.run,
            besideRun: <StockAngleButton offset={offset} onUse={takeAngle} />,
          },
          fromRun,
        ),
      ]}
    />
  );
}
