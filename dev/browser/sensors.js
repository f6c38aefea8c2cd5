import { getConditions, onConditions } from '../conditions';

/** Calls now, on every interval and whenever the conditions change, until it is stopped. */
function repeat(report, interval) {
  report();
  const timer = setInterval(report, interval);
  const stopListening = onConditions(report);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

function currentFix() {
  const { fix, locationServices } = getConditions();
  if (!fix || !locationServices) return null;
  return { accuracyM: 8, altitudeM: null, mocked: false, ...fix, at: Date.now() };
}

/** The sensors of an upright phone whose rear lens points at this bearing. */
function sampleFacing(headingDeg) {
  const angle = (headingDeg * Math.PI) / 180;
  const earth = { x: -30 * Math.sin(angle), y: -40, z: -30 * Math.cos(angle) };
  const magneticField = headingDeg == null ? { x: 0, y: 0, z: 0 } : earth;
  return { acceleration: { x: 0, y: 1, z: 0 }, magneticField };
}

export default {
  location: {
    isEnabled: async () => getConditions().locationServices,
    watch: async (onFix) => repeat(() => onFix(currentFix()), 1000),
    lastKnownFix: async () => null,
    requestFix: async () => currentFix(),
  },
  watchMotion: (onSample) => repeat(() => onSample(sampleFacing(getConditions().headingDeg)), 100),
  watchOnline(onChange) {
    onChange(getConditions().online);
    return onConditions(() => onChange(getConditions().online));
  },
};
