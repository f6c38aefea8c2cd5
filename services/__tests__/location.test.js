import { emit, onAndroid, onIos, phone, position } from '../../__tests__/support/phone';
import reverseGeocode from '../geocoder';
import * as location from '../location';

async function fixFrom(report) {
  const onFix = jest.fn();
  await location.watch(onFix);
  emit('position', position(report));
  return onFix.mock.calls[0][0];
}

test('a phone that stands still in airplane mode gets fixes', async () => {
  phone.online = false;
  expect(await fixFrom()).toMatchObject({ lat: 37.5665, lng: 126.978, accuracyM: 8 });
});

test('a geocoder with no result throws', async () => {
  phone.places = [];
  await expect(reverseGeocode(0, 0, 'en')).rejects.toThrow('no address');
});

onIos(() => {
  test('38 m is already above sea level', async () => {
    expect((await fixFrom({ altitude: 38 })).altitudeM).toBe(38);
  });

  test('an altitude with a negative accuracy is missing', async () => {
    expect((await fixFrom({ altitude: 0, altitudeAccuracy: -1 })).altitudeM).toBeNull();
  });

  test('coordinates with a negative accuracy are no fix', async () => {
    expect(await fixFrom({ accuracy: -1 })).toBeNull();
  });
});

onAndroid(() => {
  test('61 m above the ellipsoid in Seoul is 38 m above the sea', async () => {
    expect((await fixFrom({ altitude: 61 })).altitudeM).toBeCloseTo(38, 0);
  });

  test('an altitude of 0 with no accuracy is missing', async () => {
    expect((await fixFrom({ altitude: 0, altitudeAccuracy: 0 })).altitudeM).toBeNull();
  });

  test('a mocked position is flagged', async () => {
    expect((await fixFrom({ mocked: true })).mocked).toBe(true);
  });
});
