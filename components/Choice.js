import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import AppText from './AppText';
import Chip from './Chip';

/** A labelled set of radios. `options` is a list of `{ value, label }`. */
export default function Choice({ label, hideLabel, options, value, onChange }) {
  return (
    <View style={styles.choice}>
      {!hideLabel && <AppText variant="strong">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  option: { flexGrow: 1, paddingHorizontal: space.xs },
});
