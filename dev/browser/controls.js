import { getConditions, onConditions, setConditions } from '../conditions';
import addSamplePhotos from './addSamplePhotos';
import { openImages } from './images';
import { libraryFiles, removeFromLibrary, sharedFiles } from './library';

/** Restores the conditions from before the reload, and offers `window.preview`. */
export default function installControls() {
  setConditions(JSON.parse(localStorage.getItem('conditions') ?? '{}'));
  onConditions(() => localStorage.setItem('conditions', JSON.stringify(getConditions())));
  const url = new URL(location.href);
  setConditions(JSON.parse(url.searchParams.get('conditions') ?? '{}'));
  // Otherwise a reload would undo whatever is set from here on.
  url.searchParams.delete('conditions');
  history.replaceState(null, '', url);

  window.preview = {
    set: setConditions,
    libraryFiles,
    sharedFiles,
    removeFromLibrary,
    addSamplePhotos,
    openImageCount: () => openImages.size,
  };
}
