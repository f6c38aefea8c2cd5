import { exampleShot } from '../../__tests__/support/examples';
import { NOW } from '../../__tests__/support/phone';
import { FIELD_KEYS } from '../../models/templates';
import FIELDS from '..';
import composeStamp from '../composeStamp';

const stampOf = (options) => composeStamp(exampleShot(options));
const linesOf = (options) => stampOf(options).rows.map(({ text }) => text);
const NOWHERE = { fix: null, address: null, weather: null };

test('the manifest lists each field key once, in order', () => {
  expect(FIELDS.map(({ key }) => key)).toEqual(FIELD_KEYS);
});

describe('templates', () => {
  test('Minimal prints the date, time and address', () => {
    expect(linesOf({ template: 'minimal' })).toEqual([
      '2027-01-07 14:32:05',
      '110 Sejong-daero, Jung-gu, Seoul',
    ]);
  });

  test('Pro prints everything, with the UTC offset', () => {
    expect(
      linesOf({ template: 'pro', settings: { customText: 'Level 3 slab, before pour' } }),
    ).toEqual([
      '2027-01-07 14:32:05 UTC+09:00',
      '110 Sejong-daero, Jung-gu, Seoul',
      '37.56650, 126.97800',
      'Altitude 38 m · Facing 92° E · Overcast 3°C',
      'Level 3 slab, before pour',
    ]);
  });

  test('Pro in Korean has Korean labels', () => {
    expect(linesOf({ template: 'pro', settings: { language: 'ko' } })).toContain(
      '고도 38 m · 방향 92° 동 · 흐림 3°C',
    );
  });

  test('Custom with every field has no UTC offset', () => {
    expect(linesOf({ only: FIELD_KEYS })[0]).toBe('2027-01-07 14:32:05');
  });

  test('with every field off there is nothing to print', () => {
    expect(linesOf({ only: [] })).toEqual([]);
  });

  test('custom text of only spaces is left out', () => {
    expect(linesOf({ only: ['customText'], settings: { customText: '  ' } })).toEqual([]);
  });
});

describe('formats', () => {
  test.each([
    ['date', { dateFormat: 'DD/MM/YYYY' }, '07/01/2027'],
    ['date', { dateFormat: 'MM/DD/YYYY' }, '01/07/2027'],
    ['time', { use24h: false }, '2:32:05 PM'],
    ['time', { use24h: false, language: 'ko' }, '오후 2:32:05'],
    ['latlng', { coordFormat: 'dms' }, '37°33′59.4″N, 126°58′40.8″E'],
    ['altitude', { units: 'imperial' }, 'Altitude 125 ft'],
    ['weather', { units: 'imperial' }, 'Overcast 38°F'],
  ])('%s with %j is %s', (key, settings, line) => {
    expect(linesOf({ only: [key], settings })).toEqual([line]);
  });

  test('half past midnight is 12:30 AM', () => {
    const readings = { at: Date.parse('2027-01-07T00:30+09:00') };
    expect(linesOf({ only: ['time'], settings: { use24h: false }, readings })).toEqual([
      '12:30:00 AM',
    ]);
  });

  test('the time follows the offset at the shutter, not the zone that the phone is in now', () => {
    expect(linesOf({ template: 'pro', readings: { utcOffsetMin: -570 } })[0]).toBe(
      '2027-01-06 20:02:05 UTC-09:30',
    );
  });

  test.each([
    [359.7, 'Facing 0° N'],
    [22, 'Facing 22° N'],
    [23, 'Facing 23° NE'],
    [338, 'Facing 338° N'],
  ])('a bearing of %d is %s', (headingDeg, line) => {
    expect(linesOf({ only: ['compass'], readings: { headingDeg } })).toEqual([line]);
  });

  test.each([
    [{ code: '0', tempC: -0.4 }, 'Clear 0°C'],
    [{ code: '42', tempC: 3.4 }, '3°C'],
  ])('the weather %j is %s', (weather, line) => {
    expect(linesOf({ only: ['weather'], readings: { weather } })).toEqual([line]);
  });
});

describe('doubtful positions', () => {
  test.each([
    [100, 'metric', '37.56650, 126.97800'],
    [101, 'metric', '37.56650, 126.97800 ±101 m'],
    [101, 'imperial', '37.56650, 126.97800 ±331 ft'],
  ])('at ±%d m in %s units the line is %s', (accuracyM, units, line) => {
    expect(linesOf({ only: ['latlng'], fix: { accuracyM }, settings: { units } })).toEqual([line]);
  });

  test.each(['decimal', 'dms'])('a coarse fix has two decimals and no ± in %s', (coordFormat) => {
    const fix = { coarse: true, accuracyM: 2000 };
    expect(linesOf({ only: ['latlng'], fix, settings: { coordFormat } })).toEqual([
      '37.57, 126.98 approx.',
    ]);
  });

  test.each([
    [29, '37.57, 126.98 approx.'],
    [31, '37.57, 126.98 approx., as of 14:31'],
  ])('a coarse fix %d s old prints %s', (age, line) => {
    expect(linesOf({ only: ['latlng'], fix: { coarse: true, at: NOW - age * 1000 } })).toEqual([
      line,
    ]);
  });

  test('without coordinates, the address gives an old coarse fix’s time', () => {
    const readings = { address: { text: 'Jung-gu, Seoul', near: true } };
    expect(
      linesOf({ only: ['address'], readings, fix: { coarse: true, at: NOW - 600_000 } }),
    ).toEqual(['Near Jung-gu, Seoul (approx., as of 14:22)']);
  });

  test('a borrowed Korean address ends in 부근', () => {
    const readings = { address: { text: '세종대로 110', near: true } };
    expect(linesOf({ only: ['address'], readings, settings: { language: 'ko' } })).toEqual([
      '세종대로 110 부근',
    ]);
  });

  test.each(['address', 'latlng', 'altitude', 'weather'])(
    'a mocked fix is named beside %s',
    (key) => {
      expect(linesOf({ only: [key], fix: { mocked: true } })[1]).toBe('Simulated location');
    },
  );
});

describe('missing readings', () => {
  test('"Location off" prints once, and the compass stays', () => {
    expect(linesOf({ template: 'pro', readings: { ...NOWHERE, locationOff: true } })).toEqual([
      '2027-01-07 14:32:05 UTC+09:00',
      'Location off',
      'Facing 92° E',
    ]);
  });

  test('"Location unavailable" prints once', () => {
    expect(linesOf({ readings: NOWHERE })).toEqual(['2027-01-07 14:32:05', 'Location unavailable']);
  });

  test('a notice does not count as a printed field', () => {
    expect(stampOf({ readings: NOWHERE }).fieldsShown).toEqual(['date', 'time']);
  });

  test.each([[['address']], [['address', 'latlng']]])(
    'with %j on, coordinates stand in once',
    (only) => {
      expect(stampOf({ only, readings: { address: null } })).toMatchObject({
        rows: [{ text: '37.56650, 126.97800' }],
        fieldsShown: ['latlng'],
      });
    },
  );

  test('a missing altitude, bearing and weather leave no row', () => {
    const missing = { fix: { altitudeM: null }, readings: { headingDeg: null, weather: null } };
    expect(linesOf({ only: ['altitude', 'compass', 'weather'], ...missing })).toEqual([]);
  });

  test('sea level and due north are values like any other', () => {
    const zeros = { fix: { altitudeM: 0 }, readings: { headingDeg: 0 } };
    expect(linesOf({ only: ['altitude', 'compass'], ...zeros })).toEqual([
      'Altitude 0 m · Facing 0° N',
    ]);
  });
});
