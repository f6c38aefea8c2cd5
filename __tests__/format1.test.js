import { NO_PROJECT } from '../models/search';
import { filterChanged, selectShownPhotos } from '../store/filter';
import { selectDays } from '../store/photos';
import { selectFailedShots } from '../store/shots';
import { files, storage } from './fixtures/format-1.json';
import launchStore, { storedPhotos } from './support/launchStore';
import { phone } from './support/phone';

// The fixture is what the app wrote under format 1, on the pretend phone. Never regenerate it.

let app;
beforeEach(async () => {
  for (const [key, value] of Object.entries(storage)) phone.storage.set(key, JSON.stringify(value));
  for (const [uri, data] of Object.entries(files))
    phone.files.set(uri, Buffer.from(data, 'base64'));
  app = await launchStore();
});

test('it opens with nothing to report', () => {
  expect([app.getState().device.launch, app.notice()]).toEqual(['ready', undefined]);
});

test('every setting is kept', () => {
  expect(app.getState().settings).toMatchObject(storage.settings);
});

test('both caches are kept', () => {
  expect(app.getState().readings.caches).toEqual({
    address: storage.addresses,
    weather: storage.weather,
  });
});

test('every photo is listed, unchanged', () => {
  expect(selectDays(app.getState())[0].photos).toEqual(expect.arrayContaining(storage['photos:1']));
});

test('photos with no project, board or caption stored can be searched and filtered', () => {
  app.dispatch(filterChanged({ query: 'jung-gu', projectId: NO_PROJECT }));
  expect(selectShownPhotos(app.getState())).toHaveLength(2);
});

test('the waiting shot is saved with the values that it was taken with', () => {
  expect(storedPhotos()[3].rows.map(({ text }) => text)).toEqual([
    '2027-01-07 오후 2:37:05 UTC+09:00',
    '서울특별시 중구 세종대로 110',
    '37°33′59.4″N, 126°58′40.8″E',
    '고도 38 m · 흐림 3°C',
    '3층 슬래브 타설 전',
  ]);
});

test('the failed shot still waits for the user', () => {
  expect(selectFailedShots(app.getState())).toHaveLength(1);
});
