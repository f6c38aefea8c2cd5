import noop from 'lodash/noop';
import { uniqueIdOf } from '../models/exif';
import { MAX_ATTEMPTS, fileName } from '../models/shot';
import { refreshPermissions, selectAllowed } from './device';
import { isDiskFull, reportWriteFailure, writeFailureReason } from './disk';
import { photosDenied, warned } from './notices';
import { addPhoto } from './photos';
import renderShot, { photoOf } from './renderShot';
import {
  developingChanged,
  queueHeld,
  removeShot,
  secureCapture,
  selectNextShot,
  shotChanged,
  updateShot,
} from './shots';

// The app can be killed between any two lines here. So each step is noted in the shot's entry
// before the next begins, and each is safe to run again.

/** The asset of a shot that may already be saved. Where the phone can't tell, it is saved again. */
async function findSaved(shot, library) {
  if (shot.assetId) return shot.assetId;
  if (!shot.file) return null;
  const clues = { name: fileName(shot), uniqueId: uniqueIdOf(shot), at: shot.readings.at };
  return library.find(clues).catch(() => null);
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
      return await library.save(uri);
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

/** Takes the next waiting shot as far as it can go: stamp, library, album, record. */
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
      await library.addToAlbum(assetId).catch(noop);
      await dispatch(addPhoto(photoOf(saved)));
      await dispatch(removeShot(saved));
    } catch {
      // Only our own bookkeeping can fail out here, and that is not held against the shot.
      dispatch(shotChanged({ id: shot.id, attempts: shot.attempts }));
      dispatch(holdQueue());
    } finally {
      dispatch(developingChanged(false));
    }
  };
}
