import { StyleSheet, View } from 'react-native';

import { Announcer } from '../../components/content/Announcer';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { LiveDiagram } from '../../components/diagrams/LiveDiagram';
import { FieldRow } from '../../components/fields/FieldRow';
import { HangerTable } from '../../components/grade/HangerTable';
import { ConfirmButton } from '../../components/sheets/ConfirmButton';
import { useTyping } from '../../contexts/KeypadContext';
import { useAppStates, useAppStore } from '../../contexts/StoreContext';
import { useCopy } from '../../hooks/useCopy';
import { countOf } from '../../services/calc';
import { HANGERS } from '../../services/calculators';
import { hangersAsText } from '../../services/solvers';
import type { AppState } from '../../services/store';
import { SIZE } from '../../services/theme';
import { Page } from '../Page';
import { drawSlope } from './GradeScreen';

function announcement(state: AppState) {
  const { table } = HANGERS.worked(state);
  return table && countOf(table.rows.length - 1, 'hanger');
}

export function HangersScreen() {
  const store = useAppStore();
  const copy = useCopy();
  const typing = useTyping();
  const [hasTable, hasFault] = useAppStates((state) => [
    HANGERS.worked(state).table !== null,
    HANGERS.fields.some(({ error }) => error?.(state)),
  ]);
  const diagram = !typing && <LiveDiagram of="grade" height={2 * SIZE.diagram} draw={drawSlope} />;
  const copyTable = () => {
    const state = store.shown();
    const { table } = HANGERS.worked(state);
    if (table) void copy(hangersAsText(table, state.settings), 'the hanger table');
  };

  return (
    <Page
      title="Hangers"
      actions={
        <>
          <Button
            testID="copy-hangers"
            kind="quiet"
            label="Copy"
            silent
            disabled={!hasTable}
            onPress={copyTable}
          />
          <ConfirmButton
            testID="reset-hangers"
            kind="quiet"
            label="Reset"
            question="Reset Hangers?"
            consequence="This clears the spacing and the start height. The run and the grade stay."
            action="Reset"
            onConfirm={() => store.edit('grade', { inputs: { spacing: null, startHeight: null } })}
          />
        </>
      }
      list={
        hasTable ? (
          <View style={styles.table}>
            {diagram}
            <HangerTable />
            <Announcer text={announcement} />
          </View>
        ) : null
      }
      controls={<FieldRow fields={HANGERS.fields} />}
    >
      {diagram}
      {!hasFault && (
        <Text>
          Enter the hanger spacing to read the drop at each hanger. Add the height at the high end
          to read heights instead.
        </Text>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ table: { flex: 1, gap: 4 } });
