import { TIMEOUT_MS } from './client';
import { runWithProgressTimeout } from './transfer';

function startTransfer(callerSignal) {
  const transfer = {};
  transfer.result = runWithProgressTimeout(
    (signal, reportProgress) =>
      new Promise((resolve, reject) => {
        Object.assign(transfer, { finish: resolve, reportProgress });
        signal.addEventListener('abort', () => reject(new Error('aborted')));
      }),
    callerSignal,
  );
  return transfer;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('fails as offline after 15 s without progress', async () => {
  const transfer = startTransfer();

  jest.advanceTimersByTime(15_000);

  await expect(transfer.result).rejects.toMatchObject({ code: 'offline' });
});

test('lasts beyond the timeout while it makes progress', async () => {
  const transfer = startTransfer();

  for (let eventCount = 0; eventCount < 10; eventCount += 1) {
    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    transfer.reportProgress();
  }
  transfer.finish('done');

  await expect(transfer.result).resolves.toBe('done');
});

test("aborts with the caller's signal", async () => {
  const controller = new AbortController();
  const transfer = startTransfer(controller.signal);

  controller.abort();

  await expect(transfer.result).rejects.toThrow('aborted');
});
