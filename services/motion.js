import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

const SAMPLE_INTERVAL_MS = 100;

/** Acceleration with Android's signs on both platforms: lying face up is z = +1. */
export function watchAcceleration(onChange) {
  const sign = Platform.OS === 'ios' ? -1 : 1;
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscription = Accelerometer.addListener(({ x, y, z }) =>
    onChange({ x: sign * x, y: sign * y, z: sign * z }),
  );
  return () => subscription.remove();
}

/** Reports `{ acceleration, magneticField }`. A phone with no magnetometer reports nothing. */
export default function watchMotion(onSample) {
  let acceleration = null;
  const stopAcceleration = watchAcceleration((latest) => {
    acceleration = latest;
  });

  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscription = Magnetometer.addListener(({ x, y, z }) => {
    if (acceleration) onSample({ acceleration, magneticField: { x, y, z } });
  });

  return () => {
    stopAcceleration();
    subscription.remove();
  };
}
