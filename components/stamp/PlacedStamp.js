import { StyleSheet, View } from 'react-native';
import { fitStamp, stampMetrics } from '../../models/stampLayout';
import StampBlock from './StampBlock';

/** A stamp at its position in the parent view. Spacers share the free room, so nothing is measured. */
export default function PlacedStamp({ stamp, shortSide, posX, posY }) {
  const metrics = stampMetrics(fitStamp(stamp), shortSide);
  return (
    <View style={[StyleSheet.absoluteFill, { padding: metrics.margin }]}>
      <View style={{ flexGrow: posY }} />
      <View style={styles.line}>
        <View style={{ flexGrow: posX }} />
        <StampBlock stamp={stamp} metrics={metrics} />
        <View style={{ flexGrow: 1 - posX }} />
      </View>
      <View style={{ flexGrow: 1 - posY }} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
});
