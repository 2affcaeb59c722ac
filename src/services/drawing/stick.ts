import { countOf, type Display } from '../calc';
import { leftOf, leftoverName, spansOf, type Stick } from '../cutlist';
import { textWidth } from '../theme';
import { boxAround, rectangle } from './geometry';
import { shape } from './strokes';
import type { Draw, Label } from './types';

/** A stick to scale: pieces to cut in yellow, those ticked off in gray, and the leftover blank. */
export const drawStick =
  (stick: Stick, display: Display): Draw =>
  (frame) => {
    const width = frame.width - 2;
    const part = (start: number, share: number) =>
      rectangle([1 + start * width, 1], [1 + (start + share) * width, frame.height - 1]);
    // Slivers too thin to outline show as plain yellow.
    const spans = spansOf(stick).filter(({ share }) => share * width >= 4);
    return {
      description: `A stick with ${countOf(stick.cuts.length, 'piece')} and ${leftoverName(stick, display)}.`,
      strokes: [
        shape(part(0, 1), 'surface'),
        shape(part(0, 1 - leftOf(stick) / stick.length), 'cut'),
        ...spans.map(({ start, share, sawn }) => ({
          ...shape(part(start, share), sawn ? 'muted' : 'cut'),
          tone: 'onCut' as const,
        })),
      ],
      labels: spans.flatMap(({ number, copy, start, share, sawn }): Label[] => {
        const text = `#${number}`;
        const at = [1 + (start + share / 2) * width, frame.height / 2] as const;
        const box = boxAround(at, share * width, frame.height);
        const fits = copy !== null && textWidth(text, 'tag') + 5 < box.width;
        return fits ? [{ text, tone: sawn ? 'background' : 'onCut', at, box }] : [];
      }),
    };
  };
