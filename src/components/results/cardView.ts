import memoizeOne from 'memoize-one';

import { remembered, type Shown } from '../../services/calc';
import type { AppState, Select } from '../../services/store';
import { SIZE, TYPE } from '../../services/theme';
import { scaleFor } from '../content/Text';
import { fitCard, PADDING } from './fitCard';

const AIR = 6;

interface Card {
  label: string;
  letter?: string;
  width: number;
  height: number;
  textScale: number;
}

function viewOf(answer: Shown | null, { label, letter, width, height, textScale }: Card) {
  const main = answer?.main ?? '—';
  const content = {
    label,
    badge: Boolean(letter),
    main,
    shown: answer,
    hero: height === SIZE.heroCard,
  };
  const { smallLine, labelVariant, ...large } = fitCard(content, width, textScale);
  const variant = answer ? large.variant : 'body';
  const long = smallLine === 'below' || smallLine === 'above';
  const decimal = answer?.decimal ?? '';
  const other = answer?.other ? `${smallLine === 'stacked' ? '\n' : ' · '}${answer.other}` : '';
  const small = decimal + other;
  const fit = width - 2 * PADDING;
  const mainScale = scaleFor(main, { variant, fit }, textScale);
  const smallScale = scaleFor(small, { variant: 'small', fit: long ? fit : undefined }, textScale);
  const caption = TYPE.label.lineHeight + (smallLine === 'stacked' ? 2 : 1) * TYPE.small.lineHeight;
  return {
    main,
    decimal,
    other,
    form: {
      variant,
      labelVariant,
      mainScale,
      smallScale,
      ownLine: long && smallLine,
      empty: !answer,
      minHeight: Math.max(height, TYPE[variant].lineHeight * mainScale, caption * smallScale + AIR),
    },
    name: {
      summary: `${label}, ${answer ? main : 'no result yet'}`,
      label: [letter, label, ...(smallLine === 'below' ? [main, small] : [small, main])]
        .filter(Boolean)
        .join(' '),
    },
  } as const;
}

/** A card's words, which change with every key, apart from its `form`, which seldom does. */
export function cardView(shown: Select<Shown | null>, card: Card) {
  const view = memoizeOne(viewOf);
  return remembered((state: AppState) => view(shown(state), card));
}
