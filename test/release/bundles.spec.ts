import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';

import { expo } from '../../scripts/expo';

const OUT = 'build/bundles';
const SHIPPED = /^\/(src\/|index\.ts$|package\.json$)/;

const sourcesOf = ({ sources, sections }) =>
  sources ?? sections.flatMap(({ map }) => sourcesOf(map));

test('all three bundles export, and hold only the app and its libraries', () => {
  expo(['export', '--platform', 'all', '--source-maps', '--output-dir', OUT]);

  for (const platform of ['ios', 'android', 'web']) {
    const folder = `${OUT}/_expo/static/js/${platform}`;
    const ownFiles = readdirSync(folder)
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => sourcesOf(JSON.parse(readFileSync(`${folder}/${file}`, 'utf8'))))
      .filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));
    expect(ownFiles, platform).toContain('/src/services/device/expo/haptics.ts');
    expect(
      ownFiles.filter((source) => !SHIPPED.test(source)),
      platform,
    ).toEqual([]);

    // The native source maps leave JSON out, so look for words that only the samples and fixtures have.
    const bundle = readdirSync(folder).find((file) => !file.endsWith('.map'));
    const bytes = readFileSync(`${folder}/${bundle}`);
    expect(
      ['Takeouts exceed travel', 'Pump suction', 'Shop 45'].map((text) => bytes.includes(text)),
      platform,
    ).toEqual([true, false, false]);
  }
});
