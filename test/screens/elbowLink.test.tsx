import { screen } from '@testing-library/react-native';

import { get, launch, tap } from '../support/launch';
import { pipe, tab } from '../support/records';

const PIPE = pipe('butt-weld', '4', { rootGap: 1 / 8 });
const FROM_RUN = tab('rolling', { set: 12, roll: 9, run: 20 }, { angleMode: 'run' });

test('elbows marked back to back need another angle once they are cut from another 90', async () => {
  await launch({ ...PIPE, ...tab('rolling', { set: 2, roll: 2 }) });
  await tap('back-to-back');
  expect(screen.queryByTestId('message')).toBeNull();
  await tap('fitting-SR90');
  expect(get('message')).toHaveTextContent('Rolling now needs 48.8°');
  await tap('update-angle');
  expect(get('field-angle')).toHaveDisplayValue('48.8');
  expect(screen.queryByTestId('message')).toBeNull();
});

test('Elbow says when its offset has moved on, until it is given an angle of its own', async () => {
  await launch({ ...PIPE, ...FROM_RUN });
  await tap('open-elbow', 'tab-rolling', 'field-run', 'key-3', 'key-0', 'key-done', 'tab-cut');
  expect(get('message')).toHaveTextContent('Rolling now needs 26.6°');
  await tap('angle-30');
  expect(screen.queryByTestId('message')).toBeNull();
});

test('an angle can be kept after its offset is reset', async () => {
  await launch({ ...PIPE, ...FROM_RUN });
  await tap('open-elbow', 'tab-rolling', 'reset', 'confirm', 'tab-cut');
  expect(get('message')).toHaveTextContent('Rolling no longer needs this angle');
  await tap('update-angle');
  expect(get('field-angle')).toHaveDisplayValue('36.9');
  expect(screen.queryByTestId('message')).toBeNull();
});
