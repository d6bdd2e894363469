jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList would measure a height of 0 and draw no row.
require('@shopify/flash-list/jestSetup');

// Node has crypto.getRandomValues, and the polyfill needs a native module.
jest.mock('react-native-get-random-values', () => ({}));

// Node 20 has no global WebSocket.
global.WebSocket ??= require('ws');

const IGNORED_WARNINGS = [
  // @react-navigation/stack reads this export when it loads.
  'InteractionManager has been deprecated',
  // Jest's ScrollView mock has no node handle.
  'animatedRef is not initialized in useScrollOffset',
];

const { warn } = console;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some(text => String(message).includes(text))) {
    warn(message, ...details);
  }
};
