import * as Clipboard from 'expo-clipboard';

export default function copyText(text) {
  return Clipboard.setStringAsync(text);
}
