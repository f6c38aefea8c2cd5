import * as ScreenOrientation from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

// From this width on, Android 16 ignores an orientation lock.
const LARGE_SCREEN_DP = 600;

/**
 * Reports `{ portrait, large }` now and whenever the interface turns or a foldable opens. Both
 * describe the whole display, since the app's window can have any shape in a split screen.
 */
export function watch(onChange) {
  let upsideDown = false;
  const report = () => {
    const { width, height } = Dimensions.get('screen');
    onChange({
      portrait: height >= width && !upsideDown,
      large: Math.min(width, height) >= LARGE_SCREEN_DP,
    });
  };
  // An iPad that is upside down crops its photos as if it were on its side.
  const onOrientation = (orientation) => {
    upsideDown = orientation === ScreenOrientation.Orientation.PORTRAIT_DOWN;
    report();
  };

  report();
  const subscriptions = [Dimensions.addEventListener('change', report)];
  if (Platform.OS === 'ios') {
    ScreenOrientation.getOrientationAsync().then(onOrientation);
    subscriptions.push(
      ScreenOrientation.addOrientationChangeListener(({ orientationInfo }) =>
        onOrientation(orientationInfo.orientation),
      ),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function lockPortrait() {
  return ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.PORTRAIT_UP);
}

export function unlock() {
  return ScreenOrientation.unlockAsync();
}
