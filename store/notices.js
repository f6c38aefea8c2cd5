import { createSlice } from '@reduxjs/toolkit';

/** The latest thing to tell the user, as translation keys. Toaster shows it. */
const slice = createSlice({
  name: 'notices',
  initialState: { latest: null },
  reducers: {
    raised(state, { payload }) {
      state.latest = payload;
    },
  },
});

const { raised } = slice.actions;

export const informed = (title, values) => raised({ tone: 'success', title, values });
export const warned = (title, hint, values) => raised({ tone: 'error', title, hint, values });
export const changeFailed = () => warned('notices.changeFailed', 'notices.tryAgain');
export const photosDenied = () => warned('notices.photosDenied', 'notices.photosDeniedHint');

export const selectNotice = (state) => state.notices.latest;
export default slice.reducer;
