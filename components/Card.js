import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import useColors from '../hooks/useColors';
import { radius, space } from '../theme';
import AppText from './AppText';

/** A group of rows with lines between them, under an optional title. */
export default function Card({ title, children, ...props }) {
  const colors = useColors();
  const divider = { borderTopWidth: 1, borderTopColor: colors.divider };
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="caption" tone="secondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: colors.card }]} {...props}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && divider}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  title: { fontWeight: '700', paddingHorizontal: space.xs },
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
