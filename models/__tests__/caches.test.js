import { FIX, latitudeNorthBy } from '../../__tests__/support/examples';
import { NOW } from '../../__tests__/support/phone';
import { addressEntry, findAddress, needsAddress } from '../addressCache';
import { withEntry } from '../placeCache';
import { findWeather, needsWeather, weatherEntry } from '../weatherCache';

function request({ metres = 0, minutes = 0, language = 'en', ...fix } = {}) {
  return {
    fix: { ...FIX, lat: latitudeNorthBy(metres), ...fix },
    now: NOW + minutes * 60_000,
    language,
  };
}

describe('addresses', () => {
  const cache = [addressEntry('110 Sejong-daero', request())];
  const exact = { text: '110 Sejong-daero', near: false };
  const borrowed = { text: '110 Sejong-daero', near: true };

  test.each([
    [{ metres: 24 }, exact],
    [{ metres: 26 }, borrowed],
    [{ metres: 199 }, borrowed],
    [{ metres: 201 }, null],
    [{ accuracyM: 100 }, exact],
    [{ accuracyM: 101 }, borrowed],
    [{ minutes: 24 * 60 - 1 }, exact],
    [{ minutes: 24 * 60 + 1 }, null],
    [{ minutes: 24 * 60 + 1, metres: 100 }, null],
    [{ language: 'ko' }, null],
    [{ coarse: true }, null],
  ])('with %j the address is %j', (change, address) => {
    expect(findAddress(cache, request(change))).toEqual(address);
  });

  test.each([
    [{ metres: 24 }, false],
    [{ metres: 26 }, true],
    [{ minutes: 24 * 60 + 1 }, true],
    [{ language: 'ko' }, true],
  ])('with %j the need for a lookup is %j', (change, needed) => {
    expect(needsAddress(cache, request(change))).toBe(needed);
  });

  test('the nearest address wins over the newest', () => {
    const both = withEntry(cache, addressEntry('124 Sejong-daero', request({ metres: 90 })));
    expect(findAddress(both, request({ metres: 10 }))).toEqual(exact);
  });
});

describe('weather', () => {
  const overcast = { code: '3', tempC: 3.4 };
  const cache = [weatherEntry(overcast, request())];

  test.each([
    [{ minutes: 29 }, false],
    [{ minutes: 31 }, true],
    [{ metres: 990 }, false],
    [{ metres: 1010 }, true],
  ])('with %j the need for a request is %j', (change, needed) => {
    expect(needsWeather(cache, request(change))).toBe(needed);
  });

  test.each([
    [{ minutes: 59 }, overcast],
    [{ minutes: 61 }, null],
    [{ metres: 990 }, overcast],
    [{ metres: 1010 }, null],
  ])('with %j the weather is %j', (change, weather) => {
    expect(findWeather(cache, request(change))).toEqual(weather);
  });
});

test('a cache keeps 200 places', () => {
  const drive = Array.from({ length: 250 }, (_, step) =>
    addressEntry('A', request({ metres: step * 30 })),
  );
  expect(drive.reduce(withEntry, [])).toHaveLength(200);
});
