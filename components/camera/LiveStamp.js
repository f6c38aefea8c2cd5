import { useNavigation } from '@react-navigation/native';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import composeStamp from '../../fields/composeStamp';
import useLiveReadings from '../../hooks/useLiveReadings';
import useStampDrag from '../../hooks/useStampDrag';
import useT from '../../hooks/useT';
import { filingUnder } from '../../models/project';
import { fitStamp, largestShortSide, stampMetrics } from '../../models/stampLayout';
import { selectActiveProject } from '../../store/projects';
import { selectStampSettings, settingsChanged } from '../../store/settings';
import { overlayColors } from '../../theme';
import { uprightSize } from '../../utils/turn';
import StampBlock from '../stamp/StampBlock';

const CORNERS = {
  topLeft: { posX: 0, posY: 0 },
  topRight: { posX: 1, posY: 0 },
  bottomLeft: { posX: 0, posY: 1 },
  bottomRight: { posX: 1, posY: 1 },
};

/** Android rounds a font up to whole pixels, which would wrap the preview sooner than the photo. */
function wholePixelMetrics(fit, shortSide) {
  const pixels = fit.fontSize * shortSide * PixelRatio.get();
  return stampMetrics(fit, pixels < 1 ? 0 : (shortSide * Math.floor(pixels)) / pixels);
}

function spoken({ board, rows }) {
  const boardRows = board?.rows.map(({ label, value }) => `${label} ${value}`) ?? [];
  return [board?.number, board?.phase, ...boardRows, ...rows.map(({ text }) => text)]
    .filter(Boolean)
    .join('; ');
}

/** The stamp over the preview, upright however the phone is turned, and kept inside `area`. */
export default function LiveStamp({ area, pictureShortSide, turn, camera }) {
  const t = useT();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const settings = useSelector(selectStampSettings);
  const project = useSelector(selectActiveProject);
  const filing = project && filingUnder(project);
  const stamp = composeStamp({ readings: useLiveReadings(camera), settings, filing });

  const frame = uprightSize(area, turn);
  const fit = fitStamp(stamp);
  const metrics = wholePixelMetrics(fit, Math.min(pictureShortSide, largestShortSide(fit, frame)));
  const moveTo = (position) => dispatch(settingsChanged(position));
  const { posX, posY } = settings;
  const drag = useStampDrag({ frame, margin: metrics.margin, turn, posX, posY, onRelease: moveTo });

  // A keyboard can leave no room at all.
  if ((stamp.rows.length === 0 && !stamp.board) || metrics.fontSize < 1) return null;

  const editBoard = Gesture.Tap()
    .enabled(stamp.board !== null)
    .runOnJS(true)
    .onStart(() => navigation.navigate('Board'));

  const turnedFrame = {
    ...frame,
    left: area.x + (area.width - frame.width) / 2,
    top: area.y + (area.height - frame.height) / 2,
    transform: [{ rotate: `${-turn}deg` }],
  };

  return (
    <View style={[styles.frame, turnedFrame]}>
      <GestureDetector gesture={Gesture.Race(drag.gesture, editBoard)}>
        <Animated.View
          accessible
          role="img"
          aria-label={t('camera.stamp', { text: spoken(stamp) })}
          accessibilityActions={Object.keys(CORNERS).map((name) => ({
            name,
            label: t(`camera.corners.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) => moveTo(CORNERS[nativeEvent.actionName])}
          onLayout={drag.onLayout}
          style={[styles.block, drag.blockStyle]}
        >
          <StampBlock stamp={stamp} metrics={metrics} />
          <Animated.View style={[StyleSheet.absoluteFill, styles.outline, drag.outlineStyle]} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  block: { alignSelf: 'flex-start' },
  outline: { borderWidth: 2, borderColor: overlayColors.accent, pointerEvents: 'none' },
});
