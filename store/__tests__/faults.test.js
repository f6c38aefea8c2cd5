import { takePicture } from '../../__mocks__/expo-camera';
import launchStore, {
  launchWithFix,
  leaveAndReturn,
  pass,
  storedPhotos,
} from '../../__tests__/support/launchStore';
import { denyPhotos, emit, phone } from '../../__tests__/support/phone';
import services from '../../services';
import { retryShot } from '../shots';

/** A `faultAt` that changes the phone the first time that a step comes up. */
function onceAt(step, change) {
  let done = false;
  return (name) => {
    if (done || name !== step) return;
    done = true;
    change();
  };
}

test('a hundred shots leave no image and no file behind', async () => {
  const app = await launchWithFix();
  for (let shot = 0; shot < 100; shot += 1) await app.shoot();
  expect([phone.assets.length, phone.openImages.size, phone.files.size]).toEqual([100, 0, 0]);
});

test('a capture of 50 MP is saved at 17 MP, and both bitmaps are released', async () => {
  phone.scene = { ...phone.scene, width: 8160, height: 6120, orientation: 1 };
  await (await launchWithFix()).shoot();
  expect([storedPhotos()[0].width, phone.openImages.size]).toEqual([4760, 0]);
});

describe('at the shutter', () => {
  const slowCapture = (delay) => () =>
    new Promise((resolve) => setTimeout(resolve, delay)).then(takePicture);

  test('a double tap takes one photo', async () => {
    const app = await launchWithFix();
    await app.shoot(slowCapture(300));
    await app.shoot(slowCapture(300));
    await pass(1000);
    expect(phone.assets).toHaveLength(1);
  });

  test('a capture that arrives after its timeout is still saved', async () => {
    await (await launchWithFix()).shoot(slowCapture(12_000));
    await pass(12_000);
    expect(phone.assets).toHaveLength(1);
  });

  test.each([
    [49e6, 'refused', 'notices.storageFull'],
    [51e6, 'queued', undefined],
  ])('with %d bytes free the shot is %s', async (freeBytes, outcome, notice) => {
    const app = await launchWithFix();
    phone.freeBytes = freeBytes;
    expect([await app.shoot(), app.notice()]).toEqual([outcome, notice]);
  });

  test('the 201st waiting shot is refused, with the reason', async () => {
    const app = await launchWithFix();
    emit('appState', 'inactive');
    for (let shot = 0; shot < 201; shot += 1) await app.shoot();
    expect([app.queue().length, app.notice()]).toEqual([200, 'notices.queueFull']);
  });

  test('a shot after a change of time zone has the new local time', async () => {
    const app = await launchWithFix();
    phone.timeZone = 'Europe/London';
    await app.shoot();
    expect(storedPhotos()[0].rows[0].text).toBe('2027-01-07 05:32:05');
  });
});

describe('causes outside the shot', () => {
  test('a disk that fills during a save holds the shot until there is room', async () => {
    const app = await launchWithFix({
      faultAt: onceAt('before library.save', () => (phone.freeBytes = 0)),
    });
    await app.shoot();
    await leaveAndReturn();
    await leaveAndReturn();
    expect([app.notice(), phone.assets.length]).toEqual(['notices.storageFull', 0]);

    phone.freeBytes = 1e9;
    await leaveAndReturn();
    expect(phone.assets).toHaveLength(1);
  });

  test('photo access withdrawn mid-queue holds the shot until it is given again', async () => {
    const app = await launchWithFix({ faultAt: onceAt('before library.save', denyPhotos) });
    await app.shoot();
    expect([app.notice(), phone.assets.length]).toEqual(['notices.photosDenied', 0]);

    phone.permissions.photos = 'granted';
    await leaveAndReturn();
    expect(phone.assets).toHaveLength(1);
  });

  test('being sent to the background while stamping is not held against the shot', async () => {
    const takeSnapshot = jest.fn(async () => {
      emit('appState', 'background');
      throw new Error('No view');
    });
    await (await launchWithFix({ takeSnapshot })).shoot();
    await leaveAndReturn();
    await leaveAndReturn();

    takeSnapshot.mockImplementation(services.takeSnapshot);
    await leaveAndReturn();
    expect(phone.assets).toHaveLength(1);
  });

  test('an entry that failed to be written is written later, while the queue stands still', async () => {
    let failing = false;
    const app = await launchWithFix({ faultAt: () => (failing ? 'fail' : null) });
    emit('appState', 'inactive');
    failing = true;
    await app.shoot();
    failing = false;
    await pass(2000);

    await launchStore();
    expect(storedPhotos()).toMatchObject([{ lat: 37.5665 }]);
  });

  test('a capture that can’t be moved at launch is neither swept nor in the way', async () => {
    const faultAt = (step) => (step === 'before files.move' ? 'fail' : null);
    await (await launchWithFix({ faultAt })).shoot();
    const app = await launchWithFix({ faultAt });
    expect([app.getState().device.launch, app.queue().length, phone.files.size]).toEqual([
      'ready',
      1,
      1,
    ]);
  });

  test('a capture that the phone removed is reported', async () => {
    const app = await launchWithFix();
    emit('appState', 'background');
    await app.shoot();
    phone.files.clear();
    expect((await launchStore()).notice()).toBe('notices.shotLost');
  });

  test('a capture that can’t be deleted holds up no other shot', async () => {
    const app = await launchWithFix({
      faultAt: (step) => (step === 'before files.remove' ? 'fail' : null),
    });
    await app.shoot();
    await app.shoot();
    expect(storedPhotos()).toHaveLength(2);
  });

  test('a capture whose entry is damaged can be saved with its own time and no place', async () => {
    const app = await launchWithFix();
    emit('appState', 'background');
    await app.shoot();
    phone.storage.set(`shot:${app.queue()[0].id}`, '{"id":');

    await pass(60_000);
    (await launchWithFix()).dispatch(retryShot(app.queue()[0].id));
    await pass();
    expect(storedPhotos()[0].rows.map(({ text }) => text)).toEqual([
      '2027-01-07 14:32:05',
      'Location unavailable',
    ]);
  });
});
