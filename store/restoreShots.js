import sortBy from 'lodash/sortBy';
import { isShot, rawName, shotFromRawName } from '../models/shot';
import { DAMAGED, SHOT_PREFIX, suffixesOf } from './database';
import { selectStampSettings } from './settings';
import { queueRestored, secureCapture } from './shots';

/** Rebuilds the queue at launch. A shot waits for exactly as long as its capture is on disk. */
export default function restoreShots(keys) {
  return async (dispatch, getState, { database, files }) => {
    const ids = suffixesOf(keys, SHOT_PREFIX);
    const stored = await Promise.all(ids.map((id) => database.read(SHOT_PREFIX + id, isShot)));
    const entries = stored.filter((entry) => entry && entry !== DAMAGED);
    await Promise.all(entries.map((entry) => secureCapture(entry, files)));

    const entryByName = new Map(entries.map((entry) => [rawName(entry), entry]));
    const settings = selectStampSettings(getState());
    const queue = (await files.list('shots'))
      .map((name) => entryByName.get(name) ?? shotFromRawName(name, settings))
      .filter(Boolean);
    dispatch(queueRestored(sortBy(queue, ({ readings }) => readings.at)));

    // Tidying that fails is tried again at the next launch.
    const finished = ids.filter((id) => !queue.some((shot) => shot.id === id));
    await Promise.allSettled([
      ...finished.map((id) => database.remove(SHOT_PREFIX + id)),
      files.sweep(),
    ]);
  };
}
