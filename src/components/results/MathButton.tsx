import type { ReactNode } from 'react';

import { useAppState } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { writeEquation } from '../../services/calc';
import { describeEnd } from '../../services/catalog';
import { cutColumn, type WorkedPiece } from '../../services/solvers';
import type { Select } from '../../services/store';
import { Facts } from '../content/Facts';
import { Message } from '../content/Message';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';
import { Equation } from './Equation';

const TITLE = 'How the cut is figured';

interface Props {
  worked: Select<WorkedPiece>;
  /** Controls for the top of the sheet. With them it also opens on a piece that is too tight. */
  children?: ReactNode;
}

export function MathButton({ worked, children }: Props) {
  const math = useOpen();
  const opens = useAppState(
    (state) =>
      worked(state).cut.status === 'ok' ||
      (Boolean(children) && worked(state).cut.status === 'invalid'),
  );
  return (
    <>
      <Button
        testID="show-equation"
        variant="tag"
        text="Math"
        label="Math for the cut length"
        disabled={!opens}
        onPress={math.open}
      />
      {math.isOpen && (
        <MathSheet worked={worked} onClose={math.close}>
          {children}
        </MathSheet>
      )}
    </>
  );
}

function MathSheet({ worked, onClose, children }: Props & { onClose(): void }) {
  const display = useDisplay();
  const { cut, ends } = useAppState(worked);
  const isShort = ends.every((end) => !end || end.parts.length < 2);
  const sources = new Set(
    ends.flatMap((end) => (end?.parts.length ? describeEnd(end, display) : [])),
  );
  return (
    <Sheet steady={Boolean(children)} label={TITLE} onClose={onClose}>
      <SheetPage title={TITLE} buttons={<DoneButton onPress={onClose} />}>
        {children}
        {cut.status === 'invalid' && <Message {...cut} />}
        {cut.status === 'ok' && isShort && <Equation text={writeEquation(cut.value, display)} />}
        {cut.status === 'ok' && (
          <Facts
            totaled
            testID="math-column"
            title="The cut, part by part"
            facts={cutColumn(cut.value, ends, display)}
          />
        )}
        {[...sources].map((source) => (
          <Text key={source} variant="small" tone="muted">
            {source}
          </Text>
        ))}
      </SheetPage>
    </Sheet>
  );
}
