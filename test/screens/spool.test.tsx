import { fireEvent, screen } from '@testing-library/react-native';

import { taps } from '../support/jobs';
import { get, launch, tap, wait } from '../support/launch';
import { cutList, pipe, spool, tab } from '../support/records';

const ON_SPOOL = {
  ...pipe('butt-weld', '2', { rootGap: 1 / 8 }),
  ...tab('cut', {}, { cutMode: 'spool' }),
  settings: { lastTab: 'cut' },
};
const go = (script) => tap(...taps(script));
const retype = (length) => go(`edit-piece-1 field-length [${length}] key-done save`);
const cuts = () =>
  screen
    .queryAllByTestId(/^spool-cut-/)
    .map(({ children }) => children.join(''))
    .join(' ');

test('legs are edited, turned, inserted and deleted, and each change is undone and redone', async () => {
  await launch(ON_SPOOL);
  await go(
    'leg-south leg-north [36] leg-up [24] leg-east [30] key-done spool-leg-2 leg-down [20] key-done',
  );
  expect(get('spool-leg-2')).toHaveTextContent(/20″ down/);
  await go('spool-leg-3 leg-more insert-before [12] key-done');
  expect(cuts()).toBe('32-7/8″ 13-3/4″ 5-3/4″ 26-7/8″');
  await go('spool-leg-1 leg-more delete');
  expect(cuts()).toBe('16-7/8″ 5-3/4″ 26-7/8″');
  await go('spool-undo spool-undo spool-undo');
  expect(cuts()).toBe('32-7/8″ 17-3/4″ 26-7/8″');
  await go('spool-undo spool-turn spool-redo spool-redo');
  expect(cuts()).toBe('32-7/8″ 13-3/4″ 26-7/8″');
});

test('+ List again updates the pieces, and points out one that was cut and has changed', async () => {
  const { storage } = await launch(ON_SPOOL);
  await go(
    'leg-north [36] leg-up [24] leg-more field-allowance [2] key-done sheet-done add-to-list add-to-list',
  );
  await go('open-list piece-1 back spool-leg-1 [40] key-done add-to-list');
  expect(get('message')).toHaveTextContent(/leg 1 was cut to 32-7\/8″. It is now 36-7\/8″/);
  expect(storage.json('cutlist').pieces).toMatchObject([
    { name: 'Spool 1, leg 1', length: 36.875, cut: 0 },
    { name: 'Spool 1, leg 2', length: 22.875 },
  ]);
});

test('+ List again keeps a name that was given in the list', async () => {
  const { storage } = await launch(ON_SPOOL);
  await go('leg-north [20] key-done add-to-list open-list edit-piece-1');
  await fireEvent.changeText(get('field-name'), 'Riser');
  await go('save back spool-leg-1 [30] key-done add-to-list');
  expect(storage.json('cutlist').pieces).toMatchObject([{ name: 'Riser', length: 30 }]);
});

test('other units spoil no listed piece', async () => {
  const { storage } = await launch(ON_SPOOL);
  await go('leg-north [20.03] key-done add-to-list open-list piece-1 back');
  await go('open-settings setting-lengths-mm back add-to-list');
  expect(storage.json('cutlist').pieces).toMatchObject([{ length: 20, cut: 1 }]);
});

test('a spool keeps its own pipe, is saved mid-entry, and comes back after it is deleted', async () => {
  const device = await launch({ ...ON_SPOOL, ...spool(2), ...pipe('copper', '1') });
  await screen.findByTestId('spool-leg-1');
  await go('open-spools duplicate leg-east [18]');
  device.goToBackground();
  await go('key-more');
  expect(device.storage.json('spool:2').legs[2].steps).toEqual([['east', 18, 0]]);
  await go('key-done open-spools edit-spool-2 delete');
  expect(cuts()).toBe('26-7/8″ 32-7/8″');
  await go('undo spools-back');
  expect(cuts()).toBe('26-7/8″ 29-3/4″ 14-7/8″');
  await go('spool-leg-3 key-add key-more key-half-od');
  expect(get('field-leg')).toHaveTextContent(/19-3\/16″/);
});

