import { createSharedRun } from './sharedRun';

test('simultaneous calls share one run', async () => {
  const run = createSharedRun();
  const task = jest.fn();

  await Promise.all([run(task), run(task), run(task)]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('calls during a run share one follow-up run', async () => {
  const run = createSharedRun();
  const followUpTask = jest.fn();
  let followUps;

  await run(() => {
    followUps = [run(followUpTask), run(followUpTask)];
  });
  await Promise.all(followUps);

  expect(followUpTask).toHaveBeenCalledTimes(1);
});

test('runs again after a task fails', async () => {
  const run = createSharedRun();
  await run(() => Promise.reject(new Error('failed'))).catch(() => {});

  expect(await run(() => 'done')).toBe('done');
});
