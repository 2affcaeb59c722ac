import { execFileSync } from 'node:child_process';

const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** Runs the Expo CLI without the network. */
export function expo(args, { env = {}, ...options } = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...env },
    ...options,
  });
}

/** Every address in the export is relative, so it can be served from any path. */
export const exportWeb = (root, folder, { flags = [], ...options } = {}) =>
  expo(['export', '--platform', 'web', '--output-dir', folder, ...flags], {
    ...options,
    cwd: root,
    env: { WEB_BASE_URL: '.' },
  });
