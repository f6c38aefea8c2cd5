import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectForeground } from '../store/device';
import { checkPresence } from '../store/libraryActions';

// A tile that scrolls past sooner than this is never checked.
const SETTLE_MS = 200;

/** "missing" or "hidden" once the library has said that it lacks a photo, otherwise "present". */
export default function usePresence({ assetId }) {
  const dispatch = useDispatch();
  const foreground = useSelector(selectForeground);
  const [absent, setAbsent] = useState(null);

  useEffect(() => {
    if (!foreground) return undefined;
    const timer = setTimeout(async () => {
      const { present, missing } = await dispatch(checkPresence([{ assetId }]));
      const presence = missing.length > 0 ? 'missing' : 'hidden';
      setAbsent(present.length > 0 ? null : { assetId, presence });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, assetId, foreground]);

  // The list recycles tiles, so the answer may be about an earlier photo.
  return absent?.assetId === assetId ? absent.presence : 'present';
}
