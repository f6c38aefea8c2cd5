import pTimeout from 'p-timeout';
import { v4 as uuid } from 'uuid';
import { MAX_WAITING_SHOTS, createShot } from '../models/shot';
import { SECOND } from '../utils/time';
import { selectAllowed } from './device';
import { isDiskFull, reportWriteFailure } from './disk';
import { photosDenied, warned } from './notices';
import { fileShot, selectActiveProject } from './projects';
import { selectNeedsFix, selectPlace, takeReadings } from './readings';
import { waitForFix } from './sensors';
import { selectStampSettings } from './settings';
import {
  capturingChanged,
  fixWaitEnded,
  fixWaitStarted,
  secureCapture,
  selectCapturing,
  selectQueue,
  shotQueued,
  storeShot,
  updateShot,
} from './shots';

const CAPTURE_TIMEOUT = 10 * SECOND;

const STORAGE_FULL = ['notices.storageFull', 'notices.storageFullRefused'];
const CAPTURE_FAILED = ['notices.captureFailed', 'notices.tryAgain'];

function reasonToRefuse(state, files) {
  if (isDiskFull(files)) return warned(...STORAGE_FULL);
  if (selectQueue(state).length >= MAX_WAITING_SHOTS) {
    return warned('notices.queueFull', 'notices.queueFullHint', { limit: MAX_WAITING_SHOTS });
  }
  return null;
}

function addLateFix({ id, readings, settings }, lateFix) {
  return async (dispatch, getState) => {
    dispatch(fixWaitStarted(id));
    try {
      const fix = await lateFix;
      if (!fix) return;
      const { fields, language } = settings;
      const place = selectPlace(getState(), { fix, now: readings.at, fields, language });
      await dispatch(updateShot(id, { readings: { ...readings, ...place } }));
    } catch {
      dispatch(reportWriteFailure());
    } finally {
      dispatch(fixWaitEnded(id));
    }
  };
}

function enqueue(shot, lateFix) {
  return async (dispatch, getState, { files }) => {
    // The shot joins the queue even if a write fails, since developing it repeats both.
    const onFailure = () => dispatch(reportWriteFailure());
    await dispatch(storeShot(shot)).catch(onFailure);
    await secureCapture(shot, files).catch(onFailure);

    if (lateFix) dispatch(addLateFix(shot, lateFix));
    dispatch(shotQueued(shot));
    if (!selectAllowed(getState(), 'photos')) {
      dispatch(photosDenied());
    }
  };
}

/**
 * The shutter. It freezes the time, the settings and the readings, captures, and puts both on disk.
 * Resolves to "queued", "refused" or "failed" when the shutter is free again.
 */
export default function takePhoto({ capture, camera, orientation }) {
  return async (dispatch, getState, { files }) => {
    const state = getState();
    if (selectCapturing(state)) return 'refused';
    const refusal = reasonToRefuse(state, files);
    if (refusal) {
      dispatch(refusal);
      return 'refused';
    }

    const readings = dispatch(takeReadings(camera));
    const settings = selectStampSettings(state);
    const frozen = { id: uuid(), camera, orientation, readings, settings };
    const lacksFix = selectNeedsFix(state) && !readings.fix && !readings.locationOff;
    const lateFix = lacksFix ? dispatch(waitForFix(readings.at)) : null;

    dispatch(capturingChanged(true));
    try {
      // A capture that comes in after the timeout is still queued.
      const queued = capture().then((captureUri) => {
        const filing = dispatch(fileShot(selectActiveProject(state)));
        return dispatch(enqueue(createShot({ ...frozen, filing, captureUri }), lateFix));
      });
      await pTimeout(queued, { milliseconds: CAPTURE_TIMEOUT });
      return 'queued';
    } catch {
      dispatch(warned(...(isDiskFull(files) ? STORAGE_FULL : CAPTURE_FAILED)));
      return 'failed';
    } finally {
      dispatch(capturingChanged(false));
    }
  };
}
