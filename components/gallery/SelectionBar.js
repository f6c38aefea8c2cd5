import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import useColors from '../../hooks/useColors';
import useT from '../../hooks/useT';
import { selectShownPhotos } from '../../store/filter';
import { selectAllLoaded } from '../../store/photos';
import { size, space } from '../../theme';
import ActionBar from '../ActionBar';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';
import TextButton from '../TextButton';

export default function SelectionBar({ selection, actions, progress }) {
  const t = useT();
  const colors = useColors();
  const photos = useSelector(selectShownPhotos);
  const allLoaded = useSelector(selectAllLoaded);
  const count = selection.chosen.length;

  return (
    <SafeAreaView
      edges={['bottom']}
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      {progress === null ? (
        <View style={styles.summary}>
          <AppText variant="strong" aria-live="polite">
            {t('selection.count', { number: count })}
          </AppText>
          <TextButton
            label={t(count > 0 && count === photos.length ? 'selection.none' : 'selection.all')}
            disabled={!allLoaded}
            onPress={() => selection.toggle(photos)}
          />
        </View>
      ) : (
        <View style={[styles.summary, styles.working]}>
          <ProgressBar label={t('selection.working')} fraction={progress} />
        </View>
      )}
      <ActionBar
        actions={actions}
        color={colors.accent}
        disabled={count === 0 || progress !== null}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  summary: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  working: { paddingRight: space.l },
});
