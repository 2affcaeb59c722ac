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
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/nativeSetup.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      setupFiles: ['<rootDir>/test/support/seed.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
