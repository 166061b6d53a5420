function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The preset's caller, plus the engine. Without it, Babel also transpiles classes and `async`.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
      ],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      // Jest cannot resolve an export that has only the `import` condition.
      '^libphonenumber-js/min/es6$': 'libphonenumber-js/min',
    },
    // The preset's list, plus the dependencies that are published as ES modules only.
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|@shopify/flash-list|nativewind))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for transforming the modules that it loads lazily.
  testTimeout: 60_000,
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
};
