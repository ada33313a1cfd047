const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each may import only those after it. */
const LAYERS = ['app', 'components', 'services', 'lib'];
const SCREENS = ['library', 'presets', 'gridEditor', 'sequenceEditor', 'player', 'settings'];
const TESTS = ['tests', '__tests__'];
const TEST_FILES = TESTS.map((folder) => `${folder}/**`);

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: ['index.ts', ...LAYERS.slice(0, index)],
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  ...SCREENS.map((screen) => ({
    target: allOf('components', { except: screen }),
    from: `components/${screen}`,
    message: 'Only a route imports a screen. Move what is shared to a shared folder.',
  })),
  {
    target: ['app', 'components', ...allOf('services', { except: 'device' })],
    from: 'services/device',
    message: 'Only an entry imports the device. Use a port from services/ports.',
  },
  {
    target: ['index.ts', ...LAYERS],
    from: ['dev', ...TESTS],
    message: 'Nothing that ships imports tests or development tools.',
  },
];

function allOf(folder, { except }) {
  return [`${folder}/*`, `${folder}/!(${except})/**`];
}

function forbidPackages(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex: regex.source, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'build', 'android', 'ios', 'test-results', '**/.expo']),
  expo,
  prettier,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // It guards Metro's inlining of settings, and tests run in Node.
      'expo/no-env-var-destructuring': 'off',
      // fast-check is meant to be used through its default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['services/**'],
    rules: forbidPackages(
      /^(@?react|@?expo|zustand(\/react.*)?$)/,
      'Services hold no React, and reach the device through ports. Stores use zustand/vanilla.',
    ),
  },
  {
    files: ['services/device/**'],
    rules: forbidPackages(/^(react|react-dom|expo-router)(\/|$)/, 'Adapters hold no React.'),
  },
  {
    files: ['lib/**'],
    rules: forbidPackages(/^(@?react|@?expo|zustand|node:)/, 'lib is pure TypeScript.'),
  },
]);
