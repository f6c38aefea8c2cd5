import { Pressable, StyleSheet, View } from 'react-native';
import useColors from '../hooks/useColors';
import { size, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/**
 * An icon, a bold title and a subtitle. `mark` is an icon at the end, and `control` is something
 * beside the row that is pressed on its own.
 */
export default function Row({
  icon,
  title,
  subtitle,
  note,
  mark,
  control,
  selected,
  onPress,
  ...props
}) {
  const colors = useColors();
  const tint = { backgroundColor: colors.selected };
  const content = (
    <>
      {icon && <Icon name={icon} tone="secondary" />}
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
        {Boolean(note) && (
          <AppText variant="caption" tone="secondary" style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
      {mark && <Icon name={mark} tone={selected ? 'accent' : 'outline'} />}
    </>
  );

  return (
    <View style={[styles.row, selected && tint]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.main, pressed && tint]}
          {...props}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.row,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  texts: { flex: 1 },
  note: { fontSize: 12, lineHeight: 18 },
  control: { flexDirection: 'row', paddingRight: space.m },
});
