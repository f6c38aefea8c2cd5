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
      const crossed = state.from && state.to && state.from > state.to;
      if (crossed && payload.from) state.to = state.from;
      else if (crossed) state.from = state.to;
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
