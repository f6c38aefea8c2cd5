import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import useColors from '../hooks/useColors';
import { size, space } from '../theme';

const BELOW_HEADER = ['left', 'right', 'bottom'];

/** A scrolling column that stays clear of the keyboard, with the screen's actions below it. */
export default function Page({ children, actions, centered, headerless }) {
  const colors = useColors();
  return (
    <SafeAreaView
      edges={headerless ? undefined : BELOW_HEADER}
      style={[styles.page, { backgroundColor: colors.page }]}
    >
      <KeyboardAwareScrollView
        bottomOffset={size.row + space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={centered && styles.centered}
      >
        <View style={[styles.column, styles.content]}>{children}</View>
      </KeyboardAwareScrollView>
      {actions && <View style={[styles.column, styles.actions]}>{actions}</View>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: size.form, alignSelf: 'center', padding: space.l },
  content: { gap: space.l },
  actions: { gap: space.s, paddingTop: space.s },
});
