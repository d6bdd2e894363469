const { once } = require('node:events');
const http = require('node:http');
const { text } = require('node:stream/consumers');

/**
 * A scripted HTTP server, for replies that the real one never sends.
 * `handlers['GET /sync'] = request => ({status, json} or {status, body, contentType})`
 * may be async; an unknown route drops the connection.
 */
async function startStubServer() {
  const handlers = {};
  const requests = [];
  const server = http.createServer(async (incoming, response) => {
    const url = new URL(incoming.url, 'http://localhost');
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    const reply = await handlers[request.route]?.(request);
    if (!reply) {
      response.destroy();
      return;
    }
    const { status = 200, json, body, contentType = 'text/html' } = reply;
    response
      .writeHead(status, {
        'Content-Type': json ? 'application/json' : contentType,
      })
      .end(json ? JSON.stringify(json) : body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    handlers,
    getRequests: route => requests.filter(request => request.route === route),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

const buildErrorReply = (status, code) => ({
  status,
  json: { code, message: code },
});

/** Holds a handler's reply: `started` resolves on arrival, `release()` sends it. */
function holdReply(reply) {
  let notifyStarted;
  let release;
  const started = new Promise(resolve => (notifyStarted = resolve));
  const released = new Promise(resolve => (release = resolve));
  async function handler() {
    notifyStarted();
    await released;
    return reply;
  }
  return { handler, started, release };
}

module.exports = { buildErrorReply, holdReply, startStubServer };
