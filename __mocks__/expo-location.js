import {
  answerPrompt,
  isIos,
  listen,
  never,
  permissionAnswer,
  phone,
} from '../__tests__/support/phone';

export const Accuracy = { Highest: 5 };
export const requestForegroundPermissionsAsync = () => answerPrompt('location');
export const hasServicesEnabledAsync = async () => phone.locationServices;
export const getLastKnownPositionAsync = async () => phone.lastKnownPosition;
export const getCurrentPositionAsync = jest.fn(async () => phone.position ?? never());
export const reverseGeocodeAsync = async () => phone.places;

export async function getForegroundPermissionsAsync() {
  const coarse = phone.permissions.location === 'coarse';
  const details = isIos
    ? { ios: { accuracy: coarse ? 'reduced' : 'full' } }
    : { android: { accuracy: coarse ? 'coarse' : 'fine' } };
  return { ...permissionAnswer('location'), ...details };
}

export async function watchPositionAsync(options, onPosition) {
  if (!permissionAnswer('location').granted) throw new Error('Not authorized');
  if (isIos) return listen('position', onPosition);
  if (!phone.online && options.mayShowUserSettingsDialog !== false) throw new Error('Declined');
  // The pretend phone never moves far enough for a distance filter.
  return listen('position', options.distanceInterval === 0 ? onPosition : () => {});
}
