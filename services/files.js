import { Directory, File, Paths } from 'expo-file-system';

// "shots" holds waiting captures and must outlive a purge of the cache. Any other folder is
// temporary.
const folderOf = (name) => new Directory(name === 'shots' ? Paths.document : Paths.cache, name);

// Ours, then those in which expo-camera, expo-image-manipulator and expo-print leave their output.
const TEMPORARY_FOLDERS = ['darkroom', 'outbox', 'Camera', 'ImageManipulator', 'Print'];

function withFolder(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}

/** Store the name, never this: the app's folder can move when iOS updates the app. */
export function uriOf(folder, name) {
  return new File(folderOf(folder), name).uri;
}

export async function exists(uri) {
  return new File(uri).exists;
}

export async function list(folder) {
  const directory = folderOf(folder);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export async function read(uri) {
  return new File(uri).bytes();
}

export async function write(uri, bytes) {
  withFolder(uri).write(bytes);
}

/** For a file too large to hold in memory. Appending with `write` crashes iOS on a full disk. */
export function openWriter(uri) {
  const file = withFolder(uri);
  file.create();
  const handle = file.open();
  return { append: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

export async function move(fromUri, toUri) {
  // It is only a rename. The async form would queue behind a slow geocoder on Android.
  new File(fromUri).moveSync(withFolder(toUri));
}

export async function remove(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function empty(folder) {
  const directory = folderOf(folder);
  if (directory.exists) directory.delete();
}

export async function sweep() {
  await Promise.all(TEMPORARY_FOLDERS.map(empty));
  // On Android, view-shot writes straight into the cache.
  const loose = new Directory(Paths.cache).list();
  for (const file of loose) if (file.name.startsWith('ReactNative-snapshot-image')) file.delete();
}

export function freeBytes() {
  // iOS gives null when it does not know.
  return Paths.availableDiskSpace ?? Infinity;
}
