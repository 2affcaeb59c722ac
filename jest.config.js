/** The presets hold on to globals from one file to the next, and every project in a worker must agree. */
const KEEP_GLOBALS = { globalsCleanup: 'off' };

/** The whole app under a phone's preset, compiled as it ships. */
function phone(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const withCompiler = ([pattern, transformer]) => {
    if (!transformer[1]?.caller) return [pattern, transformer];
    const [path, options] = transformer;
    return [
      pattern,
      [path, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }],
    ];
  };
  return {
    ...preset,
    testMatch: ['<rootDir>/test/screens/*.test.ts?(x)'],
    transform: Object.fromEntries(Object.entries(preset.transform).map(withCompiler)),
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@shopify|'),
    ),
    // A timer then fires only while a test waits, and so inside `act`.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    testEnvironmentOptions: { ...preset.testEnvironmentOptions, ...KEEP_GLOBALS },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/support/nativeSetup.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironmentOptions: KEEP_GLOBALS,
      testMatch: ['<rootDir>/test/unit/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      setupFiles: ['<rootDir>/test/support/seed.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
