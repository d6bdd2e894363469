import BackgroundFetch from 'react-native-background-fetch';

/** Runs `task` when the operating system allows: at most every 15 minutes. */
export function registerBackgroundFetch(task) {
  const finishTask = taskId => BackgroundFetch.finish(taskId);

  async function runTask(taskId) {
    try {
      await task();
    } finally {
      finishTask(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    finishTask,
  ).catch(error => {
    // The user can turn off Background App Refresh; foreground sync still runs.
    console.warn('Background fetch is not available.', error);
  });
}
