import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import { selectCapturing } from '../../store/shots';
import { overlayColors } from '../../theme';

// Spreading two fingers to twice their distance covers this much of the zoom range.
const ZOOM_PER_DOUBLING = 0.25;

/** The live picture at `picture`, with pinch to zoom and a blink for each shot. */
export default function Viewfinder({ picture, view, onClose }) {
  const { CameraView } = useServices();
  const flash = useSelector((state) => state.settings.flash);
  const capturing = useSelector(selectCapturing);
  const [zoom, setZoom] = useState(0);
  useEffect(() => onClose, [onClose]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('zoom')
    .onChange(({ scaleChange }) => {
      setZoom((current) => clamp(current + Math.log2(scaleChange) * ZOOM_PER_DOUBLING, 0, 1));
    });

  const blink = useSharedValue(0);
  useEffect(() => {
    if (capturing)
      blink.set(withSequence(withTiming(0.7, { duration: 40 }), withTiming(0, { duration: 160 })));
  }, [blink, capturing]);
  const blinking = useAnimatedStyle(() => ({ opacity: blink.get() }));

  const { x: left, y: top, width, height } = picture;
  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.window]}>
        <CameraView
          {...view}
          flash={flash}
          zoom={zoom}
          style={{ position: 'absolute', left, top, width, height }}
        />
        <Animated.View style={[StyleSheet.absoluteFill, styles.blink, blinking]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  blink: { backgroundColor: overlayColors.page, pointerEvents: 'none' },
});
