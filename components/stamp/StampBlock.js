import { StyleSheet, View } from 'react-native';
import { stampColors } from '../../theme';
import BoardTable from './BoardTable';
import StampText from './StampText';

/** The stamp itself: the live overlay, the saved photo and the samples all draw this. */
export default function StampBlock({ stamp, metrics }) {
  const { paddingX, paddingY, rule, maxWidth } = metrics;
  const measured = stamp.rows.filter(({ key }) => key !== 'customText');
  const typed = stamp.rows.find(({ key }) => key === 'customText');
  const padding = { paddingHorizontal: paddingX, paddingVertical: paddingY };

  return (
    <View style={[styles.block, { maxWidth }]}>
      {stamp.board && <BoardTable board={stamp.board} metrics={metrics} />}
      {measured.length > 0 && (
        <View style={padding}>
          {measured.map(({ key, text }, index) => (
            <StampText key={key} metrics={metrics} bold={index === 0}>
              {text}
            </StampText>
          ))}
        </View>
      )}
      {typed && (
        <View style={[styles.typed, padding, { borderTopWidth: rule }]}>
          <StampText metrics={metrics} typed>
            {typed.text}
          </StampText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: stampColors.backing },
  typed: { borderColor: stampColors.rule, backgroundColor: stampColors.typedBacking },
});
