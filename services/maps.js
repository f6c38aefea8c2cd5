import { Linking, Platform } from 'react-native';

export default function openMap({ lat, lng }) {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Linking.openURL(
    Platform.OS === 'ios' ? `maps://?ll=${place}&q=${place}` : `geo:${place}?q=${place}`,
  );
}
