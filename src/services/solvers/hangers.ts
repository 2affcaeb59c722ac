import { formatLength, formatRun, type Display, type HangerRow, type Measure } from '../calc';

export interface HangerTableData {
  rows: HangerRow[];
  /** The height at the high end. With it the table gives heights, and without it drops. */
  start: Measure | null;
}

export const hangerMeasure = ({ start }: HangerTableData) => (start ? 'Height' : 'Drop');

/** A row in words. Heights read in feet if the start was typed in feet. */
export function hangerLine(
  { hanger, along, drop }: HangerRow,
  start: Measure | null,
  display: Display,
) {
  const format = start?.feet ? formatRun : formatLength;
  return {
    name: hanger ? `Hanger ${hanger}` : 'End',
    along: formatRun(along, display),
    value: format(start ? start.value - drop : drop, display),
  };
}

export function hangersAsText(table: HangerTableData, display: Display): string {
  const lines = table.rows.map((row) => hangerLine(row, table.start, display));
  return [
    `${hangerMeasure(table)} at each hanger, from the high end`,
    ...lines.map(({ name, along, value }) => `${name} at ${along}: ${value}`),
  ].join('\n');
}
