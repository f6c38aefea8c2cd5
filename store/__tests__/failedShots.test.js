import { pictureIn, tagsIn } from '../../__tests__/support/fakeJpeg';
import { launchWithFix, pass, storedPhotos } from '../../__tests__/support/launchStore';
import { never, phone } from '../../__tests__/support/phone';
import { discardShot, retryShot } from '../shots';

describe('a shot that fails twice', () => {
  async function failOneShot(snapshot = 'blank') {
    const app = await launchWithFix();
    phone.snapshot = snapshot;
    await app.shoot();
    phone.snapshot = 'ok';
    return app;
  }

  test.each(['blank', 'cutOff'])(
    'a %s snapshot is never saved, and the capture is kept',
    async (snapshot) => {
      const app = await failOneShot(snapshot);
      expect([app.notice(), phone.encodes, phone.assets.length]).toEqual([
        'notices.shotFailed',
        2,
        0,
      ]);
      expect([...phone.files.keys()]).toEqual([expect.stringContaining('/documents/shots/')]);
    },
  );

  test('a photo that is truly dark is no failure', async () => {
    phone.scene.color = [0, 0, 0];
    await (await launchWithFix()).shoot();
    expect(phone.assets).toHaveLength(1);
  });

  test('two crashes while stamping count as two failures', async () => {
    await (await launchWithFix({ takeSnapshot: never })).shoot();
    await launchWithFix({ takeSnapshot: never });
    expect((await launchWithFix()).failed()).toHaveLength(1);
  });

  test('a snapshot that never returns counts as a failure', async () => {
    const app = await launchWithFix({ takeSnapshot: never });
    await app.shoot();
    await pass(60_000);
    expect(app.failed()).toHaveLength(1);
  });

  test('it does not block the next shot', async () => {
    const app = await failOneShot();
    await app.shoot();
    expect([phone.assets.length, app.failed().length]).toEqual([1, 1]);
  });

  test('Retry saves it with its original time', async () => {
    const app = await failOneShot();
    await pass(60_000);
    app.dispatch(retryShot(app.failed()[0].id));
    await pass();
    expect(storedPhotos()[0].rows[0].text).toBe('2027-01-07 14:32:05');
  });

  describe('saved without a stamp', () => {
    beforeEach(async () => {
      const app = await failOneShot();
      app.dispatch(retryShot(app.failed()[0].id, { unstamped: true }));
      await pass();
    });

    test('it keeps the capture’s own pixels and orientation', async () => {
      expect(pictureIn(phone.assets[0].bytes)).toEqual(phone.scene);
      expect(await tagsIn(phone.assets[0].bytes)).toMatchObject({ Orientation: 6 });
    });

    test('it prints nothing, so its file holds no position', async () => {
      expect(storedPhotos()[0].fieldsShown).toEqual([]);
      expect(await tagsIn(phone.assets[0].bytes)).not.toHaveProperty('GPSLatitude');
    });
  });

  test('Discard removes it for good', async () => {
    const app = await failOneShot();
    await app.dispatch(discardShot(app.failed()[0]));
    expect([(await launchWithFix()).queue(), phone.files.size, phone.assets]).toEqual([[], 0, []]);
  });
});
