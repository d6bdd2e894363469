import { createSlice, nanoid } from '@reduxjs/toolkit';
import { changesCommitted } from '../actions';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {
    /** @type {import('../../sync/outbox').OutboxEntry[]} Oldest first. */
    entries: [],
  },
  reducers: {
    entriesQueued: {
      prepare: entries => ({
        payload: entries.map(entry => ({ ...entry, id: nanoid() })),
      }),
      reducer(state, { payload: newEntries }) {
        // Only the last write to a record needs to reach the server.
        const recordIds = new Set(newEntries.map(entry => entry.record.id));
        state.entries = state.entries
          .filter(entry => !recordIds.has(entry.record.id))
          .concat(newEntries);
      },
    },
  },
  extraReducers: builder =>
    builder.addCase(changesCommitted, (state, { payload }) => {
      if (payload.settledEntryIds.length > 0) {
        state.entries = state.entries.filter(
          entry => !payload.settledEntryIds.includes(entry.id),
        );
      }
    }),
});

export const { entriesQueued } = outboxSlice.actions;

export const selectOutboxEntries = state => state.outbox.entries;
