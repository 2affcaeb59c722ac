import type { Display } from '../calc';
import { sizeName } from './sizes';

export const JOINTS = ['butt-weld', 'socket-weld', 'other'] as const;

/** How an end is joined, which decides the gap left there. */
export type Joint = (typeof JOINTS)[number];

interface FamilyInfo {
  /** As it reads after a size: 2″ butt-weld. */
  name: string;
  /** Short enough for a chip. */
  label: string;
  joint: Joint;
  /** Whether it is made up on the steel pipe of the diameter table. */
  steel?: true;
  threaded?: true;
  /** Where its figures come from. A family without a source has none, and is measured. */
  source?: string;
  /** Its figures differ between makers or publishers. */
  typical?: true;
}

const B16_11 = 'ASME B16.11 dimensions';

const families = {
  'butt-weld': {
    name: 'butt-weld',
    label: 'Butt-weld',
    joint: 'butt-weld',
    steel: true,
    source: 'ASME B16.9 dimensions',
  },
  'socket-weld-3000': {
    name: 'socket-weld 3000',
    label: 'Socket 3000',
    joint: 'socket-weld',
    steel: true,
    source: B16_11,
  },
  'socket-weld-6000': {
    name: 'socket-weld 6000',
    label: 'Socket 6000',
    joint: 'socket-weld',
    steel: true,
    source: B16_11,
  },
  'pvc-dwv': {
    name: 'PVC DWV',
    label: 'PVC DWV',
    joint: 'other',
    source: 'Charlotte Pipe DWV dimensions',
    typical: true,
  },
  'threaded-150': {
    name: 'threaded 150',
    label: 'Threaded 150',
    joint: 'other',
    steel: true,
    threaded: true,
    source: 'ASME B16.3 dimensions',
    typical: true,
  },
  'threaded-3000': {
    name: 'threaded 3000',
    label: 'Threaded 3000',
    joint: 'other',
    steel: true,
    threaded: true,
    source: B16_11,
    typical: true,
  },
  copper: { name: 'copper', label: 'Copper', joint: 'other' },
  press: { name: 'press', label: 'Press', joint: 'other' },
  grooved: { name: 'grooved', label: 'Grooved', joint: 'other' },
  'no-hub': { name: 'no-hub', label: 'No-hub', joint: 'other' },
  'pvc-pressure': { name: 'PVC pressure', label: 'PVC pressure', joint: 'other' },
} satisfies Record<string, FamilyInfo>;

export type Family = keyof typeof families;
export const FAMILY: Record<Family, FamilyInfo> = families;
export const FAMILIES = Object.keys(families) as Family[];
export const LISTED_FAMILIES = FAMILIES.filter((family) => FAMILY[family].source);

export interface Pipe {
  family: Family;
  size: string;
}

export const pipeName = ({ family, size }: Pipe, display: Display) =>
  `${sizeName(size, display)} ${FAMILY[family].name}`;

/** Equal for two pipes exactly when they are the same family and size. */
export const pipeKey = (pipe: Pipe | null) => (pipe ? `${pipe.family}|${pipe.size}` : 'none');

/** A pipe while it is being picked: no size is ever assumed. */
export interface PipePick {
  family: Family;
  size: string | null;
}

/** Family and size alone, for a record that should not keep the gaps too. */
export const barePipe = (pipe: Pipe | null): Pipe | null =>
  pipe && { family: pipe.family, size: pipe.size };
