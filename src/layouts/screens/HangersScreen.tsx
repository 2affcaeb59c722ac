import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Diagram } from '../../components/diagrams/Diagram';
import { FieldRow } from '../../components/fields/FieldRow';
import { HangerTable } from '../../components/grade/HangerTable';
import { ConfirmButton } from '../../components/sheets/ConfirmButton';
import { FieldOrderContext, useTyping } from '../../contexts/KeypadContext';
import { useCopy } from '../../hooks/useCopy';
import { useHangers } from '../../hooks/useHangers';
import { drawGrade } from '../../services/drawing';
import { hangersAsText } from '../../services/solvers';
import { SIZE } from '../../services/theme';
import { Page } from '../Page';

export function HangersScreen() {
  const copy = useCopy();
  const typing = useTyping();
  const { slope, unit, table, fields, reset, display } = useHangers();
  const diagram = !typing && (
    <Diagram height={SIZE.diagram + 16} draw={drawGrade(slope, unit, display, table?.rows)} />
  );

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
            disabled={!table}
            onPress={() => table && copy(hangersAsText(table, display), 'the hanger table')}
          />
          <ConfirmButton
            testID="reset-hangers"
            kind="quiet"
            label="Reset"
            question="Reset Hangers?"
            consequence="This clears the spacing and the start height. The run and the grade stay."
            action="Reset"
            onConfirm={reset}
          />
        </>
      }
      list={
        table && (
          <View style={styles.table}>
            {diagram}
            <HangerTable table={table} />
          </View>
        )
      }
      controls={
        <FieldOrderContext value={fields.map(({ id }) => id).join(' ')}>
          <FieldRow fields={fields} />
        </FieldOrderContext>
      }
    >
      {diagram}
      {!fields.some(({ error }) => error) && (
        <Text>
          Enter the hanger spacing to read the drop at each hanger. Add the height at the high end
          to read heights instead.
        </Text>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ table: { flex: 1, gap: 4 } });
