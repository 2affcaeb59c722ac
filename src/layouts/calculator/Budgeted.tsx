import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '../../components/fields/FieldRow';
import { useHeights, useMeasure } from '../../contexts/HeightsContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState } from '../../contexts/StoreContext';
import type { Field } from '../../services/store';
import { TabHeader } from '../Header';
import { budget } from './verticalBudget';

/** A row of controls. Given only `fields`, it is those fields side by side. */
export interface ControlRow {
  key: string;
  fields?: Field[];
  node?: ReactNode;
}

function useBudget<T>(rows: ControlRow[], pick: (shares: ReturnType<typeof budget>) => T) {
  const metrics = useMetrics();
  const openRow = useAppState(({ entry }) =>
    rows.findIndex(({ fields }) => fields?.some(({ id }) => id === entry?.field.id)),
  );
  return useHeights((heights) => {
    const needs = rows.map(({ key, fields = [] }) => ({
      fields: fields.length,
      height: heights[key] ?? 0,
    }));
    return pick(budget({ results: heights.answers ?? 0, rows: needs, openRow }, metrics));
  });
}

/** A calculator's header, while its `rows` leave room for it. */
export function BudgetedHeader({
  rows,
  title,
  children,
}: PropsWithChildren<{ rows: ControlRow[]; title: string }>) {
  const hidden = useBudget(rows, ({ header }) => !header);
  return (
    <TabHeader title={title} hidden={hidden}>
      {children}
    </TabHeader>
  );
}

/** As many of a calculator's rows as there is room for. */
export function BudgetedRows({ rows }: { rows: ControlRow[] }) {
  const [oneLine, ...rowsShown] = useBudget(rows, (shares) => [
    shares.oneLine,
    ...shares.rowsShown,
  ]);
  return rows.map((row, i) => (
    <MeasuredRow key={row.key} row={row} shown={rowsShown[i]} oneLine={oneLine} />
  ));
}

function MeasuredRow({
  row,
  shown,
  oneLine,
}: {
  row: ControlRow;
  shown?: boolean;
  oneLine?: boolean;
}) {
  const { gap } = useMetrics();
  return (
    <View onLayout={useMeasure(row.key)} style={shown ? { gap } : styles.hidden}>
      {row.node ?? <FieldRow fields={row.fields ?? []} oneLine={oneLine} />}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
