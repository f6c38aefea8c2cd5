import { isIos, listen } from '../__tests__/support/phone';

// Tests send acceleration with Android's signs.
const asReported = ({ x, y, z }) => (isIos ? { x: -x, y: -y, z: -z } : { x, y, z });

export const Accelerometer = {
  setUpdateInterval() {},
  addListener: (listener) => listen('acceleration', (vector) => listener(asReported(vector))),
};

export const Magnetometer = {
  setUpdateInterval() {},
  addListener: (listener) => listen('magneticField', listener),
};
