import { createSlice } from '@reduxjs/toolkit';

/** What the phone allows and how it is set, as last read. */
const slice = createSlice({
  name: 'device',
  initialState: {
    launch: 'loading', // Then "ready", "newerData" or "unreadable".
    foreground: false,
    online: true,
    permissions: { camera: 'ask', location: 'ask', photos: 'ask' },
    locationEnabled: true,
    locale: { languages: [], region: null },
  },
  reducers: {
    launchChanged(state, { payload }) {
      state.launch = payload;
    },
    foregroundChanged(state, { payload }) {
      state.foreground = payload;
    },
    onlineChanged(state, { payload }) {
      state.online = payload;
    },
    permissionsRead(state, { payload }) {
      Object.assign(state.permissions, payload);
    },
    locationEnabledChanged(state, { payload }) {
      state.locationEnabled = payload;
    },
    localeRead(state, { payload }) {
      state.locale = payload;
    },
  },
});

export const {
  launchChanged,
  foregroundChanged,
  onlineChanged,
  permissionsRead,
  locationEnabledChanged,
  localeRead,
} = slice.actions;
export default slice.reducer;

export const selectForeground = (state) => state.device.foreground;
export const selectSystemLanguage = (state) => state.device.locale.languages[0];
export const selectPermission = (state, name) => state.device.permissions[name];

export function selectAllowed(state, name) {
  return ['granted', 'coarse', 'limited'].includes(selectPermission(state, name));
}

export function refreshPermissions() {
  return async (dispatch, getState, { permissions }) => {
    dispatch(permissionsRead(await permissions.read()));
  };
}

export function requestPermission(name) {
  return async (dispatch, getState, { permissions }) => {
    await permissions.request(name);
    await dispatch(refreshPermissions());
  };
}

/** Follows the phone's state until the returned function is called. */
export function watchDevice() {
  return (dispatch, getState, { app, locale, watchOnline }) => {
    const stopOnline = watchOnline((online) => dispatch(onlineChanged(online)));
    const stopForeground = app.watchForeground((foreground) => {
      dispatch(foregroundChanged(foreground));
      if (!foreground) return;
      // The user may be back from the system's settings.
      dispatch(localeRead(locale.read()));
      dispatch(refreshPermissions());
    });
    return () => {
      stopOnline();
      stopForeground();
    };
  };
}
