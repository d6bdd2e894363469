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

// @react-navigation/stack reads a deprecated export, which warns in every test file.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...details);
  }
};
