import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import CameraOverlay from '../components/camera/CameraOverlay';
import LiveStamp from '../components/camera/LiveStamp';
import Viewfinder from '../components/camera/Viewfinder';
import Message from '../components/Message';
import PermissionButtons from '../components/PermissionButtons';
import useCamera from '../hooks/useCamera';
import useCameraDisplay from '../hooks/useCameraDisplay';
import useLayout from '../hooks/useLayout';
import useSensors from '../hooks/useSensors';
import useT from '../hooks/useT';
import { shortSideOf } from '../models/picture';
import { overlap, pictureRect } from '../models/viewfinder';
import { selectAllowed } from '../store/device';
import { selectCapturing } from '../store/shots';
import { overlayColors } from '../theme';

function LiveCamera() {
  const focused = useIsFocused();
  const wholeFrame = useSelector((state) => state.settings.wholeFrame);
  // Unmounting the camera would cancel a capture, so it outstays the screen until that is in.
  const live = useSelector((state) => focused || selectCapturing(state));

  const camera = useCamera(live);
  const { portrait, overlayTurns } = useCameraDisplay(live);
  const turn = overlayTurns ? camera.turn : 0;
  useSensors(live);

  const [screen, onScreenLayout] = useLayout();
  const [freeArea, onFreeAreaLayout] = useLayout();
  const picture = screen && freeArea && pictureRect({ screen, freeArea, portrait, wholeFrame });

  return (
    <View testID="camera-screen" style={styles.screen} onLayout={onScreenLayout}>
      {focused && <StatusBar style="light" />}
      {live && picture && (
        <>
          {camera.status !== 'closed' && (
            <Viewfinder picture={picture} view={camera.view} onClose={camera.restart} />
          )}
          <LiveStamp
            area={overlap(picture, freeArea)}
            pictureShortSide={shortSideOf(overlap(picture, screen))}
            turn={turn}
            camera={camera.lens}
          />
        </>
      )}
      <CameraOverlay
        camera={camera}
        turn={turn}
        wide={screen?.width > screen?.height}
        onFreeAreaLayout={onFreeAreaLayout}
      />
    </View>
  );
}

export default function CameraScreen() {
  const t = useT();
  const allowed = useSelector((state) => selectAllowed(state, 'camera'));
  if (allowed) return <LiveCamera />;
  return (
    <Message
      headerless
      icon="camera"
      title={t('camera.blockedTitle')}
      reason={t('camera.blockedReason')}
      actions={<PermissionButtons name="camera" />}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: overlayColors.page },
});
