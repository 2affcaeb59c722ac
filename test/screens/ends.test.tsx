import { fireEvent, screen } from '@testing-library/react-native';

import { enter, get, launch, result, tap } from '../support/launch';
import { cutList, fittings, pipe, tab } from '../support/records';

const onCut = (size, more) =>
  launch({
    ...tab('cut', { travel: 24 }),
    ...pipe('butt-weld', size, { rootGap: 1 / 8 }),
    settings: { lastTab: 'cut' },
    ...more,
  });
const BOTH_90S = ['calc-A', 'fitting-LR90', 'same-both-ends'];

test('ends follow the pipe and the gap, wherever those are changed, and say when they cannot', async () => {
  await onCut('4');
  await tap(...BOTH_90S, 'tab-rolling', 'pipe', 'size-6', 'sheet-done', 'tab-cut');
  expect(result('cut')).toHaveTextContent('5-3/4″');
  await tap('calc-B', 'sheet-pipe', 'gap-0', 'sheet-done');
  expect(result('cut')).toHaveTextContent('6″');
  await tap('pipe', 'family-pvc-dwv', 'sheet-done');
  expect(result('cut')).toHaveTextContent('—');
  expect(screen.getAllByText('No LR 90 is listed for 6″ PVC DWV')).toHaveLength(2);
});

test('a nudged takeout keeps its gap, and a typed one has none', async () => {
  await onCut('2');
  await tap(...BOTH_90S, 'field-takeoutA', 'key-plus');
  expect(result('cut')).toHaveTextContent('17-11/16″');
  await tap('entry-cancel');
  expect(get('field-takeoutA')).toHaveTextContent(/A · 2″ LR 90 · 1\/8″ gap/);
  await enter({ takeoutA: 3 });
  expect(get('equation')).toHaveTextContent('24 − 3 − 3 − 1/8 = 17-7/8″');
});

test('a nudged end keeps its point, and does not pass for another pipe’s', async () => {
  await onCut('2');
  await tap('calc-A', 'group-flange', 'fitting-WN150', 'same-both-ends');
  await tap('field-takeoutA', 'key-plus', 'key-done');
  expect(get('field-travel')).toHaveTextContent(/face to face/);
  await tap('pipe', 'size-6', 'sheet-done');
  expect(result('cut')).toHaveTextContent('—');
  expect(screen.getByText('Adjusted 2″ WN 150 was for another pipe')).toBeVisible();
});

test('an elbow picked for an end that has a stack takes the whole stack’s place', async () => {
  await onCut('2');
  await tap('calc-A', 'group-flange', 'fitting-WN150', 'add-part', 'valve-gate', 'sheet-done');
  await tap('calc-A', 'group-elbow', 'fitting-LR90', 'same-both-ends');
  expect(result('cut')).toHaveTextContent('17-3/4″');
});

test('an end follows an edit to My fittings, and never takes up another in a deleted one’s place', async () => {
  await onCut(
    '2',
    fittings(1, () => ({ takeout: 3 })),
  );
  await tap('calc-A', 'group-other', 'my-fittings', 'my-fitting-1', 'same-both-ends', 'calc-B');
  expect(get('my-fittings')).toBeChecked();
  await tap('my-fittings', 'edit-fitting-1');
  await enter({ takeout: 4 });
  await tap('save', 'sheet-close');
  expect(result('cut')).toHaveTextContent('16″');
  await tap(
    'tab-reference',
    'reference-fittings',
    'edit-fitting-1',
    'delete',
    'confirm',
    'add-fitting',
  );
  await fireEvent.changeText(get('field-name'), 'Another');
  await enter({ takeout: 1 });
  await tap('save', 'fittings-back', 'tab-cut');
  expect(result('cut')).toHaveTextContent('—');
  expect(screen.getAllByText('Fitting 1 is no longer in My fittings')).toHaveLength(2);
});

test('a piece is filed under the pipe that was picked with its second end', async () => {
  const device = await onCut('2');
  await tap('calc-A', 'group-other', 'fitting-open', 'sheet-done', 'calc-A');
  expect(get('fitting-open')).toBeChecked();
  await tap(
    'sheet-done',
    'calc-B',
    'sheet-pipe',
    'size-8',
    'fitting-LR90',
    'sheet-done',
    'add-to-list',
  );
  expect(device.storage.json('cutlist').pieces).toMatchObject([
    { length: 11.875, pipe: { size: '8' } },
  ]);
});

