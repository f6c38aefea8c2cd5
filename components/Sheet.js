import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import useColors from '../hooks/useColors';
import useT from '../hooks/useT';
import { radius, space } from '../theme';
import AppText from './AppText';
import Notice from './Notice';
import TextButton from './TextButton';

/** The panel of a SheetLayout. Put a text field last: the keyboard scrolls the sheet to its end. */
export default function Sheet({ title, warning, side, onClose, children }) {
  const t = useT();
  const colors = useColors();
  const scroll = useRef(null);
  const keyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);

  const slide = useSharedValue(side ? 0 : 60);
  useEffect(() => {
    slide.set(withTiming(0, { duration: 160 }));
  }, [slide]);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: slide.get() }] }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[side ? styles.side : styles.bottom, { backgroundColor: colors.page }, sliding]}
    >
      <SafeAreaView edges={side ? ['top', 'right', 'bottom'] : ['bottom']} style={styles.body}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <TextButton label={t('common.done')} onPress={onClose} />
        </View>
        {warning && (
          <View style={styles.content}>
            <Notice title={warning} />
          </View>
        )}
        <ScrollView
          ref={scroll}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onLayout={() => keyboardOpen && scroll.current.scrollToEnd({ animated: false })}
        >
          {children}
        </ScrollView>
      </SafeAreaView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bottom: {
    maxHeight: '58%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  side: { width: 380, maxWidth: '55%' },
  body: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s },
  title: { flex: 1, paddingLeft: space.m },
  content: { gap: space.l, padding: space.l, paddingTop: 0 },
});
