import groupBy from 'lodash/groupBy';
import { translatorFor } from '../locales';
import FIELDS from '.';

/**
 * What the stamp says for these readings: its `rows` of `{ key, text }`, and `fieldsShown`, the
 * fields whose values are in them. `settings.language` must be a language, not "system".
 */
export default function composeStamp({ readings, settings }) {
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
  return { rows, fieldsShown: shown.map(({ key }) => key), textSize: settings.textSize };
}
