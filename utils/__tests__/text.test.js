import { countCharacters, limitEdit, limitText } from '../text';

test.each([
  [60, 60],
  [61, 60],
  [70, 60],
])('of %d characters, %d are kept', (typed, kept) => {
  expect(limitText('a'.repeat(typed), 60)).toHaveLength(kept);
});

test.each([
  ['meter 4821', 'Bldg meter 4821', 'Blmeter 4821'],
  ['meter 4821', 'meter 4821 north', 'meter 4821 n'],
  ['meter 4821', 'water main, west', 'water main, '],
])('editing %j into %j keeps %j of 12', (before, after, kept) => {
  expect(limitEdit(before, after, 12)).toBe(kept);
});

test('an emoji at the limit is kept whole', () => {
  expect(limitText('abc👷🏽‍♀️d', 4)).toBe('abc👷🏽‍♀️');
});

test('an emoji counts as one character', () => {
  expect(countCharacters('👷🏽‍♀️🇰🇷')).toBe(2);
});

test('half an emoji is dropped', () => {
  expect(limitText('ok\ud83d', 60)).toBe('ok');
});

test.each(['\n', '\r\n', '\u2028', '\t'])('a pasted %j becomes one space', (separator) => {
  expect(limitText(`a${separator}b`, 60)).toBe('a b');
});

test('a multiline field keeps its line breaks', () => {
  expect(limitText('a\r\nb', 60, { multiline: true })).toBe('a\nb');
});

test('decomposed Hangul gives the same text as composed', () => {
  expect(limitText('철근'.repeat(30).normalize('NFD'), 60)).toBe('철근'.repeat(30));
});

test.each(['ㅊ', '처', '철ㄱ', '철근 ', 'ㄱㆍ'])(
  'Hangul being typed, %j, is not rewritten',
  (text) => {
    expect(limitText(text, 60)).toBe(text);
  },
);

test('control codes and direction overrides are dropped', () => {
  expect(limitText('\ufeffa\0b\u202ec', 60)).toBe('abc');
});

test('one letter under thousands of accents is not stored', () => {
  expect(limitText(`ok x${'\u0301'.repeat(5000)}`, 60)).toBe('ok ');
});
