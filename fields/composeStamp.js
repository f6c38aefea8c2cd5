import groupBy from 'lodash/groupBy';
import { translatorFor } from '../locales';
import FIELDS from '.';

function printedBoard({ number, board }, t) {
  return {
    number: t('board.number', { number }),
    phase: board.phase && t(`board.printedPhases.${board.phase}`),
    rows: board.rows,
  };
}

/**
 * What the stamp says: its `rows` of `{ key, text }`, the `fieldsShown` in them, and the `board` of
 * the project that it is filed under. `settings.language` must be a language, not "system".
 */
export default function composeStamp({ readings, settings, filing }) {
  const t = translatorFor(settings.language);
  const wanted = { ...settings.fields };
  if (wanted.address && !readings.address) wanted.latlng = true;

  const parts = [];
  const shown = [];
  for (const field of FIELDS.filter(({ key }) => wanted[key])) {
    const text = field.text(readings, settings, t);
    if (text) {
      parts.push({ row: field.row, text });
      shown.push(field);
    } else if (field.key === 'latlng') {
      const reason = readings.locationOff ? 'stamp.locationOff' : 'stamp.locationUnavailable';
      parts.push({ row: 'noLocation', text: t(reason) });
    }
  }
  if (readings.fix?.mocked && shown.some(({ needsFix }) => needsFix)) {
    parts.push({ row: 'simulated', text: t('stamp.simulated') });
  }

  const rows = Object.entries(groupBy(parts, 'row')).map(([key, rowParts]) => ({
    key,
    text: rowParts.map(({ text }) => text).join(key === 'when' ? ' ' : ' · '),
  }));
  return {
    board: filing?.board ? printedBoard(filing, t) : null,
    rows,
    fieldsShown: shown.map(({ key }) => key),
    textSize: settings.textSize,
  };
}
