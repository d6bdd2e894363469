import { createSlice } from '@reduxjs/toolkit';
import { changesCommitted, libraryClosed, libraryOpened } from '../actions';

const isSameJson = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'starting' | 'signedOut' | 'needsOrganization' | 'ready'} */
    status: 'starting',
    wasRemoved: false,
    // Both are null unless status is 'ready'.
    member: null,
    organization: null,
  },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(libraryOpened, (_, { payload: { member, organization } }) => ({
        status: 'ready',
        wasRemoved: false,
        member,
        organization,
      }))
      .addCase(libraryClosed, (state, { payload }) => {
        state.status = payload.status;
        state.wasRemoved = payload.wasRemoved;
      })
      .addCase(changesCommitted, (state, { payload }) => {
        // Every sync resends both; an equal copy would re-render their readers.
        if (!isSameJson(state.member, payload.member)) {
          state.member = payload.member;
        }
        if (!isSameJson(state.organization, payload.organization)) {
          state.organization = payload.organization;
        }
      }),
});

export const selectSessionStatus = state => state.session.status;
export const selectWasRemoved = state => state.session.wasRemoved;
export const selectMember = state => state.session.member;
export const selectOrganization = state => state.session.organization;
export const selectIsAdmin = state => selectMember(state)?.role === 'admin';
