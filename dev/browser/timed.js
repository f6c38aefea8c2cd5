import mapValues from 'lodash/mapValues';

/** Tells `window.preview.onCall` of each async call, so the benchmark can leave stand-ins out. */
export default function timed(services, prefix = '') {
  return mapValues(services, (service, key) => {
    if (typeof service !== 'function') return timed(service, `${key}.`);
    return (...args) => {
      const start = performance.now();
      const report = () =>
        window.preview.onCall?.({ name: prefix + key, args, start, end: performance.now() });
      const result = service(...args);
      return result instanceof Promise ? result.finally(report) : result;
    };
  });
}
