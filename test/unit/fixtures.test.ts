import { readdirSync, readFileSync } from 'node:fs';

import { SINGLE_RECORDS, storageKey } from '../../src/services/records';
import { createAppStore } from '../../src/services/store';
import { fakeStorage } from '../fakes/storage';

// Each file is storage as a release left it. Add one for each new format, and never edit one.
const FOLDER = `${__dirname}/../fixtures`;
const samples = readdirSync(FOLDER).map((file) => [
  file,
  JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8')),
]);

/** What reading makes of the fields that it changes, by key and version. */
const MIGRATED = {
  'tab:simple 1': { simpleMode: 'rack', inputs: { offset: 10.1875 } },
  'spool:3 1': {
    parts: undefined,
    legs: [
      {
        steps: [{ way: 'north', inches: 42, feet: true }],
        start: [{ code: 'WN150' }],
        end: [{ code: 'TEE' }],
        allowance: 3,
      },
      { id: 3, tight: true, branchOf: { leg: 1, end: 'end', index: 0 } },
      { steps: [{ inches: 12 }, { inches: 16 }], angleDeg: 45 },
    ],
  },
  'cutlist 1': {
    planned: undefined,
    pieces: [
      {
        number: 1,
        name: 'Riser',
        length: 25.3125,
        quantity: 3,
        cut: 2,
        ends: 'LR 45 · 1/8″ gap, both ends',
      },
      { number: 3, length: 96, pipe: null, quantity: 1, cut: 0 },
    ],
  },
  'tab:cut 1': {
    inputs: { travel: 28.284271247461902 },
    endA: [{ kind: 'fixed', name: 'Fixed 2″ LR 90', inches: 3, gap: 0.125 }],
    endB: [{ kind: 'mine', id: 1, name: 'Ball valve' }],
  },
};

test.each(samples)('everything in %s opens whole', async (_file, records) => {
  const store = createAppStore(fakeStorage(records));
  await store.load();
  await store.loadLists();
  await Promise.all(['recent', 'spool:3'].map(store.want));
  for (const [key, content] of Object.entries(records)) {
    const migrated = { ...content, ...MIGRATED[`${key} ${content.version}`] };
    const unstamped = JSON.parse(JSON.stringify(migrated), (name, value) =>
      name === 'version' ? undefined : value,
    );
    expect(store.state.getState()[key.replace('tab:', '')]).toMatchObject(unstamped);
  }
});

test('a spread stored in Simple opens in Rack', async () => {
  const store = createAppStore(fakeStorage(new Map(samples).get('storage-v1.json')));
  await store.load();
  await store.loadLists();
  expect(store.state.getState().rack).toMatchObject({
    inputs: { offset: 10.1875, spread: 8 },
    angleDeg: 33.5,
    angleMode: 'custom',
  });
});

test('every kind of record has a sample', () => {
  expect(samples.flatMap(([, records]) => Object.keys(records))).toEqual(
    expect.arrayContaining(SINGLE_RECORDS.map(storageKey)),
  );
});
