import { createSelector, createSlice } from '@reduxjs/toolkit';
import { NO_FILTER, filterDays } from '../models/search';
import { selectDays } from './photos';
import { selectProjects } from './projects';

/** The gallery's search and filters. The viewer swipes through the same results. */
const slice = createSlice({
  name: 'filter',
  initialState: NO_FILTER,
  reducers: {
    filterChanged(state, { payload }) {
      Object.assign(state, payload);
      if (state.from && state.to && state.from > state.to)
        [state.from, state.to] = [state.to, state.from];
    },
    filterCleared: () => NO_FILTER,
  },
});

export const { filterChanged, filterCleared } = slice.actions;
export default slice.reducer;

export const selectFilter = (state) => state.filter;

export const selectShownDays = createSelector(
  [selectDays, selectFilter, selectProjects],
  filterDays,
);

export const selectShownPhotos = createSelector([selectShownDays], (days) =>
  days.flatMap(({ photos }) => photos),
);
