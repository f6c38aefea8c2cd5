import { CameraView as ExpoCameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { turnFromAcceleration } from '../utils/turn';
import { watchAcceleration } from './motion';

const IOS_TURNS = { portrait: 0, landscapeRight: 90, portraitUpsideDown: 180, landscapeLeft: 270 };
// A ceiling of about 16 MP. Without it Android takes the sensor's largest size.
const ANDROID_PICTURE_SIZE = '4672x3504';

// Android multiplies the zoom by the largest ratio and ignores results under 1, so the start of
// the range does nothing there.
const ANDROID_DEAD_ZOOM = 0.1;

function nativeZoom(zoom) {
  if (Platform.OS === 'ios' || zoom === 0) return zoom;
  return ANDROID_DEAD_ZOOM + zoom * (1 - ANDROID_DEAD_ZOOM);
}

/**
 * The live camera. `ref.capture()` resolves to a JPEG in the cache, and `onTurn` reports the turn
 * that the capture would have. iOS calls `onReady` once a mount, so mount anew to change `camera`.
 */
export default function CameraView({
  ref,
  camera,
  flash,
  torch,
  zoom,
  style,
  onReady,
  onError,
  onTurn,
}) {
  const view = useRef(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const options = { quality: 1, skipProcessing: true, exif: false };
      const picture = await view.current.takePictureAsync(options);
      // iOS resolves without a uri when it could not write the file.
      if (!picture?.uri) throw new Error('The camera returned no file');
      return picture.uri;
    },
  }));

  useEffect(() => {
    // A new camera view counts as upright until the phone is lifted from lying flat.
    onTurn(0);
    if (Platform.OS === 'ios') return undefined;
    return watchAcceleration((acceleration) => {
      const turn = turnFromAcceleration(acceleration);
      if (turn !== null) onTurn(turn);
    });
  }, [onTurn]);

  return (
    <ExpoCameraView
      ref={view}
      style={style}
      facing={camera === 'front' ? 'front' : 'back'}
      flash={flash}
      enableTorch={torch}
      zoom={nativeZoom(zoom)}
      mirror={false}
      animateShutter={false}
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={({ orientation }) => onTurn(IOS_TURNS[orientation] ?? 0)}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
