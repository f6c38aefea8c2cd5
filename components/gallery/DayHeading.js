import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { formatDay } from '../../locales';
import { selectLanguage } from '../../store/settings';
import { size, space } from '../../theme';
import AppText from '../AppText';

export default function DayHeading({ day, photos }) {
  const t = useT();
  const title = formatDay(day, useSelector(selectLanguage));
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="strong" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {t('common.photoCount', { count: photos.length })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
  },
  title: { flex: 1 },
});
