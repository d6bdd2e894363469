const { setTimeout: delay } = require('node:timers/promises');

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 50;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
async function waitUntil(getValue) {
  const deadline = performance.now() + TIMEOUT_MS;
  let value = await getValue();
  while (!value) {
    if (performance.now() > deadline) {
      throw new Error(`Still false after ${TIMEOUT_MS} ms: ${getValue}`);
    }
    await delay(POLL_INTERVAL_MS);
    value = await getValue();
  }
  return value;
}

module.exports = { waitUntil };
