import type { Shown } from '../../services/calc';
import { remembered, type AppState, type Select } from '../../services/store';
import { scaleLimit } from '../content/Text';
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
    const long = smallLine === 'below';
    const decimal = answer?.decimal ?? '';
    const other = answer?.other ? `${smallLine === 'stacked' ? '\n' : ' · '}${answer.other}` : '';
    const small = decimal + other;
    const fit = long ? width - 2 * PADDING : undefined;
    return {
      main,
      decimal,
      other,
      form: {
        variant,
        long,
        stacked: smallLine === 'stacked',
        empty: !answer,
        smallScale: Math.min(textScale, scaleLimit(small, { variant: 'small', fit })),
      },
      name: {
        summary: `${label}, ${answer ? main : 'no result yet'}`,
        label: [letter, label, ...(long ? [main, small] : [small, main])].filter(Boolean).join(' '),
      },
    };
  });