test('a reducer picked at a leg’s start changes the size from there on, and a tee starts a branch', async () => {
  await launch(ON_SPOOL);
  await go(
    'leg-north [30] leg-end group-tee sheet-done leg-north [30] leg-start group-reducer other-size-1 sheet-done',
  );
  await go('spool-leg-1 leg-more branch-1 leg-up [20] key-done');
  expect(get('spool-leg-2')).toHaveTextContent(/1″ · 2″ Tee, run \+ 2×1 reducer to Open end/);
  expect(cuts()).toBe('27-3/8″ 24-1/4″ 17-3/8″');
});

test('a damaged spool is not written over, and a full one refuses a leg', async () => {
  const { storage } = await launch({ ...ON_SPOOL, spool: '{"legs":[', 'spool:2': spool(60).spool });
  await screen.findByTestId('trouble-spool');
  await go('leg-north');
  expect(storage.texts.get('spool')).toBe('{"legs":[');
  await go('open-spools spool-2 leg-north');
  expect(get('toast')).toHaveTextContent(/A spool holds 60 legs/);
});

test('a leg changed after + List says that the list is out of date, until it is listed again', async () => {
  await launch(ON_SPOOL);
  await go('leg-north [20] key-done add-to-list spool-leg-1 [30] key-done');
  expect(get('message')).toHaveTextContent(/list/);
  await go('add-to-list');
  expect(screen.queryByTestId('message')).toBeNull();
});

