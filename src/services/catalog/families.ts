import { formatFine, roundTo, type Display } from '../calc';
import { figureOf } from './dimensions';
import type { Joint } from './joints';
import { isolated } from './names';
import { scheduleName, SCHEDULES, sizeName, steelPipe } from './sizes';

interface FamilyInfo {
  /** As it reads after a size: 2″ butt-weld. */
  name: string;
  /** Short enough for a chip. */
  label: string;
  joint: Joint;
  /** What its pipe is. PVC has steel's outside diameter. */
  pipe?: 'steel' | 'pvc' | 'copper';
  /** Where its figures come from. A family without a source has none, and is measured. */
  source?: string;
  /** Its figures differ between makers or publishers. */
  typical?: true;
  /** It is sold in sizes that no table here lists, whose fittings are measured. */
  anySize?: true;
}

const B16_11 = 'ASME B16.11 dimensions';

const families = {
  'butt-weld': {
    name: 'butt-weld',
    label: 'Butt-weld',
    joint: 'butt-weld',
    pipe: 'steel',
    source: 'ASME B16.9 dimensions',
  },
  'socket-weld-3000': {
    name: 'socket-weld 3000',
    label: 'Socket 3000',
    joint: 'socket-weld',
    pipe: 'steel',
    source: B16_11,
  },
  'socket-weld-6000': {
    name: 'socket-weld 6000',
    label: 'Socket 6000',
    joint: 'socket-weld',
    pipe: 'steel',
    source: B16_11,
  },
  'threaded-150': {
    name: 'threaded 150',
    label: 'Threaded 150',
    joint: 'threaded',
    pipe: 'steel',
    source: 'ASME B16.3 dimensions',
    typical: true,
  },
  'threaded-3000': {
    name: 'threaded 3000',
    label: 'Threaded 3000',
    joint: 'threaded',
    pipe: 'steel',
    source: B16_11,
    typical: true,
  },
  copper: {
    name: 'copper',
    label: 'Copper',
    joint: 'socket',
    pipe: 'copper',
    source: 'NIBCO wrought dimensions',
    typical: true,
    anySize: true,
  },
  'pvc-dwv': {
    name: 'PVC DWV',
    label: 'PVC DWV',
    joint: 'socket',
    pipe: 'pvc',
    source: 'Charlotte Pipe DWV dimensions',
    typical: true,
  },
  'pvc-pressure': {
    name: 'PVC pressure',
    label: 'PVC pressure',
    joint: 'socket',
    pipe: 'pvc',
    source: 'Charlotte Pipe Schedule 40 dimensions',
    typical: true,
    anySize: true,
  },
  grooved: {
    name: 'grooved',
    label: 'Grooved',
    joint: 'grooved',
    pipe: 'steel',
    source: 'Victaulic and Gruvlok standard dimensions',
    typical: true,
    anySize: true,
  },
  press: { name: 'press', label: 'Press', joint: 'other', anySize: true },
  'no-hub': { name: 'no-hub', label: 'No-hub', joint: 'other', anySize: true },
} satisfies Record<string, FamilyInfo>;

export type Family = keyof typeof families;
export const FAMILY: Record<Family, FamilyInfo> = families;
export const FAMILIES = Object.keys(families) as Family[];
export const LISTED_FAMILIES = FAMILIES.filter((family) => FAMILY[family].source);

/** Copper tube goes by type, where other pipe has a schedule. */
const TUBE_TYPES = ['K', 'L', 'M'] as const;
export const WALL_NAMES = [...SCHEDULES, ...TUBE_TYPES];
export const wallNamesOf = (family: Family): readonly (typeof WALL_NAMES)[number][] =>
  family === 'copper' || family === 'press' ? TUBE_TYPES : SCHEDULES;

export const MAX_MATERIAL = 30;

export interface Pipe {
  family: Family;
  size: string;
  /** These two change no figure. They only keep pipes that differ off one stick. */
  schedule?: (typeof WALL_NAMES)[number];
  material?: string;
  /** Only for tube, which goes by this in place of its family and size. */
  od?: number;
}

export const tubeOf = (od: number): Pipe => ({
  family: 'butt-weld',
  size: '1',
  od: roundTo(od, 3),
});

export const pipeName = ({ family, size, schedule, od, material = '' }: Pipe, display: Display) =>
  [
    od ? `${formatFine(od, display)} OD tube` : `${sizeName(size, display)} ${FAMILY[family].name}`,
    schedule && scheduleName(schedule),
    isolated(material.trim()),
  ]
    .filter(Boolean)
    .join(' · ');

/** Equal for two pipes exactly when they can share a stick. */
export const pipeKey = (pipe: Pipe | null) =>
  pipe
    ? [pipe.family, pipe.size, pipe.schedule, pipe.material?.trim().toLowerCase(), pipe.od]
        .join('|')
        .replace(/\|+$/, '')
    : 'none';

/** A pipe while it is being picked: no size is ever assumed. */
export interface PipePick extends Omit<Pipe, 'size'> {
  size: string | null;
}

/** The pipe alone, for a record that should not keep the gaps too. */
export function barePipe(pick: PipePick | null): Pipe | null {
  if (!pick?.size) return null;
  const { family, size, schedule } = pick;
  const material = pick.material?.trim();
  return { family, size, ...(schedule && { schedule }), ...(material && { material }) };
}

/** The outside diameter in inches, or null where none is listed. */
export function diameterOf({ family, size }: Pipe): number | null {
  const { pipe } = FAMILY[family];
  if (pipe === 'copper') return figureOf('copper TUBE', size, 'od')?.inches ?? null;
  return pipe ? steelPipe(size).od : null;
}
