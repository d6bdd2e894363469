import { createAction } from '@reduxjs/toolkit';

/**
 * An organization's cache was read from the device.
 * Payload: `{member, organization, records, checkpoint, deviceState}`.
 */
export const libraryOpened = createAction('app/libraryOpened');

/** Resets every slice. Payload: `{status, wasRemoved}` of the session. */
export const libraryClosed = createAction('app/libraryClosed');

/**
 * A `/sync` response was stored.
 * Payload: `{member, organization, records, checkpoint, settledEntryIds}`.
 */
export const changesCommitted = createAction('app/changesCommitted');
