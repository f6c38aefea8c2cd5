import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import SheetLayout from '../components/SheetLayout';
import CaptionEditor from '../components/viewer/CaptionEditor';
import PhotoInfo from '../components/viewer/PhotoInfo';
import PhotoPager from '../components/viewer/PhotoPager';
import ViewerBars from '../components/viewer/ViewerBars';
import usePhotoActions from '../hooks/usePhotoActions';
import useT from '../hooks/useT';
import { formatDay } from '../locales';
import { selectFilter, selectShownPhotos } from '../store/filter';
import { selectDays } from '../store/photos';
import { selectLanguage } from '../store/settings';
import { overlayColors } from '../theme';

/** The gallery's results. A photo that an edited caption takes out of them stays until Back. */
function useViewerPhotos() {
  const days = useSelector(selectDays);
  const shown = useSelector(selectShownPhotos);
  const { query } = useSelector(selectFilter);
  const [found] = useState(() => query && new Set(shown.map(({ id }) => id)));
  return useMemo(
    () => (found ? days.flatMap(({ photos }) => photos.filter(({ id }) => found.has(id))) : shown),
    [days, shown, found],
  );
}

/** Follows one photo as the list changes. When that photo goes, the next takes its place. */
function useCurrentIndex(photos, firstId) {
  const [current, setCurrent] = useState({ id: firstId, index: 0 });
  const found = photos.findIndex(({ id }) => id === current.id);
  const index = found >= 0 ? found : Math.min(current.index, photos.length - 1);
  return [index, (next) => setCurrent({ id: photos[next].id, index: next })];
}

export default function ViewerScreen({ navigation, route }) {
  const t = useT();
  const language = useSelector(selectLanguage);
  const photos = useViewerPhotos();
  const [index, setIndex] = useCurrentIndex(photos, route.params.photoId);
  const [barsShown, setBarsShown] = useState(true);
  const [sheetName, setSheetName] = useState(null);
  const { busy, share, remove } = usePhotoActions();

  const photo = photos[index];
  useEffect(() => {
    if (!photo) navigation.popTo('Gallery');
  }, [navigation, photo]);
  if (!photo) return <View style={styles.screen} />;

  const sheet = {
    info: { title: t('viewer.info'), content: <PhotoInfo photo={photo} /> },
    caption: { title: t('caption.title'), content: <CaptionEditor photo={photo} /> },
  }[sheetName];

  const actions = [
    { icon: 'share-outline', label: t('viewer.share'), onPress: () => share([photo]) },
    {
      icon: 'information-circle-outline',
      label: t('viewer.info'),
      onPress: () => setSheetName('info'),
    },
    { icon: 'chatbox-outline', label: t('caption.title'), onPress: () => setSheetName('caption') },
    { icon: 'trash-outline', label: t('common.delete'), onPress: () => remove([photo]) },
  ];

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <SheetLayout sheet={sheet} onClose={() => setSheetName(null)}>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setIndex}
          onTap={() => setBarsShown((shown) => !shown)}
        />
        {barsShown && !sheet && (
          <ViewerBars
            title={formatDay(photo.day, language)}
            subtitle={t('viewer.position', { number: index + 1, total: photos.length })}
            caption={photo.caption}
            actions={actions}
            busy={busy}
            onBack={() => navigation.goBack()}
          />
        )}
      </SheetLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: overlayColors.page },
});
