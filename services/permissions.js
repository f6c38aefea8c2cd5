import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import { Linking, Platform } from 'react-native';

// From Android 11 on, an app saves and reads its own photos without any permission.
const photosAreFree = () => Platform.OS === 'android' && Platform.Version >= 30;

function statusOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'ask' : 'denied';
}

async function locationStatus() {
  const answer = await Location.getForegroundPermissionsAsync();
  const coarse = answer.android?.accuracy === 'coarse' || answer.ios?.accuracy === 'reduced';
  return answer.granted && coarse ? 'coarse' : statusOf(answer);
}

async function photosStatus() {
  if (photosAreFree()) return 'granted';
  const answer = await MediaLibrary.getPermissionsAsync();
  return answer.accessPrivileges === 'limited' ? 'limited' : statusOf(answer);
}

/** Each is "ask", "granted" or "denied"; location can be "coarse" and photos "limited". */
export async function read() {
  const [camera, location, photos] = await Promise.all([
    Camera.getCameraPermissionsAsync().then(statusOf),
    locationStatus(),
    photosStatus(),
  ]);
  return { camera, location, photos };
}

/** Shows the system's prompt. `read` gives the answer. */
export async function request(name) {
  if (name === 'camera') await Camera.requestCameraPermissionsAsync();
  if (name === 'location') await Location.requestForegroundPermissionsAsync();
  if (name === 'photos' && !photosAreFree()) await MediaLibrary.requestPermissionsAsync();
}

export function openSettings() {
  return Linking.openSettings();
}
