import { StyleSheet, Text, View } from 'react-native';
import { stampColors } from '../../theme';

/**
 * The stamp itself: the live overlay, the saved photo and the samples all draw this. Measured
 * values are white. Whatever the user typed is amber and ruled off, so it can't pass for one.
 */
export default function StampBlock({ stamp, metrics }) {
  const { fontSize, lineHeight, paddingX, paddingY, rule, maxWidth } = metrics;
  const measured = stamp.rows.filter(({ key }) => key !== 'customText');
  const typed = stamp.rows.find(({ key }) => key === 'customText');
  const font = { fontSize, lineHeight };
  const padding = { paddingHorizontal: paddingX, paddingVertical: paddingY };

  return (
    <View style={[styles.block, { maxWidth }]}>
      {measured.length > 0 && (
        <View style={padding}>
          {measured.map(({ key, text }, index) => (
            <Text
              key={key}
              {...STAMP_TEXT}
              style={[styles.measured, font, index === 0 && styles.first]}
            >
              {text}
            </Text>
          ))}
        </View>
      )}
      {typed && (
        <View style={[styles.typedRow, padding, { borderTopWidth: rule }]}>
          <Text {...STAMP_TEXT} style={[styles.typed, font]}>
            {typed.text}
          </Text>
        </View>
      )}
    </View>
  );
}

// The photo must not depend on the system's text size, and lines must break as the layout expects.
const STAMP_TEXT = { allowFontScaling: false, textBreakStrategy: 'simple' };

const styles = StyleSheet.create({
  block: { backgroundColor: stampColors.backing },
  measured: { color: stampColors.measured, fontVariant: ['tabular-nums'] },
  first: { fontWeight: '700' },
  typedRow: { borderColor: stampColors.rule, backgroundColor: stampColors.typedBacking },
  typed: { color: stampColors.typed },
});
