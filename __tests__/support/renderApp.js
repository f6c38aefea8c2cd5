import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import services from '../../services';
import { emit, phone, position } from './phone';

export const wait = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
export const send = (event, value) => act(async () => emit(event, value));
export const button = (name) => screen.getByRole('button', { name });
export const cameraProps = () => screen.getByTestId('expo-camera').props;

export async function press(name) {
  fireEvent.press(button(name));
  await wait();
}

function layOut(element, layout) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...layout } } });
}

/** Lays the camera screen out on a 390 × 844 phone, and gives it a fix. */
export async function showCamera() {
  layOut(screen.getByTestId('camera-screen'), { width: 390, height: 844 });
  layOut(screen.getByTestId('free-area'), { y: 100, width: 390, height: 560 });
  await wait();
  await send('position', position());
  await wait(250);
}

/** Starts the app on the real services, past onboarding. */
export async function renderApp(settings = {}, otherServices = {}) {
  phone.storage.set('settings', JSON.stringify({ onboardingDone: true, ...settings }));
  render(<App services={{ ...services, ...otherServices }} />);
  await wait();
}

export async function renderCamera(settings, otherServices) {
  await renderApp(settings, otherServices);
  await showCamera();
}

/** Does what the native views do for the stage: lay it out, show the photo, draw two frames. */
export async function drawStage() {
  const stage = screen.getByTestId('stage', { includeHiddenElements: true });
  await act(async () => {
    stage.props.onLayout();
    stage.findByType('ExpoImage').props.onDisplay();
  });
  await wait(50);
}
