const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export default {
  key: 'compass',
  icon: 'compass-outline',
  row: 'conditions',
  text({ headingDeg }, settings, t) {
    if (headingDeg == null) return null;
    const degrees = Math.round(headingDeg) % 360;
    const point = POINTS[Math.round(degrees / 45) % POINTS.length];
    return t('stamp.facing', { degrees, point: t(`compass.${point}`) });
  },
};
