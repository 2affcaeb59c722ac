import * as fc from 'fast-check';

import { NO_PIPE } from '../../src/services/records';
import { WAYS, workSpool } from '../../src/services/spool';
import { INCHES } from './arbitraries';
import { stackOf } from './parts';

/** `WN150 > 12 up 16 north > TEE`: a leg's start, its steps and its end. */
function legOf(words, i) {
  const [text, more] = [words].flat();
  const [start, steps, end] = text.includes('>')
    ? text.split('>').map((part) => part.trim())
    : ['', text];
  return {
    id: i + 1,
    steps: [...steps.matchAll(/(\S+) (\w+)/g)].map(([, inches, way]) => ({
      way,
      inches: Number(inches),
      feet: false,
    })),
    ...(start && { start: stackOf(start) }),
    ...(end && { end: stackOf(end) }),
    ...more,
  };
}

export const spoolFrom = (legs, pipe = {}) => ({
  stamp: 'a',
  name: '',
  corner: 0,
  pipe: { ...NO_PIPE, size: '4', rootGap: 1 / 8, ...pipe },
  legs: legs.map(legOf),
});

export const work = (spool, before) => workSpool(spool, { saved: [], display: INCHES }, before);

const step = fc
  .tuple(fc.integer({ min: 640, max: 3000 }), fc.constantFrom(...WAYS))
  .map(([n, way]) => `${n / 16} ${way}`);
const axisOf = (text) => WAYS.indexOf(text.split(' ')[1]) >> 1;
const steps = fc.oneof(
  { weight: 3, arbitrary: step },
  fc
    .uniqueArray(step, { selector: axisOf, minLength: 2, maxLength: 3 })
    .map((all) => all.join(' ')),
);
const end = fc.oneof(
  { weight: 4, arbitrary: fc.constant('') },
  fc.constantFrom('TEE', 'TEE:branch', 'WN150', 'WN300 gate:300'),
);

/** A line of legs in one size. Many have a fault somewhere. */
export const anySpool = fc
  .tuple(
    fc.array(fc.tuple(steps, end), { minLength: 1, maxLength: 6 }),
    fc.constantFrom('2', '4', '8'),
    fc.constantFrom(0, 3 / 32, 1 / 8),
  )
  .map(([legs, size, rootGap]) =>
    spoolFrom(
      legs.map((leg) => `> ${leg.join(' > ')}`),
      { size, rootGap },
    ),
  );
