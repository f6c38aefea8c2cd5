import escape from 'lodash/escape';
import { LANGUAGES, translatorFor } from '../locales';
import { STARTING_SETS } from '../models/project';
import { foldText } from '../utils/text';
import { captionLine, numberText } from './parts/entry';
import printedDocument, { A4, PDF_FORMAT, fillPages, withPictures } from './parts/printedDocument';
import { joinParts } from './parts/summary';

// The 사진대지 that Korean sites hand in.

const PHOTOS_A_PAGE = 2;
const LONG_SIDE = 1100;
// About five lines of Hangul.
const LONGEST_SHARED_REMARKS = 300;

/** Labels can be edited, so a row fills a box of the form only while it has that box's name. */
function rowNamed(key, boardRows) {
  const names = LANGUAGES.map((language) =>
    foldText(translatorFor(language)(`board.labels.${key}`)),
  );
  return boardRows.find(({ label }) => names.includes(foldText(label)));
}

function formValues(entry, t) {
  const { boardRows } = entry;
  const named = STARTING_SETS.construction.map((key) => rowNamed(key, boardRows));
  const [project, trade, location, description] = named.map((row) => row?.value);
  const otherRows = boardRows.filter((row) => !named.includes(row));

  const remarks = joinParts([
    numberText(entry, t),
    entry.simulated,
    ...otherRows.map(({ label, value }) => `${label}: ${value}`),
    captionLine(entry),
  ]);

  return {
    picture: entry.picture,
    project: project ?? entry.project,
    trade,
    location:
      location ??
      (entry.address ? joinParts([entry.address, entry.positionNote]) : entry.coordinates),
    description: joinParts([description ?? entry.customText, entry.phase]),
    date: entry.day,
    remarks,
    tall: remarks.length > LONGEST_SHARED_REMARKS,
  };
}

/** The 공사명 heads the page, so each has pages of its own. */
function paginate(forms) {
  const projects = [...new Set(forms.map(({ project }) => project))];
  return projects.flatMap((name) =>
    fillPages(
      forms.filter(({ project }) => project === name),
      PHOTOS_A_PAGE,
    ),
  );
}

function page(forms, title, { details, t }) {
  const box = (form, key, span = 1) =>
    `<th>${t(`exports.ledger.boxes.${key}`)}</th><td colspan="${span}" class="${key}">${escape(form[key])}</td>`;
  const photo = (form) => `
    <figure class="${form.tall ? 'tall' : ''}">${form.picture}<table>
      <tr>${box(form, 'trade')}${box(form, 'location')}</tr>
      <tr>${box(form, 'description')}${box(form, 'date')}</tr>
      ${form.remarks ? `<tr>${box(form, 'remarks', 3)}</tr>` : ''}
    </table></figure>`;

  return `
    <h1>${escape(title)}</h1>
    <table><tr>${box(forms[0], 'project')}</tr></table>
    ${forms.map(photo).join('')}
    <p>${escape(joinParts([details.company, details.author]))}</p>`;
}

const CSS = `
  main { gap: 8pt; font-size: 9pt; line-height: 1.3; }
  h1 { font-size: 17pt; text-align: center; }
  figure { flex: 1; max-height: 46%; display: flex; flex-direction: column; }
  .picture { border: 0.75pt solid; border-bottom: 0; }
  .picture img { padding: 5pt; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { height: 22pt; padding: 2pt 6pt; border: 0.75pt solid; }
  th { width: 62pt; padding: 2pt; line-height: 1.1; white-space: pre-line; background: #f2f2f2; }
  .project { font-size: 10pt; font-weight: bold; }
  .remarks { font-size: 7.5pt; }
  main p { margin-top: auto; text-align: right; }`;

export default {
  ...PDF_FORMAT,
  key: 'ledger',
  icon: 'grid-outline',
  titleSetting: 'ledgerTitle',

  async write(job, tools) {
    const title = job.details.title || job.t('exports.ledger.title');
    const entries = await withPictures(job.entries, LONG_SIDE, tools);
    const forms = entries.map((entry) => formValues(entry, job.t));
    const pages = paginate(forms).map((onPage) => page(onPage, title, job));
    return tools.print(printedDocument({ title, pages, paper: A4, css: CSS }, job), A4);
  },
};
