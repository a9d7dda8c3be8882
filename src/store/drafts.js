import { createSlice } from '@reduxjs/toolkit';

/** Input that is not submitted yet, by scope and key. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { scope, key, value } }) {
      if (value === undefined) {
        delete state[`${scope}/${key}`];
      } else {
        state[`${scope}/${key}`] = value;
      }
    },
  },
});

export const { draftChanged } = draftsSlice.actions;

export function selectDraft(state, scope, key) {
  return state.drafts[`${scope}/${key}`];
}
