import AsyncStorage from '@react-native-async-storage/async-storage';
import launchStore, {
  leaveAndReturn,
  sendFix,
  storePage,
} from '../../__tests__/support/launchStore';
import { phone } from '../../__tests__/support/phone';
import launch from '../launch';
import { loadAllPhotos, selectDays, selectHasUnreadable } from '../photos';

const pagesIn = ({ mock }) =>
  mock.calls.map(([key]) => key).filter((key) => key.startsWith('photos:'));
const listedCount = (app) => selectDays(app.getState()).flatMap(({ photos }) => photos).length;

function storeLibrary(fullPages, rest) {
  for (let number = 1; number <= fullPages; number += 1) storePage(number, 100);
  if (rest) storePage(fullPages + 1, rest);
}

async function launchAndShoot() {
  const app = await launchStore();
  await sendFix();
  await app.shoot();
  return app;
}

test('a launch reads only the two newest pages', async () => {
  storeLibrary(11, 5);
  await launchStore();
  expect(pagesIn(AsyncStorage.getItem)).toEqual(['photos:12', 'photos:11']);
});

test.each([
  [99, 'photos:12'],
  [100, 'photos:13'],
])('with %d records on the last page, a shot writes only %s', async (rest, page) => {
  storeLibrary(11, rest);
  await launchAndShoot();
  expect(pagesIn(AsyncStorage.setItem)).toEqual([page]);
});

test('two screens that load the library at once list each photo once', async () => {
  storeLibrary(20, 5);
  const app = await launchStore();
  await Promise.all([app.dispatch(loadAllPhotos()), app.dispatch(loadAllPhotos())]);
  expect(listedCount(app)).toBe(2005);
});

describe.each([
  ['is cut off', '[{"id":"a'],
  ['holds something else', '[null]'],
  ['fails to read', new Error('I/O error')],
])('a page that %s', (_, damage) => {
  beforeEach(() => {
    storeLibrary(2, 50);
    phone.storage.set('photos:3', damage);
  });

  test('is reported while the rest open', async () => {
    const app = await launchStore();
    await app.dispatch(loadAllPhotos());
    expect([listedCount(app), selectHasUnreadable(app.getState())]).toEqual([200, true]);
  });

  test('is never written over, in a later launch either', async () => {
    await launchStore();
    await launchAndShoot();
    expect(pagesIn(AsyncStorage.setItem)).toEqual(['photos:4']);
  });
});

test('Retry does not take unreadable projects for none', async () => {
  phone.storage.set('projects', new Error('I/O error'));
  const app = await launchStore();
  await app.dispatch(launch());
  expect(app.getState().device.launch).toBe('unreadable');
});

test('data from a newer version is refused and left untouched', async () => {
  const stored = [
    ['format', '2'],
    ['shot:a', '{"new":true}'],
  ];
  phone.storage = new Map(stored);
  const app = await launchStore();
  await leaveAndReturn();
  expect([app.getState().device.launch, [...phone.storage]]).toEqual(['newerData', stored]);
});

test('projects that can’t be read stop the launch, and are not written over', async () => {
  phone.storage.set('format', '1').set('projects', new Error('I/O error'));
  const app = await launchStore();
  await leaveAndReturn();
  expect([app.getState().device.launch, AsyncStorage.setItem.mock.calls]).toEqual([
    'unreadable',
    [],
  ]);
});
