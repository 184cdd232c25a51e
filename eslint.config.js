const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each layer of the app may import only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'lib', 'constants'];
const PHONE_DIRECTORIES = [...APP_LAYERS, 'stores', 'locales'];
const PHONE_FILES = ['index.ts', ...PHONE_DIRECTORIES.map((directory) => `${directory}/**`)];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  { target: 'stores', from: ['app', 'components', 'hooks', 'contexts'] },
  { target: PHONE_DIRECTORIES, from: 'server' },
  { target: 'server', from: PHONE_DIRECTORIES },
  { target: 'domain', from: [...PHONE_DIRECTORIES, 'server'] },
  {
    target: [...PHONE_DIRECTORIES, 'index.ts', 'domain', 'server'],
    from: ['dev', 'test', 'bench'],
  },
];

const DEVICE_LIBRARIES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-splash-screen',
    '!expo-status-bar',
    'react-native-maps',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
  ],
  message: 'Only adapters in services/native import device libraries. Use AppServices.',
};
const SQL_LIBRARIES = {
  group: ['drizzle-orm', 'pg'],
  message: 'SQL belongs in services/database or in the server.',
};
const REACT_LIBRARIES = {
  regex: '^react(-native)?$',
  allowTypeImports: true,
  message: 'This layer must run without React.',
};
const NODE_MODULES = { group: ['node:*'], message: 'Node modules do not exist on a phone.' };

const HERMES_MESSAGE = 'Hermes lacks this API on iOS, Android or both.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'DOMParser', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      ...[
        'PluralRules',
        'RelativeTimeFormat',
        'ListFormat',
        'Locale',
        'DisplayNames',
        'Segmenter',
        'supportedValuesOf',
      ].map((property) => ({ object: 'Intl', property })),
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'globalThis', property: 'crypto' },
      { property: 'toSorted' },
      { property: 'formatToParts' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Property[key.name=/^(signDisplay|compactDisplay|notation)$/]',
      'NewExpression[callee.name="TextDecoder"][arguments.length>0]:not([arguments.0.value="utf-8"])',
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NODE_MODULES, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      // tsc covers these rules, and each of them parses every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  { files: [...PHONE_FILES, 'domain/**'], ignores: TEST_FILES, rules: HERMES_RULES },
  restrictImports(PHONE_FILES, [DEVICE_LIBRARIES, SQL_LIBRARIES]),
  restrictImports(['services/**'], [DEVICE_LIBRARIES, REACT_LIBRARIES]),
  restrictImports(['services/native/**'], []),
  restrictImports(['domain/**'], [DEVICE_LIBRARIES, REACT_LIBRARIES, SQL_LIBRARIES]),
  // These files run in Node, where nothing inlines environment variables.
  {
    files: ['dev/*.ts', 'server/**', 'bench/**', 'scripts/**', ...TEST_FILES],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
