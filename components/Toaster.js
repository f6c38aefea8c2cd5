import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useSelector, useStore } from 'react-redux';
import { translatorFor } from '../locales';
import { selectNotice } from '../store/notices';
import { selectLanguage } from '../store/settings';
import { darkColors, overlayColors, radius, size, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

function ToastBody({ text1, text2, icon, color }) {
  return (
    <View style={styles.toast}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="strong" color={darkColors.text}>
          {text1}
        </AppText>
        {text2 && (
          <AppText variant="caption" color={darkColors.secondary}>
            {text2}
          </AppText>
        )}
      </View>
    </View>
  );
}

const LOOKS = {
  success: (toast) => <ToastBody {...toast} icon="checkmark-circle" color={overlayColors.good} />,
  error: (toast) => <ToastBody {...toast} icon="alert-circle" color={overlayColors.bad} />,
};

/** Shows the store's notices at the top of the screen, clear of the shutter. */
export default function Toaster() {
  const store = useStore();
  const notice = useSelector(selectNotice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    // Read here, so that a change of language does not show the last notice again.
    const t = translatorFor(selectLanguage(store.getState()));
    const { tone, title, hint, values } = notice;
    const [text1, text2] = [title, hint].filter(Boolean).map((key) => t(key, values));
    Toast.show({ type: tone, text1, text2, visibilityTime: tone === 'error' ? 5000 : 2000 });
    AccessibilityInfo.announceForAccessibility([text1, text2].filter(Boolean).join('. '));
  }, [store, notice]);

  return <Toast config={LOOKS} topOffset={insets.top + size.row + space.l} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: size.form,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: darkColors.divider,
    backgroundColor: darkColors.card,
    // It slides in across the header, and must not take a tap meant for Back.
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
});
