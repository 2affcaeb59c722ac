import { ok } from '../../src/services/calc';
import { encode, formatOf, nameSetAside } from '../../src/services/records';
import { createAppStore } from '../../src/services/store';
import { allow, fakeStorage, refuse, stall } from '../fakes/storage';
import { listOf } from '../support/lists';
import { cutList, fittings, tab } from '../support/records';
import { spoolFrom } from '../support/spools';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const after = (ms) => () => new Promise((resolve) => setTimeout(resolve, ms));

async function open(records, onRead = allow) {
  const storage = Object.assign(fakeStorage(records), { onRead });
  const store = createAppStore(storage);
  await Promise.all([store.load(), wait(2000)]);
  await Promise.all([store.loadLists(), wait(2000)]);
  if (records?.spool) await Promise.all([store.want('spool'), wait(2000)]);
  return {
    storage,
    store,
    now: store.state.getState,
    type: (set) => store.edit('rolling', { inputs: { set } }),
    savedSet: () => storage.json('tab:rolling')?.inputs.set,
  };
}

describe('a tab record', () => {
  const good = JSON.stringify({ version: 1, ...tab('rolling', { set: 12 })['tab:rolling'] });

  test.each([
    ['corrupt', '\u0000{{'],
    ['truncated', good.slice(0, 40)],
    ['null', 'null'],
    ['an array', '[]'],
    ['wrong-shaped', good.replace('12', '"12"')],
    ['another tab’s', good.replace('rolling', 'simple')],
    ['negative', good.replace('12', '-1')],
    ['too long', good.replace('12', '12001')],
    ['infinite', good.replace('12', '1e999')],
    ['at no angle', good.replace('45', '0')],
    ['from a newer release', good.replace(':1,', ':99,')],
  ])('that is %s empties that tab alone', async (_kind, text) => {
    const { now } = await open({ 'tab:rolling': text, ...tab('simple', { offset: 10 }) });
    expect([now().rolling, now().simple.inputs.offset]).toEqual([null, 10]);
  });

  test('is written once, after 300 ms of quiet', async () => {
    const { type, savedSet, storage } = await open();
    type(1);
    await wait(299);
    type(12);
    await wait(299);
    expect(storage.writes).toEqual([]);
    await wait(1);
    expect([savedSet(), storage.writes]).toEqual([12, ['tab:rolling']]);
  });

  test('is not written before loading ends', async () => {
    const storage = Object.assign(fakeStorage(), { onRead: after(1000) });
    const store = createAppStore(storage);
    void store.load();
    store.edit('rolling', { inputs: { set: 1 } });
    await wait(999);
    expect(storage.writes).toEqual([]);
    await wait(1);
    expect(storage.writes).toEqual(['tab:rolling']);
  });

  test.each([
    ['throws', refuse],
    ['stalls', stall],
  ])('whose write %s is written at the next chance, silently', async (_kind, fault) => {
    const { type, savedSet, storage, store, now } = await open();
    storage.onWrite = fault;
    type(5);
    await wait(3000);
    storage.onWrite = allow;
    store.flush();
    await wait(0);
    expect([savedSet(), now().trouble.rolling]).toEqual([5, undefined]);
  });

  test.each([1000, 5000])(
    'ends on the last value though the write before it took %d ms',
    async (ms) => {
      const { type, savedSet, storage } = await open();
      storage.onWrite = after(ms);
      type(1);
      await wait(300);
      storage.onWrite = allow;
      type(2);
      await wait(10_000);
      expect(savedSet()).toBe(2);
    },
  );

  test.each([100, 400])('stays gone after a Reset %d ms into a slow write', async (ms) => {
    const { type, storage, store } = await open();
    storage.onWrite = after(5000);
    type(1);
    await wait(ms);
    storage.onWrite = allow;
    store.reset('rolling');
    await wait(10_000);
    expect(storage.json('tab:rolling')).toBeNull();
  });

  test('whose read stalls comes in late, unless the user has typed since', async () => {
    const { now, type } = await open(
      { ...tab('rolling', { set: 12 }), ...tab('simple', { offset: 10 }) },
      after(5000),
    );
    expect([now().loaded, now().simple]).toEqual([true, null]);
    type(7);
    await wait(5000);
    expect([now().rolling.inputs.set, now().simple.inputs.offset]).toEqual([7, 10]);
  });
});

test('one bad setting does not cost the others', async () => {
  const { now } = await open({ settings: { theme: 'dark', decimals: 9 } });
  expect(now().settings).toMatchObject({ theme: 'dark', decimals: 2 });
});

