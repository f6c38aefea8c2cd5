import { denyPhotos, onAndroid, onIos, phone } from '../../__tests__/support/phone';
import * as permissions from '../permissions';

test.each(['ask', 'granted', 'denied'])(
  'a camera permission of "%s" is read as such',
  async (status) => {
    phone.permissions.camera = status;
    expect((await permissions.read()).camera).toBe(status);
  },
);

test('approximate location is told apart from granted', async () => {
  phone.permissions.location = 'coarse';
  expect((await permissions.read()).location).toBe('coarse');
});

test('photos can be denied where the system has that permission', async () => {
  denyPhotos();
  expect((await permissions.read()).photos).toBe('denied');
});

onIos(() => {
  test('limited photo access is told apart from granted', async () => {
    phone.permissions.photos = 'limited';
    expect((await permissions.read()).photos).toBe('limited');
  });
});

onAndroid(() => {
  test('from Android 11 on, photos are granted without a prompt', async () => {
    phone.permissions.photos = 'ask';
    await permissions.request('photos');
    expect([(await permissions.read()).photos, phone.prompts]).toEqual(['granted', 0]);
  });
});
