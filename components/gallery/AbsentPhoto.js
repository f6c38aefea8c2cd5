import { StyleSheet, View } from 'react-native';
import useColors from '../../hooks/useColors';
import useT from '../../hooks/useT';
import AppText from '../AppText';
import Icon from '../Icon';

/** Stands where a photo would be. `presence` is "missing" or "hidden". */
export default function AbsentPhoto({ presence, style }) {
  const t = useT();
  const colors = useColors();
  return (
    <View style={[styles.box, { backgroundColor: colors.card }, style]}>
      <Icon
        name={presence === 'missing' ? 'alert-circle-outline' : 'eye-off-outline'}
        tone="secondary"
      />
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.5} style={styles.text}>
        {t(`gallery.${presence}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
});
