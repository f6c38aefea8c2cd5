import { useSelector } from 'react-redux';
import { selectForeground } from '../store/device';
import { selectLocationOff, selectNeedsFix } from '../store/readings';
import { watchCompass, watchLocation, watchLocationSwitch } from '../store/sensors';
import useWatch from './useWatch';

/** Runs GPS and the compass only while the app is in front and a stamp can use them. */
export default function useSensors(cameraLive) {
  const foreground = useSelector(selectForeground);
  const needsFix = useSelector(selectNeedsFix);
  const locationOff = useSelector(selectLocationOff);
  const awaitingFix = useSelector((state) => state.shots.awaitingFix.length > 0);
  const needsCompass = useSelector((state) => state.settings.fields.compass);

  const wantsFix = foreground && ((cameraLive && needsFix) || awaitingFix);
  useWatch(watchLocationSwitch, wantsFix);
  useWatch(watchLocation, wantsFix && !locationOff);
  useWatch(watchCompass, foreground && cameraLive && needsCompass);
}
