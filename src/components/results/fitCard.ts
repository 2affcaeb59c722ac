import type { Shown } from '../../services/calc';
import { SIZE, textWidth } from '../../services/theme';

export const PADDING = 11;
export const GAP = 5;

interface CardContent {
  label: string;
  badge: boolean;
  main: string;
  shown: Shown | null;
  hero: boolean;
}

/**
 * The large text never shrinks below 40 pt. As it gets longer, the small line beside it first
 * stacks its two forms, and then moves below it, or up beside a label that has a line to itself.
 */
export function fitCard(
  { label, badge, main, shown, hero }: CardContent,
  width: number,
  textScale: number,
) {
  const room = (width - 2 * PADDING - GAP - (badge ? SIZE.badge + GAP : 0)) / textScale;
  const decimal = textWidth(shown?.decimal ?? '', 'small');
  const other = textWidth(shown?.other ?? '', 'small');
  const both = decimal + other + (other && textWidth(' · ', 'small'));
  const title = textWidth(label, 'label');
  const stack = Math.max(other ? textWidth(label, 'tag') : title, decimal, other);
  const variant = hero && textWidth(main, 'hero') + stack <= room ? 'hero' : 'result';
  const beside = room - textWidth(main, variant);
  const smallLine =
    Math.max(title, both) <= beside
      ? 'beside'
      : stack <= beside
        ? 'stacked'
        : title > beside && title + both <= room
          ? 'above'
          : 'below';
  const labelVariant = smallLine === 'stacked' && title > beside ? 'tag' : 'label';
  return { variant, labelVariant, smallLine } as const;
}
