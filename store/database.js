import pLimit from 'p-limit';

// docs/storage.md describes what each key holds.
export const FORMAT_VERSION = 1;
export const PAGE_PREFIX = 'photos:';
export const SHOT_PREFIX = 'shot:';

/** What `read` gives for a value that is there but makes no sense. */
export const DAMAGED = Symbol('damaged');

export function suffixesOf(keys, prefix) {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

function parse(text, isValid) {
  try {
    const value = JSON.parse(text);
    return isValid(value) ? value : DAMAGED;
  } catch {
    return DAMAGED;
  }
}

/** JSON values over the key-value storage. Writes land one at a time, in the order asked for. */
export default function createDatabase(storage) {
  const inOrder = pLimit(1);
  const lastWritten = new Map();
  const failedReads = new Set();

  /** Resolves to the value, to undefined if there is none, or to DAMAGED. */
  async function read(key, isValid) {
    const text = await storage.get(key).catch((error) => {
      failedReads.add(key);
      throw error;
    });
    // Until the app is reopened, iOS reports a key that it failed to read as absent.
    if (text == null && failedReads.has(key)) throw new Error(`"${key}" is still unreadable`);
    return text == null ? undefined : parse(text, isValid);
  }

  return {
    keys: () => storage.keys(),
    read,

    /** Like `read`, but a value that the storage fails to give counts as DAMAGED too. */
    tryRead: (key, isValid) => read(key, isValid).catch(() => DAMAGED),

    /** Skips a value that is already stored, so callers can write whenever they need to be sure. */
    write: (key, value) =>
      inOrder(async () => {
        if (lastWritten.get(key) === value) return;
        lastWritten.delete(key);
        await storage.set(key, JSON.stringify(value));
        lastWritten.set(key, value);
      }),

    remove: (key) =>
      inOrder(() => {
        lastWritten.delete(key);
        return storage.remove(key);
      }),

    /** Moves a damaged value to a key of its own, where nothing writes over it. */
    async setAside(key) {
      await storage.set(`damaged:${key}:${Date.now()}`, await storage.get(key));
      await storage.remove(key);
    },

    /** Runs one task at a time, for changes that read a page of records and write it back. */
    exclusively: pLimit(1),
  };
}
