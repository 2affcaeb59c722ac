import { CUT, ROLLING } from '../../src/services/calculators';
import { createAppStore } from '../../src/services/store';
import { fakeStorage } from '../fakes/storage';
import { fittings, pipe, tab } from '../support/records';

async function open(records) {
  const storage = fakeStorage(records);
  const store = createAppStore(storage);
  await store.load();
  await store.loadLists();
  return { ...store, again: () => open(Object.fromEntries(storage.texts)) };
}

const TWO = { family: 'butt-weld', size: '2' };
const table = (code, size = '2') => ({ kind: 'table', code, family: 'butt-weld', size });

test.each([
  ['an elbow of the present pipe', table('LR90'), 3, 1 / 8, TWO, 'fitting'],
  ['an elbow of another pipe', table('LR90', '4'), 6, 1 / 8, { ...TWO, size: '4' }, 'fixed'],
  ['an elbow with another gap', table('LR90'), 3, 1 / 16, TWO, 'fixed'],
  ['a reducer up to a larger size', table('REDUCER', '4'), 4, 1 / 8, TWO, 'fitting'],
  ['a reducer down to no known size', table('REDUCER'), 3, 1 / 8, TWO, 'fixed'],
  [
    'a fitting of the user’s',
    { kind: 'mine', name: 'Fitting 2', joint: 'other' },
    1,
    0,
    null,
    'mine',
  ],
  [
    'one that was edited since',
    { kind: 'mine', name: 'Fitting 2', joint: 'other' },
    5,
    0,
    null,
    'fixed',
  ],
  ['an open end', { kind: 'open' }, 0, 0, null, undefined],
])(
  '%s, stored by format 1, gives the same cut',
  async (_what, fitting, takeoutA, gap, endPipe, kind) => {
    const first = await open({
      ...pipe('butt-weld', '2', { rootGap: 1 / 8 }),
      ...fittings(2),
      ...tab(
        'cut',
        { travel: 30, takeoutA, takeoutB: 2 },
        { endA: { fitting, gap, pipe: endPipe } },
      ),
    });
    for (const store of [first, await first.again()]) {
      expect(CUT.worked(store.shown()).cut.value.length).toBe(28 - takeoutA - gap);
      expect(store.shown().cut.endA[0]?.kind).toBe(kind);
    }
  },
);

test('a stand-in measured under format 1 still beats the table that has come since', async () => {
  const store = await open({
    ...pipe('copper', '1'),
    ...fittings(1, () => ({ standsIn: ['copper|1|90'] })),
    ...tab('rolling', { set: 12, roll: 16 }, { angleDeg: 90 }),
  });
  expect(ROLLING.worked(store.shown()).cut.value.length).toBe(18);
  expect(store.shown().fittings.nextId).toBe(2);
});