test.each([
  ['calc-A', 'sheet-pipe'],
  ['pipe', 'gap-1/8'],
])(
  'from %s, a kind that lacks the size changes nothing, and Done says what is missing',
  async (...way) => {
    await onCut('8');
    await tap(...way, 'family-pvc-dwv', 'sheet-done');
    expect(get('message')).toHaveTextContent(/Pick a .*size/);
    await tap('sheet-close');
    expect(get('pipe')).toHaveTextContent(/8″ butt-weld/);
  },
);

test('a slip-on asks for its setback once, and a reducer for its other size', async () => {
  await onCut('2');
  await tap('calc-A', 'group-flange', 'fitting-SLIP-ON', 'key-1/4', 'key-done', 'sheet-done');
  await tap('calc-B', 'group-reducer', 'fitting-REDUCER', 'sheet-done');
  expect(get('message')).toHaveTextContent(/other size/);
  await tap('other-size-4', 'sheet-done');
  expect(get('equation')).toHaveTextContent('24 − 1/4 − 4 − 1/8 = 19-5/8″');
  await tap('calc-B', 'group-flange', 'fitting-SLIP-ON', 'sheet-done');
  expect(result('cut')).toHaveTextContent('23-1/2″');
});

test('a gasket can be added last and changed, and goes with the flange that it was on', async () => {
  await onCut('2', tab('cut', { travel: 24, takeoutA: 0 }));
  await tap('calc-B', 'group-flange', 'fitting-WN150', 'add-part');
  expect(get('group-elbow')).toBeDisabled();
  await tap('group-flange', 'fitting-GASKET', 'gasket-1/16', 'sheet-done');
  expect(result('cut')).toHaveTextContent('21-5/16″');
  await tap('calc-B', 'remove-part-1', 'sheet-done');
  expect(get('message')).toHaveTextContent(/Pick a fitting, or Open end/);
  await tap('group-other', 'fitting-open', 'sheet-done');
  expect(result('cut')).toHaveTextContent('24″');
});

test('a piece too short to make up is refused, with the least offset, and cannot be listed', async () => {
  await launch({
    ...tab('simple', { offset: 3 }),
    ...pipe('pvc-dwv', '3'),
    settings: { lastTab: 'simple' },
  });
  expect(get('result-cut')).toHaveTextContent('Too tightLeast offset with these fittings: 4-5/8″');
  expect(screen.queryByTestId('add-to-list')).toBeNull();
});

test.each([
  ['butt-weld', {}, '22-1/4″'],
  ['threaded-150', {}, '23-1/8″'],
  ['press', fittings(1, () => ({ standsIn: ['press|1|45'] })), '22″'],
])('an angle from the run that is all but 45° takes the 45, in %s', async (family, more, cut) => {
  await launch({
    ...tab('rolling', { set: 12, roll: 12, run: 17 }, { angleMode: 'run' }),
    ...pipe(family, '1'),
    ...more,
  });
  expect(result('cut')).toHaveTextContent(cut);
});

test('My fittings names what it is assigning, marks the one in use, and can unassign it', async () => {
  await launch({
    ...pipe('copper', '1'),
    ...fittings(2, (i) => ({ standsIn: i ? ['copper|1|45'] : [] })),
  });
  await tap('pipe', 'my-fittings');
  expect(get('fittings-purpose')).toHaveTextContent('For 1″ copper at 45°');
  expect(get('my-fitting-2')).toHaveTextContent(/In use/);
  await tap('unassign', 'sheet-close');
  expect(get('pipe')).toHaveTextContent(/45° elbow/);
});

test('a listed piece moved to another pipe loses its ends and its equation', async () => {
  await launch(cutList(1));
  await tap('open-list', 'edit-piece-1', 'piece-pipe', 'size-6', 'sheet-done', 'save');
  expect(get('piece-1')).toHaveTextContent('#112″');
});

test('a valve goes straight on after its flange', async () => {
  await launch({
    ...pipe('butt-weld', '4', { rootGap: 1 / 8 }),
    ...tab('cut', { travel: 48, takeoutA: 6.125 }),
  });
  await tap(
    'tab-cut',
    'calc-B',
    'group-flange',
    'fitting-WN150',
    'group-valve',
    'valve-gate',
    'sheet-done',
  );
  expect(result('cut')).toHaveTextContent('29-5/8″');
});
