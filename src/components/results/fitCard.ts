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
 * stacks its two forms, and then moves below it.
 */
export function fitCard(
  { label, badge, main, shown, hero }: CardContent,
  width: number,
  textScale: number,
) {
  const room = (width - 2 * PADDING - GAP - (badge ? SIZE.badge + GAP : 0)) / textScale;
  const forms = [shown?.decimal, shown?.other].filter((form) => form !== undefined);
  const fits = (variant: 'hero' | 'result', lines: string[]) =>
    textWidth(main, variant) +
      Math.max(
        textWidth(label, lines.length > 1 ? 'tag' : 'label'),
        ...lines.map((line) => textWidth(line, 'small')),
      ) <=
    room;

  const variant = hero && fits('hero', forms) ? 'hero' : 'result';
  const smallLine = fits(variant, [forms.join(' · ')])
    ? 'beside'
    : fits(variant, forms)
      ? 'stacked'
      : 'below';
  return { variant, smallLine } as const;
}
