import { render, screen, within } from '@testing-library/react-native';
import { AppRegistry, PixelRatio } from 'react-native';
import { pictureIn, tagsIn } from './support/fakeJpeg';
import { storedPhotos } from './support/launchStore';
import { phone } from './support/phone';
import { button, drawStage, press, showCamera, wait } from './support/renderApp';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const Root = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();

async function installAndShoot() {
  phone.permissions = { camera: 'ask', location: 'ask', photos: 'ask' };
  render(<Root />);
  await wait();
  await press('Allow');
  await press('Allow');
  await press('Allow');
  await showCamera();
  await press('Take photo');
}

test('the phone’s entry point saves an upright, full-size photo in the album', async () => {
  await installAndShoot();
  await drawStage();

  expect(phone.assets).toMatchObject([{ album: 'Nalmark' }]);
  expect(pictureIn(phone.assets[0].bytes)).toMatchObject({ width: 3024, height: 4032 });
  expect(await tagsIn(phone.assets[0].bytes)).toMatchObject({ Orientation: 1 });
});

test('the stage holds the Standard stamp', async () => {
  await installAndShoot();

  const hidden = { includeHiddenElements: true };
  const texts = within(screen.getByTestId('stage', hidden)).getAllByText(/./, hidden);
  expect(texts.map(({ props }) => props.children)).toEqual([
    '2027-01-07 14:32:05',
    '110 Sejong-daero, Jung-gu, Seoul',
    '37.56650, 126.97800',
    'Altitude 38 m',
  ]);
});

test('the shutter is free before the shot is stamped', async () => {
  await installAndShoot();

  expect(phone.encodes).toBe(0);
  expect(button('Take photo')).toBeEnabled();
});

test('a shot costs one full-size decode, one encode and no base64', async () => {
  await installAndShoot();
  await drawStage();

  expect(phone).toMatchObject({ decodes: 1, encodes: 1, base64Encodes: 0 });
});

test.each([2, 2.75, 3])('a 4000 × 3000 capture keeps its size at density %d', async (density) => {
  const pixelRatio = jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
  phone.scene = { ...phone.scene, width: 4000, height: 3000, orientation: 1 };
  await installAndShoot();
  await drawStage();
  pixelRatio.mockRestore();

  expect(storedPhotos()).toMatchObject([{ width: 4000, height: 3000 }]);
});

test('of several waiting shots, only one is decoded at a time', async () => {
  await installAndShoot();
  await press('Take photo');
  await press('Take photo');

  expect(screen.getByTestId('waiting-count')).toHaveTextContent('3');
  expect(phone.decodes).toBe(1);
});

test('a stage that is never drawn fails the shot, which is kept', async () => {
  await installAndShoot();
  await wait(15_000);
  await wait(15_000);

  expect(screen.getByText('A shot couldn’t be saved')).toBeOnTheScreen();
  expect([...phone.files.keys()]).toEqual([expect.stringContaining('/documents/shots/')]);
});
