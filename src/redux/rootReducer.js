import { combineSlices } from '@reduxjs/toolkit';
import { libraryClosed, libraryOpened } from './actions';
import { checklistRunsSlice } from './slices/checklistRunsSlice';
import { filesSlice } from './slices/filesSlice';
import { librarySlice } from './slices/librarySlice';
import { notificationStateSlice } from './slices/notificationStateSlice';
import { onboardingSlice } from './slices/onboardingSlice';
import { outboxSlice } from './slices/outboxSlice';
import { patientSlice } from './slices/patientSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { readingPositionsSlice } from './slices/readingPositionsSlice';
import { recentItemsSlice } from './slices/recentItemsSlice';
import { searchHistorySlice } from './slices/searchHistorySlice';
import { seenChangesSlice } from './slices/seenChangesSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';
import { timersSlice } from './slices/timersSlice';

/** Saved as JSON on each change, restored at launch, and wiped with the cache. */
export const PERSISTED_SLICES = [
  checklistRunsSlice,
  filesSlice,
  notificationStateSlice,
  onboardingSlice,
  outboxSlice,
  patientSlice,
  preferencesSlice,
  readingPositionsSlice,
  recentItemsSlice,
  searchHistorySlice,
  seenChangesSlice,
  timersSlice,
];

const combinedReducer = combineSlices(
  sessionSlice,
  librarySlice,
  syncSlice,
  ...PERSISTED_SLICES,
);

export function rootReducer(state, action) {
  if (libraryOpened.match(action)) {
    return combinedReducer(action.payload.deviceState, action);
  }
  return combinedReducer(
    libraryClosed.match(action) ? undefined : state,
    action,
  );
}
