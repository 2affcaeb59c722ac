import { useEffect } from 'react';

import { Announcer } from '../../../components/content/Announcer';
import { FieldRow } from '../../../components/fields/FieldRow';
import { LengthCard } from '../../../components/results/LengthCard';
import { ResetButton } from '../../../components/sheets/ResetButton';
import { CardSizeContext } from '../../../contexts/CardSizeContext';
import { useKeypad } from '../../../contexts/KeypadContext';
import { useMetrics } from '../../../contexts/MetricsContext';
import { formatLength } from '../../../services/calc';
import { TAPE, TITLE } from '../../../services/calculators';
import type { AppState } from '../../../services/store';
import { SIZE } from '../../../services/theme';
import { Page } from '../../Page';

function announcement(state: AppState) {
  const total = TAPE.total(state);
  return total === undefined ? null : `Total, ${formatLength(total, state.settings)}`;
}

export function TapeMathScreen() {
  const keypad = useKeypad();
  const { columnWidth } = useMetrics();
  useEffect(() => keypad.open(TAPE.field, 'screen'), [keypad]);
  return (
    <Page
      title={TITLE.tape}
      actions={<ResetButton tab="tape" />}
      controls={<FieldRow whole fields={[TAPE.field]} />}
    >
      <CardSizeContext value={{ width: columnWidth, height: SIZE.heroCard }}>
        <LengthCard name="total" label="Total" tone="ink" inches={TAPE.total} />
      </CardSizeContext>
      <Announcer text={announcement} />
    </Page>
  );
}
