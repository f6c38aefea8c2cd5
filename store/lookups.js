import { addressEntry, needsAddress } from '../models/addressCache';
import { needsWeather, weatherEntry } from '../models/weatherCache';
import inTime from '../utils/inTime';
import { MINUTE, SECOND, isRecent } from '../utils/time';
import {
  lookupFailed,
  lookupStarted,
  lookupSucceeded,
  selectCacheRequest,
  selectFix,
} from './readings';
import { selectLanguage } from './settings';

// Long, because a geocoder call can't be cancelled and a second would only queue behind it.
const GEOCODER_TIMEOUT = MINUTE;

/** The two fields that come from the network, by their keys. */
const LOOKUPS = {
  address: {
    isNeeded: needsAddress,
    pauseAfter: (failures) => Math.min(SECOND * 3 ** failures, MINUTE),
    async fetchEntry(request, { reverseGeocode }) {
      const { fix, language } = request;
      const address = reverseGeocode(fix.lat, fix.lng, language, { areaOnly: fix.coarse });
      return addressEntry(await inTime(address, GEOCODER_TIMEOUT), request);
    },
  },
  weather: {
    isNeeded: needsWeather,
    pauseAfter: (failures) => (failures > 0 ? MINUTE : SECOND),
    async fetchEntry(request, { getWeather }) {
      return weatherEntry(await getWeather(request.fix.lat, request.fix.lng), request);
    },
  },
};

function isDue(kind, state, request) {
  const { isNeeded, pauseAfter } = LOOKUPS[kind];
  const { pending, triedAt, failures } = state.readings.lookups[kind];
  if (!state.settings.fields[kind] || !state.device.online || !request.fix) return false;
  if (pending || isRecent(triedAt, request.now, pauseAfter(failures))) return false;
  return isNeeded(state.readings.caches[kind], request);
}

function lookUpIfDue(kind) {
  return async (dispatch, getState, services) => {
    const state = getState();
    const now = Date.now();
    const request = selectCacheRequest(state, {
      fix: selectFix(state, now),
      now,
      language: selectLanguage(state),
    });
    if (!isDue(kind, state, request)) return;

    dispatch(lookupStarted({ kind, now }));
    try {
      dispatch(lookupSucceeded({ kind, entry: await LOOKUPS[kind].fetchEntry(request, services) }));
    } catch {
      // The stamp and the status line show what is missing, so there is no toast.
      dispatch(lookupFailed({ kind, now: Date.now() }));
    }
  };
}

/** Fills the caches for where the phone is, if they need it. It is cheap to call often. */
export function refreshLookups() {
  return (dispatch) => {
    for (const kind of Object.keys(LOOKUPS)) dispatch(lookUpIfDue(kind));
  };
}
