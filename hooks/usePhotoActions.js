import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { deletePhotos, sharePhotos } from '../store/libraryActions';
import { movePhotos } from '../store/photoEdits';
import useConfirm from './useConfirm';

/**
 * What can be done to a list of photos. Each action resolves to the photos that it left out, or to
 * null if it never began. `progress` is a fraction while one runs, and otherwise null.
 */
export default function usePhotoActions() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [progress, setProgress] = useState(null);

  async function run(thunk) {
    setProgress(0);
    try {
      return await dispatch(thunk);
    } finally {
      setProgress(null);
    }
  }

  async function remove(photos) {
    const confirmed = await confirm({
      title: 'viewer.deleteTitle',
      message: 'viewer.deleteMessage',
      action: 'common.delete',
      values: { count: photos.length },
    });
    return confirmed ? run(deletePhotos(photos, setProgress)) : null;
  }

  const share = (photos) => run(sharePhotos(photos, setProgress));
  const move = (photos, projectId) => run(movePhotos(photos, projectId, setProgress));

  return { progress, busy: progress !== null, share, move, remove };
}
