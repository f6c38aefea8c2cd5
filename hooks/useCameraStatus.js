import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectForeground } from '../store/device';
import { SECOND } from '../utils/time';

// On Android, a camera view that is removed unbinds every camera, a new view's too. So the old
// view goes first.
const REOPEN_DELAY_MS = 60;
// Android does not report a camera that is busy or switched off. It just never opens.
const START_TIMEOUT = 8 * SECOND;

/** Whether the camera view is "closed", "starting", "overdue", "ready" or "failed". */
export default function useCameraStatus(live) {
  const foreground = useSelector(selectForeground);
  const [status, setStatus] = useState('starting');

  useEffect(() => {
    if (!live || !foreground) return undefined;
    let timer;
    if (status === 'closed') timer = setTimeout(() => setStatus('starting'), REOPEN_DELAY_MS);
    if (status === 'starting') timer = setTimeout(() => setStatus('overdue'), START_TIMEOUT);
    return () => clearTimeout(timer);
  }, [status, live, foreground]);

  return {
    status,
    restart: useCallback(() => setStatus('closed'), []),
    // iOS reports ready even after an error.
    onReady: () =>
      setStatus((current) => (['starting', 'overdue'].includes(current) ? 'ready' : current)),
    onError: () => setStatus('failed'),
  };
}
