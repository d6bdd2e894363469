import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_LIBRARY } from '../../storage/libraryCache';
import { applyPendingAcknowledgements } from '../../sync/outbox';
import { changesCommitted, libraryOpened } from '../actions';
import { selectOutboxEntries } from './outboxSlice';

/**
 * Holds the server's records as `{[collection]: {[id]: record}}`.
 * Not made by createSlice, whose deep freeze would traverse the whole library
 * at launch.
 */
export const librarySlice = {
  reducerPath: 'library',
  reducer: (state = EMPTY_LIBRARY.records, action) =>
    libraryOpened.match(action) || changesCommitted.match(action)
      ? action.payload.records
      : state,
};

const createListSelector = collection =>
  createSelector([state => state.library[collection]], recordsById =>
    Object.values(recordsById),
  );

// The lists are shared and unordered: copy one before sorting it.
export const selectContentItems = createListSelector('content');
export const selectDocuments = createListSelector('documents');
export const selectHospitals = createListSelector('hospitals');

export const selectContentItemsById = state => state.library.content;
export const selectDocumentsById = state => state.library.documents;
export const selectHospitalsById = state => state.library.hospitals;

export const selectContentItem = (state, id) => state.library.content[id];
export const selectDocument = (state, id) => state.library.documents[id];

/** A hospital has `doorCodeLabels`; `revealDoorCodes` decrypts the codes. */
export const selectHospital = (state, id) => state.library.hospitals[id];

/** Newest first. */
export const selectNotifications = createSelector(
  [state => state.library.notifications],
  notificationsById =>
    Object.values(notificationsById).sort(
      (first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt),
    ),
);

/** The member's own acknowledgements, including those still in the outbox. */
export const selectAcknowledgements = createSelector(
  [state => state.library.acknowledgements, selectOutboxEntries],
  applyPendingAcknowledgements,
);
