import { TroubleNotice } from '../../components/content/TroubleNotice';
import { MeasureNote } from '../../components/offsets/MeasureNote';
import { PipeRow } from '../../components/offsets/PipeRow';
import { StockAngleButton } from '../../components/offsets/StockAngleButton';
import { TurnButtons } from '../../components/offsets/TurnButtons';
import { CutCard } from '../../components/results/CutCard';
import { LengthCard, type LengthCardProps } from '../../components/results/LengthCard';
import { Note } from '../../components/results/Note';
import { ResultCard } from '../../components/results/ResultCard';
import { useAppStates } from '../../contexts/StoreContext';
import { useCalculator } from '../../hooks/useCalculator';
import { usePipe } from '../../hooks/usePipe';
import { showAngle } from '../../services/calc';
import type { OffsetCalculator } from '../../services/calculators';
import type { Draw } from '../../services/drawing';
import { exactAngle, OFFSET_TITLE } from '../../services/solvers';
import type { AppState, Select } from '../../services/store';
import { useOpenElbow } from '../navigation/routes';
import { angleRow } from './angleRow';
import { CalculatorLayout } from './CalculatorLayout';

interface Props {
  offset: OffsetCalculator;
  draw: Select<Draw>;
  /** The tab's own cards, before and after Travel and Run. */
  firstCard?: LengthCardProps;
  lastCard?: LengthCardProps;
  note?: Select<string>;
}

/** All that Rolling and Simple share: the angle, the pipe, and the way from travel to a cut. */
export function OffsetLayout({ offset, draw, firstCard, lastCard, note }: Props) {
  const { tab, worked } = offset;
  const { choices, edit } = useCalculator(tab);
  const pipe = usePipe();
  const hasPipe = pipe !== null;
  const openElbow = useOpenElbow();
  const { unlisted, hasNote } = useAppStates((state) => {
    const { angleDeg, end } = worked(state);
    return {
      unlisted: !end && angleDeg,
      hasNote: Boolean(note?.(state)),
    };
  });
  const fromRun = choices.angleMode === 'run';
  const angle = (state: AppState) => {
    const { job } = worked(state);
    return job && showAngle(job.angleDeg);
  };

  return (
    <CalculatorLayout
      tab={tab}
      title={OFFSET_TITLE[tab]}
      cardCount={2 + [firstCard, lastCard, hasPipe].filter(Boolean).length}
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
          {lastCard && <LengthCard {...lastCard} />}
          {hasPipe && <CutCard worked={worked} />}
        </>
      }
      overDiagram={!hasNote && <TurnButtons tab={tab} />}
      notes={
        <>
          {pipe && unlisted ? <MeasureNote pipe={pipe} angleDeg={unlisted} /> : null}

          {hasNote && note && <Note testID="note" text={note} />}
          {hasPipe && <TroubleNotice record="fittings" />}
        </>
      }
      announcement={offset.announcement}
      draw={draw}
      rows={[
        { key: 'pipe', node: <PipeRow offset={offset} onMarkElbow={openElbow} /> },
        { key: 'fields', fields: offset.fields },
        angleRow({
          label: 'Angle',
          choice: choices,
          onChange: edit,
          runField: offset.run,
          besideRun: (
            <StockAngleButton offset={offset} onUse={(stock) => edit(exactAngle(stock))} />
          ),
        }),
      ]}
    />
  );
}
