import { useState } from 'react';

import { Button } from '../../../components/controls/Button';
import { AddToListButton } from '../../../components/cutlist/AddToListButton';
import { PipeRow } from '../../../components/offsets/PipeRow';
import { RackRow } from '../../../components/offsets/RackRow';
import { RackSheet } from '../../../components/offsets/RackSheet';
import { TightWays } from '../../../components/offsets/TightWays';
import { TurnButtons } from '../../../components/offsets/TurnButtons';
import { Note } from '../../../components/results/Note';
import { useAppState } from '../../../contexts/StoreContext';
import { useCalculator } from '../../../hooks/useCalculator';
import { formatAngle, formatLength } from '../../../services/calc';
import { RACK } from '../../../services/calculators';
import { FAMILY } from '../../../services/catalog';
import { drawRack } from '../../../services/drawing';
import { exactAngle } from '../../../services/solvers';
import type { AppState } from '../../../services/store';
import { angleRow } from '../../calculator/angleRow';
import { CalculatorLayout } from '../../calculator/CalculatorLayout';
import { ModeSwitch } from '../../calculator/Modes';
import { useOpenElbow } from '../../navigation/routes';

function draw(state: AppState) {
  const { job, lines, sound } = RACK.worked(state);
  return drawRack(
    sound ? job : null,
    lines,
    FAMILY[state.pipe.family].joint,
    state.settings.simpleTurn,
    state.settings,
  );
}

function triangle(state: AppState) {
  const { job } = RACK.worked(state);
  return job
    ? `Travel ${formatLength(job.travel, state.settings)} · Run ${formatLength(job.run, state.settings)} · ${formatAngle(job.angleDeg)}`
    : '';
}

export function RackMode() {
  const { choices, edit } = useCalculator('rack', 'count');
  const fromRun = useAppState((state) => RACK.worked(state).fromRun);
  const openElbow = useOpenElbow('rack');
  const [editing, setEditing] = useState<number | null>(null);
  const lines = Array.from({ length: choices.count });
  return (
    <>
      <CalculatorLayout
        tab="rack"
        cardCount={lines.length}
        cards={lines.map((_, line) => (
          <RackRow key={line} line={line} onPress={() => setEditing(line)} />
        ))}
        notes={
          <>
            <Note testID="note" text={triangle} />
            <TightWays ways={RACK.ways} onAngle={(angleDeg) => edit(exactAngle(angleDeg))} />
          </>
        }
        announcement={RACK.announcement}
        draw={draw}
        overDiagram={<TurnButtons tab="simple" />}
        rows={[
          {
            key: 'pipe',
            node: (
              <PipeRow worked={RACK.worked} onMarkElbow={openElbow}>
                <Button
                  testID="open-lines"
                  variant="tag"
                  label={`${lines.length}\nlines`}
                  onPress={() => setEditing(0)}
                />
                <AddToListButton pieces={RACK.pieces} />
              </PipeRow>
            ),
          },
          { key: 'fields', fields: RACK.fields },
          angleRow({ tab: 'rack', runField: RACK.run }, fromRun),
        ]}
        modes={<ModeSwitch mode="rack" />}
      />
      {editing !== null && <RackSheet first={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
