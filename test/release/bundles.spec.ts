import { expect, test } from '@playwright/test';

import { exportBundles, packagesIn } from '../../scripts/bundles';
import { licenses } from '../../src/services/reference/data/licenses.json';

const SHIPPED = /^\/(src\/|index\.ts$|package\.json$)/;

test('all three bundles export, and hold only the app and the libraries that About licenses', () => {
  const bundles = exportBundles();
  for (const { platform, sources, bytes } of bundles) {
    const ownFiles = sources.filter(
      (source) => source.startsWith('/') && !source.includes('/node_modules/'),
    );
    expect(ownFiles, platform).toContain('/src/services/device/expo/haptics.ts');
    expect(
      ownFiles.filter((source) => !SHIPPED.test(source)),
      platform,
    ).toEqual([]);

    // The native source maps leave JSON out, so look for words that only the samples and fixtures have.
    expect(
      ['Takeouts exceed travel', 'Pump suction', 'Shop 45'].map((text) => bytes.includes(text)),
      platform,
    ).toEqual([true, false, false]);
  }
  const licensed = licenses.flatMap(({ names }) => names);
  expect([...packagesIn(bundles)].filter((name) => !licensed.includes(name))).toEqual([]);
});
