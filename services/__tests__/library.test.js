import launchStore, { pass, sendFix, storedPhotos } from '../../__tests__/support/launchStore';
import { NOW, onAndroid, onIos, phone, setAndroidVersion } from '../../__tests__/support/phone';
import * as library from '../library';

async function savePhotos(count) {
  const app = await launchStore();
  await sendFix();
  for (let shot = 0; shot < count; shot += 1) await app.shoot();
  await pass();
}

test('twenty shots are twenty files in the album, with no prompt', async () => {
  await savePhotos(20);
  expect(phone.assets.map(({ album }) => album)).toEqual(Array(20).fill('Nalmark'));
  expect(phone.prompts).toBe(0);
});

test('an album that was deleted is made again', async () => {
  await savePhotos(1);
  phone.assets = [];
  phone.albums.clear();
  await savePhotos(1);
  expect(phone.assets).toMatchObject([{ album: 'Nalmark' }]);
});

test('of two photos from the same second, the right one is found again', async () => {
  await savePhotos(2);
  const { id, fileName } = storedPhotos()[1];
  expect(await library.find({ name: fileName, uniqueId: id.replaceAll('-', ''), at: NOW })).toBe(
    phone.assets[1].id,
  );
});

onIos(() => {
  test('under limited access a photo is saved once, without the album', async () => {
    phone.permissions.photos = 'limited';
    await savePhotos(1);
    expect(phone.assets).toMatchObject([{ id: storedPhotos()[0].assetId, album: undefined }]);
  });
});

onAndroid(() => {
  test('on Android 10 the first photo’s id survives the making of the album', async () => {
    setAndroidVersion(29);
    await savePhotos(1);
    expect(await library.exists(storedPhotos()[0].assetId)).toBe(true);
  });
});
