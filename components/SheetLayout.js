import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import useBackButton from '../hooks/useBackButton';
import useLayout from '../hooks/useLayout';
import useT from '../hooks/useT';
import Sheet from './Sheet';

const SIDE_PANEL_FROM = 700;

/**
 * Makes room for a sheet, `{ title, warning, content }` or null, below its children or beside them
 * when wide. It is no native modal, so the screen stays in view and toasts stay on top.
 */
export default function SheetLayout({ sheet, onClose, dimmed, children }) {
  const t = useT();
  const [rect, onLayout] = useLayout();
  const side = rect != null && (rect.width >= SIDE_PANEL_FROM || rect.width > rect.height);
  useBackButton(sheet ? onClose : null);

  return (
    <View style={styles.fill} onLayout={onLayout}>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        pointerEvents="box-none"
        style={styles.fill}
      >
        <View style={[styles.fill, side && styles.beside]}>
          <View style={styles.fill}>
            {children}
            {sheet && (
              <Pressable
                role="button"
                aria-label={t('common.close')}
                onPress={onClose}
                style={[StyleSheet.absoluteFill, dimmed && styles.dimmed]}
              />
            )}
          </View>
          {sheet && (
            <Sheet
              key={sheet.title}
              title={sheet.title}
              warning={sheet.warning}
              side={side}
              onClose={onClose}
            >
              {sheet.content}
            </Sheet>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  beside: { flexDirection: 'row' },
  // It reaches behind the sheet's round corners.
  dimmed: { bottom: -20, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
});
