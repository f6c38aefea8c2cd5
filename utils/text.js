import deburr from 'lodash/deburr';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
// Control codes, direction overrides, zero-width spaces and halves of an emoji.
const UNPRINTABLE =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2066-\u2069\ufeff\ufffe\uffff\ud800-\udfff]/gu;
// One character can carry any number of accents, so the stored length needs its own bound.
const MAX_UNITS_PER_CHARACTER = 4;

/** Counts as a reader does: an emoji or a Hangul syllable is one character. */
export const countCharacters = countGraphemes;

/**
 * What a text field keeps of typed or pasted text. Ordinary typing comes back unchanged, because
 * rewriting a field in the middle of a syllable breaks Hangul input.
 */
export function limitText(text, limit, { multiline = false } = {}) {
  const printable = text
    .replace(LINE_BREAK, multiline ? '\n' : ' ')
    .replace(/\t/g, ' ')
    .replace(UNPRINTABLE, '')
    .normalize('NFC');

  let kept = '';
  let count = 0;
  for (const character of splitGraphemes(printable)) {
    if (count === limit || kept.length + character.length > limit * MAX_UNITS_PER_CHARACTER) break;
    kept += character;
    count += 1;
  }
  return kept;
}

/** Like `limitText`, but an edit in the middle loses its own excess and not the text's end. */
export function limitEdit(before, after, limit, options) {
  const [old, edited] = [before, after].map((text) => [...splitGraphemes(text)]);
  if (edited.length <= limit) return limitText(after, limit, options);

  const unchangedStart = old.findIndex((character, index) => character !== edited[index]);
  const end = [];
  while (unchangedStart >= 0 && old.length > unchangedStart && old.at(-1) === edited.at(-1)) {
    end.unshift(old.pop());
    edited.pop();
  }
  const start = limitText(edited.join(''), limit - end.length, options);
  return limitText(start + end.join(''), limit, options);
}

export function tidySpaces(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** The form in which texts are compared: case, accents, stray spaces and Unicode form are gone. */
export function foldText(text) {
  // Hangul is composed again, or 보 would match the start of 복도.
  const plain = deburr(text.replace(UNPRINTABLE, '').normalize('NFKD')).normalize('NFC');
  return (
    tidySpaces(plain.toLowerCase())
      // Phone keyboards curl quotes, and Korean spacing varies from writer to writer.
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/ ?([가-힣]+) ?/g, '$1')
  );
}
