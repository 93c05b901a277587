const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories of src, from the top layer down. Each imports only from those after it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['storage'],
  ['audio', 'text', 'cache'],
  ['types'],
];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-background-timer',
  'react-native-share',
  'react-native-webview',
  'react-native-zip-archive',
  'sayback-native',
];

function restrictImports(files, directories, packages) {
  const patterns = [
    {
      regex: `^\\.\\.?/(\\.\\./)*(src/)?(${directories.join('|')})/`,
      message: 'This import crosses the layer order in docs/architecture.md.',
    },
  ];
  const paths = ['lucide-react-native', ...packages];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const OUTSIDE_APP = ['dev', 'test', 'native'];

const layerConfigs = LAYERS.map((directories, index) => {
  const isBelowReact = index > LAYERS.findIndex(([name]) => name === 'hooks');
  return restrictImports(
    directories.map(name => `src/${name}/**`),
    [
      ...OUTSIDE_APP,
      ...LAYERS.slice(0, index).flat(),
      ...(isBelowReact ? ['ui', 'design'] : []),
    ],
    [...NATIVE_ONLY_PACKAGES, ...(isBelowReact ? ['react-native'] : [])],
  );
});

/** Jest and the preview provide these APIs, but Hermes or React Native does not. */
const hermesConfig = {
  files: ['App.tsx', 'index.js', 'src/**'],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      ...['TextDecoder', 'structuredClone', 'crypto', 'WebAssembly', 'Buffer'],
      // The app makes no network request outside the video search web view.
      ...['fetch', 'XMLHttpRequest', 'WebSocket'],
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted' },
      { property: 'throwIfAborted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
    ],
  },
};

module.exports = [
  { ignores: ['build/**', 'android/**', 'ios/**'] },
  ...reactNativeConfig,
  {
    files: ['**/*.mjs'],
    languageOptions: { sourceType: 'module' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['App.tsx'], OUTSIDE_APP, NATIVE_ONLY_PACKAGES),
  ...layerConfigs,
  restrictImports(
    ['src/ui/**', 'src/design/**'],
    [...OUTSIDE_APP, ...LAYERS.flat()],
    NATIVE_ONLY_PACKAGES,
  ),
  restrictImports(
    ['src/native/**'],
    ['dev', 'test', ...LAYERS.slice(0, -2).flat()],
    [],
  ),
  hermesConfig,
];
