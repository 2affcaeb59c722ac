import * as fc from 'fast-check';

import {
  enterDimension,
  GRADE_SCALES,
  lengthScale,
  pasteInto,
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
  keys
    .split(' ')
    .reduce(
      (draft, key) =>
        key === 'half-od'
          ? enterDimension(draft, '½ OD', inches(3.3125))
          : pressKey(draft, key, scale),
      startDraft(standing),
    );

function written(draft, scale = TAPE) {
  const { earlier, last, rest, echo, flipped } = previewDraft(draft, scale);
  const terms = [...earlier.flatMap(({ text, sign }) => [text, sign]), last].join(' ');
  return `${terms}|${echo && earlier.length === 0 ? `${rest} · ${echo}` : echo}${flipped ? '|flipped' : ''}`;
}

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
  ['1 3 15/16 plus 5', 5],
  ['3 0 subtract 1/4', 29.75],
  ['1 1 0 feet subtract 3 5/16', 1316.6875],
  ['1 1 2 feet 4 1/2 subtract 1 0 9 feet 1 0 3/4', 29.75],
  ['2 feet 8 3/8 add 4 feet 6 15/16', 87.3125],
  ['4 8 subtract 6 divide 2', 21],
  ['7 3/16 multiply 3', 21.5625],
  ['1 2 add', 12],
  ['1 2 add subtract 2', 10],
  ['1 2 add back 5', 125],
  ['1 2 divide 0', 'invalid'],
  ['1 2 5 0 feet subtract 1 2 4 8 feet 6', 18],
  ['2 subtract 3', 'invalid'],
  ['2 subtract 3 add 4', 3],
  ['dot 1 add dot 2 subtract dot 3', 0],
  ['1 0 divide 3 multiply 3', 10],
  ['8 multiply 1 1/2', 12],
  ['8 multiply 2 feet', 'invalid'],
  ['multiply 2', 'invalid'],
  ['add', 'empty'],
  ['4 8 subtract 6 divide back back 8', 40],
  ['3 0 subtract 1/4 plus', 29.8125],
  ['1 2 0 0 0 add 1/16', 'invalid'],
  ['5 1/2 3 add 2', 'invalid'],
  ['3 0 subtract half-od', 26.6875],
  ['3 0 subtract half-od back 2', 28],
  ['3 0 half-od', 'invalid'],
  ['3 0 half-od back', 30],
  ['3 0 add half-od 5', 'invalid'],
  ['3 0 add half-od 5 back', 33.3125],
  ['3 0 divide half-od', 'invalid'],
  ['3 0 sep sep 1/4', 30.25],
  ['3 0 - 1/4', 30.25],
  ['5 dot 1/4', 'invalid'],
  ['5 1/2 dot', 'invalid'],
  ['2 feet dot 5', 24.5],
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
  [27.19, 'back', 27],
  [27.19, 'add 1', 28.19],
  [27.19, 'half-od', 3.3125],
  [27.19, '1/2', 27.5],
  [20, 'feet', 240],
  [28.284271247, 'plus', 28.346771247],
  [28.284271247, 'back', 28],
])('in a field holding %d, %s gives %d', (standing, keys, expected) => {
  expect(readDraft(type(keys, inches(standing)), TAPE).value.value).toBeCloseTo(expected, 9);
});

test.each([
  [FEET, 'tape', 30, 'back 7', 31],
  [FEET, 'tape', 36, 'back 7', 43],
  [FEET, 'tape', 36, '1/2', 36.5],
  [MM, 'tape', 12.1875, 'back 5', 309.5 / 25.4],
  [INCHES, 'gap', 3 / 32, '1/8', 0.125],
  [INCHES, 'gap', 0.1, '1/8', 0.125],
  [INCHES, 'wall', 0.154, 'back 6', 0.156],
])(
  'shown as %j, a %s of %d is edited as it reads: %s gives %d',
  (display, kind, standing, keys, expected) => {
    const scale = lengthScale(display, kind);
    expect(readDraft(type(keys, inches(standing), scale), scale).value.value).toBeCloseTo(
      expected,
      9,
    );
  },
);

