import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button';
import AdSlot from '../components/gallery/AdSlot';
import GalleryNotices from '../components/gallery/GalleryNotices';
import PhotoBrowser from '../components/gallery/PhotoBrowser';
import Message from '../components/Message';
import PermissionButtons from '../components/PermissionButtons';
import useT from '../hooks/useT';
import { selectAllowed } from '../store/device';
import { filterCleared } from '../store/filter';
import { loadAllPhotos, selectAllLoaded, selectDays, selectHasUnreadable } from '../store/photos';
import { selectQueue } from '../store/shots';

function selectNothingToShow(state) {
  const nothingKnown = selectDays(state).length === 0 && selectQueue(state).length === 0;
  return nothingKnown && selectAllLoaded(state) && !selectHasUnreadable(state);
}

export default function GalleryScreen({ navigation }) {
  const t = useT();
  const dispatch = useDispatch();
  const allowed = useSelector((state) => selectAllowed(state, 'photos'));
  const empty = useSelector(selectNothingToShow);

  useEffect(() => {
    dispatch(loadAllPhotos());
    return () => dispatch(filterCleared());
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
  return <PhotoBrowser />;
}
