import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { get, launch, result, tap } from '../support/launch';
import { tab } from '../support/records';

const ROLLING = tab('rolling', { set: 12, roll: 16 });

test('an invalid entry blanks the cards and holds Done until backspace mends it', async () => {
  await launch(ROLLING);
  await tap('field-set', 'key-3', 'key-0', 'key-sep', 'key-6');
  expect(get('message')).toHaveTextContent("Not a valid lengthFor feet, type 30' 6");
  expect(get('key-done')).toBeDisabled();
  expect(result('travel')).toHaveTextContent('—');
  await tap('key-back', 'key-done');
  expect(result('trueOffset')).toHaveTextContent('34″');
  expect(screen.queryByTestId('key-1')).toBeNull();
});

test('the back button closes the keypad first, and restores the value before a bad entry', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch(ROLLING);
  await tap('field-set', 'key-5', 'key-1/2', 'key-3');
  const [, onBack] = listen.mock.lastCall;
  await act(() => expect(onBack()).toBe(true));
  expect(screen.queryByTestId('key-1')).toBeNull();
  expect(result('trueOffset')).toHaveTextContent('20″');
  expect(get('toast')).toHaveTextContent('Set / Rise is back to what it was');
});

test('16ths swaps in the odd sixteenths for one key', async () => {
  await launch();
  await tap('field-set', 'key-1', 'key-16ths');
  expect(screen.queryByTestId('key-1/2')).toBeNull();
  await tap('key-3/16');
  expect(get('field-set')).toHaveTextContent(/1-3\/16″ · 1\.19″/);
  expect(get('key-1/2')).toBeOnTheScreen();
});

test('a touch counts once, and so does a second finger that never becomes the responder', async () => {
  await launch();
  await tap('field-set');
  const touch = (key, event, pageX) =>
    fireEvent(get(key), event, { nativeEvent: { changedTouches: [{ pageX, pageY: 0 }] } });
  await touch('key-1', 'touchStart', 0);
  await touch('key-2', 'touchStart', 60);
  await tap('key-1');
  await touch('key-1', 'touchEnd', 20);
  await touch('key-2', 'touchEnd', 60);
  expect(get('field-set')).toHaveTextContent(/Rise12″/);
});

test('a long press pastes, and a refused paste leaves the value', async () => {
  const device = await launch(ROLLING);
  device.copied = '2 ft 6 in';
  await fireEvent(get('field-set'), 'longPress');
  expect(get('field-set')).toHaveTextContent(/2'-6″/);
  device.copied = '9'.repeat(100_000);
  await fireEvent(get('field-roll'), 'longPress');
  expect(get('message')).toHaveTextContent(/over 64 characters/);
  await tap('entry-cancel');
  expect(result('trueOffset')).toHaveTextContent('34″');
});

test('a root gap can be typed, on a keypad inside the sheet', async () => {
  await launch(ROLLING);
  await tap('pipe', 'size-2', 'gap-other', 'key-3');
  expect(get('message')).toHaveTextContent('Must be at most 1″');
  await tap('key-back', 'key-16ths', 'key-3/16', 'key-done', 'sheet-done');
  expect(result('cut')).toHaveTextContent('25-3/16″');
});
