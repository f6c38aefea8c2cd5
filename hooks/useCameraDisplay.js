import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

/**
 * Holds a phone's interface upright while the camera is live, so that only the overlay turns.
 * On a large screen the whole interface turns instead.
 */
export default function useCameraDisplay(live) {
  const { display } = useServices();
  const [{ portrait, large }, setShape] = useState({ portrait: true, large: true });
  useEffect(() => display.watch(setShape), [display]);

  useEffect(() => {
    if (!live || large) return undefined;
    // Where the system refuses the lock, the layout follows the window.
    display.lockPortrait().catch(noop);
    return () => {
      display.unlock().catch(noop);
    };
  }, [display, live, large]);

  return { portrait, overlayTurns: portrait && !large };
}
