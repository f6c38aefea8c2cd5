import { formatTemperature } from '../utils/units';

export default {
  key: 'weather',
  icon: 'partly-sunny-outline',
  row: 'conditions',
  needsFix: true,
  credit: 'common.weatherCredit',
  text({ weather }, { units }, t) {
    if (!weather) return null;
    // A code that the table lacks leaves the temperature standing alone.
    const sky = t(`weather.${weather.code}`, { defaultValue: '' });
    return `${sky} ${formatTemperature(weather.tempC, units)}`.trim();
  },
};
