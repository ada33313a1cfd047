const { availableParallelism } = require('node:os');

const shared = {
  roots: ['<rootDir>/__tests__'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/tests/setup/fastCheck.ts'],
};

/** Packages that ship only ES modules, which Jest must compile. */
const ES_MODULES = ['@exodus/bytes', 'saxen', 'uuid'];

/** Packages that ship source which Node cannot run as it is. Each name is a prefix. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  ...ES_MODULES,
];

const logic = {
  ...shared,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.[jt]s$': '@swc/jest',
    '\\.wav$': '<rootDir>/tests/setup/assetPath.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
};

function screensOn(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      // The entry that Metro takes. Worklets in the CommonJS one capture all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: ['<rootDir>/tests/setup/platform.ts'],
    setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/tests/setup/screens.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      // Already CommonJS, and large enough to slow a cold run.
      '/node_modules/expo-router/build/',
      // Babel's own plugins must not be run through Babel.
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: [logic, screensOn('ios'), screensOn('android')],
  // On two cores Jest would use one, and compile React Native for each platform in turn.
  maxWorkers: Math.min(availableParallelism(), 3),
  // With a cold cache, the first screen to render waits for React Native to be compiled.
  testTimeout: 180_000,
};
