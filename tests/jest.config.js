const unitConfig = require('../jest.config');
const acceptanceConfig = require('./acceptance/jest.config');

// Jest caches transformed files by configuration, so separate runs of the unit
// and acceptance tests would each compile React Native and the app.
module.exports = {
  ...acceptanceConfig,
  roots: [...unitConfig.roots, ...acceptanceConfig.roots],
};
