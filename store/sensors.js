import { addListener } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { rearBearing, smoothSample } from '../models/bearing';
import { FIX_WAIT, coarsen, replaces } from '../models/fix';
import { SECOND, isRecent } from '../utils/time';
import { locationEnabledChanged } from './device';
import { refreshLookups } from './lookups';
import { bearingChanged, fixAccepted, selectCoarseOnly } from './readings';

// Each watch runs until the function that it returns is called.

const RENEW_FIX_AFTER = 20 * SECOND;
const RENEW_PAUSE = 5 * SECOND;
const SWITCH_CHECK_INTERVAL = 3 * SECOND;

function receiveFix(reported) {
  return (dispatch, getState) => {
    if (!reported) return;
    const fix = selectCoarseOnly(getState()) ? coarsen(reported) : { ...reported, coarse: false };
    if (!replaces(fix, getState().readings.fix, Date.now())) return;
    dispatch(fixAccepted(fix));
    dispatch(refreshLookups());
  };
}

/** A call that fails here only means no fix, which the stamp and the status line already say. */
export function watchLocation() {
  return (dispatch, getState, { location }) => {
    let stopped = false;
    let renewing = false;
    let renewedAt = 0;
    const onFix = (fix) => !stopped && dispatch(receiveFix(fix));

    // iOS sends nothing while the phone stands still, so ask before the fix goes stale.
    async function renewAgeingFix() {
      const { fix } = getState().readings;
      const now = Date.now();
      if (renewing || isRecent(renewedAt, now, RENEW_PAUSE)) return;
      if (fix && isRecent(fix.at, now, RENEW_FIX_AFTER)) return;
      renewing = true;
      renewedAt = now;
      await location.requestFix().then(onFix, noop);
      renewing = false;
    }

    const started = location.watch(onFix);
    started.catch(noop);
    location.lastKnownFix().then(onFix, noop);
    const timer = setInterval(() => {
      renewAgeingFix();
      dispatch(refreshLookups());
    }, SECOND);

    return () => {
      stopped = true;
      clearInterval(timer);
      started.then((stop) => stop(), noop);
    };
  };
}

/** Android's quick settings switch location off without the app leaving the foreground. */
export function watchLocationSwitch() {
  return (dispatch, getState, { location }) => {
    const check = async () => dispatch(locationEnabledChanged(await location.isEnabled()));
    check();
    const timer = setInterval(check, SWITCH_CHECK_INTERVAL);
    return () => clearInterval(timer);
  };
}

export function watchCompass() {
  return (dispatch, getState, { watchMotion }) => {
    let smoothed = null;
    const stop = watchMotion((sample) => {
      smoothed = smoothSample(smoothed, sample);
      const bearing = rearBearing(smoothed);
      if (bearing !== getState().readings.rearBearingDeg) dispatch(bearingChanged(bearing));
    });
    return () => {
      stop();
      dispatch(bearingChanged(null));
    };
  };
}

/** Resolves to the first fix that arrives within 3 s of the shutter, or to null. */
export function waitForFix(shutterAt) {
  return (dispatch) =>
    new Promise((resolve) => {
      function finish(fix) {
        clearTimeout(timer);
        stopListening();
        // Timers stand still in the background, so the clock decides whether it came in time.
        resolve(isRecent(shutterAt, Date.now(), FIX_WAIT) ? fix : null);
      }
      const timer = setTimeout(() => finish(null), FIX_WAIT);
      const stopListening = dispatch(
        addListener({ actionCreator: fixAccepted, effect: ({ payload }) => finish(payload) }),
      );
    });
}
