import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import FORMATS from '../exports';
import { checkPresence } from '../store/libraryActions';
import { loadAllPhotos, selectAllLoaded, selectDays } from '../store/photos';

const MOST_PHOTOS = Math.max(...FORMATS.map(({ maxPhotos }) => maxPhotos));

/**
 * The photos of a selection or of a project, as `{ present, absent }` in the library, or null
 * until that is known. A change of `round` looks again.
 */
export default function useExportPhotos({ photoIds, projectId }, round) {
  const dispatch = useDispatch();
  const days = useSelector(selectDays);
  const allLoaded = useSelector(selectAllLoaded);
  const [checked, setChecked] = useState(null);

  const photos = useMemo(() => {
    const ids = new Set(photoIds);
    const isWanted = (photo) => (projectId ? photo.projectId === projectId : ids.has(photo.id));
    return days.flatMap((day) => day.photos.filter(isWanted));
  }, [days, photoIds, projectId]);
  // Then every format refuses them, and that answer should not wait for thousands of checks.
  const tooMany = photos.length > MOST_PHOTOS;

  useEffect(() => {
    let current = true;
    if (!allLoaded) dispatch(loadAllPhotos());
    else if (!tooMany) {
      dispatch(checkPresence(photos)).then(({ present, missing, hidden }) => {
        if (current) setChecked({ present, absent: [...missing, ...hidden] });
      });
    }
    return () => {
      current = false;
    };
  }, [dispatch, allLoaded, tooMany, photos, round]);

  return allLoaded && tooMany ? { present: photos, absent: [] } : checked;
}
