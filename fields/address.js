import { coarseNote } from './latlng';

export default {
  key: 'address',
  icon: 'location-outline',
  row: 'address',
  needsFix: true,
  copyable: true,
  text(readings, settings, t) {
    const { address, fix } = readings;
    if (!address) return null;
    const text = address.near ? t('stamp.near', { address: address.text }) : address.text;
    // The coordinates carry the note when they are printed.
    const needsNote = fix.coarse && !settings.fields.latlng;
    return needsNote ? `${text} (${coarseNote(readings, settings, t)})` : text;
  },
};
