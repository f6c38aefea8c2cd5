import * as ScreenOrientation from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

// From this width on, Android 16 ignores an orientation lock.
const LARGE_SCREEN_DP = 600;

/**
 * Reports `{ portrait, large }` now and whenever the interface turns or a foldable opens. Both
 * describe the whole display, since the app's window can have any shape in a split screen.
 */
export function watch(onChange) {
  const report = () => {
    const { width, height } = Dimensions.get('screen');
    onChange({ portrait: height >= width, large: Math.min(width, height) >= LARGE_SCREEN_DP });
  };
  report();
  const subscription = Dimensions.addEventListener('change', report);
  return () => subscription.remove();
}

export function lockPortrait() {
  return ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.PORTRAIT_UP);
}

export function unlock() {
  return ScreenOrientation.unlockAsync();
}
