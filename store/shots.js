import { createSelector, createSlice } from '@reduxjs/toolkit';
import { rawName } from '../models/shot';
import { SHOT_PREFIX } from './database';
import { foregroundChanged, selectAllowed, selectForeground } from './device';
import { changeFailed } from './notices';

/** The queue of shots between the shutter and the library. */
const slice = createSlice({
  name: 'shots',
  initialState: {
    queue: [],
    capturing: false,
    // Ids of shots in their 3 s wait for a fix. Never stored: a resumed shot must not take one.
    awaitingFix: [],
    developing: false,
    // Whether the app has left the foreground since the current shot began to develop.
    interrupted: false,
    // Why the queue stands still for a while: "storageFull", "writeFailed" or null.
    hold: null,
    lastHold: null,
  },
  reducers: {
    queueRestored(state, { payload }) {
      state.queue = payload;
    },
    capturingChanged(state, { payload }) {
      state.capturing = payload;
    },
    fixWaitStarted(state, { payload: id }) {
      state.awaitingFix.push(id);
    },
    fixWaitEnded(state, { payload: id }) {
      state.awaitingFix = state.awaitingFix.filter((each) => each !== id);
    },
    shotQueued(state, { payload }) {
      state.queue.push(payload);
    },
    shotChanged(state, { payload }) {
      const shot = state.queue.find(({ id }) => id === payload.id);
      if (shot) Object.assign(shot, payload);
    },
    shotLeft(state, { payload: id }) {
      state.queue = state.queue.filter((shot) => shot.id !== id);
      state.lastHold = null;
    },
    developingChanged(state, { payload }) {
      state.developing = payload;
      state.interrupted = false;
    },
    queueHeld(state, { payload: reason }) {
      state.hold = reason;
      state.lastHold = reason;
    },
    queueReleased(state) {
      state.hold = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(foregroundChanged, (state, { payload: foreground }) => {
      if (foreground) state.hold = null;
      else state.interrupted = true;
    });
  },
});

export const {
  queueRestored,
  capturingChanged,
  fixWaitStarted,
  fixWaitEnded,
  shotQueued,
  shotChanged,
  shotLeft,
  developingChanged,
  queueHeld,
  queueReleased,
} = slice.actions;
export default slice.reducer;

export const selectQueue = (state) => state.shots.queue;
export const selectCapturing = (state) => state.shots.capturing;
export const selectHold = (state) => state.shots.hold;
export const selectShot = (state, id) => selectQueue(state).find((shot) => shot.id === id);

export const selectFailedShots = createSelector([selectQueue], (queue) =>
  queue.filter(({ failed }) => failed),
);

/** The shot to develop now, or null while there is none or it has to wait. */
export function selectNextShot(state) {
  const { queue, developing, hold, awaitingFix } = state.shots;
  if (developing || hold || !selectForeground(state) || !selectAllowed(state, 'photos')) {
    return null;
  }
  const shot = queue.find(({ failed }) => !failed);
  return shot && !awaitingFix.includes(shot.id) ? shot : null;
}

export const rawUriOf = (shot, files) => files.uriOf('shots', rawName(shot));

/** Takes a capture out of the camera's cache, which the system may purge, if it is still there. */
export async function secureCapture(shot, files) {
  if (shot.captureUri && (await files.exists(shot.captureUri))) {
    await files.move(shot.captureUri, rawUriOf(shot, files));
  }
}

export function storeShot(shot) {
  return (dispatch, getState, { database }) => database.write(SHOT_PREFIX + shot.id, shot);
}

/** Changes a shot at once in memory, and resolves to it when the change is on disk too. */
export function updateShot(id, changes) {
  return async (dispatch, getState) => {
    dispatch(shotChanged({ id, ...changes }));
    const shot = selectShot(getState(), id);
    await dispatch(storeShot(shot));
    return shot;
  };
}

/** Puts a failed shot back in line. */
export function retryShot(id, { unstamped = false } = {}) {
  return shotChanged({ id, failed: false, attempts: 0, unstamped });
}

export function removeShot(shot) {
  return async (dispatch, getState, { database, files }) => {
    // Until the project's counter is stored, only this entry keeps its number from being reused.
    if (shot.filing) await database.write('projects', getState().projects);
    // The capture goes first: one left without its entry would come back as a new shot.
    await files.remove(rawUriOf(shot, files));
    await database.remove(SHOT_PREFIX + shot.id);
    dispatch(shotLeft(shot.id));
  };
}

export function discardShot(shot) {
  return (dispatch) => dispatch(removeShot(shot)).catch(() => dispatch(changeFailed()));
}
