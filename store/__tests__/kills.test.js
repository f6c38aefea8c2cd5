import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { tagsIn } from '../../__tests__/support/fakeJpeg';
import launchStore, { pass, sendFix, storedPhotos } from '../../__tests__/support/launchStore';
import { NOW, emit, phone, resetPhone } from '../../__tests__/support/phone';
import { retryShot, selectFailedShots } from '../shots';

/** Shot number n is taken n minutes after NOW, at latitude n. */
async function takeShot(app, number) {
  jest.setSystemTime(NOW + number * 60_000);
  await sendFix({ latitude: number });
  return app.shoot();
}

/** Launches, then meets `fault` at the given write step, counted from when it is open. */
async function launchWithFault(fault, step) {
  const run = { steps: null };
  const faultAt = (name) => (run.steps?.push(name) === step ? fault : null);
  run.app = await launchStore({ faultAt });
  run.steps = [];
  return run;
}

/** Opens the app the next day, somewhere else. */
async function relaunch() {
  jest.setSystemTime(NOW + 86_400_000);
  const app = await launchStore();
  await sendFix({ latitude: -80 });
  return app;
}

const numberOf = (photo) => (Date.parse(photo.createdAt) - NOW) / 60_000;

/**
 * Each of these shots is in the library once, with one record and its own time and place. One whose
 * entry could not be written may lack its place, but never has another.
 */
async function expectExactly(numbers, unwritten = []) {
  const photos = sortBy(storedPhotos(), 'createdAt');
  expect(photos.map(numberOf)).toEqual(numbers);
  const assets = sortBy(phone.assets, 'creationTime');
  expect(assets.map(({ id }) => id)).toEqual(photos.map(({ assetId }) => assetId));

  for (const [index, number] of numbers.entries()) {
    const allowed = unwritten.includes(number) ? [number, null] : [number];
    expect(allowed).toContain(photos[index].lat);
    expect(allowed).toContain((await tagsIn(assets[index].bytes)).latitude ?? null);
  }

  expect([...phone.files.keys()]).toEqual([]);
  expect([...phone.storage.keys()].filter((key) => key.startsWith('shot:'))).toEqual([]);
}

beforeEach(() => {
  // With no address to cache, every write belongs to a shot.
  phone.places = [];
});

const WRITES = [
  'storage.set', // the entry
  'files.move', // the capture
  'storage.set', // the attempt
  'files.write', // the stamped file
  'storage.set', // that it is about to be saved
  'library.save',
  'files.remove', // the stamped file
  'storage.set', // the asset's id
  'library.addToAlbum',
  'storage.set', // the record
  'storage.set', // the number of the last page
  'files.remove', // the capture
  'storage.remove', // the entry
];
const STEPS = WRITES.flatMap((write) => [`before ${write}`, `after ${write}`]);

test('the steps listed here are all that a shot takes', async () => {
  const run = await launchWithFault(null);
  await takeShot(run.app, 1);
  expect(run.steps).toEqual(STEPS);
});

test('a kill before the first write leaves nothing, and the shutter was never free', async () => {
  const { app } = await launchWithFault('kill', 1);
  expect(await takeShot(app, 1)).toBeUndefined();
  await relaunch();
  await expectExactly([]);
});

const numbered = STEPS.map((name, index) => [index + 1, name]);

test.each(numbered.slice(1))('a kill at step %d, %s, leaves the shot saved once', async (step) => {
  const { app } = await launchWithFault('kill', step);
  await takeShot(app, 1);
  await relaunch();
  await expectExactly([1]);
  expect(phone.assets[0].album).toBe('Nalmark');
});

test.each(numbered)('a failure at step %d, %s, leaves the shot saved once', async (step) => {
  const { app } = await launchWithFault('fail', step);
  await takeShot(app, 1);
  await relaunch();
  await expectExactly([1]);
});

test('five shots and a kill during the second save give exactly five photos', async () => {
  const faultAt = (step) =>
    step === 'after library.save' && phone.assets.length === 2 ? 'kill' : null;
  const app = await launchStore({ faultAt });
  emit('appState', 'inactive');
  for (const number of [1, 2, 3, 4, 5]) await takeShot(app, number);
  emit('appState', 'active');
  await pass();
  expect(storedPhotos()).toHaveLength(1);

  await relaunch();
  await expectExactly([1, 2, 3, 4, 5]);
});

test('a shot that was killed while waiting for a fix takes none after the relaunch', async () => {
  await (await launchStore()).shoot();
  await launchStore();
  await sendFix();
  expect(storedPhotos()).toMatchObject([{ lat: null }]);
});

test('any sequence of shots, failures and kills saves each shot once', async () => {
  const step = fc.integer({ min: 1, max: 60 });
  const runs = fc.array(
    fc.record({
      shots: fc.integer({ min: 0, max: 3 }),
      inBurst: fc.boolean(),
      failAt: step,
      killAt: step,
    }),
    { maxLength: 5 },
  );

  async function savesEachOnce(script) {
    resetPhone();
    phone.places = [];
    const freed = [];
    const cutShort = [];
    const unwritten = [];

    for (const { shots, inBurst, failAt, killAt } of script) {
      let steps = 0;
      const faultAt = () => ({ [failAt]: 'fail', [killAt]: 'kill' })[(steps += 1)];
      const app = await launchStore({ faultAt });
      if (inBurst) emit('appState', 'inactive');
      for (let shot = 0; shot < shots && app.getState().device.launch === 'ready'; shot += 1) {
        const number = freed.length + cutShort.length + 1;
        if (failAt === steps + 1) unwritten.push(number);
        ((await takeShot(app, number)) === 'queued' ? freed : cutShort).push(number);
      }
      emit('appState', 'active');
      await pass();
    }

    const app = await relaunch();
    selectFailedShots(app.getState()).forEach(({ id }) => app.dispatch(retryShot(id)));
    await pass();

    // A shot whose shutter never came free is not promised, but is whole if it is there.
    const rescued = cutShort.filter((number) => storedPhotos().map(numberOf).includes(number));
    await expectExactly(sortBy([...freed, ...rescued]), unwritten);
  }
  await fc.assert(fc.asyncProperty(runs, savesEachOnce), { seed: 107, numRuns: 150 });
});
