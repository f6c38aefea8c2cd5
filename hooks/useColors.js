import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../theme';

export default function useColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
