import isPlainObject from 'lodash/isPlainObject';
import noop from 'lodash/noop';
import { isCache, withoutExpired } from '../models/placeCache';
import { isProjectList } from '../models/project';
import { restoreSettings } from '../models/settings';
import { DAMAGED, FORMAT_VERSION } from './database';
import { launchChanged, localeRead, refreshPermissions } from './device';
import { warned } from './notices';
import { openPages } from './photos';
import { projectsRestored } from './projects';
import { cachesRestored } from './readings';
import restoreShots from './restoreShots';
import { settingsChanged } from './settings';

function loadSettings() {
  return async (dispatch, getState, { database }) => {
    const stored = await database.tryRead('settings', isPlainObject);
    const { settings, damaged } = restoreSettings(isPlainObject(stored) ? stored : {});
    dispatch(settingsChanged(settings));
    if (damaged || stored === DAMAGED) {
      dispatch(warned('notices.settingsDamaged', 'notices.settingsDamagedHint'));
      database.write('settings', settings).catch(noop);
    }
  };
}

function loadProjects() {
  return async (dispatch, getState, { database }) => {
    const stored = await database.read('projects', isProjectList);
    if (stored === DAMAGED) {
      await database.setAside('projects');
      dispatch(warned('notices.projectsDamaged', 'notices.settingsDamagedHint'));
    } else if (stored) {
      dispatch(projectsRestored(stored));
    }
  };
}

function loadCaches() {
  return async (dispatch, getState, { database }) => {
    // A cache that can't be read simply fills again.
    async function read(key) {
      const cache = await database.tryRead(key, isCache);
      if (!Array.isArray(cache)) return [];
      const kept = withoutExpired(cache, Date.now());
      if (kept.length < cache.length) database.write(key, kept).catch(noop);
      return kept;
    }
    const [address, weather] = await Promise.all([read('addresses'), read('weather')]);
    dispatch(cachesRestored({ address, weather }));
  };
}

/** Loads what the camera needs. The work is the same for a library of any size. */
export default function launch() {
  return async (dispatch, getState, { database, locale }) => {
    dispatch(localeRead(locale.read()));
    try {
      const version = await database.read('format', Number.isInteger);
      if (version !== DAMAGED && version > FORMAT_VERSION) {
        dispatch(launchChanged('newerData'));
        return;
      }
      if (version !== FORMAT_VERSION) await database.write('format', FORMAT_VERSION);

      const [keys] = await Promise.all([
        database.keys(),
        dispatch(loadSettings()),
        dispatch(loadProjects()),
        dispatch(loadCaches()),
        dispatch(refreshPermissions()),
      ]);
      await Promise.all([dispatch(openPages(keys)), dispatch(restoreShots(keys))]);
      dispatch(launchChanged('ready'));
    } catch {
      dispatch(launchChanged('unreadable'));
    }
  };
}