test('the list marks a piece that its spool has changed, after a restart too, and updates it', async () => {
  const device = await launch(ON_SPOOL);
  await go('leg-north [36] leg-up [24] key-done add-to-list spool-leg-2 [26] key-done');
  await wait(1000);
  await go('open-spools new-spool tab-rolling');
  await screen.unmount();
  await launch({}, device);
  await go('open-list');
  expect(get('piece-1')).not.toHaveTextContent(/spool gives/);
  expect(get('piece-2')).toHaveTextContent(/20-7\/8″Its spool gives 22-7\/8″/);
  await go('copy-list');
  expect(device.copied).toMatch(/20-7\/8″ \(CHECK/);
  await go('update-pieces');
  expect(get('piece-2')).toHaveTextContent(/22-7\/8″/);
  expect(screen.queryByText(/spool gives|differ/)).toBeNull();
});

test('+ List counts only what changed, and a cut piece of a deleted leg gives up its number', async () => {
  const { storage } = await launch(ON_SPOOL);
  await go('leg-north [36] leg-up [24] leg-east [30] key-done add-to-list');
  await go('spool-leg-3 [31] key-done add-to-list');
  expect(get('toast')).toHaveTextContent('Updated 1 piece');
  await go('open-list piece-1 back spool-leg-1 leg-more delete add-to-list');
  expect(storage.json('cutlist').pieces.map(({ name }) => name)).toEqual([
    'Spool 1, deleted leg',
    'Spool 1, leg 1',
    'Spool 1, leg 2',
  ]);
});

test.each([
  ['port-run', 'down'],
  ['port-branch', 'south'],
])('where a line turns north at a tee by its %s, the branch starts %s', async (port, way) => {
  await launch(ON_SPOOL);
  await go(`leg-down [24] leg-end group-tee ${port} sheet-done leg-north [40] key-done`);
  await go('spool-leg-1 leg-more branch-1 [20] key-done');
  expect(get('spool-leg-3')).toHaveTextContent(new RegExp(`20″ ${way}.*17-3/8″`));
});

test('a cut piece is marked too, Update names a leg that is not listed, and a deleted spool leaves its warning', async () => {
  const { storage } = await launch(ON_SPOOL);
  await go(
    'leg-north [36] key-done add-to-list open-list piece-1 back leg-up [24] key-done open-list',
  );
  expect(get('piece-1')).toHaveTextContent(/spool gives/);
  await go('update-pieces');
  expect(get('toast')).toHaveTextContent(/Not listed: 1 leg/);
  await go('sheet-done back spool-leg-1 [40] key-done open-spools edit-spool-1 delete');
  expect(storage.json('cutlist').pieces).toMatchObject([
    { length: 32.875, cut: 0, ends: expect.stringMatching(/^CHECK/) },
  ]);
});

test('a length typed on the list stands until its own leg changes', async () => {
  const { storage } = await launch(ON_SPOOL);
  const lengths = () => storage.json('cutlist').pieces.map(({ length }) => length);
  await go('leg-north [36] leg-up [24] key-done add-to-list open-list');
  for (const typed of ['34', '33']) await retype(typed);
  expect(get('piece-1')).toHaveTextContent(/33″Typed by hand. Its spool gave 32-7\/8″/);
  expect(screen.queryByText(/spool gives|differ/)).toBeNull();

  await go('back spool-leg-2 [26] key-done add-to-list');
  expect(lengths()).toEqual([33, 22.875]);
  expect(get('toast')).toHaveTextContent('Updated 1 piece. Kept 1 typed length');
  await go('spool-leg-1 [40] key-done open-list');
  expect(get('piece-1')).toHaveTextContent(/spool gives/);
  await go('update-pieces');
  expect(lengths()).toEqual([36.875, 22.875]);
  expect(get('toast')).toHaveTextContent(/Dropped 1 typed length/);
  expect(get('piece-1')).not.toHaveTextContent(/Typed/);
});

test('the list opens only the spools that its pieces came from', async () => {
  await launch({
    ...cutList(2, (i) => ({ source: ['sample/1', 'deleted/1'][i] })),
    'spool:2': spool(2).spool,
    'spool:3': spool(2, { stamp: 'other' }).spool,
  });
  const parse = jest.spyOn(JSON, 'parse');
  await go('open-list');
  expect(get('piece-1')).toHaveTextContent(/spool gives/);
  expect(parse).not.toHaveBeenCalledWith(expect.stringContaining('"other"'));
  parse.mockRestore();
});

test('a length typed after its leg changed overrules the new cut, and not the old one', async () => {
  const device = await launch(ON_SPOOL);
  const changeLeg = (length) => go(`back spool-leg-1 [${length}] key-done open-list`);
  await go('leg-north [36] key-done add-to-list open-list');
  await changeLeg(50);
  await retype(48);
  await go('copy-list');
  expect(device.copied).toContain('48″ (Typed by hand. Its spool gave 50″. Open end');

  await changeLeg(60);
  await retype(60);
  expect(get('piece-1')).not.toHaveTextContent(/Typed|spool gives/);
  await changeLeg(50);
  expect(get('piece-1')).toHaveTextContent(/60″Its spool gives 50″/);

  await go('back open-spools edit-spool-1 delete spools-back open-list view-plan');
  await wait(100);
  expect(get('cut-1-1')).toHaveTextContent(/60″Its spool gives 50″$/);
  await go('view-pieces');
  await retype(50);
  expect(get('piece-1')).not.toHaveTextContent(/Typed|spool gives/);
});

test('Undo takes back all that + List or a deletion did to the list', async () => {
  const { storage } = await launch(ON_SPOOL);
  await go('leg-north [36] key-done add-to-list open-list');
  await retype(35);
  await go('piece-1 back spool-leg-1 [40] key-done');
  const before = storage.json('cutlist').pieces;

  await go('add-to-list');
  expect(screen.getByText(/was cut to/)).toBeOnTheScreen();
  await go('undo');
  expect(screen.queryByText(/was cut to/)).toBeNull();
  await go('open-spools edit-spool-1 delete undo');
  expect(storage.json('cutlist').pieces).toEqual(before);
});

test('a cut piece stays cut when its figure is typed again in millimeters, and says so when it does not', async () => {
  await launch(ON_SPOOL);
  await go(
    'leg-north [36] key-done add-to-list open-settings setting-lengths-mm back open-list piece-1',
  );
  await retype(914);
  expect(get('piece-1')).toBeChecked();
  await retype(915);
  expect(get('toast')).toHaveTextContent('#1 is to cut again');
});
