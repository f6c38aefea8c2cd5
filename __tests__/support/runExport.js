import { strFromU8, unzipSync } from 'fflate';
import { examplePhoto } from './examples';
import { fakeJpeg } from './fakeJpeg';
import launchStore from './launchStore';
import { NOW, phone } from './phone';
import createExport from '../../store/createExport';
import { projectCreated } from '../../store/projects';
import { settingsChanged } from '../../store/settings';
import FORMATS from '../../exports';

export const [REPORT, LEDGER, ARCHIVE] = FORMATS;
export const MARKUP = '<script>"a" & b</script>';

/** Puts a photo in the library, a minute after the one before. */
export function savedPhoto({ caption = '', board, readings, ...options } = {}) {
  const number = phone.assets.length + 1;
  const assetId = `content://asset/${number}`;
  phone.assets.push({ id: assetId, bytes: fakeJpeg({ ...phone.scene, number }) });
  const rows = Object.entries(board ?? {}).map(([label, value]) => ({ label, value }));
  const filing = { projectId: 'site', number, board: board && { phase: null, rows } };
  return {
    ...examplePhoto({
      assetId,
      filing,
      readings: { at: NOW + number * 60_000, ...readings },
      ...options,
    }),
    caption,
  };
}

export async function runExport(
  format,
  photos,
  { project = 'Riverside Tower', settings, onProgress = () => {} } = {},
) {
  const app = await launchStore();
  app.dispatch(projectCreated({ id: 'site', name: project }));
  app.dispatch(settingsChanged(settings));
  const controller = new AbortController();
  await app.dispatch(
    createExport({
      format,
      photos,
      signal: controller.signal,
      onProgress: () => onProgress(controller),
    }),
  );
  return { app, ...phone.shared?.[0] };
}

export const printed = async (...args) => strFromU8((await runExport(...args)).bytes);
export const unzipped = async (...args) => unzipSync((await runExport(ARCHIVE, ...args)).bytes);
export const several = (count) => Array.from({ length: count }, () => savedPhoto());
