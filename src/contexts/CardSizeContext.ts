import { requiredContext } from './requiredContext';

/** How much room the layout gives each result card. */
interface CardSize {
  width: number;
  height: number;
}

export const [CardSizeContext, useCardSize] = requiredContext<CardSize>('CardSizeContext');
