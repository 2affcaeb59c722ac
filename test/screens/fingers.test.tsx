import { fireEvent } from '@testing-library/react-native';

import { get, launch, result, tap } from '../support/launch';
import { nativeFingers } from '../support/nativeTouches';
import { pipe, tab } from '../support/records';

const JOB = { ...tab('rolling', { set: 12, roll: 16 }), ...pipe('butt-weld', '2') };

test.each([
  ['1↓ 1↑ 2↓ 2↑', '12'],
  ['1↓ 2↓ 1↑ 2↑', '12'],
  ['1↓ 2↓ 2↑ 1↑', '12'],
  ['12↓ 1↑ 2↑', '12'],
  ['1↓ 2↓ 1↑ 3↓ 2↑ 3↑', '123'],
  ['1↓ 2↓ 2↑ 2↓ 2↑ 1↑', '122'],
  ['1↓ 1↑ 1↓ 1↑', '11'],
  ['7↓', '7'],
])('fingers %s type %s', async (moves, typed) => {
  await launch();
  await tap('field-set');
  const { land, lift } = nativeFingers();
  for (const move of moves.split(' ')) {
    const keys = [...move.slice(0, -1)].map((digit) => `key-${digit}`);
    await (move.endsWith('↓') ? land(...keys) : lift(...keys));
  }
  expect(get('field-set')).toHaveTextContent(new RegExp(`Rise${typed}″`));
});

test('a bounce from a field onto the keypad types nothing and is not felt', async () => {
  const device = await launch(JOB);
  const { touch, wait } = nativeFingers();
  await touch('field-roll', 'key-5');
  await touch('key-5');
  expect(result('trueOffset')).toHaveTextContent('20″');
  expect(device.taps).toEqual(['light']);
  wait(300);
  await touch('key-5');
  expect(result('trueOffset')).toHaveTextContent('13″');
});

test('a bounce on + List adds nothing, and does not hold up a screen reader', async () => {
  await launch(JOB);
  const { touch } = nativeFingers();
  for (let i = 0; i < 3; i++) await touch('add-to-list');
  expect(get('open-list')).toHaveTextContent('1');
  await tap('add-to-list');
  expect(get('open-list')).toHaveTextContent('2');
});

test('a key shows its finger, and a pointer’s click after it types nothing more', async () => {
  await launch();
  await tap('field-set');
  const { land, lift } = nativeFingers();
  await land('key-7');
  expect(get('pressed-key')).toHaveStyle({
    opacity: 0.45,
    transform: [{ translateX: '300%' }, { translateY: 56 }],
  });
  await lift('key-7');
  await fireEvent(get('key-7'), 'click', { nativeEvent: { pointerType: 'touch' } });
  expect(get('pressed-key')).not.toBeVisible();
  expect(get('field-set')).toHaveTextContent(/Rise7″/);
});
