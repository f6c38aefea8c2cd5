import { render } from '@testing-library/react-native';
import { emit, isIos, onAndroid, onIos } from '../../__tests__/support/phone';
import { cameraProps } from '../../__tests__/support/renderApp';
import CameraView from '../CameraView';

const onTurn = jest.fn();

beforeEach(() => {
  render(<CameraView camera="rear" onTurn={onTurn} onReady={() => {}} />);
});

test('only Android is given a ceiling for the picture’s size', () => {
  expect(cameraProps().pictureSize).toBe(isIos ? undefined : '4672x3504');
});

onIos(() => {
  test.each([
    ['landscapeRight', 90],
    ['portraitUpsideDown', 180],
    ['landscapeLeft', 270],
  ])('%s is a turn of %d', (orientation, turn) => {
    cameraProps().onResponsiveOrientationChanged({ orientation });
    expect(onTurn).toHaveBeenLastCalledWith(turn);
  });
});

onAndroid(() => {
  test.each([
    [{ x: -1, y: 0, z: 0 }, 90],
    [{ x: 0, y: -1, z: 0 }, 180],
    [{ x: 1, y: 0, z: 0 }, 270],
  ])('gravity along %j is a turn of %d', (acceleration, turn) => {
    emit('acceleration', acceleration);
    expect(onTurn).toHaveBeenLastCalledWith(turn);
  });

  test('a phone laid flat keeps its last turn', () => {
    emit('acceleration', { x: 1, y: 0, z: 0 });
    emit('acceleration', { x: 0, y: 0.1, z: 1 });
    expect(onTurn).toHaveBeenLastCalledWith(270);
  });
});
