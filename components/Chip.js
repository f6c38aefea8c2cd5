import { StyleSheet } from 'react-native';
import useColors from '../hooks/useColors';
import { radius, space } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function Chip({ label, selected, style, ...props }) {
  const colors = useColors();
  const look = selected
    ? { borderColor: colors.accent, backgroundColor: colors.selected }
    : { borderColor: colors.outline };
  return (
    <Touchable style={[styles.chip, look, style]} {...props}>
      <AppText
        variant="caption"
        tone={selected ? 'accent' : 'text'}
        style={selected && styles.selected}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: space.m, borderWidth: 1, borderRadius: radius.card },
  selected: { fontWeight: '700' },
});
