import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import useBackButton from '../../hooks/useBackButton';
import usePhotoActions from '../../hooks/usePhotoActions';
import useSelection from '../../hooks/useSelection';
import useT from '../../hooks/useT';
import { selectShownPhotos } from '../../store/filter';
import AppText from '../AppText';
import ProjectChoices, { noProjectChoice } from '../ProjectChoices';
import SheetLayout from '../SheetLayout';
import TextButton from '../TextButton';
import AdSlot from './AdSlot';
import FilterEditor from './FilterEditor';
import PhotoGrid from './PhotoGrid';
import PhotoList from './PhotoList';
import SearchBar from './SearchBar';
import SelectionBar from './SelectionBar';

/** The gallery once it has photos: search, the grid, and what can be done to a selection. */
export default function PhotoBrowser() {
  const t = useT();
  const navigation = useNavigation();
  const selection = useSelection(useSelector(selectShownPhotos));
  const { active, chosen, select, end } = selection;
  const { progress, share, remove, move } = usePhotoActions();
  const [sheet, setSheet] = useState(null);
  useBackButton(active && !sheet ? end : null);

  useLayoutEffect(() => {
    const label = t(active ? 'common.cancel' : 'selection.select');
    navigation.setOptions({
      headerRight: () => <TextButton label={label} onPress={() => (active ? end() : select([]))} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, t, active, select, end]);

  /** Photos that an action left out are named, and stay selected for another try. */
  function finish(left, reason) {
    if (!left) return;
    // A share sheet does not say whether anything was sent, so that selection is kept.
    if (left.length === 0 && reason !== 'notShared') end();
    if (left.length === 0 || left.length === chosen.length) return;
    select(left);
    const content = (
      <>
        <AppText tone="secondary">{t('selection.leftHint')}</AppText>
        <PhotoList photos={left} />
      </>
    );
    setSheet({ title: t(`selection.${reason}`, { number: left.length }), content });
  }

  async function moveTo(projectId) {
    setSheet(null);
    finish(await move(chosen, projectId), 'notMoved');
  }

  const moveSheet = {
    title: t('selection.moveTitle'),
    content: <ProjectChoices leading={[noProjectChoice(t)]} onChange={moveTo} />,
  };
  const actions = [
    {
      icon: 'share-outline',
      label: t('viewer.share'),
      onPress: async () => finish(await share(chosen), 'notShared'),
    },
    {
      icon: 'document-text-outline',
      label: t('exports.title'),
      onPress: () => navigation.navigate('Export', { photoIds: chosen.map(({ id }) => id) }),
    },
    { icon: 'folder-outline', label: t('selection.move'), onPress: () => setSheet(moveSheet) },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      onPress: async () => finish(await remove(chosen), 'notDeleted'),
    },
  ];

  return (
    <SheetLayout dimmed sheet={sheet} onClose={() => setSheet(null)}>
      <SafeAreaView
        edges={active || sheet ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={styles.screen}
      >
        <SearchBar
          onOpenFilters={() => setSheet({ title: t('search.filters'), content: <FilterEditor /> })}
        />
        <PhotoGrid
          selection={selection}
          onOpen={({ id }) => navigation.navigate('Viewer', { photoId: id })}
        />
        {active && <SelectionBar selection={selection} actions={actions} progress={progress} />}
        {!active && !sheet && <AdSlot />}
      </SafeAreaView>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
