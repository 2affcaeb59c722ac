import { answerOf, fixed, formatAngle, offsetAtAngle, rackAdvance, STOCK_ANGLES } from '../calc';
import type { Article } from './types';

export const multipliers: Article = {
  title: 'Offset multipliers',
  summary: 'Travel and run for each stock angle',
  passages: () => [
    {
      heading: 'To check an offset by hand',
      paragraphs: [
        'Multiply the offset by the Travel or Run figure. In a rack, multiply the spread by the Stagger figure to get how much further along each line turns.',
      ],
      table: {
        head: ['Angle', 'Travel', 'Run', 'Stagger'],
        rows: STOCK_ANGLES.flatMap((angleDeg) => answerOf(offsetAtAngle(1, angleDeg)) ?? []).map(
          ({ angleDeg, travel, run }) => [
            formatAngle(angleDeg),
            ...[travel, run, rackAdvance(1, angleDeg)].map((factor) => fixed(factor, 3)),
          ],
        ),
      },
    },
  ],
};
