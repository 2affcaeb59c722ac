import { answerOf, cutLength, formatLength, writeEquation, type Display } from '../calc';
import {
  checkRule,
  describeTakeout,
  FAMILY,
  fittingName,
  fittingsOf,
  sizeName,
  SIZES,
  sizesOf,
  tableEnd,
  tableTakeout,
  TAKEOUT_RULES,
  type Family,
  type FittingCode,
} from '../catalog';
import { drawCut } from '../drawing';
import type { Article, Cell, Passage } from './types';

export const takeoutExplainer: Article = {
  title: 'What is takeout?',
  summary: 'Why the pipe is shorter than the travel',
  passages(display) {
    const elbow = tableEnd({ family: 'butt-weld', size: '2' }, 'LR90', {
      rootGap: 0,
      socketGap: 0,
    });
    const cut = answerOf(cutLength(24, elbow, elbow));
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
          'PVC: from the center to the bottom of the socket.',
        ],
      },
      {
        heading: 'When in doubt, measure',
        paragraphs: [
          'Copper, press, grooved and no-hub fittings and valves differ from maker to maker. Measure the one in your hand and keep it in My fittings.',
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
    { heading: 'The rules of thumb', paragraphs: TAKEOUT_RULES.map(({ note }) => note) },
    {
      heading: 'Takeout by size',
      paragraphs: [
        'Center to end, ASME B16.9 dimensions. Where a rule misses the real elbow, the figure is red and the rule’s answer is under it. Soapstone always uses the real one.',
      ],
      table: {
        head: ['Size', ...TAKEOUT_RULES.map(({ elbow }) => fittingName(elbow))],
        rows: SIZES.map((size) => [
          sizeName(size, display),
          ...TAKEOUT_RULES.map((rule) => ruleCell(checkRule(rule, size), display)),
        ]),
      },
    },
  ],
};

/** Butt-weld has too many fittings for one table on a phone. */
const BUTT_WELD_TABLES: [string, FittingCode[]][] = [
  ['Elbows', ['LR90', 'SR90', 'LR45']],
  ['Older elbows, still sold', ['LR90-older', 'LR45-older']],
  ['Tees', ['TEE']],
  ['Reducers', ['REDUCER']],
  ['Weld-neck flanges', ['WN150', 'WN300']],
];

export function takeoutTables(family: Family, display: Display): Passage[] {
  const tables: typeof BUTT_WELD_TABLES =
    family === 'butt-weld' ? BUTT_WELD_TABLES : [[FAMILY[family].label, fittingsOf(family)]];
  return tables.map(([heading, codes]) => ({
    heading,
    paragraphs: [...new Set(codes.map((code) => describeTakeout({ family }, code, display)))],
    table: {
      head: ['Size', ...codes.map(fittingName)],
      rows: sizesOf(family).flatMap((size) => {
        const takeouts = codes.map((code) => tableTakeout({ family, size }, code));
        const cells = takeouts.map((takeout) =>
          takeout === null ? '—' : formatLength(takeout, display),
        );
        return takeouts.some((takeout) => takeout !== null)
          ? [[sizeName(size, display), ...cells]]
          : [];
      }),
    },
  }));
}
