import type { Shown } from '../../services/calc';
import { remembered, type AppState, type Select } from '../../services/store';
import type { Variant } from '../../services/theme';
import { scaleFor } from '../content/Text';
import { fitCard, PADDING } from './fitCard';

interface Card {
  label: string;
  letter?: string;
  shown: Select<Shown | null>;
  width: number;
  hero: boolean;
  textScale: number;
}

/** A card's words, which change with every key, apart from its `form`, which seldom does. */
export const cardView = ({ label, letter, shown, width, hero, textScale }: Card) =>
  remembered((state: AppState) => {
    const answer = shown(state);
    const main = answer?.main ?? '—';
    const { variant, smallLine } = fitCard(
      { label, badge: Boolean(letter), main, shown: answer, hero },
      width,
      textScale,
    );
    const long = smallLine === 'below' || smallLine === 'above';
    const decimal = answer?.decimal ?? '';
    const other = answer?.other ? `${smallLine === 'stacked' ? '\n' : ' · '}${answer.other}` : '';
    const small = decimal + other;
    const scaleOf = (text: string, variant: Variant, fit?: number) =>
      scaleFor(text, { variant, fit }, textScale);
    return {
      main,
      decimal,
      other,
      form: {
        variant,
        long,
        smallLine,
        empty: !answer,
        mainScale: scaleOf(main, answer ? variant : 'body', width - 2 * PADDING),
        smallScale: scaleOf(small, 'small', long ? width - 2 * PADDING : undefined),
      },
      name: {
        summary: `${label}, ${answer ? main : 'no result yet'}`,
        label: [letter, label, ...(smallLine === 'below' ? [main, small] : [small, main])]
          .filter(Boolean)
          .join(' '),
      },
    };
  });
