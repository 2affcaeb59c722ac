import {
  flipRatio,
  formatGrade,
  fromPercent,
  MAX_GRADE,
  MAX_RATIO,
  toPercent,
  type GradeUnit,
} from './grade';
import { normalize } from './notation';
import { parseNumber, tooMuchText } from './parse';
import { andThen, invalid, ok, type Result } from './result';
import type { Scale } from './scales';
import type { Measure } from './units';

const same = (value: number) => value;

/** The ways that a grade's unit is written, once normalized, and each one's way to inches per foot. */
const MARKS: [mark: RegExp, toInPerFt: (typed: number) => number][] = [
  [/(?:%|percent|cm ?(?:\/|per) ?m)$/, fromPercent],
  [/(?:‰|mm ?(?:\/|per) ?m)$/, (perMille) => fromPercent(perMille / 10)],
  [/^1 ?(?::|"(?= \d))/, flipRatio],
  [/"$|"? ?(?:\/|per) ?'$/, same],
  // No tape is marked in hundredths, so 1/100 is one in a hundred.
  [/^1\/(?=\d{2,}$)(?!(?:16|32|64)$)/, flipRatio],
];

const notAGrade = (hint?: string) => invalid('Not a valid grade', hint);

/** Reads a grade into inches per foot. A unit written in the text wins over the field's own. */
function parseGrade(text: string, bareUnit: GradeUnit): Result<Measure> {
  const excess = tooMuchText(text);
  if (excess) return notAGrade(excess);
  const clean = normalize(text);
  const [mark = '', toInPerFt = GRADE_SCALES[bareUnit].toStored] =
    MARKS.find(([pattern]) => pattern.test(clean)) ?? [];
  const number = parseNumber(clean.replace(mark, ''));

  const oneOver = !mark && /^1\/(\d+)$/.exec(clean)?.[1];
  if (oneOver && (bareUnit === 'ratio' || number.status === 'invalid'))
    return notAGrade(`That could be 1:${oneOver} or ${clean} in/ft`);
  if (number.status === 'invalid') return notAGrade();
  return andThen(number, (typed) => {
    const value = toInPerFt(typed);
    if (value <= MAX_GRADE) return ok({ value, feet: false });
    return invalid('Grade must be at most 100%', 'That is 1:1, or 45°');
  });
}

const gradeScale = (
  unit: GradeUnit,
  entry: Pick<Scale, 'nudge' | 'toTyped' | 'toStored'>,
): Scale => ({
  ...entry,
  kind: 'grade',
  fractions: unit === 'inPerFt',
  read: (text) => parseGrade(text, unit),
  accept: ok,
  show: ({ value }) => [
    formatGrade(value, unit),
    formatGrade(value, unit === 'percent' ? 'inPerFt' : 'percent'),
  ],
});

/** A grade is stored in inches per foot, whichever unit it is typed in. */
export const GRADE_SCALES: Record<GradeUnit, Scale> = {
  inPerFt: gradeScale('inPerFt', {
    nudge: { step: 1 / 16, label: '1/16', min: 0, max: MAX_GRADE },
    toTyped: same,
    toStored: same,
  }),
  percent: gradeScale('percent', {
    nudge: { step: 0.1, label: '0.1%', min: 0, max: 100 },
    toTyped: toPercent,
    toStored: fromPercent,
  }),
  ratio: gradeScale('ratio', {
    nudge: { step: 1, label: '1', min: 1, max: MAX_RATIO },
    toTyped: flipRatio,
    toStored: flipRatio,
  }),
};
