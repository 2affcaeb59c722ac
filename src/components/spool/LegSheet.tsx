import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useSpool } from '../../hooks/useSpool';
import { answerOf, lengthScale, writeEquation } from '../../services/calc';
import {
  addLeg,
  deleteLeg,
  faultInWords,
  freeTees,
  insertBefore,
  isInLine,
  isSideways,
  legTitle,
  stepLength,
  wayAcross,
  wayOffTee,
  type TeePlace,
  type Spool,
  type Way,
  type WorkedLeg,
} from '../../services/spool';
import { legsOf, shopOf, spoolOf, type Field } from '../../services/store';
import { Message } from '../content/Message';
import { Section } from '../content/Section';
import { Button } from '../controls/Button';
import { CheckRow } from '../controls/CheckRow';
import { Row } from '../controls/Row';
import { FieldRow } from '../fields/FieldRow';
import { Equation } from '../results/Equation';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';
import { WayButtons } from './Directions';
import { END_TITLE } from './LegTools';
import { RunAngles } from './RunAngles';

/** All about a leg but its lengths and its parts. */
export function LegSheet({ worked, onClose }: { worked: WorkedLeg; onClose(): void }) {
  const store = useAppStore();
  const display = useDisplay();
  const showToast = useShowToast();
  const spool = useSpool();
  const tees = freeTees(useAppState(legsOf), worked);
  const { leg, number, parent } = worked.route;
  const [cut, fault] = [answerOf(worked.cut), faultInWords(worked)];

  const add = (edit: (now: Spool) => Spool) => {
    onClose();
    spool.addAndType(edit);
  };
  const branch = (tee: TeePlace) =>
    add((now) => {
      const state = store.shown();
      const way = wayOffTee(now, shopOf(state), legsOf(state), tee);
      return addLeg(now, way ?? wayAcross(leg), undefined, tee);
    });
  const remove = () => {
    const count = spoolOf(store.shown()).legs.length;
    spool.change((now) => deleteLeg(now, leg.id));
    const also = [
      leg.end?.length && 'the parts at its end',
      spoolOf(store.shown()).legs.length < count - 1 && 'its branch',
    ].filter(Boolean);
    showToast({
      text: `Deleted leg ${number}${also.length > 0 ? `, with ${also.join(' and ')}` : ''}`,
    });
    onClose();
  };
  // A step that was already along the new way takes this one's old way.
  const turn = (at: number, way: Way) =>
    spool.changeLeg(leg.id, {
      steps: leg.steps.map((step, i) =>
        i === at
          ? { ...step, way }
          : isInLine(step.way, way)
            ? { ...step, way: leg.steps[at]?.way ?? way }
            : step,
      ),
    });
  const allowance: Field = {
    id: 'allowance',
    label: 'Field-fit allowance',
    optional: true,
    scale: ({ settings }) => lengthScale(settings),
    read: () => (leg.allowance ? { value: leg.allowance, feet: false } : null),
    onEntered: (measure) => spool.changeLeg(leg.id, { allowance: measure?.value }),
  };

  return (
    <Sheet steady label={`Leg ${number}`} onClose={onClose}>
      <SheetPage
        title={`Leg ${number}`}
        summary={legTitle(worked, display)}
        actions={<Button testID="delete" kind="danger" label="Delete" onPress={remove} />}
        fields={<FieldRow fields={[allowance]} />}
        buttons={<DoneButton onPress={onClose} />}
      >
        <Row wrap>
          <Button
            grow
            testID="insert-before"
            label="Insert before"
            onPress={() => add((now) => insertBefore(now, leg.id))}
          />
          <Button
            grow
            testID="insert-after"
            label="Insert after"
            onPress={() => add((now) => addLeg(now, wayAcross(leg, worked.next?.leg), leg))}
          />
        </Row>
        {tees.map((tee, i) => (
          <Button
            key={i}
            testID={`branch-${i + 1}`}
            label={
              tees.length > 1
                ? `Branch from the tee under ${END_TITLE[tee.end]}`
                : 'Branch from its tee'
            }
            onPress={() => branch(tee)}
          />
        ))}
        <CheckRow
          testID="leg-tight"
          label="Fitting to fitting"
          checked={Boolean(leg.tight)}
          onChange={(tight) => spool.changeLeg(leg.id, { tight: tight || undefined })}
        />
        {leg.steps.map((step, i) => (
          <Section
            minor
            key={i}
            title={
              leg.steps.length > 1
                ? `Direction of the ${stepLength(step, display) || 'empty step'}`
                : 'Direction'
            }
          >
            <WayButtons
              idPrefix={`step-${i + 1}`}
              value={step.way}
              onPress={(way) => turn(i, way)}
            />
          </Section>
        ))}
        {(leg.angleDeg !== undefined || isSideways(leg, parent)) && (
          <Section minor title="Angle from the leg before">
            <RunAngles id={leg.id} onChange={(angleDeg) => spool.changeLeg(leg.id, { angleDeg })} />
          </Section>
        )}
        {cut && <Equation text={writeEquation(cut, display)} />}
        {fault ? <Message reason={fault} /> : null}
      </SheetPage>
    </Sheet>
  );
}
