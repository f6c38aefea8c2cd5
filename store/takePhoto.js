import { v4 as uuid } from 'uuid';
import { MAX_WAITING_SHOTS, createShot } from '../models/shot';
import inTime from '../utils/inTime';
import { SECOND } from '../utils/time';
import { selectAllowed } from './device';
import { isDiskFull, writeFailureReason } from './disk';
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
  selectShot,
  shotChanged,
  shotQueued,
  storeShot,
} from './shots';

const CAPTURE_TIMEOUT = 10 * SECOND;
const WRITE_RETRY = 2 * SECOND;

const STORAGE_FULL = ['notices.storageFull', 'notices.storageFullRefused'];
const CAPTURE_FAILED = ['notices.captureFailed', 'notices.tryAgain'];

function reasonToRefuse(state, files) {
  if (isDiskFull(files)) return warned(...STORAGE_FULL);
  if (selectQueue(state).length >= MAX_WAITING_SHOTS) {
    return warned('notices.queueFull', 'notices.queueFullHint', { limit: MAX_WAITING_SHOTS });
  }
  return null;
}

/** Puts a shot's entry and capture on disk. If either fails, it warns and keeps trying. */
function keepOnDisk(shot, { warn = true } = {}) {
  return async (dispatch, getState, { files }) => {
    const failures = [];
    await dispatch(storeShot(shot)).catch((error) => failures.push(error));
    await secureCapture(shot, files).catch((error) => failures.push(error));
    if (failures.length === 0) return;

    if (warn) dispatch(warned(`notices.${writeFailureReason(files)}`, 'notices.shotNotSafe'));
    setTimeout(() => {
      const latest = selectShot(getState(), shot.id);
      if (latest) dispatch(keepOnDisk(latest, { warn: false }));
    }, WRITE_RETRY);
  };
}

function addLateFix({ id, readings, settings }, lateFix) {
  return async (dispatch, getState) => {
    dispatch(fixWaitStarted(id));
    const fix = await lateFix;
    if (fix) {
      const { fields, language } = settings;
      const place = selectPlace(getState(), { fix, now: readings.at, fields, language });
      dispatch(shotChanged({ id, readings: { ...readings, ...place } }));
      await dispatch(keepOnDisk(selectShot(getState(), id)));
    }
    dispatch(fixWaitEnded(id));
  };
}

function enqueue(shot, lateFix) {
  return async (dispatch, getState) => {
    if (!selectAllowed(getState(), 'photos')) dispatch(photosDenied());
    await dispatch(keepOnDisk(shot));
    if (lateFix) dispatch(addLateFix(shot, lateFix));
    dispatch(shotQueued(shot));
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
      await inTime(queued, CAPTURE_TIMEOUT);
      return 'queued';
    } catch {
      dispatch(warned(...(isDiskFull(files) ? STORAGE_FULL : CAPTURE_FAILED)));
      return 'failed';
    } finally {
      dispatch(capturingChanged(false));
    }
  };
}
