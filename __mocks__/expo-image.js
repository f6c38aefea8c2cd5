import { encode } from 'blurhash';
import { createElement } from 'react';
import { pictureIn } from '../__tests__/support/fakeJpeg';
import { phone, readFile } from '../__tests__/support/phone';
import { hold } from './expo-image-manipulator';

export function Image(props) {
  return createElement('ExpoImage', props);
}

Image.loadAsync = async (uri, { maxWidth } = {}) => {
  if (!maxWidth) phone.decodes += 1;
  // As on iOS, which keeps the original of whatever it loads.
  phone.files.set('file:///cache/expo-image', readFile(uri));
  return hold(pictureIn(readFile(uri)));
};
Image.generateBlurhashAsync = async ({ color }, [x, y]) =>
  encode(Uint8ClampedArray.from([...color, 255]), 1, 1, x, y);
Image.clearDiskCache = async () => phone.files.delete('file:///cache/expo-image');
