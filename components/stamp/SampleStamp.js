import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import composeStamp from '../../fields/composeStamp';
import useLayout from '../../hooks/useLayout';
import useLiveReadings from '../../hooks/useLiveReadings';
import useT from '../../hooks/useT';
import { fitStamp, largestShortSide } from '../../models/stampLayout';
import { selectStampSettings } from '../../store/settings';
import { radius } from '../../theme';
import Card from '../Card';
import PlacedStamp from './PlacedStamp';

const SEOUL_CITY_HALL = { lat: 37.5665, lng: 126.978, accuracyM: 8, altitudeM: 38 };

/** The user's stamp with the real time and an example place, over a drawn landscape. */
export default function SampleStamp() {
  const t = useT();
  const settings = useSelector(selectStampSettings);
  const { at, utcOffsetMin } = useLiveReadings();
  const [frame, onLayout] = useLayout();

  const readings = {
    at,
    utcOffsetMin,
    fix: SEOUL_CITY_HALL,
    address: { text: t('sample.address') },
    headingDeg: 92,
    weather: { code: '3', tempC: 3 },
  };
  const stamp = composeStamp({ readings, settings });

  return (
    <Card title={t('sample.label')}>
      <View style={styles.sky} onLayout={onLayout}>
        <View style={styles.sun} />
        <View style={[styles.hill, styles.farHill]} />
        <View style={[styles.hill, styles.nearHill]} />
        {frame && (
          <PlacedStamp
            stamp={stamp}
            shortSide={largestShortSide(fitStamp(stamp), frame)}
            posX={settings.posX}
            posY={settings.posY}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sky: { height: 150, overflow: 'hidden', backgroundColor: '#A9C7DC' },
  sun: {
    position: 'absolute',
    top: 20,
    right: 40,
    width: 36,
    height: 36,
    borderRadius: radius.round,
    backgroundColor: '#FFF1DB',
  },
  hill: { position: 'absolute', bottom: 0, width: '75%' },
  farHill: { top: 70, right: 0, borderTopLeftRadius: '100%', backgroundColor: '#7F9C86' },
  nearHill: { top: 88, left: 0, borderTopRightRadius: '100%', backgroundColor: '#5C7A62' },
});
