/** An upper estimate, in ems, that holds for the system fonts of both platforms. */
function widthOf(character) {
  if (/[ .,:;'ijl]/.test(character)) return 0.33;
  if (/[mwMW@%]/.test(character)) return 1;
  if (/[a-z0-9-]/.test(character)) return 0.66;
  if (/[ -~]/.test(character)) return 0.8;
  if (/[\u00a0-\u1fff\u3000-\ud7a3]/.test(character)) return 1.02;
  return 1.4;
}

export function widthInEms(text) {
  return [...text].reduce((sum, character) => sum + widthOf(character), 0);
}

/**
 * The most lines that a text can wrap to in a box `ems` wide. It lets a layout make room for text
 * before anything is drawn.
 */
export function countLines(text, ems) {
  let lines = 1;
  let used = 0;
  const breakBefore = (width) => {
    if (used === 0 || used + width <= ems) return;
    lines += 1;
    used = 0;
  };

  for (const word of text.split(/\s+/)) {
    breakBefore(widthInEms(word));
    // Only a word longer than the whole line breaks again in here.
    for (const width of [...word].map(widthOf)) {
      breakBefore(width);
      used += width;
    }
    used += widthOf(' ');
  }
  return lines;
}
