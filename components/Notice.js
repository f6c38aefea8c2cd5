import { StyleSheet, View } from 'react-native';
import useColors from '../hooks/useColors';
import { radius } from '../theme';
import Row from './Row';

/** A tinted row for something that the user should know now. */
export default function Notice({ icon = 'alert-circle-outline', ...row }) {
  const colors = useColors();
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors.selected }]}>
      <Row icon={icon} {...row} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, overflow: 'hidden' },
});
