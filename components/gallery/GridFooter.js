import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useColors from '../../hooks/useColors';
import useT from '../../hooks/useT';
import { selectShownDays } from '../../store/filter';
import { selectAllLoaded, selectDays } from '../../store/photos';
import { space } from '../../theme';
import NoMatches from './NoMatches';

/** A search can say that nothing matches only once every page has been read. */
export default function GridFooter() {
  const t = useT();
  const colors = useColors();
  const allLoaded = useSelector(selectAllLoaded);
  const allHidden = useSelector(
    (state) => selectDays(state).length > 0 && selectShownDays(state).length === 0,
  );

  if (!allLoaded)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.loading}
      />
    );
  return allHidden ? <NoMatches /> : null;
}

const styles = StyleSheet.create({
  loading: { margin: space.l },
});