describe('settings', () => {
  const settings = { theme: 'dark', lengths: 'mm', fromTheFuture: 1 };

  test.each([
    ['fails', refuse],
    ['takes 2.6 s', after(2600)],
    ['never answers', stall],
  ])('whose read %s are changed one at a time, and the rest kept', async (_kind, fault) => {
    const { store, storage, now } = await open({ settings }, fault);
    store.changeSettings({ lastTab: 'cut' });
    await wait(2100);
    store.changeSettings({ hand: 'left' });
    await wait(9000);
    expect(storage.json('settings')).toMatchObject(settings);
    storage.onRead = allow;
    store.flush();
    await wait(0);
    expect(storage.json('settings')).toEqual({
      version: 1,
      ...settings,
      lastTab: 'cut',
      hand: 'left',
    });
    expect(now().settings).toMatchObject({ theme: 'dark', lastTab: 'cut', hand: 'left' });
  });

  test('from a newer release keep their version and their values', async () => {
    const { store, storage } = await open({ settings: { ...settings, version: 9 } });
    store.changeSettings({ lastTab: 'cut' });
    await wait(0);
    expect(storage.json('settings')).toEqual({ ...settings, version: 9, lastTab: 'cut' });
  });
});

describe.each([
  [
    'cutlist',
    'pieces',
    cutList(3, (i) => (i === 1 ? { name: 'Riser', length: -4 } : {})),
    '#2 Riser',
  ],
  ['cutlist', 'pieces', cutList(3, (i) => (i === 2 ? { number: 1, name: 'Twin' } : {})), '#1 Twin'],
  ['fittings', 'items', fittings(3, (i) => (i === 0 ? { takeout: '3' } : {})), 'Fitting 1'],
])('%s with one of its %s bad (case %#)', (key, list, records, name) => {
  const touch = (store) => store.changeKept(key, (value) => ok({ ...value }));

  test('opens the rest, names that one, and keeps it through a save and a restart', async () => {
    const { store, storage, now } = await open(records);
    expect([now()[key][list].length, storage.writes]).toEqual([2, []]);
    touch(store);
    await wait(0);
    const later = await open(Object.fromEntries(storage.texts));
    expect(later.now()[key]).toEqual(now()[key]);
    expect(Object.values(later.now().setAside).map(nameSetAside)).toEqual([name]);
  });

  test('is not written over until that one is safe', async () => {
    const { store, storage, now } = await open(records);
    storage.onWrite = (written) => (written === key ? undefined : refuse());
    touch(store);
    await wait(0);
    expect([storage.json(key)[list].length, now().trouble[key]]).toEqual([3, 'unsaved']);
  });

  test('loses it for good only when the user deletes it', async () => {
    const { store, storage, now } = await open(records);
    await store.deleteSetAside(key, Object.keys(now().setAside)[0]);
    await wait(0);
    expect((await open(Object.fromEntries(storage.texts))).now().setAside).toEqual({});
  });
});

const mine = (count) => ({
  ...fittings(count, () => ({ depth: null })).fittings,
  nextId: count + 1,
});

describe.each([
  ['fittings', mine(2), mine(3), { items: 7 }],
  ['cutlist', listOf({}, {}), listOf({}, {}, {}), { pieces: null }],
  ['spool', spoolFrom(['30 up']), spoolFrom(['30 up', 'WN150 > 9 up']), { legs: null }],
])('the %s record', (key, saved, grown, impossible) => {
  const good = encode(formatOf(key), saved);
  const grow = (store) => store.changeKept(key, () => ok(grown));

  test.each([
    ['unreadable', good, refuse],
    ['unreadable', good, stall],
    ['corrupt', good.slice(0, -9), allow],
    ['corrupt', JSON.stringify(impossible), allow],
    ['newer', good.replace(/:\d,/, ':99,'), allow],
  ])('is never written over while %s (case %#)', async (trouble, text, onRead) => {
    const { store, storage, now } = await open({ [key]: text }, onRead);
    expect(now().trouble[key]).toBe(trouble);
    expect(grow(store).reason).toContain("couldn't be loaded");
    store.clearNumbers();
    await wait(5000);
    expect(storage.texts.get(key)).toBe(text);
  });

  test('comes back whole when a failed read is tried again', async () => {
    const { store, storage, now } = await open({ [key]: good }, refuse);
    storage.onRead = allow;
    void store.want(key);
    await wait(0);
    expect([now()[key], now().trouble[key]]).toEqual([saved, undefined]);
  });

  test('reports a failed write, keeps the change, and saves it later', async () => {
    const { store, storage, now } = await open({ [key]: good });
    storage.onWrite = refuse;
    grow(store);
    await wait(0);
    expect([now()[key], now().trouble[key], storage.texts.get(key)]).toEqual([
      grown,
      'unsaved',
      good,
    ]);
    storage.onWrite = allow;
    store.flush();
    await wait(0);
    expect([storage.texts.get(key), now().trouble[key]]).toEqual([
      encode(formatOf(key), grown),
      undefined,
    ]);
  });

  test('starts over only once its damaged text is safe under another key', async () => {
    const { store, storage } = await open({ [key]: 'damaged' });
    storage.onWrite = refuse;
    await expect(store.startOver(key)).rejects.toThrow();
    expect(storage.texts.get(key)).toBe('damaged');
    storage.onWrite = allow;
    await store.startOver(key);
    expect([...storage.texts]).toEqual([[expect.stringContaining(`${key}:kept:`), 'damaged']]);
    expect(grow(store).status).toBe('ok');
    const { now } = await open(Object.fromEntries(storage.texts));
    expect(Object.values(now().setAside)).toEqual(['damaged']);
  });
});
