import { dayOf, formatDayAs } from '../utils/time';

const PATTERNS = {
  'YYYY-MM-DD': 'yyyy-MM-dd',
  'DD/MM/YYYY': 'dd/MM/yyyy',
  'MM/DD/YYYY': 'MM/dd/yyyy',
};

export default {
  key: 'date',
  icon: 'calendar-outline',
  row: 'when',
  text(readings, { dateFormat }) {
    return formatDayAs(dayOf(readings), PATTERNS[dateFormat]);
  },
};
