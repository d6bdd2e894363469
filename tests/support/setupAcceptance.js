const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

// Replies from the real server arrive at any time, outside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
