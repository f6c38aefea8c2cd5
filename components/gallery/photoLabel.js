import { readingsOf } from '../../models/photo';
import { formatTimestamp } from '../../utils/time';

/** How a photo is named to a screen reader: by its local date and time. */
export default function photoLabel(photo, t) {
  return t('gallery.tile', { when: formatTimestamp(readingsOf(photo)) });
}
