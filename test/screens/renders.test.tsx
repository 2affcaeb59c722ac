import * as touchable from '../../src/components/controls/Touchable';
import { launch, tap } from '../support/launch';
import { cutList, pipe, tab } from '../support/records';

// These spies count renders and leave behavior alone: one on the component under everything
// tappable, and one on the hook that every navigator calls.
const touchables = jest.spyOn(touchable, 'Touchable');
const mockNavigators = jest.fn();
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  return {
    ...actual,
    useNavigationBuilder(...args) {
      mockNavigators();
      return actual.useNavigationBuilder(...args);
    },
  };
});

const RECORDS = {
  ...pipe('butt-weld', '2'),
  ...cutList(50),
  ...tab('rolling', { set: 12, roll: 16 }),
  ...tab('grade', { grade: 0.25 }),
  ...tab('cut', { takeoutA: 1, takeoutB: 1 }),
  ...tab('miter', {}, { welds: 3 }),
};

test.each([
  ['tab-rolling', 'field-set'],
  ['tab-simple', 'field-offset'],
  ['tab-grade', 'field-run'],
  ['tab-cut', 'field-travel'],
  ['mode-miter', 'field-radius'],
])('on %s a key re-renders no other key, no other tab and no navigator', async (place, field) => {
  await launch(RECORDS);
  await tap('tab-simple', 'tab-grade', 'tab-reference', 'tab-cut', place, field, 'key-9');
  expect(mockNavigators).toHaveBeenCalled();
  jest.clearAllMocks();

  await tap('key-5');
  const rendered = touchables.mock.calls.map(([{ testID }]) => testID);
  expect(rendered.filter((id) => /^(key|tab|field|angle|mode|open)-/.test(id))).toEqual([field]);
  expect(new Set(rendered).size).toBe(rendered.length);
  expect(mockNavigators).not.toHaveBeenCalled();
});
