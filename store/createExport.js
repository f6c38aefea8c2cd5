import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import entryOf from '../exports/parts/entry';
import { exportName } from '../exports/parts/summary';
import { translatorFor } from '../locales';
import { tidySpaces } from '../utils/text';
import { isDiskFull } from './disk';
import createExportTools from './exportTools';
import { warned } from './notices';
import { selectProjects } from './projects';
import { selectLanguage } from './settings';

/** Why these photos are too much for a format, as a translation key and its values, or null. */
export function exceededLimit({ maxPhotos, maxBytes, bytesFor }, photos) {
  if (photos.length > maxPhotos) return ['exports.tooMany', { limit: maxPhotos }];
  if (bytesFor(photos) > maxBytes) return ['exports.tooLarge', { limit: maxBytes / 1e9 }];
  return null;
}

function jobOf(state, format, photos) {
  const { exportCompany, exportAuthor, photosPerPage } = state.settings;
  const language = selectLanguage(state);
  const t = translatorFor(language);
  return {
    entries: sortBy(photos, 'createdAt').map((photo) => entryOf(photo, selectProjects(state), t)),
    details: {
      title: tidySpaces(state.settings[format.titleSetting] ?? ''),
      company: tidySpaces(exportCompany),
      author: tidySpaces(exportAuthor),
      photosPerPage,
    },
    region: state.device.locale.region,
    language,
    t,
  };
}

/** Writes an export and opens the share sheet. A failure or an abort leaves no file behind. */
export default function createExport({ format, photos, signal, onProgress }) {
  return async (dispatch, getState, services) => {
    const { files, shareFiles } = services;
    const job = jobOf(getState(), format, photos);
    const lacksRoom = () => isDiskFull(files, format.bytesFor(photos));

    function stopIfAborted() {
      if (signal.aborted) throw new Error('The export was cancelled');
    }

    let done = 0;
    function onPhotoDone() {
      stopIfAborted();
      done += 1;
      onProgress(done);
    }

    try {
      await files.empty('outbox');
      if (lacksRoom()) throw new Error('The export would not fit');
      const uri = files.uriOf('outbox', exportName(format, job));
      const written = await format.write(
        job,
        createExportTools(services, { uri, signal, onPhotoDone }),
      );
      stopIfAborted();
      await shareFiles([written], format.mimeType);
    } catch {
      await files.empty('outbox').catch(noop);
      if (signal.aborted) return;
      if (lacksRoom()) dispatch(warned('notices.storageFull', 'notices.exportNeedsRoom'));
      else dispatch(warned('notices.exportFailed', 'notices.tryAgain'));
    }
  };
}
