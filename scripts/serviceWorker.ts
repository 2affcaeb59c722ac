import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes a service worker that keeps the whole of a build, and drops the release before it. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // The default would skip the fonts, which are exported under assets/node_modules.
    globIgnores: ['sw.js'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    swDest: join(folder, 'sw.js'),
    cacheId: 'soapstone',
    ignoreURLParametersMatching: [/./],
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
