import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { selectCapturing } from '../../store/shots';
import { overlayColors, radius, size, space } from '../../theme';
import Touchable from '../Touchable';
import LatestShot from './LatestShot';
import RoundButton from './RoundButton';

/** Flip, the shutter and the latest shot: along the bottom, or up the side of a wide screen. */
export default function ShutterBar({ camera, turn, vertical, onGallery }) {
  const t = useT();
  const capturing = useSelector(selectCapturing);

  return (
    <View style={[styles.bar, vertical ? styles.vertical : styles.horizontal]}>
      <RoundButton
        icon="camera-reverse-outline"
        label={t('camera.flip')}
        diameter={56}
        turn={turn}
        disabled={capturing}
        onPress={camera.flip}
      />
      <Touchable
        aria-label={t('camera.shutter')}
        disabled={capturing || camera.status !== 'ready'}
        onPress={camera.shoot}
        style={styles.ring}
      >
        <View style={styles.shutter} />
      </Touchable>
      <LatestShot turn={turn} onPress={onGallery} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'box-none',
  },
  horizontal: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.form,
    paddingTop: space.s,
    paddingBottom: space.xl,
  },
  vertical: { height: '100%', maxHeight: size.form, paddingHorizontal: space.xl },
  ring: {
    padding: space.xs,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: overlayColors.shutter,
    backgroundColor: overlayColors.backing,
  },
  shutter: {
    width: 64,
    height: 64,
    borderRadius: radius.round,
    backgroundColor: overlayColors.shutter,
  },
});
