import { foregroundChanged } from './device';
import { reportWriteFailure } from './disk';

const SAVED_STATE = {
  settings: (state) => state.settings,
  projects: (state) => state.projects,
  addresses: (state) => state.readings.caches.address,
  weather: (state) => state.readings.caches.weather,
};

/** Stores each part when it changes. A failed write is made up for on leaving or returning. */
export default function startAutosave({ startListening }) {
  for (const [key, select] of Object.entries(SAVED_STATE)) {
    let unsaved = false;

    startListening({
      predicate: (action, state, before) =>
        before.device.launch === 'ready' &&
        (select(state) !== select(before) || (unsaved && foregroundChanged.match(action))),
      async effect(action, { dispatch, getState, extra }) {
        try {
          await extra.database.write(key, select(getState()));
          unsaved = false;
        } catch {
          if (!unsaved) dispatch(reportWriteFailure());
          unsaved = true;
        }
      },
    });
  }
}
