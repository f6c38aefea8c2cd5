import * as Sharing from 'expo-sharing';
import Share from 'react-native-share';

/** Opens the share sheet for files in the cache. Closing it unused is not an error. */
export default async function shareFiles(uris, mimeType) {
  // expo-sharing takes a single file.
  if (uris.length === 1) await Sharing.shareAsync(uris[0], { mimeType });
  else await Share.open({ urls: uris, type: mimeType, failOnCancel: false });
}
