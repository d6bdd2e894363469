const STALE_RUN_AGE_MS = 8 * 60 * 60 * 1000;

/**
 * A run copies the checklist, so later edits do not change it.
 *
 * @typedef {object} ChecklistRun
 * @property {string} id
 * @property {string} checklistId
 * @property {string} title
 * @property {number} version
 * @property {'sequential' | 'standard' | 'reference'} format
 * @property {{id: string, text: string}[]} items
 * @property {string[]} checkedItemIds In the order checked.
 * @property {Object<string, number>} checkTimesByItemId Milliseconds.
 * @property {Object<string, string>} problemNotesByItemId
 * @property {number | null} startedAt The time of the first check.
 * @property {number | null} completedAt
 */

/** @returns {ChecklistRun} A run with nothing checked. */
export const createChecklistRun = (checklist, id) => ({
  id,
  checklistId: checklist.id,
  title: checklist.title,
  version: checklist.version,
  format: checklist.body.format ?? 'standard',
  items: checklist.checklistItems,
  checkedItemIds: [],
  checkTimesByItemId: {},
  problemNotesByItemId: {},
  startedAt: null,
  completedAt: null,
});

export const isItemChecked = (run, itemId) => itemId in run.checkTimesByItemId;

export const getNextItem = run =>
  run.items.find(item => !isItemChecked(run, item.id));

export const getProblemCount = run =>
  Object.keys(run.problemNotesByItemId).length;

export const canCompleteRun = run =>
  run.items.length > 0 && getNextItem(run) === undefined;

export function canCheckItem(run, itemId) {
  return run.format === 'sequential'
    ? getNextItem(run)?.id === itemId
    : run.format === 'standard' && !isItemChecked(run, itemId);
}

export function canUncheckItem(run, itemId) {
  return run.format === 'sequential'
    ? run.checkedItemIds[run.checkedItemIds.length - 1] === itemId
    : isItemChecked(run, itemId);
}

/** True for a run that an earlier shift may have left unfinished. */
export const isRunStale = (run, now) =>
  run.startedAt !== null && now - run.startedAt >= STALE_RUN_AGE_MS;
