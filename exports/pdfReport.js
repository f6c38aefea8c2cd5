import chunk from 'lodash/chunk';
import escape from 'lodash/escape';
import sumBy from 'lodash/sumBy';
import { countLines } from '../utils/measureText';
import { formatTimestamp, formatUtcOffset } from '../utils/time';
import { captionLine, numberText } from './parts/entry';
import printedDocument, {
  A4,
  LETTER,
  PDF_FORMAT,
  fillPages,
  withPictures,
} from './parts/printedDocument';
import { dayRange, joinParts, projectNames } from './parts/summary';

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const NAMED_PROJECTS = 3;

// By photos a page. `longSide` is in pixels, and `text` is the room for a photo's text, in points.
const LAYOUTS = {
  1: { columns: 1, rows: 1, longSide: 1400, fontSize: 10, text: { width: 523, height: 300 } },
  2: {
    columns: 1,
    rows: 2,
    longSide: 1100,
    fontSize: 9,
    text: { width: 160, height: 280, beside: true },
  },
  4: { columns: 2, rows: 2, longSide: 800, fontSize: 8, text: { width: 254, height: 165 } },
};
const LINE_HEIGHT = 1.35;
const GAP = 14;

/** A photo goes by its project's number, or else by its `order` in the report. */
function textLines(entry, order, t) {
  const { moment } = entry;
  const time = `${formatTimestamp(moment)} UTC${formatUtcOffset(moment.utcOffsetMin)}`;
  return [
    {
      style: 'strong',
      text: joinParts([numberText(entry, t) || `#${order}`, entry.phase]),
    },
    { style: 'strong', text: time },
    { text: entry.address },
    { text: joinParts([entry.coordinates, entry.simulated]) },
    { text: entry.conditions },
    ...entry.boardRows.map(({ label, value }) => ({ label, text: value })),
    { label: t('fields.customText'), text: entry.customText },
    { label: t('caption.title'), text: captionLine(entry) },
  ].filter(({ text }) => text);
}

function card({ picture, lines }) {
  const line = ({ style = '', label, text }) =>
    `<p class="${style}">${label ? `<span>${escape(label)}:</span> ` : ''}${escape(text)}</p>`;
  return `<figure>${picture}<figcaption>${lines.map(line).join('')}</figcaption></figure>`;
}

function row({ cards, tall }) {
  return `<div class="row ${tall ? 'tall' : ''}">${cards.map(card).join('')}</div>`;
}

function paginate(cards, { columns, rows, fontSize, text: room }) {
  const ems = room.width / fontSize;
  const textHeight = ({ lines }) =>
    sumBy(lines, ({ label, text }) => countLines(joinParts([label, text], ': '), ems)) *
    fontSize *
    LINE_HEIGHT;

  const toRow = (inRow) => ({
    cards: inRow,
    tall: inRow.some((each) => textHeight(each) > room.height),
  });
  return fillPages(chunk(cards, columns).map(toRow), rows);
}

function heading(title, { entries, details, t }) {
  const projects = projectNames(entries);
  const facts = [
    [
      'projects.project',
      projects.length > NAMED_PROJECTS
        ? t('exports.projectCount', { number: projects.length })
        : projects.join(', '),
    ],
    ['search.dates', dayRange(entries).join(' – ')],
    ['exports.photos', t('common.photoCount', { count: entries.length })],
    ['exports.company', details.company],
    ['exports.author', details.author],
  ];
  const fact = ([key, value]) => (value ? `<p><span>${t(key)}:</span> ${escape(value)}</p>` : '');
  return `<header><h1>${escape(title)}</h1><div>${facts.map(fact).join('')}</div></header>`;
}

const besideCss = ({ width }) => `
  .row:not(.tall) figure { flex-direction: row; gap: ${GAP}pt; }
  .row:not(.tall) figcaption { width: ${width}pt; padding: 0; }`;

const cssFor = ({ columns, rows, fontSize, text }) => `
  main { gap: ${GAP}pt; line-height: ${LINE_HEIGHT}; }
  main span { color: #5e5952; }
  header { padding-bottom: 8pt; border-bottom: 2pt solid #ffac32; font-size: 9pt; }
  header div { display: flex; flex-wrap: wrap; column-gap: 14pt; }
  h1 { margin-bottom: 3pt; font-size: 17pt; }
  .row { flex: 1; max-height: ${100 / rows}%; display: flex; gap: ${GAP}pt; }
  figure { width: calc((100% - ${(columns - 1) * GAP}pt) / ${columns}); display: flex; flex-direction: column; }
  .picture { background: #f2f2f2; }
  figcaption { padding-top: 5pt; font-size: ${fontSize}pt; }
  .strong { font-weight: bold; }
  ${text.beside ? besideCss(text) : ''}`;

export default {
  ...PDF_FORMAT,
  key: 'report',
  icon: 'document-text-outline',
  titleSetting: 'reportTitle',
  hasLayouts: true,

  async write(job, tools) {
    const { details, region, t } = job;
    const layout = LAYOUTS[details.photosPerPage];
    const paper = LETTER_REGIONS.includes(region) ? LETTER : A4;
    const title = details.title || t('exports.report.title');

    const entries = await withPictures(job.entries, layout.longSide, tools);
    const cards = entries.map((entry, index) => ({
      picture: entry.picture,
      lines: textLines(entry, index + 1, t),
    }));
    const pages = paginate(cards, layout).map((rows) => rows.map(row).join(''));
    pages[0] = heading(title, job) + pages[0];

    return tools.print(printedDocument({ title, pages, paper, css: cssFor(layout) }, job), paper);
  },
};
