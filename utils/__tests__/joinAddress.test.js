import joinAddress from '../joinAddress';

const place = (region, city, district, street, streetNumber) => ({
  region,
  city,
  district,
  street,
  streetNumber,
});

test.each([
  [place('경기도', '안양시', '동안구', '비산동', '100-1'), '경기도 안양시 동안구 비산동 100-1'],
  [place('인천광역시', null, '동구', '송현동', '10-2'), '인천광역시 동구 송현동 10-2'],
  [
    place('서울특별시', '서울특별시', '용답동', '자동차시장1길', '3'),
    '서울특별시 용답동 자동차시장1길 3',
  ],
  [place('경기도', '의정부시', '의정부동', '의정부동', '20-4'), '경기도 의정부시 의정부동 20-4'],
  [place('Seoul', 'Seoul', 'Jung-gu', 'Sejong-daero', '110'), '110 Sejong-daero, Jung-gu, Seoul'],
  [place('Seoul', null, 'Jung-gu', null, '110'), 'Jung-gu, Seoul'],
])('parts are joined in their script’s order, with no gaps or repeats (%#)', (parts, line) => {
  expect(joinAddress(parts, { areaOnly: false })).toBe(line);
});

test.each([
  ['대한민국 서울특별시 중구 세종대로 110', '대한민국', '서울특별시 중구 세종대로 110'],
  [
    '10 Downing St, London SW1A 2AA, United Kingdom',
    'United Kingdom',
    '10 Downing St, London SW1A 2AA',
  ],
])('the country is dropped from %j', (formattedAddress, country, line) => {
  expect(joinAddress({ formattedAddress, country }, { areaOnly: false })).toBe(line);
});

test('an area has no street, even when the geocoder gives a whole line', () => {
  const parts = {
    ...place('Seoul', null, 'Jung-gu', 'Sejong-daero', '110'),
    formattedAddress: '110 Sejong-daero',
  };
  expect(joinAddress(parts, { areaOnly: true })).toBe('Jung-gu, Seoul');
});
