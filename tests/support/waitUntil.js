const { setTimeout: delay } = require('node:timers/promises');

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 50;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
async function waitUntil(getValue, timeoutMs = TIMEOUT_MS) {
  const deadline = performance.now() + timeoutMs;
  let value = await getValue();
  while (!value) {
    if (performance.now() > deadline) {
      throw new Error(`Still false after ${timeoutMs} ms: ${getValue}`);
    }
    await delay(POLL_INTERVAL_MS);
    value = await getValue();
  }
  return value;
}

module.exports = { waitUntil };
