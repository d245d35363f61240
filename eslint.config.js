const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** A directory of `src/` imports only from its own layer and later ones. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['scanner', 'db', 'api', 'platform'],
  ['domain'],
  ['types'],
];

const ENTRY_ONLY_IMPORTS = [
  { group: ['@dev/*', '**/dev/*'], message: 'Only tests, e2e and bench import dev.' },
  { group: ['@/platform/*'], message: 'Only entry points import platform.' },
  {
    group: ['../../*', '!../../assets', '!../../modules', '!../../..'],
    message: 'Use the @/ alias.',
  },
];

const UI_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  message: 'This layer runs in Node too, so it imports neither React nor Expo.',
};

const HEADLESS_DIRECTORIES = ['services', 'scanner', 'db', 'api', 'domain', 'types'];

function restrictImports(directory, layerIndex) {
  const patterns = [...ENTRY_ONLY_IMPORTS];
  const earlierDirectories = LAYERS.slice(0, layerIndex).flat();
  if (earlierDirectories.length > 0) {
    patterns.push({
      group: earlierDirectories.map((name) => `@/${name}/*`),
      message: `src/${directory} cannot import from ${earlierDirectories.join(', ')}.`,
    });
  }
  if (HEADLESS_DIRECTORIES.includes(directory)) patterns.push(UI_IMPORTS);
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The type checker reports these, at a fraction of the cost.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: tseslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ENTRY_ONLY_IMPORTS }] },
  },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => restrictImports(directory, layerIndex)),
  ),
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
