import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import startAutosave from './autosave';
import createDatabase from './database';
import device from './device';
import filter from './filter';
import notices from './notices';
import photos from './photos';
import projects from './projects';
import readings from './readings';
import settings from './settings';
import shots from './shots';

/** Thunks get the services, and the database over `services.storage`, as their extra argument. */
export default function createStore(services) {
  const extra = { ...services, database: createDatabase(services.storage) };
  const listeners = createListenerMiddleware({ extra });
  startAutosave(listeners);

  return configureStore({
    reducer: { device, filter, notices, photos, projects, readings, settings, shots },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: extra },
        // These development checks walk every Photo record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
