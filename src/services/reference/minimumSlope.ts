import { formatGrade } from '../calc';
import { sizeName } from '../catalog';
import type { Article } from './types';

export const minimumSlope: Article = {
  title: 'Minimum slope',
  summary: 'What the plumbing codes ask of a drain',
  passages(display) {
    const size = (name: string) => sizeName(name, display);
    const table = (rows: [sizes: string, inPerFt: number][]) => ({
      head: ['Pipe size', 'Minimum', 'Percent'],
      rows: rows.map(([sizes, inPerFt]) => [
        sizes,
        formatGrade(inPerFt, display.lengths === 'mm' ? 'ratio' : 'inPerFt'),
        formatGrade(inPerFt, 'percent'),
      ]),
    });
    return [
      {
        heading: 'Your local code governs',
        paragraphs: [
          'Places adopt these codes with their own changes. Soapstone shows the tables and does not judge your grade.',
        ],
      },
      {
        heading: 'IPC Table 704.1',
        paragraphs: ['As adopted in Chicago’s Table 18-29-704.1.'],
        table: table([
          [`Up to ${size('2-1/2')}`, 1 / 4],
          [`${size('3')} to ${size('6')}`, 1 / 8],
          [`${size('8')} and up`, 1 / 16],
        ]),
      },
      {
        heading: 'UPC 708',
        paragraphs: ['Quoted second-hand. The flatter grade (*) needs the inspector’s approval.'],
        table: table([
          ['All sizes', 1 / 4],
          [`${size('4')} and up*`, 1 / 8],
        ]),
      },
    ];
  },
};
