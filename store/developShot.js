import noop from 'lodash/noop';
import { uniqueIdOf } from '../models/exif';
import { MAX_ATTEMPTS, fileName, mayBeSaved } from '../models/shot';
import inTime from '../utils/inTime';
import { MINUTE } from '../utils/time';
import { refreshPermissions, selectAllowed } from './device';
import { isDiskFull, reportWriteFailure, writeFailureReason } from './disk';
import { photosDenied, warned } from './notices';
import { addPhoto, hasRecord } from './photos';
import renderShot, { photoOf } from './renderShot';
import {
  developingChanged,
  queueHeld,
  removeShot,
  secureCapture,
  selectNextShot,
  shotChanged,
  shotLeft,
  updateShot,
} from './shots';

// The app can be killed between any two lines here. So each step is noted in the shot's entry
// before the next begins, and each is safe to run again.

// Long, because a save that is given up on and then succeeds after all can be a duplicate.
const SAVE_TIMEOUT = 3 * MINUTE;

/** The asset of a shot that may already be saved. Where the phone can't tell, it is saved again. */
async function findSaved(shot, library) {
  if (shot.assetId) return shot.assetId;
  if (!mayBeSaved(shot)) return null;
  const clues = { name: fileName(shot), uniqueId: uniqueIdOf(shot), at: shot.readings.at };
  return inTime(library.find(clues)).catch(() => null);
}

function saveToLibrary(shot, stage) {
  return async (dispatch, getState, services) => {
    const { files, library } = services;
    await secureCapture(shot, files);
    const { jpeg, width, height } = await renderShot(shot, stage, services);
    const uri = files.uriOf('darkroom', fileName(shot));
    try {
      await files.write(uri, jpeg);
      await dispatch(updateShot(shot.id, { file: { width, height, bytes: jpeg.length } }));
      return await inTime(library.save(uri), SAVE_TIMEOUT);
    } finally {
      // What stays behind is swept at the next launch.
      await files.remove(uri).catch(noop);
    }
  };
}

function holdQueue() {
  return (dispatch, getState, { files }) => {
    const reason = writeFailureReason(files);
    if (reason !== getState().shots.lastHold) dispatch(reportWriteFailure());
    dispatch(queueHeld(reason));
  };
}

/** Whether a failure was the phone's doing and not the shot's. If so, the queue waits it out. */
function waitOutOutsideCause() {
  return async (dispatch, getState, { files }) => {
    await dispatch(refreshPermissions());
    if (!selectAllowed(getState(), 'photos')) {
      dispatch(photosDenied());
      return true;
    }
    if (isDiskFull(files)) {
      dispatch(holdQueue());
      return true;
    }
    return getState().shots.interrupted;
  };
}

/** Resolves to the asset's id, or to null when the shot stays in the queue. */
function attemptSave(shot, stage) {
  return async (dispatch) => {
    const { id, attempts } = shot;
    // Judged here and not after a failure, since a crash leaves no chance to.
    if (attempts >= MAX_ATTEMPTS) {
      dispatch(warned('notices.shotFailed', 'notices.shotFailedHint'));
      await dispatch(updateShot(id, { failed: true }));
      return null;
    }
    // Counted beforehand, so that a crash counts too.
    await dispatch(updateShot(id, { attempts: attempts + 1 }));
    try {
      return await dispatch(saveToLibrary(shot, stage));
    } catch {
      if (await dispatch(waitOutOutsideCause())) await dispatch(updateShot(id, { attempts }));
      return null;
    }
  };
}

/**
 * Takes the next waiting shot as far as it can go: stamp, library, album, record. Darkroom calls
 * this for as long as there is a next shot, so one that stays in the queue comes round again.
 */
export default function developNextShot(stage) {
  return async (dispatch, getState, { library }) => {
    const shot = selectNextShot(getState());
    if (!shot) return;

    dispatch(developingChanged(true));
    try {
      const assetId =
        (await findSaved(shot, library)) ?? (await dispatch(attemptSave(shot, stage)));
      if (!assetId) return;
      const saved = await dispatch(updateShot(shot.id, { assetId }));
      // The photo is safe without the album, which limited access on iOS rules out.
      await inTime(library.addToAlbum(assetId)).catch(noop);
      const recordedEarlier = shot.assetId && (await dispatch(hasRecord(shot.id)));
      if (!recordedEarlier) await dispatch(addPhoto(photoOf(saved)));
      // Tidying that fails is left to the next launch, and holds up no other shot.
      await dispatch(removeShot(saved)).catch(() => dispatch(shotLeft(shot.id)));
    } catch {
      // Only our own bookkeeping can fail out here, and that is not held against the shot.
      dispatch(shotChanged({ id: shot.id, attempts: shot.attempts }));
      dispatch(holdQueue());
    } finally {
      dispatch(developingChanged(false));
    }
  };
}
