import { createSlice } from '@reduxjs/toolkit';

// Enough to fill Home's list in both modes after removed targets are skipped.
const MAX_TARGET_COUNT = 30;

export const recentItemsSlice = createSlice({
  name: 'recentItems',
  initialState: {
    /** @type {{targetType: string, targetId: string}[]} Newest first. */
    targets: [],
  },
  reducers: {
    targetOpened(state, { payload: { targetType, targetId } }) {
      state.targets = [
        { targetType, targetId },
        ...state.targets.filter(target => target.targetId !== targetId),
      ].slice(0, MAX_TARGET_COUNT);
    },
  },
});

export const { targetOpened } = recentItemsSlice.actions;

export const selectRecentTargets = state => state.recentItems.targets;