test.each([
  ['2 7 3/16', '27-3/16″| · 27.19″'],
  ['2 7 dot 1 9', '27.19| 27-3/16″ · 27.19″'],
  ['2 0 feet', "20'|-0″ · 240.00″"],
  ['2 0 feet minus', "19'-11-15/16″| · 239.94″"],
  ['5 1/2 3', '5-1/2 3|'],
  ['3 0 subtract', '30″ − |30″ · 30.00″'],
  ['3 0 subtract 1/4', '30″ − 1/4″|29-3/4″ · 29.75″'],
  ['4 8 subtract 6 divide 2 add 1 feet', "42″ ÷ 2 + 1'|2'-9″ · 33.00″"],
  ['3 0 subtract half-od', '30″ − ½ OD|26-11/16″ · 26.69″'],
])('%s previews as %s', (keys, preview) => {
  expect(written(type(keys))).toBe(preview);
});

test('a distance counts by its size, and says so', () => {
  const scale = lengthScale(INCHES, 'distance');
  expect(written(type('6 subtract 4 8 divide 2', null, scale), scale)).toBe(
    '−42″ ÷ 2|21″ · 21.00″|flipped',
  );
});

test('a sum takes twenty terms, and refuses one more until it is taken back', () => {
  const twenty = Array(20).fill('1').join(' add ');
  expect(readDraft(type(`${twenty} divide 4`), TAPE).value.value).toBe(5);
  expect(readDraft(type(`${twenty} add 1`), TAPE).reason).toContain('at most 20 terms');
  expect(readDraft(type(`${twenty} add 1 add back`), TAPE).value.value).toBe(20);
});

test('any sum of tape readings comes to what its sixteenths do', () => {
  const term = fc.tuple(fc.constantFrom(1, -1), fc.nat(40), fc.nat(11), fc.nat(15));
  const scale = lengthScale(INCHES, 'distance');
  fc.assert(
    fc.property(fc.array(term, { minLength: 1, maxLength: 19 }), (terms) => {
      const keys = terms.flatMap(([sign, feet, whole, part]) => [
        sign > 0 ? 'add' : 'subtract',
        ...(feet ? [...String(feet), 'feet'] : []),
        ...String(whole),
        ...(part ? [`${part}/16`] : []),
      ]);
      const total = terms.reduce(
        (sum, [sign, feet, whole, part]) => sum + sign * (feet * 192 + whole * 16 + part),
        0,
      );
      expect(readDraft(type(keys.join(' '), null, scale), scale).value.value).toBe(
        Math.abs(total) / 16,
      );
    }),
  );
});

test('a paste is one term of a sum', () => {
  expect(readDraft(pasteInto(type('3 0 subtract 9'), '2 1/2"', TAPE), TAPE).value.value).toBe(27.5);
});

test('a keyed point is a decimal point, where a pasted one could mean thousands', () => {
  const scale = lengthScale(MM);
  expect(readDraft(type('1 dot 2 7 0', null, scale), scale).value.value).toBeCloseTo(0.05, 9);
  expect(readDraft(pasteInto(startDraft(null), '1.270', scale), scale).hint).toContain('thousands');
});

test('a gap takes 32nds, and no hint suggests feet for a gap or in millimeters', () => {
  expect(lengthScale(INCHES, 'gap').read('5/32"').value.value).toBe(5 / 32);
  for (const scale of [lengthScale(INCHES, 'gap'), lengthScale(INCHES, 'wall'), lengthScale(MM)])
    expect(scale.read('3-6').hint).toBe('That is two numbers. Give one');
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
  ['percent', '1/4"', 0.25],
  ['inPerFt', '1/100', 0.12],
  ['ratio', '1/100', 0.12],
  ['inPerFt', '10 mm/m', 0.12],
  ['ratio', '1/8', 'Not a valid grade'],
  ['inPerFt', '1/32', 'Not a valid grade'],
  ['inPerFt', '1 in/ft', 1],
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
    ...'1/2 1/4 7/8 1/16 15/16 feet sep dot back back clear plus minus add subtract multiply divide'.split(
      ' ',
    ),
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
    let draft = startDraft(null);
    return steps.every((next) => {
      draft =
        typeof next === 'string'
          ? pressKey(draft, next, scale)
          : pasteInto(draft, next.text, scale);
      const reading = readDraft(draft, scale);
      if (reading.status !== 'ok')
        return reading.status === 'incomplete' || reading.reason.length > 0;
      const { value } = reading.value;
      const texts = [
        ...scale.show(reading.value),
        written(draft, scale),
        ...Object.values(showLength(value, display)),
      ];
      return value >= 0 && value <= max && !NONSENSE.test(texts.join(' '));
    });
  };
  const run = fc.check(fc.property(field, fc.array(step, { minLength: 1, maxLength: 8 }), holds), {
    numRuns: 100_000,
  });
  expect(run.counterexample).toBeNull();
  expect(run.numRuns).toBe(100_000);
});
