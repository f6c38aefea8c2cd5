import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as ScreenOrientation from 'expo-screen-orientation';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listenersOf, phone, setScreen } from '../../__tests__/support/phone';
import {
  button,
  cameraProps,
  press,
  renderApp,
  renderCamera,
  send,
  wait,
} from '../../__tests__/support/renderApp';
import { switchOn } from '../../models/templates';

const waitingCount = () => screen.getByTestId('waiting-count', { includeHiddenElements: true });

describe('the camera view', () => {
  test('it keeps the sensor’s 3:4 shape and overflows a tall screen', async () => {
    await renderCamera();
    expect(StyleSheet.flatten(cameraProps().style)).toMatchObject({ width: 633, height: 844 });
  });

  test('the whole frame fits inside the screen', async () => {
    await renderCamera();
    await press('Show whole frame');
    expect(StyleSheet.flatten(cameraProps().style)).toMatchObject({ width: 390, height: 520 });
  });

  test('the front camera is ready after a flip, and does not mirror its photos', async () => {
    await renderCamera();
    await press('Flip camera');
    await wait(100);

    expect(cameraProps()).toMatchObject({ facing: 'front', mirror: false });
    expect(button('Take photo')).toBeEnabled();
  });

  test('a flip removes the old view before it mounts the new one', async () => {
    await renderCamera();
    await press('Flip camera');
    expect(screen.queryByTestId('expo-camera')).toBeNull();
  });

  test('a camera that fails to start can be retried', async () => {
    phone.camera = 'broken';
    await renderCamera();
    await wait(8000);
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    phone.camera = 'ok';
    await press('Retry');
    await wait(100);
    expect(button('Take photo')).toBeEnabled();
  });

  test.each([
    ['a phone is', 599, 1],
    ['a tablet is not', 600, 0],
  ])('%s locked upright', async (_, width, locks) => {
    setScreen(width, 900);
    await renderCamera();
    expect(ScreenOrientation.lockAsync).toHaveBeenCalledTimes(locks);
  });
});

describe('controls', () => {
  test('the flash goes from off to auto to on', async () => {
    await renderCamera();
    await press('Flash: off');
    await press('Flash: auto');
    expect(cameraProps().flash).toBe('on');
  });

  test('the torch switches on', async () => {
    await renderCamera();
    await press('Turn torch on');
    expect(cameraProps().enableTorch).toBe(true);
  });

  test('a pinch zooms no further than the end of the range', async () => {
    await renderCamera();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('zoom'), [{ scale: 1 }, { scale: 1 }, { scale: 40 }]),
    );
    expect(cameraProps().zoom).toBe(1);
  });

  test('the shutter ticks on the press, before the capture is in', async () => {
    phone.camera = 'slow';
    await renderCamera();
    await press('Take photo');
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });
});

describe('during a capture', () => {
  beforeEach(async () => {
    phone.camera = 'slow';
    await renderCamera();
    await press('Take photo');
  });

  test('the camera can’t be flipped', () => {
    expect(button('Flip camera')).toBeDisabled();
  });

  test('leaving the screen does not lose the shot', async () => {
    await press('Settings');
    await wait(1000);
    expect(waitingCount()).toHaveTextContent('1');
  });

  test('leaving the app does not lose the shot', async () => {
    await send('appState', 'background');
    await wait(1000);
    expect(waitingCount()).toHaveTextContent('1');
  });
});

test.each(['hangs', 'noUri'])(
  'a capture that fails (%s) says so and frees the shutter',
  async (fault) => {
    phone.camera = fault;
    await renderCamera();
    await press('Take photo');
    await wait(10_000);
    await wait(100);

    expect(screen.getByText('The camera didn’t take that photo')).toBeOnTheScreen();
    expect(button('Take photo')).toBeEnabled();
  },
);

describe('GPS and the compass', () => {
  const running = () => ({
    gps: listenersOf('position').length,
    compass: listenersOf('magneticField').length,
  });
  const both = { fields: switchOn(['latlng', 'compass']) };

  test.each([
    [['date'], { gps: 0, compass: 0 }],
    [['altitude'], { gps: 1, compass: 0 }],
    [['compass'], { gps: 0, compass: 1 }],
  ])('the fields %j run %j', async (keys, expected) => {
    await renderCamera({ fields: switchOn(keys) });
    expect(running()).toEqual(expected);
  });

  test('both stop in the background', async () => {
    await renderCamera(both);
    await send('appState', 'background');
    expect(running()).toEqual({ gps: 0, compass: 0 });
  });

  test('both stop on another screen', async () => {
    await renderCamera(both);
    await press('Settings');
    expect(running()).toEqual({ gps: 0, compass: 0 });
  });

  test('switching location services off reaches the stamp without leaving the app', async () => {
    await renderCamera();
    phone.locationServices = false;
    await wait(3500);
    expect(screen.getByText('Location off')).toBeOnTheScreen();
  });
});

test('camera access granted in the system’s settings takes effect on return', async () => {
  phone.permissions.camera = 'denied';
  await renderApp();
  expect(button('Open settings')).toBeOnTheScreen();

  phone.permissions.camera = 'granted';
  await send('appState', 'active');
  expect(button('Take photo')).toBeOnTheScreen();
});

test('a screen that throws offers a restart', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const CameraView = () => {
    throw new Error('Broken');
  };
  await renderCamera({}, { CameraView });
  await press('Restart');
  logged.mockRestore();

  expect(button('Take photo')).toBeOnTheScreen();
});
