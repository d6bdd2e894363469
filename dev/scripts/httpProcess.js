const { spawn } = require('node:child_process');
const { setTimeout: delay } = require('node:timers/promises');

const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 200;

async function isResponding(url) {
  try {
    const response = await fetch(url);
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}

/**
 * Spawns an HTTP server and waits until `readyUrl` answers. The process ends
 * with this one at the latest.
 *
 * @returns {Promise<{pid: number, exited: Promise<void>, stop: () => Promise<void>}>}
 */
async function startHttpProcess({
  command,
  args,
  cwd,
  env,
  readyUrl,
  isQuiet,
}) {
  const child = spawn(command, args, {
    cwd,
    env,
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);
  const exited = new Promise(resolve => {
    child.once('exit', () => {
      process.off('exit', terminateChild);
      resolve();
    });
  });

  async function stop() {
    terminateChild();
    const timeout = setTimeout(
      () => child.kill('SIGKILL'),
      SHUTDOWN_TIMEOUT_MS,
    );
    await exited;
    clearTimeout(timeout);
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(readyUrl))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null || Date.now() > deadline) {
      await stop();
      throw new Error(
        `"${args.join(' ')}" did not answer at ${readyUrl} (exit status ${exitStatus}).`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { pid: child.pid, exited, stop };
}

module.exports = { startHttpProcess };
