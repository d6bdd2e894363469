const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

const CLOSE_TIMEOUT_MS = 100;

async function parseMessage(stream) {
  const { to, subject, text, html } = await simpleParser(stream);
  const links = text.match(/https?:\/\/\S+/g) ?? [];
  return { to: to.text, subject, text, html, links };
}

/**
 * Starts an SMTP server on the loopback interface that delivers nothing.
 *
 * @param {object} options
 * @param {number} [options.port] 0 selects a free port.
 * @param {(message: {to: string, subject: string, text: string, html: string, links: string[]}) => void} [options.onMessage]
 * @param {object} [options.serverOptions] Options of smtp-server, such as TLS and authentication.
 */
async function startMailSink({ port = 0, onMessage, serverOptions } = {}) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, session, callback) {
      parseMessage(stream).then(message => {
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
    ...serverOptions,
  });
  // A client that drops its connection must not end the process.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    port: server.server.address().port,
    messages,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}

module.exports = { startMailSink };
