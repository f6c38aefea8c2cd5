import { formatTimeOfDay, formatUtcOffset } from '../utils/time';

export default {
  key: 'time',
  icon: 'time-outline',
  row: 'when',
  text(readings, { use24h, template }, t) {
    const time = formatTimeOfDay(readings, { use24h }, t);
    return template === 'pro' ? `${time} UTC${formatUtcOffset(readings.utcOffsetMin)}` : time;
  },
};
