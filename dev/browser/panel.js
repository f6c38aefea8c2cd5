import get from 'lodash/get';
import set from 'lodash/set';
import { v4 as uuid } from 'uuid';
import { getConditions, onConditions } from '../conditions';
import { putBlob } from './disk';

const { fix: SEOUL, weather: OVERCAST } = getConditions();
const named = (...values) => Object.fromEntries(values.map((value) => [String(value), value]));

const MENUS = {
  'permissions.camera': named('ask', 'granted', 'denied'),
  'permissions.location': named('ask', 'granted', 'coarse', 'denied'),
  'permissions.photos': named('ask', 'granted', 'limited', 'denied'),
  turn: named(0, 90, 180, 270),
  fix: {
    Seoul: SEOUL,
    Sydney: { ...SEOUL, lat: -33.8688, lng: 151.2093 },
    '±450 m': { ...SEOUL, accuracyM: 450 },
    mocked: { ...SEOUL, mocked: true },
    'no signal': null,
  },
  locationServices: named(true, false),
  headingDeg: { ...named(0, 92, 225), 'no sensor': null },
  address: { found: null, ...named('fail', 'stall') },
  weather: { overcast: OVERCAST, snow: { code: 73, tempC: -6 }, ...named('fail', 'stall') },
  online: named(true, false),
  diskFull: named(false, true),
  ad: named('show', 'fail'),
  camera: named('ok', 'fail', 'stall'),
  snapshot: named('ok', 'blank', 'cutOff'),
  storage: named('ok', 'fail'),
  deletePrompt: named('allow', 'cancel'),
};

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

function menu([path, choices]) {
  const onchange = () => window.preview.set(set({}, path, choices[select.value]));
  const select = element(
    'select',
    { onchange },
    ...Object.keys(choices).map((name) => new Option(name)),
  );
  const showCurrent = () => {
    const current = JSON.stringify(get(getConditions(), path));
    select.value = Object.keys(choices).find((name) => JSON.stringify(choices[name]) === current);
  };
  showCurrent();
  onConditions(showCurrent);
  return element('label', {}, path, select);
}

/** Wires up the panel in public/index.html. */
export default function showPanel() {
  if (new URLSearchParams(location.search).get('panel') === 'off') return;
  const { preview } = window;
  const byId = (id) => document.getElementById(id);
  const link = ({ name, url }) => element('a', { href: url, download: name }, name);
  const listFiles = async (list) =>
    byId('files').replaceChildren(...(await list()).slice(-12).reverse().map(link));

  document.body.classList.add('with-panel');
  byId('conditions').append(...Object.entries(MENUS).map(menu));
  byId('scene').onchange = async ({ target }) =>
    preview.set({ scene: await putBlob(`disk://scenes/${uuid()}`, target.files[0]) });
  byId('built-in').onclick = () => preview.set({ scene: null });
  byId('samples').onclick = () => preview.addSamplePhotos(60).then(() => location.reload());
  byId('saved').onclick = () => listFiles(preview.libraryFiles);
  byId('shared').onclick = () => listFiles(preview.sharedFiles);
}
