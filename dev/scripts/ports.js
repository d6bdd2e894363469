const { once } = require('node:events');
const net = require('node:net');
const { SetupError } = require('./SetupError');

async function probePort(port) {
  const server = net.createServer().listen(port);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

const findFreePort = () => probePort(0);

async function requireFreePort(variableName, port) {
  try {
    return await probePort(Number(port));
  } catch (error) {
    throw new SetupError(
      `Port ${port} is not available (${error.code}). Stop the process that uses it, or set ${variableName} to another port.`,
    );
  }
}

module.exports = { findFreePort, requireFreePort };
