import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';
import { tagsIn } from '../__tests__/support/fakeJpeg';
import { answerPrompt, isIos, permissionAnswer, phone, readFile } from '../__tests__/support/phone';

const isOldAndroid = () => !isIos && Platform.Version < 30;
const hasAccess = () => permissionAnswer('photos').granted || (!isIos && !isOldAndroid());

function requireAccess({ full = false } = {}) {
  const limited = phone.permissions.photos === 'limited';
  if (!hasAccess() || (full && limited)) throw new Error('Missing permission');
}

function entryOf(id) {
  const entry = hasAccess() && phone.assets.find((asset) => asset.id === id);
  if (!entry) throw new Error('Asset not found');
  return entry;
}

export const AssetField = { CREATION_TIME: 'creationTime' };
export const requestPermissionsAsync = () => answerPrompt('photos');

export async function getPermissionsAsync() {
  const accessPrivileges = { granted: 'all', limited: 'limited' }[phone.permissions.photos];
  return { ...permissionAnswer('photos'), accessPrivileges: accessPrivileges ?? 'none' };
}

export class Asset {
  constructor(id) {
    this.id = id;
  }
  static async create(uri, album) {
    requireAccess();
    if (phone.freeBytes === 0) throw new Error('Failed to create asset');
    const bytes = readFile(uri);
    const tags = await tagsIn(bytes);
    const [day, time] = tags.DateTimeOriginal.split(' ');
    const id = uniqueId(isIos ? 'ph://' : 'content://media/external/images/media/');
    phone.assets.push({
      id,
      bytes,
      album: album?.title,
      filename: isIos ? `${uniqueId('IMG_')}.JPG` : uri.split('/').at(-1),
      creationTime: Date.parse(`${day.replaceAll(':', '-')}T${time}${tags.OffsetTimeOriginal}`),
    });
    return new Asset(id);
  }
  static async delete(assets) {
    const ids = assets.map(({ id }) => id);
    if (isOldAndroid()) {
      // There is no prompt, and a failure is swallowed.
      if (!hasAccess() || phone.deletePrompt === 'cancel') return;
    } else {
      ids.forEach(entryOf);
      phone.prompts += 1;
      if (phone.deletePrompt === 'cancel' || ids.length > 2000) throw new Error('Not deleted');
    }
    phone.assets = phone.assets.filter(({ id }) => !ids.includes(id));
  }
  async getFilename() {
    return entryOf(this.id).filename;
  }
  async getExif() {
    const tags = await tagsIn(entryOf(this.id).bytes);
    return isIos ? { '{Exif}': tags } : tags;
  }
}

export class Album {
  constructor(title) {
    this.title = title;
  }
  static async get(title) {
    requireAccess({ full: true });
    const exists = isIos
      ? phone.albums.has(title)
      : phone.assets.some(({ album }) => album === title);
    return exists ? new Album(title) : null;
  }
  static async create(title, [first]) {
    requireAccess({ full: true });
    const album = new Album(title);
    phone.albums.add(title);
    await (first instanceof Asset ? album.add([first]) : Asset.create(first, album));
    return album;
  }
  async add([asset]) {
    const entry = Object.assign(entryOf(asset.id), { album: this.title });
    if (isOldAndroid()) entry.id = uniqueId('content://media/external/images/media/');
  }
}

export class Query {
  matches = hasAccess() ? phone.assets : [];

  where(test) {
    this.matches = this.matches.filter(test);
    return this;
  }
  gte = (field, value) => this.where((asset) => asset[field] >= value);
  lte = (field, value) => this.where((asset) => asset[field] <= value);
  album = ({ title }) => this.where((asset) => asset.album === title);
  exe = async () => this.matches.map(({ id }) => new Asset(id));
  exeForMetadata = async () => this.matches.map(({ id, filename }) => ({ id, filename }));
}
