import * as v from 'valibot';

import { stamped, wholeFormat } from './format';
import { angle, inches, serial } from './shapes';

export const TABS = ['rolling', 'simple', 'grade', 'cut', 'reference'] as const;
export type TabName = (typeof TABS)[number];

/** Which way an offset is drawn. */
const turn = v.fallback(v.object({ falls: v.boolean(), left: v.boolean() }), {
  falls: false,
  left: false,
});

/** One bad setting falls back alone, and leaves the others as they were. */
const settings = v.object({
  id: v.fallback(v.literal('singleton'), 'singleton'),
  decimals: v.fallback(v.picklist([2, 3]), 2),
  lengths: v.fallback(v.picklist(['inches', 'feet', 'mm']), 'inches'),
  haptics: v.fallback(v.boolean(), true),
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  hand: v.fallback(v.picklist(['right', 'left']), 'right'),
  keepAwake: v.fallback(v.boolean(), false),
  /** Until it is picked, the paper goes with the lengths: Letter for inches, A4 for millimeters. */
  paper: v.fallback(v.nullable(v.picklist(['letter', 'a4'])), null),
  defaultAngleDeg: v.fallback(angle, 45),
  lastTab: v.fallback(v.picklist(TABS), 'rolling'),
  openList: v.fallback(serial, 1),
  openSpool: v.fallback(serial, 1),
  listView: v.fallback(v.picklist(['pieces', 'plan']), 'pieces'),
  /** The stick length last picked, which the next pipe starts on. */
  lastStick: v.fallback(v.nullable(inches), null),
  rollingTurn: turn,
  simpleTurn: turn,
});

export type Settings = v.InferOutput<typeof settings>;

export const SETTINGS = wholeFormat(settings);
export const FIRST_SETTINGS = v.parse(settings, {});

const anyObject = v.pipe(v.string(), v.parseJson(), v.looseObject({}));

/** The stored text with these settings changed, and all else in it as it was, known or not. */
export function withSettings(stored: string | null, changes: Partial<Settings>): string {
  const { success, output } = v.safeParse(anyObject, stored);
  return JSON.stringify({ ...(success ? output : stamped(SETTINGS, FIRST_SETTINGS)), ...changes });
}
