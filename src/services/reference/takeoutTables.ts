import { formatLength, type Display } from '../calc';
import {
  figureSource,
  fitAlone,
  FITTING,
  groupOf,
  listingsOf,
  partName,
  partsOf,
  PORT_NAME,
  RATINGS,
  sizeName,
  SIZES,
  sizesName,
  VALVE,
  type Family,
  type Fitted,
  type FittingPart,
  type Group,
  type Part,
  type TeePort,
} from '../catalog';
import type { Passage } from './types';

type Row = [sizes: string[], ...cells: (Fitted | null)[]];

function passage(
  heading: string,
  head: string[],
  rows: Row[],
  family: Family,
  display: Display,
): Passage {
  const listed = rows.filter(([, ...cells]) => cells.some(Boolean));
  const parts = listed.flatMap(([, ...cells]) => cells.filter((cell) => cell !== null));
  const marked = !parts.every(({ figure }) => figure?.typical);
  const mark = ({ figure }: Fitted) => (marked && figure?.typical ? '*' : '');
  const sources = parts.map((part) =>
    mark(part) ? '* Typical: one publisher prints it.' : figureSource(part, family),
  );
  return {
    heading,
    paragraphs: [...new Set(sources)].sort().reverse(),
    table: {
      head: ['Size', ...head],
      rows: listed.map(([sizes, ...cells]) => [
        sizes.length > 1 ? sizesName(sizes, display) : sizeName(sizes[0] ?? '', display),
        ...cells.map((cell) =>
          cell ? formatLength(cell.near.takeout, display) + mark(cell) : '—',
        ),
      ]),
    },
  };
}

/** Parts of one size side by side. */
function bySize(heading: string, parts: Part[], family: Family, display: Display): Passage {
  const names = parts.map((part) =>
    part.kind === 'valve'
      ? VALVE[part.valve].name
      : partName(part, family, null, display).replace(/(?<=end) \d+$/, ''),
  );
  const rows = SIZES.map((size): Row => [
    [size],
    ...parts.map((part) => fitAlone(part, { family, size })),
  ]);
  return passage(heading, names, rows, family, display);
}

/** One part that comes in pairs of sizes, with a column for each of its ports. */
function byBothSizes(part: FittingPart, family: Family, display: Display): Passage {
  const { name, shape, flows } = FITTING[part.code];
  const ports: TeePort[] = flows
    ? ['branch', 'upstream', 'downstream']
    : shape === 'tee'
      ? ['run', 'branch']
      : ['run'];
  const rows = listingsOf(family, part.code).map((sizes): Row => {
    const [run = '', branch = run] = sizes;
    const at = (port: TeePort, size: string, other: string) =>
      fitAlone({ ...part, port, other }, { family, size });
    return [
      sizes,
      ...ports.map((port) => (port === 'branch' ? at(port, branch, run) : at(port, run, branch))),
    ];
  });
  return passage(
    name,
    shape === 'tee' ? ports.map((port) => `On its ${PORT_NAME[port]}`) : ['Length'],
    rows,
    family,
    display,
  );
}

const HEADING = {
  elbow: 'Elbows',
  flange: 'Flanges and stub ends',
  other: 'Caps, couplings and unions',
};

export function takeoutTables(family: Family, group: Group, display: Display): Passage[] {
  const listed = (parts: Part[]) =>
    parts.filter(
      (part) => groupOf(part) === group && SIZES.some((size) => fitAlone(part, { family, size })),
    );
  if (group === 'valve')
    return RATINGS.map((rating) =>
      bySize(`Class ${rating} valves`, listed(partsOf(family, rating)), family, display),
    );
  if (group !== 'tee' && group !== 'reducer')
    return [bySize(HEADING[group], listed(partsOf(family)), family, display)];
  return partsOf(family).flatMap((part) =>
    part.kind === 'fitting' && groupOf(part) === group ? byBothSizes(part, family, display) : [],
  );
}
