import { fireEvent, screen } from '@testing-library/react-native';

import { get, launch, tap } from '../support/launch';
import { cutList, pipe, tab } from '../support/records';

const JOB = { ...tab('rolling', { set: 12, roll: 16 }), ...pipe('butt-weld', '2') };

test('a typed piece costs its digits and one tap, and stays on the last one’s pipe', async () => {
  const { storage } = await launch();
  await tap('open-list', 'type-piece', 'piece-pipe', 'size-3', 'sheet-done', 'field-length');
  await tap('key-3', 'key-0', 'key-next', 'key-4', 'key-2', 'key-next', 'key-7', 'key-next');
  expect(storage.json('cutlist').pieces).toMatchObject(
    [30, 42, 7].map((length) => ({ length, pipe: { size: '3' } })),
  );
});

test('a tap ticks one of several, and can be undone', async () => {
  await launch(
    cutList(1, () => ({ copies: [...Array(3).fill('cut'), ...Array(5).fill('uncut')] })),
  );
  await tap('open-list', 'piece-1', 'piece-1');
  expect(get('piece-1')).toHaveTextContent(/5 of 8 cut/);
  expect(get('toast')).toHaveTextContent('#1: 5 of 8 cut');
  await tap('undo');
  expect(get('piece-1')).toHaveTextContent(/4 of 8 cut/);
});

test('+ List goes to the open list and names it; pieces move between lists; a deleted list comes back', async () => {
  const { storage } = await launch({ ...JOB, ...cutList(3) });
  const counts = () => ['cutlist', 'cutlist:2'].map((key) => storage.json(key)?.pieces.length);
  await tap('open-list', 'open-lists', 'new-list');
  await fireEvent.changeText(get('field-name'), 'Roof');
  await tap('save', 'back', 'add-to-list');
  expect(get('toast')).toHaveTextContent(/Roof/);
  await tap(
    'open-list',
    'open-lists',
    'list-1',
    'select',
    'piece-1',
    'piece-3',
    'move-to-list',
    'list-2',
  );
  expect(counts()).toEqual([1, 3]);
  await tap('open-lists', 'edit-list-2', 'delete');
  expect(counts()).toEqual([1, undefined]);
  await tap('undo');
  expect(counts()).toEqual([1, 3]);
});

test('a pasted list is asked about and previewed before anything is added', async () => {
  const { storage, clipboard } = await launch(JOB);
  await clipboard.copy('4 x 6\nabout three feet');
  await tap('open-list', 'paste-list', 'paste-choice-2');
  expect(get('unread')).toHaveTextContent(/about three feet/);
  expect(storage.json('cutlist')).toBeFalsy();
  await tap('confirm');
  expect(storage.json('cutlist').pieces).toMatchObject([
    { length: 6, quantity: 4, pipe: { size: '2' } },
  ]);
});

test('the limit of 2,000 pieces is for all lists together', async () => {
  const { clipboard } = await launch({
    'cutlist:2': cutList(1, () => ({ copies: Array(1998).fill('cut') })).cutlist,
    ...cutList(1),
  });
  await clipboard.copy('2 @ 30');
  await tap('open-list', 'paste-list');
  expect(get('message')).toHaveTextContent(/has room for 1 piece more/);
  expect(screen.queryByTestId('confirm')).toBeNull();
});

test('a deleted list that comes back does not take the open one’s place', async () => {
  await launch({ ...cutList(1), 'cutlist:2': cutList(2).cutlist, settings: { openList: 2 } });
  await tap('open-list', 'open-lists', 'edit-list-2', 'delete', 'undo', 'lists-back');
  expect(screen.getAllByTestId(/^piece-\d/)).toHaveLength(1);
});
