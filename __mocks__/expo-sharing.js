import { phone, readFile } from '../__tests__/support/phone';

export async function openSheet(uris) {
  if (phone.sharing) throw new Error('Another share request is being processed');
  if (!uris.every((uri) => uri.startsWith('file:///cache/'))) throw new Error('Not a cached file');
  phone.shared = uris.map((uri) => ({
    name: decodeURI(uri.split('/').at(-1)),
    bytes: readFile(uri),
  }));
}

export const shareAsync = (uri) => openSheet([uri]);
