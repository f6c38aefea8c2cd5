import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import createExport from '../store/createExport';

/** Runs one export at a time. `done` counts its photos, or is null; leaving the screen cancels. */
export default function useExport() {
  const dispatch = useDispatch();
  const controller = useRef(null);
  const [done, setDone] = useState(null);
  const [runs, setRuns] = useState(0);
  useEffect(() => () => controller.current?.abort(), []);

  async function start(format, photos) {
    controller.current = new AbortController();
    setDone(0);
    await dispatch(
      createExport({ format, photos, signal: controller.current.signal, onProgress: setDone }),
    );
    setDone(null);
    setRuns(runs + 1);
  }

  return { done, runs, start, cancel: () => controller.current.abort() };
}
