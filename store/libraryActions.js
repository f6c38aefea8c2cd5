import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import noop from 'lodash/noop';
import { refreshPermissions, selectAllowed, selectPermission } from './device';
import { isDiskFull } from './disk';
import { changeFailed, informed, warned } from './notices';
import { removeRecords } from './photoEdits';

// What the app does to photos that are in the library. `onProgress` is given a fraction.

const MAX_SHARED = 100;
const PROBES_AT_ONCE = 25;
// Android refuses a larger request.
const DELETES_AT_ONCE = 2000;

/**
 * Sorts photos into `present`, `missing` and `hidden`. The library gives the same answer for a
 * deleted photo as for one that the app may not see, so only full access can call one missing.
 */
export function checkPresence(photos, onProgress = noop) {
  return async (dispatch, getState, { library }) => {
    const found = [];
    for (const some of chunk(photos, PROBES_AT_ONCE)) {
      const allowed = selectAllowed(getState(), 'photos');
      found.push(
        ...(await Promise.all(some.map(({ assetId }) => allowed && library.exists(assetId)))),
      );
      onProgress(found.length / photos.length);
    }
    const present = photos.filter((photo, index) => found[index]);
    const absent = difference(photos, present);

    if (absent.length > 0) await dispatch(refreshPermissions());
    return selectPermission(getState(), 'photos') === 'granted'
      ? { present, missing: absent, hidden: [] }
      : { present, missing: [], hidden: absent };
  };
}

/** Drops the record of a photo whose file is gone. */
export function forgetPhoto(photo) {
  return async (dispatch) => {
    const left = await dispatch(removeRecords([photo]));
    dispatch(left.length > 0 ? changeFailed() : informed('notices.recordRemoved'));
  };
}

/** Deletes files, and resolves to the photos whose files are gone. */
function deleteFiles(photos) {
  return async (dispatch, getState, { library }) => {
    const gone = [];
    for (const some of chunk(photos, DELETES_AT_ONCE)) {
      try {
        await library.remove(some.map(({ assetId }) => assetId));
      } catch {
        break; // The user cancelled the system's prompt, or the library refused.
      }
      const { present } = await dispatch(checkPresence(some));
      if (selectAllowed(getState(), 'photos')) gone.push(...difference(some, present));
    }
    return gone;
  };
}

/** Deletes the files and then their records. Resolves to the photos that were left. */
export function deletePhotos(photos, onProgress = noop) {
  return async (dispatch) => {
    // One stale id would fail the whole request.
    const { present, missing } = await dispatch(
      checkPresence(photos, (part) => onProgress(part / 2)),
    );
    const gone = [...missing, ...(await dispatch(deleteFiles(present)))];
    const stillListed = await dispatch(removeRecords(gone, (part) => onProgress(0.5 + part / 2)));
    const left = [...difference(photos, gone), ...stillListed];

    if (left.length > 0) dispatch(warned('notices.notDeleted', null, { count: left.length }));
    else dispatch(informed('notices.deleted', { count: photos.length }));
    return left;
  };
}

/** Hands the library's own files to one share sheet. Resolves to the photos that were left out. */
export function sharePhotos(photos, onProgress = noop) {
  return async (dispatch, getState, { files, library, shareFiles }) => {
    if (photos.length > MAX_SHARED) {
      dispatch(
        warned('notices.tooManyToShare', 'notices.tooManyToShareHint', { limit: MAX_SHARED }),
      );
      return photos;
    }
    const uriOf = (photo) => files.uriOf('outbox', photo.fileName);
    try {
      // Emptied now and not afterwards: the other app may read after the sheet has closed.
      await files.empty('outbox');
      const { present } = await dispatch(checkPresence(photos));
      const copied = [];
      for (const [index, photo] of present.entries()) {
        await library.copyOut(photo.assetId, uriOf(photo)).then(() => copied.push(photo), noop);
        onProgress((index + 1) / present.length);
      }
      if (copied.length === 0) throw new Error('No photo could be read');
      await shareFiles(copied.map(uriOf), 'image/jpeg');
      return difference(photos, copied);
    } catch {
      const hint = isDiskFull(files) ? 'notices.storageFull' : 'notices.tryAgain';
      dispatch(warned('notices.shareFailed', hint));
      return photos;
    }
  };
}
