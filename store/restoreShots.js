import sortBy from 'lodash/sortBy';
import { isShot, rawName, shotFromRawName } from '../models/shot';
import { DAMAGED, SHOT_PREFIX, suffixesOf } from './database';
import { warned } from './notices';
import { selectStampSettings } from './settings';
import { queueRestored, secureCapture } from './shots';

/** The entries whose captures are still in the camera's cache and can't be moved out of it. */
async function secureAll(entries, files) {
  const moves = await Promise.allSettled(entries.map((entry) => secureCapture(entry, files)));
  return entries.filter((entry, index) => moves[index].status === 'rejected');
}

/** Rebuilds the queue at launch. A shot waits for exactly as long as its capture is on disk. */
export default function restoreShots(keys) {
  return async (dispatch, getState, { database, files }) => {
    const ids = suffixesOf(keys, SHOT_PREFIX);
    const stored = await Promise.all(ids.map((id) => database.tryRead(SHOT_PREFIX + id, isShot)));
    const entries = stored.filter((entry) => entry && entry !== DAMAGED);
    const stuck = await secureAll(entries, files);

    function shotFor(name) {
      const entry = entries.find((each) => rawName(each) === name);
      if (entry) return entry;
      const shot = shotFromRawName(name, selectStampSettings(getState()));
      // An entry that can't be read now may be readable next time, so the user decides.
      return shot && { ...shot, failed: ids.includes(shot.id) };
    }
    const queue = [...stuck, ...(await files.list('shots')).map(shotFor).filter(Boolean)];
    dispatch(queueRestored(sortBy([...new Set(queue)], ({ readings }) => readings.at)));

    const isLost = (entry) => !queue.includes(entry) && !entry.assetId && !entry.failed;
    if (entries.some(isLost)) dispatch(warned('notices.shotLost', 'notices.shotLostHint'));

    // Tidying that fails is tried again at the next launch.
    const finished = ids.filter((id) => !queue.some((shot) => shot.id === id));
    await Promise.allSettled([
      ...finished.map((id) => database.remove(SHOT_PREFIX + id)),
      stuck.length === 0 && files.sweep(),
    ]);
  };
}
