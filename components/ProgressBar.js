import { StyleSheet, View } from 'react-native';
import useColors from '../hooks/useColors';
import { radius, space } from '../theme';
import AppText from './AppText';

export default function ProgressBar({ label, fraction }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, gap: space.xs },
  track: { height: space.s, borderRadius: radius.round },
});
