import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getChangeBadge, needsAcknowledgement } from '../../utils/changeStatus';
import { selectAcknowledgements, selectContentItems } from './librarySlice';
import { selectMember } from './sessionSlice';

/** Maps an item id to the version whose change was last viewed on this device. */
export const seenChangesSlice = createSlice({
  name: 'seenChanges',
  initialState: {},
  reducers: {
    changeSeen(state, { payload: { id, version } }) {
      state[id] = version;
    },
  },
});

export const { changeSeen } = seenChangesSlice.actions;

export const selectSeenVersion = (state, itemId) => state.seenChanges[itemId];

const selectLatestAcknowledgements = createSelector(
  [selectAcknowledgements],
  acknowledgements =>
    Object.fromEntries(
      [...acknowledgements]
        .sort((first, second) => first.version - second.version)
        .map(record => [record.contentItemId, record]),
    ),
);

export const selectLatestAcknowledgement = (state, itemId) =>
  selectLatestAcknowledgements(state)[itemId];

export const selectNeedsAcknowledgement = (state, item) =>
  needsAcknowledgement(
    item,
    selectLatestAcknowledgement(state, item?.id)?.version,
  );

/** @returns {'new' | 'updated' | null} */
export const selectChangeBadge = (state, item) =>
  getChangeBadge(item, {
    acknowledgedVersion: selectLatestAcknowledgement(state, item?.id)?.version,
    seenVersion: selectSeenVersion(state, item?.id),
    memberId: selectMember(state)?.id,
    joinedAt: selectMember(state)?.joinedAt,
  });

/** The items of both modes that wait for the member's acknowledgement, newest first. */
export const selectItemsToReview = createSelector(
  [selectContentItems, selectLatestAcknowledgements],
  (items, acknowledgements) =>
    items
      .filter(item =>
        needsAcknowledgement(item, acknowledgements[item.id]?.version),
      )
      .sort(
        (first, second) =>
          Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      ),
);
