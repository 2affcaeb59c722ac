import {
  answerOf,
  cutLength,
  formatLength,
  MM_PER_INCH,
  roundAsShown,
  writeEquation,
  type Display,
} from '../calc';
import { checkRule, FITTING, sizeName, SIZES, tableTakeout, TAKEOUT_RULES } from '../catalog';
import { drawCut } from '../drawing';
import type { Article, Cell } from './types';

export const takeoutExplainer: Article = {
  title: 'What is takeout?',
  summary: 'Why the pipe is shorter than the travel',
  passages(display) {
    // Rounded first, so that the figures on the drawing add up.
    const takeout = roundAsShown(
      tableTakeout({ family: 'butt-weld', size: '2' }, 'LR90') ?? 0,
      display,
    );
    const travel = display.lengths === 'mm' ? 600 / MM_PER_INCH : 24;
    const cut = answerOf(cutLength(travel, { takeout, gap: 0 }, { takeout, gap: 0 }));
    return [
      {
        heading: 'The fitting uses up some length',
        paragraphs: [
          'You measure from the center of one fitting to the center of the next. The pipe never reaches those centers: it stops where each fitting begins. The length that a fitting uses up is its takeout.',
        ],
        draw: drawCut(cut, [], display),
      },
      {
        heading: 'Take one off for each end',
        paragraphs: [
          'Cut length is the travel less both takeouts. An open end has none.',
          ...(cut
            ? [
                `Between the two ${sizeName('2', display)} long-radius 90s above: ${writeEquation(cut, display)}.`,
              ]
            : []),
        ],
      },
      {
        heading: 'Where it is measured to',
        paragraphs: [
          'Butt-weld: from the center to the beveled face. Each weld’s root gap comes off as well.',
          'Socket-weld: from the center to the bottom of the socket. The pipe is pulled back before welding, and that gap comes off as well.',
          'Threaded: from the center to the face, less the make-up, which is how far the pipe screws in.',
          'Grooved: from the center to the end. Any gap inside the coupling comes off as well.',
          'Copper and PVC: from the center to the bottom of the socket.',
        ],
      },
      {
        heading: 'When in doubt, measure',
        paragraphs: [
          'A takeout marked “typical” can differ by maker, and none is listed for press or no-hub fittings, olets, or threaded and socket valves. Measure the one in your hand and keep it in My fittings.',
        ],
      },
    ];
  },
};

function ruleCell(check: ReturnType<typeof checkRule>, display: Display): Cell {
  if (!check) return '—';
  const text = formatLength(check.table, display);
  return check.differs ? { text, warning: `rule ${formatLength(check.rule, display)}` } : text;
}

export const buttWeldRules: Article = {
  title: 'Butt-weld elbows',
  summary: 'The three takeout rules, and where they miss',
  passages: (display) => [
    {
      heading: 'The rules of thumb',
      paragraphs: [
        ...TAKEOUT_RULES.map(({ note }) => note),
        ...(display.lengths === 'mm'
          ? [
              'They go by the inch size, and not by the DN. DN50 is 2″, so its long-radius 90 takes out 3″, which is 76 mm.',
            ]
          : []),
      ],
    },
    {
      heading: 'Takeout by size',
      paragraphs: [
        'Center to end, ASME B16.9 dimensions. Where a rule misses the real elbow, the figure is red and the rule’s answer is under it. Soapstone always uses the real one.',
      ],
      table: {
        head: ['Size', ...TAKEOUT_RULES.map(({ elbow }) => FITTING[elbow].name)],
        rows: SIZES.map((size) => [
          sizeName(size, display),
          ...TAKEOUT_RULES.map((rule) => ruleCell(checkRule(rule, size), display)),
        ]),
      },
    },
  ],
};
