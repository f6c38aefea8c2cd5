import { get, set } from 'idb-keyval';
import once from 'lodash/once';
import { getConditions } from '../conditions';
import { blobAt, files, nameOf, openDisk, putBlob, urisUnder, urlOf } from './disk';

// File names by asset id. They are read late, so that a large library does not slow the launch.
const loadSamples = once(async () => (await get('samples')) ?? new Map());
let shared = [];

const isAllowed = () => ['granted', 'limited'].includes(getConditions().permissions.photos);

async function listAssets() {
  await openDisk();
  const saved = urisUnder('library://').sort();
  return [...(await loadSamples()), ...saved.map((assetId) => [assetId, nameOf(assetId)])];
}

async function removeAssets(assetIds) {
  const samples = await loadSamples();
  for (const assetId of assetIds) if (!samples.delete(assetId)) await files.remove(assetId);
  await set('samples', samples);
}

export const library = {
  async save(uri) {
    if (!isAllowed()) throw new Error('No permission');
    localStorage.lastAsset = Number(localStorage.lastAsset ?? 1e6) + 1;
    return putBlob(`library://${localStorage.lastAsset}/${nameOf(uri)}`, blobAt(uri));
  },
  addToAlbum: async () => {},
  find: async ({ name }) => urisUnder('library://').find((id) => nameOf(id) === name) ?? null,
  async exists(assetId) {
    return isAllowed() && ((await files.exists(assetId)) || (await loadSamples()).has(assetId));
  },
  copyOut: async (assetId, uri) => putBlob(uri, blobAt(assetId)),
  async remove(assetIds) {
    if (!isAllowed() || getConditions().deletePrompt === 'cancel') throw new Error('Cancelled');
    await removeAssets(assetIds);
  },
};

export async function shareFiles(uris) {
  shared = uris;
}

export async function addSampleAssets(photos) {
  const samples = await loadSamples();
  for (const { assetId, fileName } of photos) samples.set(assetId, fileName);
  await set('samples', samples);
}

export const sharedFiles = async () =>
  shared.map((uri) => ({ name: nameOf(uri), url: urlOf(uri) }));

export async function libraryFiles() {
  return (await listAssets()).map(([assetId, name]) => ({ name, url: urlOf(assetId) }));
}

export async function removeFromLibrary(fileName) {
  const named = (await listAssets()).filter(([, name]) => name === fileName);
  await removeAssets(named.map(([assetId]) => assetId));
}
