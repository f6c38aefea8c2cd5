import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button';
import AdSlot from '../components/gallery/AdSlot';
import GalleryNotices from '../components/gallery/GalleryNotices';
import PhotoGrid from '../components/gallery/PhotoGrid';
import Message from '../components/Message';
import PermissionButtons from '../components/PermissionButtons';
import useColors from '../hooks/useColors';
import useT from '../hooks/useT';
import { selectAllowed } from '../store/device';
import { loadAllPhotos, selectAllLoaded, selectDays, selectHasUnreadable } from '../store/photos';
import { selectQueue } from '../store/shots';
import { space } from '../theme';

function selectNothingToShow(state) {
  const nothingKnown = selectDays(state).length === 0 && selectQueue(state).length === 0;
  return nothingKnown && selectAllLoaded(state) && !selectHasUnreadable(state);
}

export default function GalleryScreen({ navigation }) {
  const t = useT();
  const colors = useColors();
  const dispatch = useDispatch();
  const allowed = useSelector((state) => selectAllowed(state, 'photos'));
  const empty = useSelector(selectNothingToShow);
  const days = useSelector(selectDays);
  const allLoaded = useSelector(selectAllLoaded);

  useEffect(() => {
    dispatch(loadAllPhotos());
  }, [dispatch]);

  if (!allowed) {
    return (
      <Message
        icon="images"
        title={t('gallery.permissionTitle')}
        reason={t('gallery.permissionReason')}
        actions={<PermissionButtons name="photos" />}
      >
        <GalleryNotices />
      </Message>
    );
  }
  if (empty) {
    const actions = (
      <>
        <Button label={t('gallery.toCamera')} onPress={() => navigation.popTo('Camera')} />
        <AdSlot />
      </>
    );
    return (
      <Message
        icon="images"
        title={t('gallery.emptyTitle')}
        reason={t('gallery.emptyReason')}
        actions={actions}
      />
    );
  }
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
      <PhotoGrid
        days={days}
        header={<GalleryNotices />}
        footer={
          allLoaded ? null : (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
              style={styles.loading}
            />
          )
        }
        onOpen={({ id }) => navigation.navigate('Viewer', { photoId: id })}
      />
      <AdSlot />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  loading: { margin: space.l },
});
