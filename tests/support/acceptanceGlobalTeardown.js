module.exports = async function stopAcceptanceServer() {
  await global.acceptanceServer.stop();
};
