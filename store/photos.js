import { createSelector, createSlice } from '@reduxjs/toolkit';
import range from 'lodash/range';
import { groupByDay } from '../models/gallery';
import { PAGE_SIZE, isPage } from '../models/photo';
import { searchTextOf } from '../models/search';
import { PAGE_PREFIX, suffixesOf } from './database';

// Two, so that the gallery opens full even when the last page has just begun.
const PAGES_AT_LAUNCH = 2;
const MAX_PAGES_AT_ONCE = 50;

/** Photo records, in the numbered pages in which they are stored. */
const slice = createSlice({
  name: 'photos',
  initialState: {
    pages: {},
    lastPage: 0,
    // Page numbers, newest first.
    unloaded: [],
    unreadable: [],
    // By photo id, so that a caption whose write failed is still there to try again.
    unsavedCaptions: {},
  },
  reducers: {
    pagesListed(state, { payload: lastPage }) {
      state.unloaded = range(lastPage, 0, -1);
      state.lastPage = lastPage;
    },
    pagesRead(state, { payload: pages }) {
      for (const { number, photos } of pages) {
        if (photos) state.pages[number] = photos;
        else state.unreadable.push(number);
      }
      state.unloaded = state.unloaded.slice(pages.length);
    },
    captionHeld(state, { payload: { id, caption } }) {
      state.unsavedCaptions[id] = caption;
    },
    pageWritten(state, { payload: { number, photos } }) {
      state.pages[number] = photos;
      state.lastPage = Math.max(state.lastPage, number);
    },
  },
});

const { pagesListed, pagesRead, pageWritten } = slice.actions;
export const { captionHeld } = slice.actions;
export default slice.reducer;

export const selectPages = (state) => state.photos.pages;

export const selectAllLoaded = (state) => state.photos.unloaded.length === 0;
export const selectHasUnreadable = (state) => state.photos.unreadable.length > 0;

export const selectDays = createSelector([selectPages], (pages) =>
  groupByDay(Object.values(pages).flat()),
);

export const selectLatestPhoto = createSelector([selectPages], (pages) =>
  Object.values(pages)
    .findLast((photos) => photos.length > 0)
    ?.at(-1),
);

async function readPage(number, database) {
  const photos = await database.tryRead(PAGE_PREFIX + number, isPage);
  if (!Array.isArray(photos)) return { number, photos: null };
  // Prepared a page at a time, so that the first letter of a search does not pay for them all.
  photos.forEach(searchTextOf);
  // Frozen here, so that the reducer does not walk every record to freeze it.
  return { number, photos: Object.freeze(photos) };
}

function loadPages(count) {
  return (dispatch, getState, { database }) =>
    database.exclusively(async () => {
      const numbers = getState().photos.unloaded.slice(0, count);
      dispatch(pagesRead(await Promise.all(numbers.map((number) => readPage(number, database)))));
    });
}

export function openPages(keys) {
  return async (dispatch, getState, { database }) => {
    // iOS forgets a key that it once failed to read, so the keys alone may lack the last page.
    const noted = await database.tryRead('lastPage', Number.isInteger);
    const numbers = [noted, ...suffixesOf(keys, PAGE_PREFIX).map(Number)].filter(Number.isInteger);
    dispatch(pagesListed(Math.max(0, ...numbers)));
    await dispatch(loadPages(PAGES_AT_LAUNCH));
  };
}

/** Loads the older pages in growing batches, so that the first come soon and the grid stays live. */
export function loadAllPhotos() {
  return async (dispatch, getState) => {
    for (let count = 5; !selectAllLoaded(getState()); count *= 2) {
      await dispatch(loadPages(Math.min(count, MAX_PAGES_AT_ONCE)));
    }
  };
}

/** The state changes only after the write, so the screens never show what is not stored. */
export function writePage(number, photos) {
  return async (dispatch, getState, { database }) => {
    await database.write(PAGE_PREFIX + number, photos);
    dispatch(pageWritten({ number, photos: Object.freeze(photos) }));
  };
}

export function hasRecord(id) {
  return async (dispatch, getState) => {
    await dispatch(loadAllPhotos());
    return Object.values(selectPages(getState())).some((page) =>
      page.some((photo) => photo.id === id),
    );
  };
}

export function addPhoto(photo) {
  return (dispatch, getState, { database }) =>
    database.exclusively(async () => {
      const { pages, lastPage } = getState().photos;
      // An unreadable page is not among `pages`, so it is never written over.
      const hasRoom = lastPage in pages && pages[lastPage].length < PAGE_SIZE;
      const number = hasRoom ? lastPage : lastPage + 1;
      await dispatch(writePage(number, [...(pages[number] ?? []), photo]));
      await database.write('lastPage', number);
    });
}
