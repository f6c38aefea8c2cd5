import pTimeout from 'p-timeout';
import { SECOND } from './time';

/** Rejects if a call has not settled in time, so that one that hangs can't stop what waits on it. */
export default function inTime(promise, milliseconds = 30 * SECOND) {
  return pTimeout(promise, { milliseconds });
}
