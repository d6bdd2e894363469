const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  '@notifee',
  '@shopify',
  'expo[^/]*',
  'immer',
  'lucide-react-native',
  'marked',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/tests/support/setupJest.js',
  ],
  // The default leaves a core free, which on two cores is a single process.
  maxWorkers: '100%',
  // A worker retains the modules of every test file that it has run.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 60_000,
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
    // These parts of those packages are CommonJS already, and slow to transform.
    'node_modules/.+/lib/commonjs/',
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};
