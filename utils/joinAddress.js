import uniq from 'lodash/uniq';

const HANGUL = /[가-힣]/;

const present = (parts) => uniq(parts.filter(Boolean));

/** Korean lines start with the country and others end with it. */
function withoutCountry({ formattedAddress: line, country }) {
  if (line.endsWith(`, ${country}`)) return line.slice(0, -`, ${country}`.length);
  if (line.startsWith(`${country} `)) return line.slice(`${country} `.length);
  return line;
}

/** One line from a geocoder's place. With `areaOnly` it names the district and city, no street. */
export default function joinAddress(place, { areaOnly }) {
  if (place.formattedAddress && !areaOnly) return withoutCountry(place);

  const { region, city, district } = place;
  const { street, streetNumber } = areaOnly || !place.street ? {} : place;
  const largeToSmall = present([region, city, district, street, streetNumber]).join(' ');
  if (HANGUL.test(largeToSmall)) return largeToSmall;
  return present([present([streetNumber, street]).join(' '), district, city, region]).join(', ');
}
