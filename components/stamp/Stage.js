import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { TELLTALE_COLOR, shortSideOf } from '../../models/picture';
import { overlayColors } from '../../theme';
import PlacedStamp from './PlacedStamp';

/** A photo and its stamp at full size, far off screen. Calls `onReady(view)` once both are drawn. */
export default function Stage({ image, width, height, stamp, posX, posY, onReady, onError }) {
  const view = useRef(null);
  const [laidOut, setLaidOut] = useState(false);
  const [displayed, setDisplayed] = useState(false);
  const size = { width: width / PixelRatio.get(), height: height / PixelRatio.get() };

  useEffect(() => {
    if (!laidOut || !displayed) return undefined;
    // Two frames, so that the native views have caught up.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => onReady(view.current));
    });
    return () => cancelAnimationFrame(frame);
  }, [laidOut, displayed, onReady]);

  return (
    <View aria-hidden style={[styles.offScreen, size]}>
      <View
        ref={view}
        testID="stage"
        collapsable={false}
        onLayout={() => setLaidOut(true)}
        style={[styles.stage, size]}
      >
        <View style={styles.telltale} />
        <Image
          source={image}
          contentFit="fill"
          allowDownscaling={false}
          transition={0}
          cachePolicy="none"
          loading="eager"
          onDisplay={() => setDisplayed(true)}
          onError={({ error }) => onError(new Error(error))}
          style={StyleSheet.absoluteFill}
        />
        <PlacedStamp stamp={stamp} shortSide={shortSideOf(size)} posX={posX} posY={posY} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -20000, pointerEvents: 'none' },
  stage: { backgroundColor: overlayColors.page },
  // Inset, so that no rounding at the photo's edge can let it show.
  telltale: {
    position: 'absolute',
    top: 4,
    right: 4,
    bottom: 4,
    left: 4,
    backgroundColor: TELLTALE_COLOR,
  },
});
