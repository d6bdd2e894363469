import { createSlice } from '@reduxjs/toolkit';

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { openedStepIds: [], isDismissed: false },
  reducers: {
    setupStepOpened(state, { payload: stepId }) {
      if (!state.openedStepIds.includes(stepId)) {
        state.openedStepIds.push(stepId);
      }
    },
    setupGuideDismissed(state) {
      state.isDismissed = true;
    },
  },
});

export const { setupGuideDismissed, setupStepOpened } = onboardingSlice.actions;

export const selectOnboarding = state => state.onboarding;
