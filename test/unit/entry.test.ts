import * as fc from 'fast-check';

import {
  GRADE_SCALES,
  lengthScale,
  pasteDraft,
  pressKey,
  previewDraft,
  readDraft,
  showLength,
  startDraft,
} from '../../src/services/calc';
import { FEET, INCHES, MM } from '../support/arbitraries';
import { NONSENSE } from '../support/nonsense';

const TAPE = lengthScale(INCHES);

const type = (keys, standing = null, scale = TAPE) =>
  keys.split(' ').reduce((draft, key) => pressKey(draft, key, scale), startDraft(standing, scale));

const inches = (value) => ({ value, feet: false });

test.each([
  ['2 7 3/16', 27.1875],
  ['1 1/16', 1.0625],
  ['1 3/16', 1.1875],
  ['2 7 sep 3/16', 27.1875],
  ['5 1/4 1/2', 5.5],
  ['2 7 3/16 back', 27],
  ['3 7 feet 6', 450],
  ['2 feet 1/2', 24.5],
  ['5 dot 5 1/4', 'invalid'],
  ['5 1/2 3', 'invalid'],
  ['5 1/2 3 back', 5.5],
  ['2 feet feet 3', 'invalid'],
  ['1 dot dot 5', 'invalid'],
  ['back', 'empty'],
  ['2 7 3/16 plus plus', 27.3125],
  ['2 7 dot 1 9 plus', 27.2525],
  ['plus', 0.0625],
  ['minus', 'empty'],
  ['0 minus', 0],
  ['dot 0 3 minus', 0],
  ['1 1 15/16 plus', 12],
  ['1 2 0 0 0 plus', 12000],
  ['3 7 sep 6 plus', 'invalid'],
  ['2 0 feet feet', 'invalid'],
  ['2 feet 3 feet feet', 'invalid'],
  ['2 feet sep 3', 27],
  ['2 feet dot', 24],
  ['dot', 0],
  ['dot 5', 0.5],
  ['5 clear', 'empty'],
])('%s gives %j', (keys, expected) => {
  const reading = readDraft(type(keys), TAPE);
  if (typeof expected === 'number') expect(reading.value.value).toBeCloseTo(expected, 9);
  else expect(reading.status).toBe(expected === 'empty' ? 'incomplete' : 'invalid');
});

test.each([
  [27.1875, '5', 5],
  [27.1875, 'dot 5', 0.5],
  [27.1875, 'back', 27],
  [27.1875, '1/2', 27.5],
  [27.1875, 'plus plus', 27.3125],
  [27.19, 'back', 27.1],
  [27.19, '1/2', 27.5],
  [20, 'feet', 240],
  [28.284271247, 'plus', 28.346771247],
  [28.284271247, 'back', 28],
])('in a field holding %d, %s gives %d', (standing, keys, expected) => {
  expect(readDraft(type(keys, inches(standing)), TAPE).value.value).toBeCloseTo(expected, 9);
});

test.each([
  ['2 7 3/16', '27-3/16″ · 27.19″'],
  ['2 7 dot 1 9', '27.19 27-3/16″ · 27.19″'],
  ['2 0 feet', "20'-0″ · 240.00″"],
  ['2 0 feet minus', "19'-11-15/16″ · 239.94″"],
  ['5 1/2 3', '5-1/2 3 '],
])('%s previews as %s', (keys, preview) => {
  expect(previewDraft(type(keys), TAPE, INCHES).join(' ')).toBe(preview);
});

test('millimeters are typed whole, nudged by one, and held as inches', () => {
  const scale = lengthScale(MM);
  expect(readDraft(type('2 5 3 plus', null, scale), scale).value.value).toBe(10);
});

test.each([
  ['inPerFt', '1/4', 0.25],
  ['percent', '2', 0.24],
  ['ratio', '48', 0.25],
  ['ratio', '1/4 in/ft', 0.25],
  ['inPerFt', '2 %', 0.24],
  ['percent', '1:40', 0.3],
  ['inPerFt', '1 in 40', 0.3],
  ['percent', '¼" per foot', 0.25],
  ['percent', '101', 'Grade must be at most 100%'],
  ['ratio', '0', 'Grade must be at most 100%'],
  ['inPerFt', "1'", 'Not a valid grade'],
])('a grade field in %s reads %j as %j', (unit, text, expected) => {
  const reading = GRADE_SCALES[unit].read(text);
  expect(reading.reason ?? reading.value.value).toBe(expected);
});

test('100,000 key sequences and pastes give a sound value or a refusal', () => {
  const keys = [
    ...'01234567890125',
    ...'1/2 1/4 7/8 1/16 15/16 feet sep dot back back clear plus minus'.split(' '),
  ];
  const scraps = [...'0123456789 -/.,\'"½″·%:e', 'ft', 'in', 'mm', 'm', '/16', '12', 'NaN', '\n'];
  const paste = fc.oneof(
    fc.array(fc.constantFrom(...scraps), { maxLength: 6 }).map((parts) => parts.join('')),
    fc.string({ unit: 'binary', maxLength: 70 }),
  );
  const step = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...keys) },
    { weight: 1, arbitrary: paste.map((text) => ({ text })) },
  );
  const field = fc.constantFrom(
    ...[INCHES, FEET, MM].map((display) => [lengthScale(display), display, 12000]),
    [lengthScale(INCHES, 'gap'), INCHES, 1],
    ...Object.values(GRADE_SCALES).map((scale) => [scale, INCHES, 12]),
  );

  const holds = ([scale, display, max], steps) => {
    let draft = startDraft(null, scale);
    return steps.every((next) => {
      draft =
        typeof next === 'string' ? pressKey(draft, next, scale) : pasteDraft(next.text, scale);
      const reading = readDraft(draft, scale);
      if (reading.status !== 'ok')
        return reading.status === 'incomplete' || reading.reason.length > 0;
      const { value } = reading.value;
      const texts = [
        ...scale.show(reading.value, display),
        ...Object.values(showLength(value, display)),
      ];
      // What the tokens say must be the value, or an earlier one has been left standing.
      const retyped = readDraft({ tokens: draft.tokens }, scale).value?.value ?? 0;
      return (
        value >= 0 &&
        value <= max &&
        Math.abs(retyped - value) < 0.07 &&
        !NONSENSE.test(texts.join(' '))
      );
    });
  };
  const run = fc.check(fc.property(field, fc.array(step, { minLength: 1, maxLength: 8 }), holds), {
    numRuns: 100_000,
  });
  expect(run.counterexample).toBeNull();
  expect(run.numRuns).toBe(100_000);
});
