import { textWidth } from '../../services/theme';
import type { FieldView } from './fieldView';

/** An operator sits on a key of its own, so that it cannot be taken for a length's hyphen. */
export const SIGN = { size: 24, margin: 5 };

/** The type that a field's terms are set in, and how many of the oldest there is no room for. */
export function fitTerms({ earlier, last }: ReturnType<FieldView>, room: number, scale: number) {
  if (earlier.length === 0)
    return {
      variant:
        (['title', 'label'] as const).find((variant) => textWidth(last, variant) <= room) ?? 'chip',
      dropped: 0,
    } as const;
  const fits = (from: number, variant: 'title' | 'heading') =>
    earlier
      .slice(from)
      .reduce(
        (width, { text }) => width + textWidth(text, variant) * scale + SIGN.size + 2 * SIGN.margin,
        textWidth(last, variant) * scale + (from > 0 ? 2 * (SIGN.size + SIGN.margin) : 0),
      ) <= room;
  if (fits(0, 'title')) return { variant: 'title', dropped: 0 } as const;
  const first = earlier.findIndex((_, from) => fits(from, 'heading'));
  return { variant: 'heading', dropped: first < 0 ? earlier.length : first } as const;
}
