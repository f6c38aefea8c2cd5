import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Album, Asset, AssetField, Query } from 'expo-media-library';
import { Platform } from 'react-native';
import { DAY, SECOND } from '../utils/time';

const ALBUM = 'Nalmark';

async function findByName(query, name) {
  const assets = await query.exeForMetadata();
  return assets.find(({ filename }) => filename === name)?.id ?? null;
}

/** An Android album is a folder, which exists only while it has files. */
async function saveIntoAlbum(uri) {
  const album = await Album.get(ALBUM);
  if (album) return (await Asset.create(uri, album)).id;

  const created = await Album.create(ALBUM, [uri]);
  const assetId = await findByName(new Query().album(created), new File(uri).name);
  if (!assetId) throw new Error('The new album does not list the photo');
  return assetId;
}

/** Copies a file into the shared library, and resolves to its asset id. */
export async function save(uri) {
  return Platform.OS === 'android' ? saveIntoAlbum(uri) : (await Asset.create(uri)).id;
}

/** On iOS this is a step of its own, which rejects under limited access. */
export async function addToAlbum(assetId) {
  if (Platform.OS === 'android') return;
  const assets = [new Asset(assetId)];
  const album = await Album.get(ALBUM);
  await (album ? album.add(assets) : Album.create(ALBUM, assets));
}

function takenAround(at, margin) {
  const field = AssetField.CREATION_TIME;
  return new Query().gte(field, at - margin).lte(field, at + margin);
}

/** The id of a photo that may have been saved just before the app was killed, or null. */
export async function find({ name, uniqueId, at }) {
  // Older Androids read the EXIF time without its offset.
  if (Platform.OS === 'android') return findByName(takenAround(at, DAY), name);

  // iOS may rename the file.
  for (const asset of await takenAround(at, 2 * SECOND).exe()) {
    const tags = await asset.getExif();
    if (tags['{Exif}']?.ImageUniqueID === uniqueId) return asset.id;
  }
  return null;
}

/** Check the permission first: its loss gives the same error as a deleted photo. */
export async function exists(assetId) {
  try {
    await new Asset(assetId).getFilename();
    return true;
  } catch {
    return false;
  }
}

/** Check the permission first: without it the copy never settles on iOS. */
export async function copyOut(assetId, uri) {
  const copy = new File(uri);
  copy.parentDirectory.create({ idempotent: true, intermediates: true });
  // Only the legacy call reads ph://, and on Android it leaves its streams open.
  if (Platform.OS === 'ios') await copyAsync({ from: assetId, to: uri });
  else await new File(assetId).copy(copy);
}

/** Rejects when the user cancels the system's prompt. Android 10 and older hide any failure. */
export function remove(assetIds) {
  return Asset.delete(assetIds.map((assetId) => new Asset(assetId)));
}
