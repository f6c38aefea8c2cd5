import * as Print from 'expo-print';
import { move } from './files';

/** Prints HTML on paper of this size in points, as a PDF at `uri`. */
export default async function printPdf(html, { width, height }, uri) {
  // Without textZoom, Android scales the document's text by the system's text size.
  const printed = await Print.printToFileAsync({ html, width, height, textZoom: 100 });
  await move(printed.uri, uri);
  return uri;
}
