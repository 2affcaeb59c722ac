import { ok } from '../../src/services/calc';
import { GRADE, ROLLING, TAPE } from '../../src/services/calculators';
import {
  describeCalculation,
  recall,
  watchAnswers,
  whenInWords,
  withLabel,
} from '../../src/services/recent';
import { exactAngle } from '../../src/services/solvers';
import { createAppStore, createKeypad } from '../../src/services/store';
import { allow, fakeStorage, refuse } from '../fakes/storage';
import { pipe } from '../support/records';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const settle = () => jest.advanceTimersByTimeAsync(0);

async function open(records = pipe('butt-weld', '2', { rootGap: 1 / 8 })) {
  const storage = fakeStorage(records);
  const reads = [];
  storage.onRead = (key) => void reads.push(key);
  const store = createAppStore(storage);
  const answers = watchAnswers(store);
  await store.load();
  const keypad = createKeypad(store, () => {});
  const items = () => store.shown().recent.items;
  return {
    ...{ storage, store, reads, answers, items },
    async type(keys, field = ROLLING.fields[0]) {
      keypad.open(field, 'screen');
      keys.split(' ').forEach(keypad.press);
      await settle();
    },
    async rows() {
      await settle();
      return items().map((item) => {
        const row = describeCalculation(store.shown(), item);
        return `${row.inputs}|${row.pipe}|${row.answer}`;
      });
    },
  };
}

test('an answer is kept when the keypad closes, and neither start-up nor a key touches Recent', async () => {
  const { type, rows, reads } = await open();
  await type('1 2 next 1 6');
  expect(reads).not.toContain('recent');
  await type('done', ROLLING.fields[1]);
  expect(await rows()).toEqual([
    'Set 12″ · Roll 16″ · 45° · LR 45|2″ butt-weld · 1/8″ gap|25-5/16″',
  ]);
});

test('a second offset does not wipe the first, though Done is never tapped', async () => {
  const { type, rows, answers } = await open();
  await type('1 2 next 1 6 next 3 0 next 4 0');
  answers.keepOpenEntry();
  expect((await rows()).map((row) => row.slice(0, 18))).toEqual([
    'Set 30″ · Roll 40″',
    'Set 12″ · Roll 16″',
  ]);
});

test('the same lengths merge, with the latest angle and pipe, and half a job is not kept', async () => {
  const { type, rows, store } = await open();
  await type('1 2 done');
  expect(await rows()).toEqual([]);
  await type('next 1 6 done');
  await type('5 done', TAPE.field);
  store.edit('rolling', exactAngle(90));
  store.choosePipe({ size: '4' });
  expect(await rows()).toEqual([
    'Set 12″ · Roll 16″ · 90° · LR 90|4″ butt-weld · 1/8″ gap|7-3/4″',
    'Sum 5″||5″',
  ]);
});

test('a choice keeps the answer of a calculator that has no fields, and only the one on screen', async () => {
  const { type, rows, store } = await open();
  await type('1 2 next 1 6 done');
  store.changeSettings({ lastTab: 'cut' });
  store.edit('cut', { cutMode: 'miter' });
  store.choosePipe({ size: '6' });
  expect(await rows()).toEqual([
    '45° turn · 1 weld · cut at 22.5°|6″ butt-weld · 1/8″ gap|1-3/8″',
    expect.stringContaining('2″ butt-weld'),
  ]);
});

test('a row comes back whole after a restart, and putting it back moves no row', async () => {
  const first = await open();
  await first.type('1 feet next 1 6 done');
  const kept = first.store.shown().rolling;
  await first.type('3 0 next 4 0 done');
  first.store.choosePipe({ size: '6', rootGap: 0 });
  const before = await first.rows();

  const { store, items, rows } = await open(Object.fromEntries(first.storage.texts));
  await store.want('recent');
  expect(recall(store, items()[1])).toEqual({ tab: 'rolling', pipeChanged: true });
  expect(store.shown()).toMatchObject({ rolling: kept, pipe: { size: '2', rootGap: 1 / 8 } });
  expect(recall(store, items()[1]).pipeChanged).toBe(false);
  expect(await rows()).toEqual(before);
});

test('the last 200 stay, and a pinned row neither ages out nor takes another pipe', async () => {
  const { type, items, store } = await open();
  await type('1 2 next 1 6 done');
  store.changeKept('recent', () =>
    ok({ items: withLabel(items(), { id: 1, name: 'Pump', pinned: true }).value }),
  );
  store.choosePipe({ size: '4' });
  store.edit('grade', { inputs: { grade: 0.25 } });
  for (let run = 1; run <= 205; run++)
    await type(`${[...String(run)].join(' ')} done`, GRADE.fields.drop[0]);
  expect(items()).toHaveLength(201);
  expect(items().slice(-2)).toMatchObject([
    { record: { inputs: { run: 6 } } },
    { name: 'Pump', pipe: { size: '2' } },
  ]);
});

test('answers wait while Recent cannot be read, and then join what was there', async () => {
  const first = await open();
  await first.type('1 2 next 1 6 done');
  const { type, storage, items } = await open(Object.fromEntries(first.storage.texts));
  storage.onRead = refuse;
  await type('2 0 done');
  expect(storage.json('recent').items).toHaveLength(1);
  storage.onRead = allow;
  await type('3 0 done');
  expect(items().map(({ record }) => record.inputs.set)).toEqual([30, 20, 12]);
});

test('clearing all numbers clears Recent, though it was never opened', async () => {
  const first = await open();
  await first.type('1 2 next 1 6 done');
  const { store, storage } = await open(Object.fromEntries(first.storage.texts));
  store.clearNumbers();
  await settle();
  expect(storage.json('recent').items).toEqual([]);
});

test.each([
  [new Date(2027, 0, 8, 0, 5), /^Today /],
  [new Date(2027, 0, 7, 23, 55), /^Yesterday /],
  [new Date(2027, 0, 3), /^Jan 3$/],
  [new Date(2026, 11, 30), /^Dec 30, 2026$/],
])('%s is told as %s', (then, words) => {
  expect(whenInWords(then.toISOString(), new Date(2027, 0, 8, 9))).toMatch(words);
});
