import { expect, test } from '@playwright/test';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { globSync } from 'tinyglobby';

import { expo } from '../../scripts/expo';

test('the generated native projects and their libraries ask for no permission and keep out of backup', () => {
  const copy = mkdtempSync(join(tmpdir(), 'soapstone-'));
  for (const path of ['package.json', 'app.config.js', 'assets', 'plugins'])
    cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], { cwd: copy });

  const read = (path) => readFileSync(join(copy, path), 'utf8');
  const [main, release] = ['main', 'release'].map((variant) =>
    read(`android/app/src/${variant}/AndroidManifest.xml`),
  );
  const libraries = globSync(
    'node_modules/**/android/**/src/{main,release}/AndroidManifest*.xml',
  ).concat('node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml');
  expect(libraries).toContain('node_modules/expo-haptics/android/src/main/AndroidManifest.xml');
  const merged = [main, release, ...libraries.map((path) => readFileSync(path, 'utf8'))].join('');
  const tags = merged.match(/<uses-permission[^>]*>/g);
  const namesOf = (found) => new Set(found.map((tag) => /android:name="(.*?)"/.exec(tag)[1]));
  expect(namesOf(tags)).toContain('android.permission.INTERNET');
  expect(
    namesOf(
      (main + release)
        .match(/<uses-permission[^>]*>/g)
        .filter((tag) => tag.includes('tools:node="remove"')),
    ),
  ).toEqual(namesOf(tags));
  expect(main).toContain('android:allowBackup="false"');
  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
    '<monochrome',
  );

  const plist = read('ios/Soapstone/Info.plist');
  expect(plist).toContain('<string>Soapstone</string>');
  expect(plist).not.toMatch(/UsageDescription/);
  rmSync(copy, { recursive: true });
});
