import { PixelRatio } from 'react-native';
import { takePicture } from '../../__mocks__/expo-camera';
import withFaults from '../../dev/withFaults';
import realServices from '../../services';
import createStore from '../../store';
import developNextShot from '../../store/developShot';
import { watchDevice } from '../../store/device';
import launch from '../../store/launch';
import { takeReadings } from '../../store/readings';
import { watchLocation } from '../../store/sensors';
import { selectFailedShots, selectNextShot, selectQueue } from '../../store/shots';
import takePhoto from '../../store/takePhoto';
import { examplePhoto } from './examples';
import { emit, phone, position } from './phone';

/** Lets time pass, and everything that was waiting run. */
export const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

export async function sendFix(options) {
  emit('position', position(options));
  await pass();
}

export async function leaveAndReturn() {
  emit('appState', 'background');
  emit('appState', 'active');
  await pass();
}

export function storedPhotos() {
  const pages = [...phone.storage].filter(([key]) => key.startsWith('photos:'));
  return pages.flatMap(([, page]) => JSON.parse(page));
}

export function storePage(number, count) {
  const photo = examplePhoto();
  const photos = Array.from({ length: count }, (_, index) => ({
    ...photo,
    id: `${number}-${index}`,
  }));
  phone.storage.set(`photos:${number}`, JSON.stringify(photos)).set('lastPage', String(number));
}

const stage = {
  async show({ width, height }) {
    return {
      props: { style: { width: width / PixelRatio.get(), height: height / PixelRatio.get() } },
    };
  },
  clear() {},
};

/** Starts the app without its screens, on the real services and the pretend phone. */
export default async function launchStore({ faultAt = () => null, ...services } = {}) {
  // Nothing of an earlier run outlives a launch.
  phone.listeners.clear();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  const store = createStore(withFaults({ ...realServices, ...services }, faultAt));
  const { dispatch, getState } = store;

  store.subscribe(async () => {
    await Promise.resolve();
    const ready = getState().device.launch === 'ready';
    if (ready && selectNextShot(getState())) dispatch(developNextShot(stage));
  });
  dispatch(watchDevice());
  dispatch(launch());
  await pass();
  dispatch(watchLocation());
  await pass();

  return {
    dispatch,
    getState,
    notice: () => getState().notices.latest?.title,
    queue: () => selectQueue(getState()),
    failed: () => selectFailedShots(getState()),
    readings: () => dispatch(takeReadings('rear')),
    /** Resolves to the shutter's outcome, or to undefined if it is not free again. */
    async shoot(capture = takePicture) {
      let outcome;
      dispatch(takePhoto({ capture, camera: 'rear', orientation: 0 })).then((result) => {
        outcome = result;
      });
      await pass();
      return outcome;
    },
  };
}

export async function launchWithFix(options) {
  const app = await launchStore(options);
  await sendFix();
  return app;
}
