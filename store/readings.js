import { createSlice } from '@reduxjs/toolkit';
import FIELDS from '../fields';
import { findAddress } from '../models/addressCache';
import { lensBearing } from '../models/bearing';
import { isFresh, isPoor } from '../models/fix';
import { withEntry } from '../models/placeCache';
import { findWeather } from '../models/weatherCache';
import { onlineChanged, selectAllowed, selectPermission, selectSystemLanguage } from './device';
import { selectLanguage } from './settings';

const IDLE = { pending: false, triedAt: 0, failures: 0 };

const slice = createSlice({
  name: 'readings',
  initialState: {
    fix: null,
    rearBearingDeg: null,
    caches: { address: [], weather: [] },
    lookups: { address: IDLE, weather: IDLE },
  },
  reducers: {
    cachesRestored(state, { payload }) {
      state.caches = payload;
    },
    fixAccepted(state, { payload }) {
      state.fix = payload;
    },
    bearingChanged(state, { payload }) {
      state.rearBearingDeg = payload;
    },
    lookupStarted(state, { payload: { kind, now } }) {
      Object.assign(state.lookups[kind], { pending: true, triedAt: now });
    },
    lookupSucceeded(state, { payload: { kind, entry } }) {
      Object.assign(state.lookups[kind], { pending: false, failures: 0 });
      state.caches[kind] = withEntry(state.caches[kind], entry);
    },
    lookupFailed(state, { payload: { kind, now } }) {
      const failures = state.lookups[kind].failures + 1;
      state.lookups[kind] = { pending: false, triedAt: now, failures };
    },
  },
  extraReducers(builder) {
    builder.addCase(onlineChanged, (state, { payload: online }) => {
      // Being offline explains the failures, so the next connection need not sit out a delay.
      if (online) return;
      for (const lookup of Object.values(state.lookups)) lookup.failures = 0;
    });
  },
});

export const {
  cachesRestored,
  fixAccepted,
  bearingChanged,
  lookupStarted,
  lookupSucceeded,
  lookupFailed,
} = slice.actions;
export default slice.reducer;

export function selectNeedsFix({ settings }) {
  return FIELDS.some(({ key, needsFix }) => needsFix && settings.fields[key]);
}

export function selectLocationOff(state) {
  return !selectAllowed(state, 'location') || !state.device.locationEnabled;
}

export const selectCoarseOnly = (state) => selectPermission(state, 'location') === 'coarse';

/** The fix that a stamp made now may use, or null. */
export function selectFix(state, now) {
  const { fix } = state.readings;
  if (!selectNeedsFix(state) || selectLocationOff(state) || !isFresh(fix, now)) return null;
  return fix.coarse === selectCoarseOnly(state) ? fix : null;
}

/** What the caches are asked, when they are read and when they are filled. */
export function selectCacheRequest(state, { fix, now, language }) {
  return { fix, now, language, systemLanguage: selectSystemLanguage(state) };
}

/** A fix with the address and weather that are already known for it. Nothing is waited for. */
export function selectPlace(state, { fix, now, fields, language }) {
  const { caches } = state.readings;
  const request = selectCacheRequest(state, { fix, now, language });
  return {
    fix,
    address: fix && fields.address ? findAddress(caches.address, request) : null,
    weather: fix && fields.weather ? findWeather(caches.weather, request) : null,
  };
}

/** Everything that a stamp made at this moment, with this camera, can say. */
export function takeReadings(camera) {
  return (dispatch, getState, { locale }) => {
    const state = getState();
    const now = Date.now();
    const fix = selectFix(state, now);
    const { fields } = state.settings;
    return {
      at: now,
      utcOffsetMin: locale.utcOffsetMin(now),
      locationOff: selectLocationOff(state),
      headingDeg: lensBearing(state.readings.rearBearingDeg, camera),
      ...selectPlace(state, { fix, now, fields, language: selectLanguage(state) }),
    };
  };
}

/** What the status line says: the first of these that applies. */
export function selectStatus(state, { locationOff, fix, weather }) {
  if (locationOff || !selectNeedsFix(state)) return { key: 'noLocation' };
  if (!fix) return { key: 'locating' };
  const unreachable = !state.device.online || state.readings.lookups.weather.failures > 0;
  if (state.settings.fields.weather && !weather && unreachable) return { key: 'noWeather' };
  if (fix.coarse) return { key: 'coarse' };
  return { key: 'accuracy', accuracyM: fix.accuracyM, good: !isPoor(fix) };
}
