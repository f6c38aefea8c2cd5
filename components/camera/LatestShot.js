import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { selectAllowed } from '../../store/device';
import { selectLatestPhoto } from '../../store/photos';
import { selectFailedShots, selectQueue } from '../../store/shots';
import { overlayColors, radius, space } from '../../theme';
import AppText from '../AppText';
import PhotoImage from '../gallery/PhotoImage';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Turning from './Turning';

function GrowingThumbnail({ photo }) {
  const scale = useSharedValue(0.2);
  useEffect(() => {
    scale.set(withTiming(1, { duration: 250 }));
  }, [scale]);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, growing]}>
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** The way to the gallery: the latest photo, and a count of the shots that still wait. */
export default function LatestShot({ turn, onPress }) {
  const t = useT();
  const photo = useSelector((state) => selectAllowed(state, 'photos') && selectLatestPhoto(state));
  const waiting = useSelector((state) => selectQueue(state).length);
  const anyFailed = useSelector((state) => selectFailedShots(state).length > 0);

  return (
    <Touchable
      aria-label={t('camera.gallery')}
      accessibilityHint={waiting > 0 ? t('queue.waiting', { count: waiting }) : undefined}
      onPress={onPress}
    >
      <Turning turn={turn}>
        <View style={styles.tile}>
          <Icon name="images-outline" color={overlayColors.text} />
          {photo && <GrowingThumbnail key={photo.id} photo={photo} />}
        </View>
        {waiting > 0 && (
          <View style={[styles.badge, anyFailed && styles.failed]}>
            <AppText testID="waiting-count" variant="caption" tone="onAction" style={styles.count}>
              {waiting}
            </AppText>
          </View>
        )}
      </Turning>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.tile,
    borderColor: overlayColors.shutter,
    backgroundColor: overlayColors.backing,
  },
  badge: {
    position: 'absolute',
    top: -space.s,
    right: -space.s,
    minWidth: 22,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: overlayColors.accent,
  },
  failed: { backgroundColor: overlayColors.bad },
  count: { fontWeight: '700', lineHeight: 22, textAlign: 'center' },
});
