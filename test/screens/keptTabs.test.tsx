import { screen } from '@testing-library/react-native';

import { get, launch, result, tap, wait } from '../support/launch';
import { pipe, tab } from '../support/records';

const JOBS = {
  ...pipe('butt-weld', '2', { rootGap: 1 / 8 }),
  ...tab('rolling', { set: 12, roll: 16 }),
  ...tab('simple', { offset: 10 }, { angleDeg: 30 }),
  ...tab('rack', { offset: 18, spread: 10 }),
};

test('a hidden tab or mode comes back on the pipe and in the units of the moment', async () => {
  await launch(JOBS);
  await tap(
    'tab-simple',
    'mode-rack',
    'mode-single',
    'pipe',
    'size-4',
    'sheet-done',
    'tab-rolling',
  );
  expect(result('cut')).toHaveTextContent('23-1/16″');
  await tap('open-settings', 'setting-lengths-mm', 'back', 'tab-reference', 'job-rack');
  expect(get('line-cut-1')).toHaveTextContent('513 mm');
});

test('leaving a tab with the keypad up puts it away, and keeps the entry', async () => {
  await launch(JOBS);
  await tap('tab-simple', 'field-offset', 'key-9', 'open-elbow');
  expect(screen.queryByTestId('keypad')).toBeNull();
  await tap('tab-simple');
  expect(result('travel')).toHaveTextContent('18″');
  expect(get('field-offset')).not.toHaveAccessibleName(/editing/);
});

test('only the screen in view says its answer and shows the toast', async () => {
  const { announced } = await launch(JOBS);
  await tap('tab-simple', 'mode-rack', 'tab-rolling');
  await wait(1000);
  expect(announced).toEqual([expect.stringMatching(/^Cut length, 25 and 5 sixteenths/)]);
  await tap('result-run');
  expect(get('toast')).toHaveTextContent('Copied 20″');
});
