import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** While `onBack` is given, Android's back button calls it and does not leave the screen. */
export default function useBackButton(onBack) {
  const { app } = useServices();
  const focused = useIsFocused();
  useEffect(
    () => (onBack && focused ? app.interceptBack(onBack) : undefined),
    [app, onBack, focused],
  );
}
