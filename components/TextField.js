import { StyleSheet, TextInput, View } from 'react-native';
import useColors from '../hooks/useColors';
import { radius, size, space, typography } from '../theme';
import { countCharacters, limitEdit } from '../utils/text';
import AppText from './AppText';

/**
 * A labelled input with a counter. It keeps its own limit, since `maxLength` counts UTF-16 units
 * and would cut an emoji in half or refuse pasted Hangul that fits.
 */
export default function TextField({
  label,
  value,
  limit,
  onChange,
  hint,
  error,
  multiline,
  ...props
}) {
  const colors = useColors();
  const look = {
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: error ? colors.destructive : colors.outline,
  };

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="caption" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" tone="secondary">{`${countCharacters(value)}/${limit}`}</AppText>
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(limitEdit(value, text, limit, { multiline }))}
        multiline={multiline}
        enterKeyHint={multiline ? 'enter' : 'done'}
        placeholderTextColor={colors.secondary}
        style={[styles.input, multiline && styles.multiline, look]}
        {...props}
      />
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'destructive' : 'secondary'}
          style={styles.hint}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  labels: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.xs },
  label: { flex: 1, fontWeight: '700' },
  input: {
    minHeight: size.touch,
    padding: space.m,
    borderWidth: 1,
    borderRadius: radius.card,
    fontSize: typography.body.fontSize,
  },
  multiline: { height: 112, textAlignVertical: 'top' },
  hint: { paddingHorizontal: space.xs },
});
