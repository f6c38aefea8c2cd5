import en from '../en';
import ko from '../ko';
import systemEn from '../system/en.json';
import systemKo from '../system/ko.json';

/** Each key with the placeholders of its text, such as "stamp.near %{address}". */
function outline(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [prefix + key, ...(text.match(/%\{\w+\}/g) ?? []).sort()].join(' ')
      : outline(text, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(outline(ko)).toEqual(outline(en));
});

test('the texts that the system shows exist in both languages', () => {
  expect(outline(systemKo)).toEqual(outline(systemEn));
});

test('all 28 of Open-Meteo’s weather codes have a text', () => {
  expect(Object.keys(en.weather).join(' ')).toBe(
    '0 1 2 3 45 48 51 53 55 56 57 61 63 65 66 67 71 73 75 77 80 81 82 85 86 95 96 99',
  );
});
