function createProject(displayName, platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, caller }] },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('(.pnpm|', '(@shopify/flash-list|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  };
}

/** Acceptance tests and native services run under both presets, unless the name has a platform. */
function listPlatformTests(platform) {
  return [
    '<rootDir>/test/acceptance/**/*.test.ts?(x)',
    '<rootDir>/src/native/**/*.test.ts?(x)',
    '<rootDir>/test/widgets/**/*.test.ts?(x)',
    `!**/*.${platform === 'ios' ? 'android' : 'ios'}.test.ts?(x)`,
  ];
}

module.exports = {
  // The first test of a file compiles the app when the cache is cold.
  testTimeout: 300_000,
  projects: [
    createProject('unit', 'ios', [
      '<rootDir>/src/**/*.test.ts?(x)',
      '<rootDir>/test/{native,simulation}/**/*.test.ts',
      '!**/src/native/**',
    ]),
    createProject('ios', 'ios', listPlatformTests('ios')),
    createProject('android', 'android', listPlatformTests('android')),
  ],
};
