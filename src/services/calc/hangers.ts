import type { Slope } from './grade';
import { incomplete, invalid, ok, type Result } from './result';
import { HAIR } from './units';

const MAX_ROWS = 500;

export interface HangerRow {
  /** Counts from the high end. The last row, which is the end of the run, has none. */
  hanger: number | null;
  along: number;
  drop: number;
}

/** The drop at each hanger and at the end. 37'-6″ at 1/4 in/ft, every 4', has nine hangers 1″ apart. */
export function hangerRows({ run, drop }: Slope, spacing: number | null): Result<HangerRow[]> {
  if (spacing === null) return incomplete;
  if (spacing === 0) return invalid('Enter a spacing greater than 0');
  const rows = Math.max(1, Math.ceil(run / spacing - HAIR));
  if (rows > MAX_ROWS) return invalid(`That is over ${MAX_ROWS} rows. Enter a wider spacing`);
  const hangers = Array.from({ length: rows - 1 }, (_, i) => {
    const along = (i + 1) * spacing;
    return { hanger: i + 1, along, drop: (along / run) * drop };
  });
  return ok([...hangers, { hanger: null, along: run, drop }]);
}
