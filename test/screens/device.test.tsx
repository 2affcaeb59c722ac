import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { fakeDevice } from '../fakes/device';
import { refuse } from '../fakes/storage';
import { get, hold, launch, result, tap } from '../support/launch';
import { cutList, pipe, tab } from '../support/records';

const ROLLING = tab('rolling', { set: 12, roll: 16 });

test('the splash holds, over nothing, until the saved numbers are in', async () => {
  const device = fakeDevice(ROLLING);
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  device.storage.onRead = () => slow;
  await render(<App device={device} />);
  expect([device.splashShown, screen.queryByTestId('result-travel')]).toEqual([true, null]);
  await act(async () => answer());
  expect(result('travel')).toHaveTextContent('28-5/16″');
  expect([device.splashShown, device.storage.writes]).toEqual([false, []]);
});

test('a slow cut list does not hold up the start, and is not written over meanwhile', async () => {
  const device = fakeDevice({ ...ROLLING, ...pipe('butt-weld', '2'), ...cutList(3) });
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  device.storage.onRead = (key) => key === 'cutlist' && slow;
  await launch({}, device);
  await tap('add-to-list');
  expect(get('toast')).toHaveTextContent(/still loading/);
  await act(async () => answer());
  await tap('add-to-list');
  expect(device.storage.json('cutlist').pieces).toHaveLength(4);
});

test('a tap copies the fraction and a long press the decimal, each with a toast and a haptic', async () => {
  const device = await launch(ROLLING);
  await tap('result-travel');
  expect(device.copied).toBe('28-5/16″');
  await hold('result-travel');
  expect(device.copied).toBe('28.28″');
  expect(get('toast')).toHaveTextContent('Copied 28.28″');
  expect(device.taps).toEqual(['medium', 'medium']);
});

test('an empty card copies nothing, and a refusing clipboard is reported', async () => {
  const device = await launch(ROLLING);
  await tap('tab-simple', 'result-travel');
  expect([device.copied, screen.queryByTestId('toast')]).toEqual(['', null]);
  device.clipboard.copy = refuse;
  await tap('tab-rolling', 'result-travel');
  expect(get('toast')).toHaveTextContent("Couldn't copy");
});

test.each([
  [true, ['light', 'light']],
  [false, []],
])('with haptics %s, two taps give %j', async (haptics, taps) => {
  const device = await launch({ settings: { haptics } });
  await tap('field-set', 'key-1');
  expect(device.taps).toEqual(taps);
});

test('going to the background saves at once', async () => {
  const device = await launch();
  await tap('field-set', 'key-7');
  await act(async () => device.goToBackground());
  expect(device.storage.json('tab:rolling').inputs.set).toBe(7);
});

test('results, copies and errors are announced', async () => {
  const device = await launch(ROLLING);
  const heard = (words) =>
    waitFor(() => expect(device.announced.join('|')).toContain(words), { timeout: 10_000 });
  await heard('Travel, 28 and 5 sixteenths inches');
  await tap('result-run');
  await heard('Copied 20 inches');
  await tap('field-set', 'key-feet', 'key-feet');
  await heard('Not a valid length');
});

test('the screen stays awake only while the setting is on', async () => {
  const device = await launch();
  await tap('open-settings', 'setting-keepAwake-on');
  expect(device.awake).toBe(true);
  await tap('setting-keepAwake-off', 'open-about');
  expect(device.awake).toBe(false);
  expect(screen.getByText('Soapstone 9.9.9')).toBeOnTheScreen();
});
