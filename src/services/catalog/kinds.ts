import type { Family } from './families';
import type { Rating } from './joints';

/** What a part is, for working out its ports and for drawing it. */
export type Shape = FittingShape | ValveShape | 'gasket' | 'block';
type FittingShape =
  'elbow' | 'tee' | 'reducer' | 'cap' | 'weld-neck' | 'slip-on' | 'stub-end' | 'coupling' | 'union';
type ValveShape = 'gate' | 'globe' | 'check' | 'ball' | 'butterfly';

interface FittingInfo {
  name: string;
  shape: FittingShape;
  /** How far an elbow turns, or a branch leaves its run. */
  angle?: number;
  /** What a plumber calls it in drainage pipe. */
  bend?: string;
  /** The 45 that goes with this 90. */
  fortyFive?: string;
  /** Its run has an inlet and an outlet, each with its own takeout. */
  flows?: true;
  rating?: Rating;
  source?: string;
  /** Offered only once a size that has it is picked. */
  rare?: true;
}

const weldNeck = (rating: Rating): FittingInfo => ({
  name: `WN ${rating}`,
  shape: 'weld-neck',
  rating,
  source: 'ASME B16.5 dimensions',
});

const fittings = {
  LR90: { name: 'LR 90', shape: 'elbow', angle: 90, fortyFive: 'LR45' },
  SR90: { name: 'SR 90', shape: 'elbow', angle: 90, fortyFive: 'LR45' },
  LR45: { name: 'LR 45', shape: 'elbow', angle: 45 },
  '3D90': { name: '3D 90', shape: 'elbow', angle: 90, fortyFive: '3D45' },
  '3D45': { name: '3D 45', shape: 'elbow', angle: 45 },
  'LR90-older': {
    name: 'LR 90 older',
    shape: 'elbow',
    angle: 90,
    fortyFive: 'LR45-older',
    rare: true,
  },
  'LR45-older': { name: 'LR 45 older', shape: 'elbow', angle: 45, rare: true },
  '90': { name: '90° elbow', shape: 'elbow', angle: 90, bend: '1/4 bend' },
  '45': { name: '45° elbow', shape: 'elbow', angle: 45, bend: '1/8 bend' },
  '90-long-sweep': { name: 'Long sweep 90', shape: 'elbow', angle: 90, bend: 'Long sweep' },
  '90-long-radius': { name: 'Long-radius 90', shape: 'elbow', angle: 90 },
  '60': { name: '60° elbow', shape: 'elbow', angle: 60, bend: '1/6 bend' },
  '22.5': { name: '22½° elbow', shape: 'elbow', angle: 22.5, bend: '1/16 bend' },
  TEE: { name: 'Tee', shape: 'tee', angle: 90 },
  WYE: { name: 'Wye', shape: 'tee', angle: 45, flows: true },
  'SANITARY-TEE': { name: 'Sanitary tee', shape: 'tee', angle: 90, flows: true },
  WN150: weldNeck(150),
  WN300: weldNeck(300),
  WN600: weldNeck(600),
  'SLIP-ON': { name: 'Slip-on', shape: 'slip-on' },
  'STUB-END-LONG': { name: 'Long stub end', shape: 'stub-end' },
  'STUB-END-SHORT': { name: 'Short stub end', shape: 'stub-end' },
  REDUCER: { name: 'Reducer', shape: 'reducer' },
  CAP: { name: 'Cap', shape: 'cap' },
  COUPLING: { name: 'Coupling', shape: 'coupling' },
  UNION: { name: 'Union', shape: 'union' },
} satisfies Record<string, FittingInfo>;

export type FittingCode = keyof typeof fittings;
export const FITTING: Record<FittingCode, FittingInfo> = fittings;

/** In the order that they are offered. An object would put `45` before `90`, as it sorts numbers. */
export const FITTING_CODES = [...new Set(['90', '45', ...Object.keys(fittings)])] as FittingCode[];

export function fittingName(code: FittingCode, family: Family): string {
  const { name, bend, angle } = FITTING[code];
  return bend && family === 'pvc-dwv' ? `${bend} ${angle === 22.5 ? '22½' : angle}°` : name;
}

export const VALVE = {
  gate: { name: 'Gate', shape: 'gate' },
  globe: { name: 'Globe', shape: 'globe' },
  'swing-check': { name: 'Swing check', shape: 'check' },
  'ball-long': { name: 'Long ball', shape: 'ball' },
  'ball-short': { name: 'Short ball', shape: 'ball' },
  'butterfly-A': { name: 'Butterfly', shape: 'butterfly' },
  'butterfly-B': { name: 'Offset butterfly', shape: 'butterfly' },
} satisfies Record<string, { name: string; shape: ValveShape }>;

export type ValveCode = keyof typeof VALVE;
export const VALVE_CODES = Object.keys(VALVE) as ValveCode[];
