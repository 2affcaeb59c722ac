import { fixed, formatFine, MM_PER_INCH } from '../calc';
import { scheduleName, sizeName, STEEL_PIPES, type Schedule } from '../catalog';
import type { Article, Passage } from './types';

export const pipeSizes: Article = {
  title: 'Pipe sizes',
  summary: 'Outside diameter, walls and thread make-up',
  passages(display) {
    const metric = display.lengths === 'mm';
    const unit = metric ? 'millimeters' : 'inches';
    const figure = (inches?: number) =>
      inches === undefined ? '—' : metric ? fixed(inches * MM_PER_INCH, 2) : fixed(inches, 3);
    const walls = (heading: string, schedules: Schedule[]): Passage => ({
      heading: `${heading}, in ${unit}`,
      table: {
        head: ['Size', ...schedules.map(scheduleName)],
        rows: STEEL_PIPES.map((pipe) => [
          sizeName(pipe.size, display),
          ...schedules.map((schedule) => figure(pipe.walls[schedule])),
        ]),
      },
    });
    return [
      {
        heading: `Steel pipe, in ${unit}`,
        paragraphs: [
          'ASME B36.10 and B36.19 dimensions. Thread make-up is typical for NPT. A dash means that there is no figure.',
        ],
        table: {
          head: ['Size', 'Outside diameter', 'Thread make-up'],
          rows: STEEL_PIPES.map(({ size, od, threadMakeup }) => [
            sizeName(size, display),
            figure(od),
            threadMakeup ? formatFine(threadMakeup, display) : '—',
          ]),
        },
      },
      walls('Lighter walls', ['10', 'STD', '40']),
      walls('Heavier walls', ['XS', '80', '160', 'XXS']),
      walls('Stainless walls', ['10S', '40S', '80S']),
    ];
  },
};
