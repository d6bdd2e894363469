const { once } = require('node:events');
const net = require('node:net');

/** A TCP proxy to `targetUrl` that can drop every connection, sockets included. */
async function startNetworkProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const clients = new Set();
  let isConnected = true;

  const server = net.createServer(client => {
    client.on('error', () => client.destroy());
    if (!isConnected) {
      client.resetAndDestroy();
      return;
    }
    const upstream = net.connect(Number(port), hostname);
    clients.add(client);
    upstream.on('error', () => client.destroy());
    client.on('close', () => {
      clients.delete(client);
      upstream.destroy();
    });
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setConnected(nextIsConnected) {
    isConnected = nextIsConnected;
    if (!isConnected) {
      clients.forEach(client => client.destroy());
    }
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    setConnected,
    async stop() {
      setConnected(false);
      await once(server.close(), 'close');
    },
  };
}

module.exports = { startNetworkProxy };
