import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { formatDay } from '../../locales';
import { selectAllLoaded } from '../../store/photos';
import { selectLanguage } from '../../store/settings';
import { size, space } from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

export default function DayHeading({ day, photos, selection }) {
  const t = useT();
  const title = formatDay(day, useSelector(selectLanguage));
  // Until then, some of the day may be on a page that has not been read.
  const allLoaded = useSelector(selectAllLoaded);
  const selected = selection.hasAll(photos);

  return (
    <View style={[styles.heading, !selection.active && styles.inset]}>
      <AppText role="heading" variant="strong" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {t('common.photoCount', { count: photos.length })}
      </AppText>
      {selection.active && (
        <IconButton
          icon={selected ? 'checkmark-circle' : 'ellipse-outline'}
          label={t(selected ? 'selection.deselectDay' : 'selection.selectDay', { day: title })}
          disabled={!allLoaded}
          onPress={() => selection.toggle(photos)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
  },
  inset: { paddingRight: space.m },
  title: { flex: 1 },
});
