import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useT from '../../hooks/useT';
import { overlayColors, size, space } from '../../theme';
import ActionBar from '../ActionBar';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** What lies over the photo: Back, the date and the place in the list above, the actions below. */
export default function ViewerBars({ title, subtitle, caption, actions, busy, onBack }) {
  const t = useT();
  return (
    <>
      <SafeAreaView edges={['top', 'left', 'right']} style={[styles.bar, styles.top]}>
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          color={overlayColors.text}
          onPress={onBack}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="strong" color={overlayColors.text}>
            {title}
          </AppText>
          <AppText variant="caption" color={overlayColors.text}>
            {subtitle}
          </AppText>
        </View>
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={[styles.bar, styles.bottom]}>
        {Boolean(caption) && (
          <AppText color={overlayColors.text} numberOfLines={3} style={styles.caption}>
            {caption}
          </AppText>
        )}
        <ActionBar actions={actions} color={overlayColors.text} disabled={busy} />
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: space.xs,
    backgroundColor: overlayColors.backing,
  },
  top: { top: 0, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, alignItems: 'center', marginRight: size.touch },
  bottom: { bottom: 0 },
  caption: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    paddingHorizontal: space.m,
    marginVertical: space.s,
  },
});
