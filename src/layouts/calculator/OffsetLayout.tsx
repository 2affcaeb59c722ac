import { TroubleNotice } from '../../components/content/TroubleNotice';
import { MeasureNote } from '../../components/offsets/MeasureNote';
import { PipeRow } from '../../components/offsets/PipeRow';
import { StockAngleNote } from '../../components/offsets/StockAngleNote';
import { CutCard } from '../../components/results/CutCard';
import { LengthCard, type LengthCardProps } from '../../components/results/LengthCard';
import { Note } from '../../components/results/Note';
import { ResultCard } from '../../components/results/ResultCard';
import { useCalculator } from '../../hooks/useCalculator';
import type { useOffset } from '../../hooks/useOffset';
import { answerOf, formatLength, showAngle } from '../../services/calc';
import type { Draw } from '../../services/drawing';
import { exactAngle, OFFSET_TITLE, type OffsetTab } from '../../services/solvers';
import type { Field } from '../../services/store';
import { useOpenElbow } from '../navigation/routes';
import { angleRow } from './angleRow';
import { CalculatorLayout } from './CalculatorLayout';

interface Props {
  tab: OffsetTab;
  offset: ReturnType<typeof useOffset>;
  fields: Field[];
  draw: Draw;
  /** The tab's own cards, before and after Travel and Run. */
  firstCard?: LengthCardProps;
  lastCard?: LengthCardProps;
  note?: string;
}

/** All that Rolling and Simple share: the angle, the pipe, and the way from travel to a cut. */
export function OffsetLayout({ tab, offset, fields, draw, firstCard, lastCard, note }: Props) {
  const { state, edit, field, display } = useCalculator(tab);
  const { job, pipe, angleDeg, end, cut } = offset;
  const openElbow = useOpenElbow();
  const piece = answerOf(cut);
  const fromRun = state.angleMode === 'run';
  const runField = { ...field('run', 'Run'), error: offset.runError };
  const unlisted = pipe && angleDeg !== null && !end;

  const say = (label: string, inches?: number) =>
    inches === undefined ? '' : `${label}, ${formatLength(inches, display)}. `;
  const announcement =
    job &&
    say('Cut length', piece?.length) +
      say('Travel', job.travel) +
      (fromRun ? `Angle, ${showAngle(job.angleDeg).main}` : say('Run', job.run));

  return (
    <CalculatorLayout
      tab={tab}
      title={`${OFFSET_TITLE[tab]} offset`}
      cardCount={2 + [firstCard, lastCard, pipe].filter(Boolean).length}
      favorLastCard={pipe !== null}
      cards={
        <>
          {firstCard && <LengthCard {...firstCard} />}
          <LengthCard name="travel" label="Travel" letter="T" tone="travel" inches={job?.travel} />
          {fromRun ? (
            <ResultCard
              name="angle"
              label="Angle"
              tone="ink"
              shown={job && showAngle(job.angleDeg)}
            />
          ) : (
            <LengthCard name="run" label="Run" letter="R" tone="run" inches={job?.run} />
          )}
          {lastCard && <LengthCard {...lastCard} />}
          {pipe && (
            <CutCard
              result={cut}
              origin={{ pipe, fittings: end ? [end.fitting, end.fitting] : [] }}
            />
          )}
        </>
      }
      noteLines={[unlisted, fromRun, note].filter(Boolean).length}
      notes={
        <>
          {unlisted && <MeasureNote pipe={pipe} angleDeg={angleDeg} />}
          {fromRun && job && (
            <StockAngleNote job={job} onUse={(stock) => edit(exactAngle(stock))} />
          )}
          {note ? <Note testID="note" text={note} /> : null}
          {pipe && <TroubleNotice record="fittings" />}
        </>
      }
      announcement={announcement}
      draw={draw}
      rows={[
        {
          key: 'pipe',
          node: (
            <PipeRow
              angleDeg={angleDeg}
              end={end}
              cut={piece}
              onMarkElbow={() => angleDeg && openElbow(angleDeg)}
            />
          ),
        },
        { key: 'fields', fields },
        angleRow({ label: 'Angle', choice: state, onChange: edit, runField }),
      ]}
    />
  );
}
