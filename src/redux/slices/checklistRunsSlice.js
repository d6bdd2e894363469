import { createSlice } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import {
  canCheckItem,
  canCompleteRun,
  canUncheckItem,
  createChecklistRun,
  isItemChecked,
} from '../../utils/checklistRun';

// The slice is stored as one value, and Android cannot read one over about 2 MB.
const MAX_HISTORY_LENGTH = 500_000;

function limitHistory(runs) {
  let totalLength = 0;
  return runs.filter((run, index) => {
    totalLength += JSON.stringify(run).length;
    return index === 0 || totalLength <= MAX_HISTORY_LENGTH;
  });
}

export const checklistRunsSlice = createSlice({
  name: 'checklistRuns',
  initialState: {
    /** @type {Object<string, import('../../utils/checklistRun').ChecklistRun>} */
    activeRunsByChecklistId: {},
    /** Newest first. */
    completedRuns: [],
  },
  reducers: {
    /** Starts a run if there is none. A `problemNote` marks the item as a problem. */
    itemChecked: {
      prepare: ({ checklist, itemId, problemNote }) => ({
        payload: {
          checklist,
          itemId,
          problemNote,
          runId: createUuid(),
          time: Date.now(),
        },
      }),
      reducer(state, { payload }) {
        const { checklist, itemId, problemNote, runId, time } = payload;
        const run =
          state.activeRunsByChecklistId[checklist.id] ??
          createChecklistRun(checklist, runId);
        if (canCheckItem(run, itemId)) {
          run.checkedItemIds.push(itemId);
          run.checkTimesByItemId[itemId] = time;
          run.startedAt ??= time;
          state.activeRunsByChecklistId[checklist.id] = run;
        }
        if (problemNote && isItemChecked(run, itemId)) {
          run.problemNotesByItemId[itemId] = problemNote;
        }
      },
    },
    itemUnchecked(state, { payload: { checklistId, itemId } }) {
      const run = state.activeRunsByChecklistId[checklistId];
      if (!run || !canUncheckItem(run, itemId)) {
        return;
      }
      run.checkedItemIds = run.checkedItemIds.filter(id => id !== itemId);
      delete run.checkTimesByItemId[itemId];
      delete run.problemNotesByItemId[itemId];
      if (run.checkedItemIds.length === 0) {
        delete state.activeRunsByChecklistId[checklistId];
      }
    },
    problemCleared(state, { payload: { checklistId, itemId } }) {
      delete state.activeRunsByChecklistId[checklistId]?.problemNotesByItemId[
        itemId
      ];
    },
    runReset(state, { payload: checklistId }) {
      delete state.activeRunsByChecklistId[checklistId];
    },
    runCompleted: {
      prepare: checklistId => ({ payload: { checklistId, time: Date.now() } }),
      reducer(state, { payload: { checklistId, time } }) {
        const run = state.activeRunsByChecklistId[checklistId];
        if (run && canCompleteRun(run)) {
          run.completedAt = time;
          state.completedRuns = limitHistory([run, ...state.completedRuns]);
          delete state.activeRunsByChecklistId[checklistId];
        }
      },
    },
  },
});

export const {
  itemChecked,
  itemUnchecked,
  problemCleared,
  runReset,
  runCompleted,
} = checklistRunsSlice.actions;

export const selectActiveRun = (state, checklistId) =>
  state.checklistRuns.activeRunsByChecklistId[checklistId];
export const selectCompletedRuns = state => state.checklistRuns.completedRuns;
export const selectCompletedRun = (state, runId) =>
  selectCompletedRuns(state).find(run => run.id === runId);
