const { startSharedServer } = require('./sharedServer');

module.exports = async function startAcceptanceServer() {
  global.acceptanceServer = await startSharedServer();
};
