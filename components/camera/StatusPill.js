import { shallowEqual, useSelector } from 'react-redux';
import useLiveReadings from '../../hooks/useLiveReadings';
import useT from '../../hooks/useT';
import { selectStatus } from '../../store/readings';
import { overlayColors } from '../../theme';
import { formatLength } from '../../utils/units';
import Touchable from '../Touchable';
import Pill from './Pill';

const ICONS = {
  noLocation: 'close-circle',
  locating: 'locate',
  noWeather: 'cloud-offline',
  coarse: 'location-outline',
  accuracy: 'location',
};

function colorOf({ key, good }) {
  if (key === 'noLocation') return overlayColors.bad;
  return good ? overlayColors.good : overlayColors.accent;
}

/** The status line. While location is off, it is the way to switch it on. */
export default function StatusPill({ turn, onFixLocation }) {
  const t = useT();
  const readings = useLiveReadings();
  const status = useSelector((state) => selectStatus(state, readings), shallowEqual);
  const units = useSelector((state) => state.settings.units);

  const text = t(`status.${status.key}`, { length: formatLength(status.accuracyM, units) });
  const pill = <Pill icon={ICONS[status.key]} color={colorOf(status)} text={text} turn={turn} />;
  return readings.locationOff ? <Touchable onPress={onFixLocation}>{pill}</Touchable> : pill;
}
