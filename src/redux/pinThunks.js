import { createSelector } from '@reduxjs/toolkit';
import { v5 as createNameBasedUuid } from 'uuid';
import { applyPendingPins, getPinTargetKey } from '../sync/outbox';
import { saveDeviceState } from './deviceState';
import { selectAcknowledgements } from './slices/librarySlice';
import { entriesQueued, selectOutboxEntries } from './slices/outboxSlice';
import { selectMember } from './slices/sessionSlice';
import { syncRecords } from './syncThunks';

/** The pins of both modes by position, including changes still in the outbox. */
export const selectPins = createSelector(
  [state => state.library.pins, selectOutboxEntries],
  applyPendingPins,
);

/** Derives the id, so that two offline devices create the same record. */
const createRecordId = (state, name) =>
  createNameBasedUuid(
    `${selectMember(state).id}:${name}`,
    createNameBasedUuid.URL,
  );

/** Applies at once, and resolves when stored, without waiting for the network. */
const queueEntries = (operation, records) => async dispatch => {
  if (records.length > 0) {
    dispatch(entriesQueued(records.map(record => ({ operation, record }))));
    dispatch(syncRecords());
    await dispatch(saveDeviceState());
  }
};

/** Adds a pin after the other pins of its mode, unless it exists. */
export const addPin =
  ({ mode, targetType, targetId }) =>
  async (dispatch, getState) => {
    const targetKey = getPinTargetKey({ mode, targetType, targetId });
    const pins = selectPins(getState()).filter(pin => pin.mode === mode);
    if (!pins.some(pin => getPinTargetKey(pin) === targetKey)) {
      const id = createRecordId(getState(), targetKey);
      const position = Math.max(-1, ...pins.map(pin => pin.position)) + 1;
      await dispatch(
        queueEntries('putPin', [{ id, mode, targetType, targetId, position }]),
      );
    }
  };

export const removePin = id => (dispatch, getState) =>
  dispatch(
    queueEntries(
      'deletePin',
      selectPins(getState()).filter(pin => pin.id === id),
    ),
  );

/** @param {string[]} orderedIds The pins of one mode, in their new order. */
export const reorderPins = orderedIds => (dispatch, getState) => {
  const movedPins = selectPins(getState()).flatMap(pin => {
    const position = orderedIds.indexOf(pin.id);
    return [-1, pin.position].includes(position) ? [] : [{ ...pin, position }];
  });
  return dispatch(queueEntries('putPin', movedPins));
};

/** Records that the member has read a published version of an item. */
export const acknowledgeChange =
  ({ contentItemId, version }) =>
  async (dispatch, getState) => {
    const isAcknowledged = selectAcknowledgements(getState()).some(
      other =>
        other.contentItemId === contentItemId && other.version === version,
    );
    if (!isAcknowledged) {
      const id = createRecordId(getState(), `${contentItemId}:${version}`);
      const acknowledgedAt = new Date().toISOString();
      await dispatch(
        queueEntries('putAcknowledgement', [
          { id, contentItemId, version, acknowledgedAt },
        ]),
      );
    }
  };
