// A layer of src/ imports only itself and the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'sync',
  'api',
  'storage',
  'search',
  'calculators',
  'utils',
  'styles',
];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/tests/**', '**/benchmarks/**'],
  message: 'The app does not import from dev/, tests/ or benchmarks/.',
};

const SERVICE_IMPORTS = {
  group: ['**/services', '**/services/**'],
  message: 'Only index.js imports src/services/. Call useServices().',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'expo-*',
    'react-native-background-fetch',
    'react-native-blob-util',
    'react-native-config',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-pdf',
  ],
  message: 'Only src/services/ imports native-only libraries.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns,
      paths: [
        { name: 'date-fns', message: 'Import one function: date-fns/<name>.' },
        {
          name: 'lucide-react-native',
          message: 'Import one icon: lucide-react-native/icons/<name>.',
        },
      ],
    },
  ],
});

const createLayerOverride = (layer, layerIndex) => ({
  files: [`src/${layer}/**`],
  excludedFiles: ['*.test.js'],
  rules: restrictImports(
    TOOLING_IMPORTS,
    SERVICE_IMPORTS,
    NATIVE_LIBRARY_IMPORTS,
    ...LAYERS.slice(0, layerIndex).map(higherLayer => ({
      group: [`../**/${higherLayer}`, `../**/${higherLayer}/**`],
      message: `src/${layer}/ does not import the higher layer src/${higherLayer}/.`,
    })),
  ),
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  env: { es2021: true },
  ignorePatterns: ['/server/', 'src/api/schema.d.ts'],
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
    'react-native-a11y/has-accessibility-hint': 'off',
    // Touchable supplies its own role, which this rule cannot see.
    'react-native-a11y/has-valid-accessibility-descriptors': 'off',
  },
  overrides: [
    ...LAYERS.map(createLayerOverride),
    {
      files: ['App.js'],
      rules: restrictImports(
        TOOLING_IMPORTS,
        SERVICE_IMPORTS,
        NATIVE_LIBRARY_IMPORTS,
      ),
    },
    {
      files: ['./index.js', 'src/services/**'],
      excludedFiles: ['*.test.js'],
      rules: restrictImports(TOOLING_IMPORTS),
    },
    {
      files: ['dev/**', 'tests/**', 'benchmarks/**', '*.test.js'],
      env: { browser: true, node: true },
    },
    { files: ['tests/**'], env: { jest: true } },
  ],
};
