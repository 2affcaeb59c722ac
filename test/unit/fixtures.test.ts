import { readdirSync, readFileSync } from 'node:fs';

import { RECORD_NAMES, storageKey } from '../../src/services/records';
import { createAppStore } from '../../src/services/store';
import { fakeStorage } from '../fakes/storage';

// Each file is storage as a release left it. Add one for each new format, and never edit one.
const FOLDER = `${__dirname}/../fixtures`;
const samples = readdirSync(FOLDER).map((file) => [
  file,
  JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8')),
]);

test.each(samples)('everything in %s opens whole', async (_file, records) => {
  const store = createAppStore(fakeStorage(records));
  await store.load();
  await store.want('recent');
  for (const [key, content] of Object.entries(records)) {
    const unstamped = JSON.parse(JSON.stringify(content), (name, value) =>
      name === 'version' ? undefined : value,
    );
    expect(store.state.getState()[key.replace('tab:', '')]).toMatchObject(unstamped);
  }
});

test('every kind of record has a sample', () => {
  expect(samples.flatMap(([, records]) => Object.keys(records))).toEqual(
    expect.arrayContaining(RECORD_NAMES.map(storageKey)),
  );
});
