import { createStore, del, entries, get, keys, set } from 'idb-keyval';
import once from 'lodash/once';
import { getConditions } from '../conditions';

// Blobs by uri. Those under cache:// are lost on a reload, as a phone may purge its cache.
const blobs = new Map();
const urls = new Map();
const fileStore = createStore('nalmark-files', 'files');
const keyStore = createStore('nalmark-storage', 'values');

export const openDisk = once(async () => {
  for (const [uri, blob] of await entries(fileStore)) blobs.set(uri, blob);
});

export const urisUnder = (prefix) => [...blobs.keys()].filter((uri) => uri.startsWith(prefix));
export const nameOf = (uri) => uri.split('/').at(-1);

// Sample photos share a dozen files, and differ only after the "#".
const fileOf = (uri) => (uri.startsWith('sample://') ? uri.split('#')[0] : uri);

export function blobAt(uri) {
  if (!blobs.has(fileOf(uri))) throw new Error(`No file at ${uri}`);
  return blobs.get(fileOf(uri));
}

/** An address that the browser can load, for a stand-in file or for one that has one already. */
export function urlOf(uri) {
  const file = fileOf(uri);
  if (!/^(cache|disk|library|sample):/.test(file)) return uri;
  if (!urls.has(file) && blobs.has(file)) urls.set(file, URL.createObjectURL(blobs.get(file)));
  return urls.get(file);
}

function refuseIfFull() {
  if (getConditions().diskFull) throw new Error('No space left on device');
}

export async function putBlob(uri, blob) {
  refuseIfFull();
  if (!uri.startsWith('cache://')) await set(uri, blob, fileStore);
  blobs.set(uri, blob);
  urls.delete(uri);
  return uri;
}

export const files = {
  uriOf: (folder, name) => `${folder === 'shots' ? 'disk' : 'cache'}://${folder}/${name}`,
  exists: async (uri) => blobs.has(uri),
  list: async (folder) => urisUnder(files.uriOf(folder, '')).map(nameOf),
  read: async (uri) => new Uint8Array(await blobAt(uri).arrayBuffer()),
  write: (uri, bytes) => putBlob(uri, new Blob([bytes], { type: 'image/jpeg' })),
  openWriter(uri) {
    const parts = [];
    return {
      append: (bytes) => parts.push(new Blob([bytes])),
      close: () => putBlob(uri, new Blob(parts)),
    };
  },
  async move(from, to) {
    await putBlob(to, blobAt(from));
    await files.remove(from);
  },
  async remove(uri) {
    if (!uri.startsWith('cache://')) await del(uri, fileStore);
    URL.revokeObjectURL(urls.get(uri));
    urls.delete(uri);
    blobs.delete(uri);
  },
  empty: (folder) => Promise.all(urisUnder(files.uriOf(folder, '')).map(files.remove)),
  sweep: () => Promise.all(urisUnder('cache://').map(files.remove)),
  freeBytes: () => (getConditions().diskFull ? 0 : 64e9),
};

/** A page can't print to a file, so the HTML is shared in place of the PDF. */
export function printPdf(html, paper, uri) {
  return putBlob(uri.replace(/pdf$/, 'html'), new Blob([html], { type: 'text/html' }));
}

export const storage = {
  keys: () => keys(keyStore),
  get: (key) => get(key, keyStore),
  async set(key, text) {
    refuseIfFull();
    if (getConditions().storage === 'fail') throw new Error('The write failed');
    await set(key, text, keyStore);
  },
  remove: (key) => del(key, keyStore),
};
