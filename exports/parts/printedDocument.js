import escape from 'lodash/escape';
import { joinParts } from './summary';

// Lengths are in points.
export const A4 = { width: 595, height: 842 };
export const LETTER = { width: 612, height: 792 };
// Android's WebView drops HTML of over 15.7 MB. As base64, with the longest texts, this fits.
const BYTES_FOR_PHOTOS = 9.7e6;

/** What the printed formats have in common. */
export const PDF_FORMAT = {
  extension: 'pdf',
  mimeType: 'application/pdf',
  maxPhotos: 300,
  bytesFor: () => 15e6,
};

const MARGIN = 36;
const FOOTER = 24;
// A page exactly as tall as the paper can spill a blank one.
const SLACK = 4;

/** Deals items onto pages. One whose text would squeeze its photo gets a page to itself. */
export function fillPages(items, perPage) {
  const pages = [];
  for (const item of items) {
    const last = pages.at(-1);
    if (last?.length < perPage && !last[0].tall && !item.tall) last.push(item);
    else pages.push([item]);
  }
  return pages;
}

/** Adds to each entry a `picture`: HTML for the whole photo, as large as its box allows. */
export async function withPictures(entries, longSide, { inlinePhoto }) {
  const maxBytes = BYTES_FOR_PHOTOS / entries.length;
  const pictured = [];
  for (const entry of entries) {
    // expo-print can't load local files on iOS.
    const base64 = await inlinePhoto(entry, { longSide, maxBytes });
    pictured.push({
      ...entry,
      picture: `<div class="picture"><img src="data:image/jpeg;base64,${base64}"></div>`,
    });
  }
  return pictured;
}

/** We cut the pages ourselves, because iOS prints neither CSS page numbers nor running headers. */
export default function printedDocument(
  { title, pages, css, paper },
  { entries, details, language, t },
) {
  const credit = entries.some(({ hasWeather }) => hasWeather) && t('common.weatherCredit');
  const footnote = escape(joinParts([t('common.appName'), credit]));
  const page = (content, index) => `
    <section class="page">
      <main>${content}</main>
      <footer><span>${footnote}</span><span>${index + 1} / ${pages.length}</span></footer>
    </section>`;

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="author" content="${escape(details.author)}">
<title>${escape(title)}</title>
<style>
  @page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body {
    font-family: -apple-system, Roboto, sans-serif; color: #1c1a17; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  .page { width: ${paper.width}pt; height: ${paper.height - SLACK}pt; padding: ${MARGIN}pt ${MARGIN}pt 0; }
  .page + .page { page-break-before: always; }
  main { height: ${paper.height - 2 * MARGIN - FOOTER}pt; display: flex; flex-direction: column; }
  footer { display: flex; justify-content: space-between; padding-top: 12pt; font-size: 8pt; color: #5e5952; }
  main .tall { max-height: none; }
  .picture { flex: 1; position: relative; }
  .picture img { position: absolute; width: 100%; height: 100%; object-fit: contain; }
  ${css}
</style>
${pages.map(page).join('')}
</html>`;
}
