import * as Location from 'expo-location';
import launchStore, { pass, sendFix, storedPhotos } from '../../__tests__/support/launchStore';
import { NOW, emit, phone, position } from '../../__tests__/support/phone';
import { permissionsRead } from '../device';
import { takeReadings } from '../readings';
import { watchCompass } from '../sensors';

let app;
beforeEach(async () => {
  app = await launchStore();
});

const savedLatitudes = () => storedPhotos().map(({ lat }) => lat);

test.each([
  [29, 37.5665],
  [31, undefined],
])('a fix %d s old gives the latitude %j', async (age, latitude) => {
  await sendFix();
  await pass(age * 1000);
  expect(app.readings().fix?.lat).toBe(latitude);
});

test('a fix is asked for before the last one goes stale', async () => {
  await sendFix();
  await pass(19_000);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  await pass(2000);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

test('a fix from before the clock was set back is not used', async () => {
  await sendFix();
  jest.setSystemTime(NOW - 3600_000);
  expect(app.readings().fix).toBeNull();
});

test.each([
  { heldFor: 1, next: 900, kept: 5 },
  { heldFor: 9, next: 900, kept: 5 },
  { heldFor: 11, next: 900, kept: 900 },
  { heldFor: 1, next: 100, kept: 100 },
  { heldFor: 1, next: 101, kept: 5 },
])('±5 m, then ±$next m after $heldFor s, leaves ±$kept m', async ({ heldFor, next, kept }) => {
  await sendFix({ accuracy: 5 });
  await pass(heldFor * 1000);
  await sendFix({ accuracy: next });
  expect(app.readings().fix.accuracyM).toBe(kept);
});

test.each([
  [8, 8],
  [900, 5],
])('±%d m, then an older ±5 m that arrives late, leaves ±%d m', async (first, kept) => {
  await sendFix({ accuracy: first, age: 1000 });
  await sendFix({ accuracy: 5, age: 2000 });
  expect(app.readings().fix.accuracyM).toBe(kept);
});

test('new fixes are taken after the clock is set back a little', async () => {
  await sendFix({ latitude: 1 });
  jest.setSystemTime(NOW - 25_000);
  await sendFix({ latitude: 2 });
  expect(app.readings().fix.lat).toBe(2);
});

test('the record keeps the doubts about its position', async () => {
  await sendFix({ accuracy: 900, mocked: true });
  await app.shoot();
  expect(storedPhotos()[0]).toMatchObject({ mocked: true, addressNear: true });
});

describe('with the rear lens to the east', () => {
  let stop;
  beforeEach(() => {
    stop = app.dispatch(watchCompass());
    emit('acceleration', { x: 0, y: 1, z: 0 });
    emit('magneticField', { x: -30, y: -40, z: 0 });
  });

  test.each([
    ['rear', 90],
    ['front', 270],
  ])('the %s camera faces %d°', (camera, bearing) => {
    expect(app.dispatch(takeReadings(camera)).headingDeg).toBe(bearing);
  });

  test('the bearing is forgotten when the compass stops', () => {
    stop();
    expect(app.readings().headingDeg).toBeNull();
  });
});

describe('a shot with no fresh fix', () => {
  test.each([
    [2900, 37.5665],
    [3100, null],
  ])('a fix after %d ms gives it the latitude %j', async (delay, latitude) => {
    await app.shoot();
    await pass(delay);
    await sendFix();
    expect(savedLatitudes()).toEqual([latitude]);
  });

  test('the shutter is free during the wait', async () => {
    expect([await app.shoot(), phone.assets.length]).toEqual(['queued', 0]);
  });

  test('the printed time is the shutter’s, not the fix’s', async () => {
    await app.shoot();
    await pass(2000);
    await sendFix();
    expect(storedPhotos()[0].rows[0].text).toBe('2027-01-07 14:32:05');
  });

  test('it takes the first fix, even while its turn has not come', async () => {
    emit('appState', 'inactive');
    await app.shoot();
    await sendFix({ latitude: 1 });
    await pass(1000);
    await sendFix({ latitude: 2 });
    await pass(5000);
    emit('appState', 'active');
    await pass();
    expect(savedLatitudes()).toEqual([1]);
  });

  test('it takes no fix after minutes in which timers stood still', async () => {
    await app.shoot();
    jest.setSystemTime(NOW + 600_000);
    await sendFix();
    expect(savedLatitudes()).toEqual([null]);
  });

  test('a ten-minute-old fix gives "Location unavailable", and no old address', async () => {
    await sendFix();
    await pass(600_000);
    await app.shoot();
    await sendFix({ age: 600_000 });
    await pass(3000);
    expect(storedPhotos()[0]).toMatchObject({
      address: null,
      rows: [{ key: 'when' }, { text: 'Location unavailable' }],
    });
  });
});

test('opened at A, shot at B and saved at C, the photo says B', async () => {
  await sendFix({ latitude: 1 });
  await sendFix({ latitude: 2 });
  emit('appState', 'background');
  await app.shoot();

  phone.lastKnownPosition = position({ latitude: 3 });
  await launchStore();
  expect(savedLatitudes()).toEqual([2]);
});

describe('with coarse location only', () => {
  const allowOnlyCoarse = () => app.dispatch(permissionsRead({ location: 'coarse' }));

  test('the record holds rounded coordinates and no street', async () => {
    allowOnlyCoarse();
    await sendFix({ accuracy: 2000 });
    await app.shoot();
    expect(storedPhotos()[0]).toMatchObject({
      lat: 37.57,
      lng: 126.98,
      altitudeM: null,
      address: 'Jung-gu, Seoul',
    });
  });

  test.each([
    [19, 37.57],
    [21, undefined],
  ])('a fix %d minutes old gives the latitude %j', async (minutes, latitude) => {
    allowOnlyCoarse();
    await sendFix({ accuracy: 2000, age: minutes * 60_000 });
    expect(app.readings().fix?.lat).toBe(latitude);
  });

  test('a precise fix from before the change is no longer used', async () => {
    await sendFix();
    allowOnlyCoarse();
    expect(app.readings().fix).toBeNull();
  });
});
