import { StyleSheet, View } from 'react-native';
import { stampColors } from '../../theme';
import StampText from './StampText';

/** A project's board: the photo's number, then a ruled row for each label and value. */
export default function BoardTable({ board, metrics }) {
  const { paddingX, cellPaddingY, rule, labelWidth, valueWidth } = metrics;
  const ruled = { borderBottomWidth: rule };
  const cell = { paddingHorizontal: paddingX, paddingVertical: cellPaddingY };

  return (
    <View style={styles.table}>
      <View style={[styles.row, styles.heading, ruled, cell, { gap: 2 * paddingX }]}>
        <StampText metrics={metrics} bold>
          {board.number}
        </StampText>
        {board.phase && (
          <StampText metrics={metrics} typed bold>
            {board.phase}
          </StampText>
        )}
      </View>
      {board.rows.map(({ label, value }, index) => (
        <View key={index} style={[styles.row, ruled]}>
          <View style={[styles.label, cell, { borderRightWidth: rule }]}>
            <StampText metrics={metrics} typed style={{ width: labelWidth }}>
              {label}
            </StampText>
          </View>
          <View style={cell}>
            <StampText metrics={metrics} typed style={{ maxWidth: valueWidth }}>
              {value}
            </StampText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { backgroundColor: stampColors.typedBacking },
  row: { flexDirection: 'row', borderColor: stampColors.rule },
  heading: { justifyContent: 'space-between' },
  label: { borderColor: stampColors.rule },
});
