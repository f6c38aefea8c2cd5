import { Dimensions, Platform } from 'react-native';

// One pretend phone, which the mocks in __mocks__/ read and change. They follow each library's iOS
// and Android source, so they show that our calls fit that source, and not that a phone agrees.

export const NOW = Date.parse('2027-01-07T14:32:05+09:00');
export const isIos = Platform.OS === 'ios';
export const phone = {};

export const never = () => new Promise(() => {});

export function setAndroidVersion(apiLevel) {
  Object.defineProperty(Platform, 'Version', { value: apiLevel, configurable: true });
}

export function setScreen(width, height) {
  const screen = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ screen, window: screen });
}

export function resetPhone() {
  if (!isIos) setAndroidVersion(34);
  Object.assign(phone, {
    permissions: { camera: 'granted', location: 'granted', photos: 'granted' },
    locales: [{ languageCode: 'en', regionCode: 'GB' }],
    timeZone: 'Asia/Seoul',
    online: true,
    locationServices: true,
    position: null,
    lastKnownPosition: null,
    places: [{ streetNumber: '110', street: 'Sejong-daero', district: 'Jung-gu', city: 'Seoul' }],
    scene: { width: 4032, height: 3024, orientation: 6, color: [150, 140, 120] },
    camera: 'ok',
    snapshot: 'ok',
    deletePrompt: 'allow',
    freeBytes: 64e9,
    files: new Map(),
    folders: new Set(['file:///cache']),
    storage: new Map(),
    assets: [],
    albums: new Set(),
    listeners: new Set(),
    openImages: new Set(),
    prompts: 0,
    decodes: 0,
    encodes: 0,
    base64Encodes: 0,
    shared: null,
    sharing: false,
  });
}
resetPhone();

export function listen(event, listener) {
  const entry = { event, listener };
  phone.listeners.add(entry);
  return { remove: () => phone.listeners.delete(entry) };
}

export const listenersOf = (event) => [...phone.listeners].filter((each) => each.event === event);
export const emit = (event, value) => listenersOf(event).forEach(({ listener }) => listener(value));

export function permissionAnswer(name) {
  const status = phone.permissions[name];
  return { granted: !['ask', 'denied'].includes(status), canAskAgain: status !== 'denied' };
}

export async function answerPrompt(name) {
  phone.prompts += 1;
  if (phone.permissions[name] === 'ask') phone.permissions[name] = 'granted';
}

/** Android 11 and later have no photo permission to withdraw, so this also picks Android 10. */
export function denyPhotos() {
  if (!isIos) setAndroidVersion(29);
  phone.permissions.photos = 'denied';
}

export function writeFile(uri, bytes) {
  if (phone.freeBytes === 0) throw new Error('Unable to write');
  phone.files.set(uri, new Uint8Array(bytes));
  return uri;
}

export function readFile(uri) {
  const bytes = phone.files.get(uri) ?? phone.assets.find(({ id }) => id === uri)?.bytes;
  if (!bytes) throw new Error(`No file at ${uri}`);
  return bytes;
}

/** A position at Seoul City Hall, 38 m above the sea, as expo-location reports it. */
export function position({ age = 0, mocked, ...coords } = {}) {
  const cityHall = { latitude: 37.5665, longitude: 126.978, altitude: isIos ? 38 : 61 };
  return {
    coords: { ...cityHall, accuracy: 8, altitudeAccuracy: 3, ...coords },
    timestamp: Date.now() - age,
    mocked,
  };
}

/** Defines tests that only one platform has. */
export const onIos = (define) => isIos && describe('on iOS', define);
export const onAndroid = (define) => !isIos && describe('on Android', define);
