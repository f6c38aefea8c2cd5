import noop from 'lodash/noop';
import { changeFailed, informed } from './notices';
import { captionHeld, selectPages, writePage } from './photos';

/**
 * Replaces each of these records with `change(record)`, or drops it if that is null.
 * Resolves to the records whose page could not be written.
 */
function rewritePhotos(photos, change, onProgress = noop) {
  return async (dispatch, getState, { database }) => {
    const ids = new Set(photos.map(({ id }) => id));
    const isChosen = ({ id }) => ids.has(id);
    const left = [];

    async function rewrite(number) {
      const page = selectPages(getState())[number];
      const changed = page.map((photo) => (isChosen(photo) ? change(photo) : photo));
      try {
        await dispatch(writePage(number, changed.filter(Boolean)));
      } catch {
        left.push(...page.filter(isChosen));
      }
    }

    const pages = selectPages(getState());
    const numbers = Object.keys(pages).filter((number) => pages[number].some(isChosen));
    for (const [index, number] of numbers.entries()) {
      await database.exclusively(() => rewrite(Number(number)));
      onProgress((index + 1) / numbers.length);
    }
    return left;
  };
}

export const removeRecords = (photos, onProgress) => rewritePhotos(photos, () => null, onProgress);

/** Files photos under another project, or none. What is printed on them stays in their records. */
export function movePhotos(photos, projectId, onProgress) {
  return async (dispatch) => {
    const left = await dispatch(
      rewritePhotos(photos, (photo) => ({ ...photo, projectId }), onProgress),
    );
    dispatch(
      left.length > 0 ? changeFailed() : informed('notices.moved', { count: photos.length }),
    );
    return left;
  };
}

export function saveCaption(photo, caption) {
  return async (dispatch) => {
    const left = await dispatch(rewritePhotos([photo], (stored) => ({ ...stored, caption })));
    dispatch(captionHeld({ id: photo.id, caption: left.length > 0 ? caption : null }));
    if (left.length > 0) dispatch(changeFailed());
  };
}
