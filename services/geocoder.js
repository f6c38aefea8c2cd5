import * as Location from 'expo-location';
import joinAddress from '../utils/joinAddress';

/** The phone's geocoder takes no language: it answers in the one that the system gives the app. */
export default async function reverseGeocode(lat, lng, language, { areaOnly = false } = {}) {
  const [place] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng });
  const address = place && joinAddress(place, { areaOnly });
  if (!address) throw new Error('The geocoder knows no address here');
  return address;
}
