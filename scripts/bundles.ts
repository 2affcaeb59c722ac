import { readdirSync, readFileSync } from 'node:fs';

import { expo } from './expo';

const OUT = 'build/bundles';

const sourcesOf = ({ sources, sections }) =>
  sources ?? sections.flatMap(({ map }) => sourcesOf(map));

/** Exports the three bundles. Gives each one's bytes, and the files that went into it. */
export function exportBundles() {
  expo(['export', '--platform', 'all', '--source-maps', '--output-dir', OUT]);
  return ['ios', 'android', 'web'].map((platform) => {
    const folder = `${OUT}/_expo/static/js/${platform}`;
    const read = (isMap) =>
      readdirSync(folder)
        .filter((file) => file.endsWith('.map') === isMap)
        .map((file) => readFileSync(`${folder}/${file}`));
    return {
      platform,
      bytes: Buffer.concat(read(false)),
      sources: read(true).flatMap((map) => sourcesOf(JSON.parse(map))),
    };
  });
}

export const packagesIn = (bundles) =>
  new Set(
    bundles
      .flatMap(({ sources }) => sources)
      .flatMap((source) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []),
  );
