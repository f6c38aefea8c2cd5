import { Pressable, StyleSheet } from 'react-native';
import useColors from '../hooks/useColors';
import { radius, space } from '../theme';
import AppText from './AppText';

/** The one amber action of a screen. */
export default function Button({ label, onPress, disabled }) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.actionPressed : colors.action },
        disabled && styles.disabled,
      ]}
    >
      <AppText variant="strong" tone="onAction" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52, justifyContent: 'center', padding: space.m, borderRadius: radius.card },
  label: { textAlign: 'center' },
  disabled: { opacity: 0.4 },
});
