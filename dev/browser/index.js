import CameraView from './CameraView';
import installControls from './controls';
import DatePicker from './DatePicker';
import device from './device';
import { files, openDisk, printPdf, storage } from './disk';
import { images, takeSnapshot } from './images';
import { library, shareFiles } from './library';
import showPanel from './panel';
import sensors from './sensors';
import timed from './timed';

/** Sets up the preview, and resolves to stand-ins for everything that a browser lacks. */
export default async function startPreview() {
  installControls();
  await openDisk();
  showPanel();
  return {
    ...device,
    ...sensors,
    CameraView,
    DatePicker,
    ...timed({ files, images, library, printPdf, shareFiles, storage, takeSnapshot }),
  };
}
