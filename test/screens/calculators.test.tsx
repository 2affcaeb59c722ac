import { fireEvent, screen } from '@testing-library/react-native';

import { enter, get, launch, result, tap } from '../support/launch';
import { pipe, tab } from '../support/records';

const ROLLING = tab('rolling', { set: 12, roll: 16 });

test('six taps take a remembered pipe to its cut length', async () => {
  await launch(pipe('butt-weld', '2', { rootGap: 1 / 8 }));
  await tap('field-set', 'key-1', 'key-2', 'key-next', 'key-1', 'key-6');
  expect(result('trueOffset')).toHaveTextContent('20″');
  expect(result('cut')).toHaveTextContent('25-5/16″');
  expect(get('result-travel')).toHaveAccessibleName('Travel, 28 and 5 sixteenths inches');
});

test('there is no cut card until a size is picked', async () => {
  await launch(ROLLING);
  expect(screen.queryByTestId('result-cut')).toBeNull();
  await tap('pipe', 'size-2', 'gap-3/32', 'sheet-done');
  expect(get('pipe')).toHaveTextContent(/2″ butt-weld.*LR 45 · 3\/32″ gap/);
  await tap('show-equation');
  expect(get('equation')).toHaveTextContent('28-5/16 − 1-3/8 − 1-3/8 − 3/32 − 3/32 = 25-3/8″');
});

test('a bad custom angle gets its message, blanks the cards and loses nothing', async () => {
  await launch(ROLLING);
  await tap('angle-custom');
  await fireEvent.changeText(get('field-angle'), '95');
  expect(get('message')).toHaveTextContent('Angle must be above 0° and at most 90°');
  expect(result('travel')).toHaveTextContent('—');
  await fireEvent.changeText(get('field-angle'), '30,0');
  expect(result('travel')).toHaveTextContent('40″');
});

test('the grade toggle converts the value', async () => {
  await launch();
  await tap('tab-grade');
  await enter({ run: "20'" });
  await tap('preset-1/4', 'unit-percent');
  expect(get('field-grade')).toHaveTextContent(/2\.08% · 1\/4 in\/ft/);
  await tap('unit-ratio');
  expect(get('field-grade')).toHaveTextContent(/1:48/);
  expect(result('drop')).toHaveTextContent('5″');
  await enter({ run: 0 });
  expect(get('message')).toHaveTextContent('Enter a run greater than 0');
});

test('a travel link carries the unrounded value, and says when its source has changed', async () => {
  const device = await launch({ ...ROLLING, ...tab('cut', { takeoutA: 0, takeoutB: 0 }) });
  await tap('tab-cut');
  expect(get('use-simple')).toBeDisabled();
  await tap('use-rolling');
  expect(get('field-travel')).toHaveTextContent(/from Rolling/);
  await tap('tab-rolling', 'angle-30', 'tab-cut');
  expect(device.storage.json('tab:cut').inputs.travel).toBeCloseTo(20 * Math.SQRT2, 12);
  expect(get('use-rolling')).toHaveAccessibleName(/Rolling changed. Update to 40 inches/);
  expect(result('cut')).toHaveTextContent('28-5/16″');
  await tap('use-rolling');
  expect(result('cut')).toHaveTextContent('40″');
});

test('the default angle applies to fresh and reset tabs only', async () => {
  await launch(ROLLING);
  await tap('open-settings', 'setting-angle-30', 'back');
  expect(get('angle-45')).toBeChecked();
  await tap('reset', 'confirm');
  expect(get('angle-30')).toBeChecked();
});

test('clearing all numbers keeps the settings', async () => {
  const device = await launch({ ...ROLLING, settings: { decimals: 3 } });
  await tap('open-settings', 'clear-all', 'confirm', 'back');
  expect(result('travel')).toHaveTextContent('—');
  expect(device.storage.json('tab:rolling')).toBeNull();
  expect(device.storage.json('settings').decimals).toBe(3);
});

test('a tube’s gap is changed on its own screen', async () => {
  const inputs = { od: 2, branchOd: 1.75, wall: 0.12, length: 18 };
  await launch({
    ...pipe('butt-weld', '4', { rootGap: 1 / 8 }),
    ...tab('branch', inputs, { tube: true, angleDeg: 90 }),
  });
  await tap('tab-cut', 'mode-branch');
  expect(result('cut')).toHaveTextContent('17-1/4″');
  await tap('open-gap', 'gap-0', 'sheet-done');
  expect(result('cut')).toHaveTextContent('17-3/8″');
  await tap('open-recent');
  expect(get('recent-1')).toHaveTextContent(/cut 17-3\/8″.*Tube · no gap/);
});

test('the yellow card says when a cut is off a wye', async () => {
  const endA = { kind: 'fitting', code: 'WYE', port: 'branch' };
  await launch({ ...pipe('pvc-dwv', '3'), ...tab('simple', { offset: 12 }, { endA }) });
  await tap('tab-simple');
  expect(get('result-cut')).toHaveTextContent(/off a wye.*10-1\/4″/);
});

test('a rack that is too close asks for the spread that clears all its lines', async () => {
  await launch({
    ...pipe('butt-weld', '2'),
    ...tab('rack', { offset: 24, spread: 2 }, { sizes: ['4', '6'] }),
  });
  await tap('tab-simple', 'mode-rack');
  expect(get('message')).toHaveTextContent(/Lines 2 and 3 .* over 5-9\/16″/);
});

test('a miter of three welds shows each piece to its long point', async () => {
  await launch({ ...pipe('butt-weld', '6'), ...tab('miter', {}, { angleDeg: 90 }) });
  await tap('tab-cut', 'mode-miter', 'welds-3');
  // (9 ± 6.625 / 2) × tan 15° for an end, and twice that between them.
  expect(get('miter-end')).toHaveTextContent(
    '2 ends, long point2-7/16″ center, 1-1/2″ short3-5/16″',
  );
  expect(get('miter-middle')).toHaveAccessibleName(/^2 middles, long point 6 and 5 eighths inches/);
});
