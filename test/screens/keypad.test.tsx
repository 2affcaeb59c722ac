import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { get, hold, launch, result, tap } from '../support/launch';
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

test('a long press offers Paste, and a refused paste leaves the value', async () => {
  const device = await launch(ROLLING);
  device.copied = '2 ft 6 in';
  await hold('field-set');
  expect(result('trueOffset')).toHaveTextContent('20″');
  await tap('key-paste');
  expect(get('field-set')).toHaveTextContent(/2'-6″/);
  device.copied = '9'.repeat(100_000);
  await tap('field-roll', 'key-more', 'key-paste');
  expect(get('message')).toHaveTextContent(/over 64 characters/);
  await tap('entry-cancel');
  expect(result('trueOffset')).toHaveTextContent('34″');
});

test('a paste that the system answers late goes into no other field', async () => {
  const device = await launch(ROLLING);
  let answer;
  device.clipboard.paste = () => new Promise((resolve) => (answer = resolve));
  await tap('field-set', 'key-more', 'key-paste', 'key-next');
  await act(async () => answer('99'));
  expect(result('trueOffset')).toHaveTextContent('20″');
});

test('one tap brings back the old value, even once the stray digit has been saved', async () => {
  const device = await launch(tab('rolling', { set: 12, roll: 16 }, { feet: ['set'] }));
  await tap('field-set', 'key-5');
  await act(async () => device.goToBackground());
  expect(device.storage.json('tab:rolling').inputs.set).toBe(5);
  await tap('entry-cancel');
  expect(get('field-set')).toHaveTextContent(/1'-0″/);
  expect(device.storage.json('tab:rolling').inputs.set).toBe(12);
});

test('a choice made while typing outlasts the canceled entry', async () => {
  await launch(ROLLING);
  await tap('field-set', 'key-5', 'angle-30', 'entry-cancel');
  expect(result('travel')).toHaveTextContent('40″');
});

test('½ OD is the chosen pipe’s, and without one says what to do', async () => {
  await launch(ROLLING);
  await tap('field-set', 'key-subtract', 'key-more', 'key-half-od');
  expect(get('toast')).toHaveTextContent(/Choose your pipe/);
  await tap('pipe', 'size-6', 'sheet-done', 'field-set', 'key-subtract', 'key-more', 'key-half-od');
  expect(get('field-set')).toHaveTextContent(/= 8-11\/16″.*12″−½ OD/);
});

test('an operator with nothing after it leaves a linked travel linked', async () => {
  await launch(ROLLING);
  await tap('tab-cut', 'use-rolling', 'field-travel', 'key-add', 'key-done');
  expect(get('field-travel')).toHaveTextContent(/from Rolling/);
});

test('a grade being typed takes the unit that is tapped, and a finished one converts', async () => {
  await launch({ settings: { lastTab: 'grade' } });
  await tap('field-grade', 'key-2', 'unit-percent');
  expect(get('field-grade')).toHaveTextContent(/2\.00% · 0\.240 in\/ft/);
  expect(get('key-add')).toBeDisabled();
  await tap('key-done', 'field-grade', 'unit-ratio');
  expect(get('field-grade')).toHaveTextContent(/1:50 · 2\.00%/);
});

test('a custom angle waits behind the chips', async () => {
  await launch(ROLLING);
  await tap('angle-custom');
  await fireEvent.changeText(get('field-angle'), '37');
  await tap('angle-45');
  expect(result('travel')).toHaveTextContent('28-5/16″');
  await tap('angle-30', 'angle-custom');
  expect(get('field-angle')).toHaveDisplayValue('37');
  expect(result('travel')).toHaveTextContent('33-1/4″');
});

test('a field that goes from the screen keeps what was typed, and takes the keypad with it', async () => {
  const device = await launch(ROLLING);
  await tap('angle-custom', 'angle-from-run', 'field-run', 'key-3', 'angle-from-run');
  expect(screen.queryByTestId('key-1')).toBeNull();
  expect(device.storage.json('tab:rolling').inputs.run).toBe(3);
});

test('a root gap can be typed, on a keypad inside the sheet', async () => {
  await launch(ROLLING);
  await tap('pipe', 'size-2', 'gap-other', 'key-3');
  expect(get('message')).toHaveTextContent('Must be at most 1″');
  await tap('key-back', 'key-16ths', 'key-3/16');
  expect(result('cut')).toHaveTextContent('25-3/16″');
  await tap('key-more', 'key-5/32', 'key-done', 'sheet-done');
  expect(get('pipe')).toHaveTextContent(/5\/32″ gap/);
});
