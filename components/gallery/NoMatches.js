import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import useT from '../../hooks/useT';
import { filterCleared } from '../../store/filter';
import { space } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import TextButton from '../TextButton';

export default function NoMatches() {
  const t = useT();
  const dispatch = useDispatch();
  return (
    <View style={styles.box}>
      <Icon name="search" size={40} tone="secondary" />
      <AppText role="heading" variant="heading" style={styles.text}>
        {t('search.noMatches')}
      </AppText>
      <AppText tone="secondary" style={styles.text}>
        {t('search.noMatchesHint')}
      </AppText>
      <TextButton label={t('search.showAll')} onPress={() => dispatch(filterCleared())} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.s, marginTop: space.xl, padding: space.xl },
  text: { textAlign: 'center' },
});
