import * as v from 'valibot';

import { decode, encode, wholeFormat } from '../../src/services/records/format';

const FORMAT = wholeFormat(
  v.object({ mm: v.number(), name: v.string() }),
  ({ inches }) => ({ mm: inches * 25.4 }),
  (older) => ({ ...older, name: 'Unnamed' }),
);

test.each([
  [{ inches: 10 }, { mm: 254, name: 'Unnamed' }],
  [
    { version: 1, inches: 10 },
    { mm: 254, name: 'Unnamed' },
  ],
  [
    { version: 2, mm: 3 },
    { mm: 3, name: 'Unnamed' },
  ],
  [
    { version: 3, mm: 3, name: 'Gap' },
    { mm: 3, name: 'Gap' },
  ],
])('%j goes through each migration after its version, in order', (stored, value) => {
  expect(decode(FORMAT, JSON.stringify(stored)).value).toEqual(value);
});

test('a record is written at the version that its migrations reach, and a later one is not read', () => {
  expect(encode(FORMAT, { mm: 3, name: '' })).toBe('{"version":3,"mm":3,"name":""}');
  expect(decode(FORMAT, '{"version":4}')).toBe('newer');
});
