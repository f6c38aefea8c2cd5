import { getConditions, onConditions, setConditions } from '../conditions';
import addSamplePhotos from './addSamplePhotos';
import { libraryFiles, removeFromLibrary, sharedFiles } from './library';

/** Restores the conditions from before the reload, and offers `window.preview`. */
export default function installControls() {
  setConditions(JSON.parse(localStorage.getItem('conditions') ?? '{}'));
  onConditions(() => localStorage.setItem('conditions', JSON.stringify(getConditions())));
  setConditions(JSON.parse(new URLSearchParams(location.search).get('conditions') ?? '{}'));

  window.preview = {
    set: setConditions,
    libraryFiles,
    sharedFiles,
    removeFromLibrary,
    addSamplePhotos,
  };
}
