const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// Replies from the real server arrive at any time, outside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
