import { latitudeNorthBy } from '../../__tests__/support/examples';
import launchStore, { pass, sendFix, storedPhotos } from '../../__tests__/support/launchStore';
import { emit, never, phone } from '../../__tests__/support/phone';
import { selectStatus } from '../readings';
import { fieldToggled, settingsChanged, templateChosen } from '../settings';

const reverseGeocode = jest.fn();
const getWeather = jest.fn();
let app;

beforeEach(async () => {
  reverseGeocode.mockResolvedValue('110 Sejong-daero');
  getWeather.mockResolvedValue({ code: '3', tempC: 3.4 });
  app = await launchStore({ reverseGeocode, getWeather });
  app.dispatch(templateChosen('pro'));
});

const status = () => selectStatus(app.getState(), app.readings()).key;

async function standStill(seconds) {
  for (let second = 0; second < seconds; second += 1) {
    await sendFix();
    await pass(1000);
  }
}

test('a fast drive looks up at most one address a second', async () => {
  for (let step = 0; step < 25; step += 1) {
    await sendFix({ latitude: latitudeNorthBy(step * 30) });
    await pass(100);
  }
  expect(reverseGeocode).toHaveBeenCalledTimes(3);
});

test('a change of language looks the same place up again, in that language', async () => {
  await standStill(2);
  app.dispatch(settingsChanged({ language: 'ko' }));
  await standStill(2);
  expect(reverseGeocode.mock.calls.map((call) => call[2])).toEqual(['en', 'ko']);
});

test('a change of the system’s language looks the same place up again', async () => {
  app.dispatch(settingsChanged({ language: 'ko' }));
  await standStill(2);
  phone.locales = [{ languageCode: 'ko' }];
  emit('appState', 'active');
  await standStill(2);
  expect(reverseGeocode).toHaveBeenCalledTimes(2);
});

test('a launch erases places that were looked up over a day ago', async () => {
  await sendFix();
  jest.setSystemTime(Date.now() + 25 * 3600_000);
  await launchStore();
  expect([...phone.storage.values()].join()).not.toContain('37.5665');
});

test('a geocoder that has not answered is not asked again', async () => {
  reverseGeocode.mockImplementation(never);
  await standStill(30);
  expect(reverseGeocode).toHaveBeenCalledTimes(1);
});

test('a failing geocoder is asked less and less often', async () => {
  reverseGeocode.mockRejectedValue(new Error('Unavailable'));
  await standStill(60);
  expect(reverseGeocode).toHaveBeenCalledTimes(4);
});

test.each([
  [59, 1],
  [61, 2],
])('%d s after a weather failure there have been %d requests', async (seconds, requests) => {
  getWeather.mockRejectedValue(new Error('429'));
  await standStill(seconds);
  expect(getWeather).toHaveBeenCalledTimes(requests);
});

test.each([
  ['address', reverseGeocode],
  ['weather', getWeather],
])('the position is not sent out for the %s while that field is off', async (key, service) => {
  app.dispatch(fieldToggled(key));
  await standStill(3);
  expect(service).not.toHaveBeenCalled();
});

test('nothing is requested offline', async () => {
  emit('network', { isConnected: false });
  await standStill(3);
  expect([reverseGeocode.mock.calls, getWeather.mock.calls]).toEqual([[], []]);
});

test('what was looked up serves offline after a relaunch', async () => {
  await sendFix();
  phone.online = false;
  app = await launchStore();
  await sendFix();
  expect(app.readings()).toMatchObject({
    address: { text: '110 Sejong-daero' },
    weather: { tempC: 3.4 },
  });
});

test('a shot is saved while both services stall', async () => {
  reverseGeocode.mockImplementation(never);
  getWeather.mockImplementation(never);
  await sendFix();
  await app.shoot();
  expect(storedPhotos()[0].fieldsShown).toEqual(['date', 'time', 'latlng', 'altitude']);
});

describe('the status line', () => {
  test('"No location" comes before everything', async () => {
    phone.permissions.location = 'denied';
    app = await launchStore();
    expect(status()).toBe('noLocation');
  });

  test('"Locating…" comes before being offline', () => {
    emit('network', { isConnected: false });
    expect(status()).toBe('locating');
  });

  test.each([
    ['pro', 'noWeather'],
    ['standard', 'accuracy'],
  ])('offline with the %s template it shows %s', async (template, shown) => {
    app.dispatch(templateChosen(template));
    emit('network', { isConnected: false });
    await sendFix();
    expect(status()).toBe(shown);
  });

  test('a refused request reads as weather unavailable', async () => {
    getWeather.mockRejectedValue(new Error('429'));
    await sendFix();
    expect(status()).toBe('noWeather');
  });
});
