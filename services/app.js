import * as SplashScreen from 'expo-splash-screen';
import { AppState, BackHandler } from 'react-native';

export const keepSplash = () => SplashScreen.preventAutoHideAsync();
export const hideSplash = () => SplashScreen.hide();

export function watchForeground(onChange) {
  onChange(AppState.currentState === 'active');
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}

/** Takes over Android's back button until the returned function is called. */
export function interceptBack(onBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
