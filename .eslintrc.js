const USER_INTERFACE_DIRECTORIES = [
  './src/components',
  './src/hooks',
  './src/navigation',
  './src/overlays',
  './src/screens',
  './src/theme',
];

const NATIVE_SERVICE_PACKAGES = [
  '@notifee/react-native',
  '@react-native-community/netinfo',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-track-player',
];

const SOURCE_EXTENSIONS = ['.js', '.jsx', '.mjs'];

const MISSING_IN_HERMES = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  settings: {
    'import/extensions': SOURCE_EXTENSIONS,
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: SOURCE_EXTENSIONS } },
  },
  rules: {
    'import/named': 'error',
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: './src', from: ['./dev', './test', './bench'] },
          { target: './src/!(services)/**', from: './src/services' },
          { target: './src/App.jsx', from: './src/services' },
          { target: './src/domain', from: ['./src/store', './src/storage'] },
          { target: './src/storage', from: './src/store' },
          {
            target: ['./src/domain', './src/storage', './src/store'],
            from: USER_INTERFACE_DIRECTORIES,
          },
          {
            target: ['./src/components', './src/hooks'],
            from: ['./src/screens', './src/overlays'],
          },
        ],
      },
    ],
    'no-restricted-globals': ['error', { name: 'structuredClone', message: MISSING_IN_HERMES }],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message: MISSING_IN_HERMES },
      { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
      { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
    ],
  },
  overrides: [
    {
      files: ['*.jsx', '*.mjs'],
      parser: '@babel/eslint-parser',
      parserOptions: { sourceType: 'module' },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', { paths: NATIVE_SERVICE_PACKAGES }],
      },
    },
    {
      files: ['src/domain/**', 'src/storage/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react*', '@react*', '@reduxjs/*'] }],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['*.mjs'], env: { node: true } },
    { files: ['dev/automation/**', 'dev/preview/**', 'test/e2e/**'], env: { browser: true } },
  ],
};
