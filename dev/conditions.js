// The world as the stand-ins report it. docs/preview.md describes each condition.
let conditions = {
  permissions: { camera: 'ask', location: 'ask', photos: 'ask' },
  scene: null,
  turn: 0,
  fix: { lat: 37.5665, lng: 126.978, accuracyM: 8, altitudeM: 38, mocked: false },
  locationServices: true,
  headingDeg: 92,
  address: null,
  weather: { code: 3, tempC: 3.4 },
  online: true,
  diskFull: false,
  ad: 'show',
  camera: 'ok',
  snapshot: 'ok',
  storage: 'ok',
  deletePrompt: 'allow',
};

const listeners = new Set();

export const getConditions = () => conditions;

export function setConditions(changes) {
  const permissions = { ...conditions.permissions, ...changes.permissions };
  conditions = { ...conditions, ...changes, permissions };
  listeners.forEach((listener) => listener(changes));
}

export function onConditions(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A condition's value once it is no longer "stall". Rejects if that is "fail". */
export async function answerOf(name) {
  while (conditions[name] === 'stall') await new Promise((resolve) => setTimeout(resolve, 200));
  if (conditions[name] === 'fail') throw new Error(`The ${name} stand-in is set to fail`);
  return conditions[name];
}
