import { removeDoorCodeKey } from './doorCodes';

/**
 * Clears every store on the device. A step that fails does not stop the others.
 *
 * @param {object} dependencies `services`, `searchIndex` and `tokenStore`.
 * @param {boolean} [options.keepsTokens] For a user who stays signed in.
 */
export async function wipeDevice(
  { services, searchIndex, tokenStore },
  { keepsTokens = false } = {},
) {
  const keychainSteps = keepsTokens
    ? [() => removeDoorCodeKey(services.secureStore)]
    : [() => tokenStore.clearTokens(), () => services.secureStore.clear()];
  const steps = [
    // First: a launch that finds no session repeats an interrupted wipe.
    () => services.keyValueStore.clear(),
    ...keychainSteps,
    () => searchIndex.reset(),
    () => services.fileStore.clear(),
    () => services.reminders.cancelAll(),
    () => services.pushService.clear(),
  ];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch {
      // The remaining stores must be cleared regardless.
    }
  }
}
