import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { takeReadings } from '../store/readings';
import { SECOND } from '../utils/time';

const SAMPLE_INTERVAL_MS = 250;

const toTheSecond = (readings) => ({ ...readings, at: Math.floor(readings.at / SECOND) });

/** What the shutter would freeze now. It is sampled, so fast sensors don't cause fast renders. */
export default function useLiveReadings(camera) {
  const dispatch = useDispatch();
  const [readings, setReadings] = useState(() => dispatch(takeReadings(camera)));

  useEffect(() => {
    const timer = setInterval(() => {
      const latest = dispatch(takeReadings(camera));
      setReadings((shown) => (isEqual(toTheSecond(shown), toTheSecond(latest)) ? shown : latest));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, camera]);

  return readings;
}
