import { PixelRatio, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import usePresence from '../../hooks/usePresence';
import useT from '../../hooks/useT';
import AbsentPhoto from '../gallery/AbsentPhoto';
import PhotoImage from '../gallery/PhotoImage';
import photoLabel from '../gallery/photoLabel';

/** Every pixel, for zooming. iOS loads a photo at its view's size, so this is large, then scaled. */
function FullSizeLayer({ photo, size }) {
  const width = photo.width / PixelRatio.get();
  const height = photo.height / PixelRatio.get();
  const style = {
    position: 'absolute',
    left: (size.width - width) / 2,
    top: (size.height - height) / 2,
    width,
    height,
    transform: [{ scale: size.width / width }],
  };
  return <PhotoImage photo={photo} cachePolicy="none" style={style} />;
}

export default function FittedPhoto({ photo, frame, zoomed }) {
  const t = useT();
  const presence = usePresence(photo);
  const size = fitContainer(photo.width / photo.height, frame);
  if (presence !== 'present') return <AbsentPhoto presence={presence} style={size} />;
  return (
    <View style={[styles.fitted, size]}>
      <PhotoImage photo={photo} label={photoLabel(photo, t)} style={StyleSheet.absoluteFill} />
      {zoomed && <FullSizeLayer photo={photo} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fitted: { overflow: 'hidden' },
});
