import launchStore, { sendFix, storedPhotos } from '../../__tests__/support/launchStore';
import {
  denyPhotos,
  onAndroid,
  onIos,
  phone,
  setAndroidVersion,
} from '../../__tests__/support/phone';
import { checkPresence, deletePhotos, sharePhotos } from '../libraryActions';

let app;
let photos;

beforeEach(async () => {
  app = await launchStore();
  await sendFix();
  for (let shot = 0; shot < 3; shot += 1) await app.shoot();
  photos = storedPhotos();
});

describe('presence', () => {
  test('a photo that was deleted elsewhere is missing', async () => {
    phone.assets.shift();
    expect((await app.dispatch(checkPresence(photos))).missing).toEqual([photos[0]]);
  });

  test('lost permission never reads as missing', async () => {
    denyPhotos();
    expect(await app.dispatch(checkPresence(photos))).toMatchObject({
      missing: [],
      hidden: photos,
    });
  });

  onIos(() => {
    test('under limited access an absent photo may only be hidden', async () => {
      phone.permissions.photos = 'limited';
      phone.assets.shift();
      expect(await app.dispatch(checkPresence(photos))).toMatchObject({
        missing: [],
        hidden: [photos[0]],
      });
    });
  });
});

describe('deleting', () => {
  test('two photos go with one system prompt, files and records', async () => {
    await app.dispatch(deletePhotos(photos.slice(0, 2)));
    expect([storedPhotos(), phone.assets.length, phone.prompts]).toEqual([[photos[2]], 1, 1]);
  });

  test('a cancelled system prompt keeps the photos and their records', async () => {
    phone.deletePrompt = 'cancel';
    await app.dispatch(deletePhotos(photos));
    expect([storedPhotos(), phone.assets.length]).toEqual([photos, 3]);
  });

  test('lost permission removes no record', async () => {
    denyPhotos();
    await app.dispatch(deletePhotos(photos));
    expect(storedPhotos()).toEqual(photos);
  });

  test('on a full disk, the other records on the page survive', async () => {
    phone.freeBytes = 0;
    await app.dispatch(deletePhotos(photos.slice(0, 2)));
    expect(storedPhotos()).toContainEqual(photos[2]);
  });

  test('a photo that is already gone does not fail the rest', async () => {
    phone.assets.shift();
    await app.dispatch(deletePhotos(photos));
    expect([storedPhotos(), phone.assets]).toEqual([[], []]);
  });

  onAndroid(() => {
    test('a deletion that Android 10 silently skips is reported as left', async () => {
      setAndroidVersion(29);
      phone.deletePrompt = 'cancel';
      expect(await app.dispatch(deletePhotos(photos))).toEqual(photos);
    });
  });
});

describe('sharing', () => {
  test('the shared file is the library’s, byte for byte, under its own name', async () => {
    await app.dispatch(sharePhotos([photos[0]]));
    expect(phone.shared).toEqual([
      {
        name: `Nalmark_20270107_143205_${photos[0].id.slice(0, 6)}.jpg`,
        bytes: phone.assets[0].bytes,
      },
    ]);
  });

  test('a photo can be shared twice', async () => {
    await app.dispatch(sharePhotos([photos[0]]));
    expect(await app.dispatch(sharePhotos([photos[0]]))).toEqual([]);
  });

  test('a missing photo is named, and the rest are shared', async () => {
    phone.assets.shift();
    expect([await app.dispatch(sharePhotos(photos)), phone.shared.length]).toEqual([
      [photos[0]],
      2,
    ]);
  });

  test('without permission it fails and does not hang', async () => {
    denyPhotos();
    await app.dispatch(sharePhotos(photos));
    expect(app.notice()).toBe('notices.shareFailed');
  });
});
