import { fireEvent, screen } from '@testing-library/react-native';
import { phone, position } from '../../../__tests__/support/phone';
import { renderCamera, send, wait } from '../../../__tests__/support/renderApp';
import useT from '../../../hooks/useT';
import { switchOn } from '../../../models/templates';

// Every component on the camera screen calls useT, so the callers are the components that render.
jest.mock('../../../hooks/useT', () => {
  const { default: useRealT } = jest.requireActual('../../../hooks/useT');
  function useCountedT() {
    useCountedT.callers.push(/at (\w+)/.exec(new Error().stack.split('\n')[2])[1]);
    return useRealT();
  }
  useCountedT.callers = [];
  return useCountedT;
});

test('an idle camera re-renders only the stamp and the status line, at most five times a second', async () => {
  await renderCamera({ fields: switchOn(['time', 'address', 'latlng', 'compass']) });
  await send('acceleration', { x: 0, y: 1, z: 0 });
  useT.callers = [];

  for (let tick = 0; tick < 100; tick += 1) {
    await send('magneticField', { x: 30 * Math.sin(tick), y: -40, z: 30 * Math.cos(tick) });
    await send('position', position({ accuracy: 5 + tick / 2 }));
    await wait(20);
  }

  const rendersOf = (name) => useT.callers.filter((caller) => caller === name).length;
  expect(new Set(useT.callers)).toEqual(new Set(['LiveStamp', 'StatusPill']));
  expect(rendersOf('LiveStamp')).toBeLessThanOrEqual(10);
  expect(rendersOf('StatusPill')).toBeLessThanOrEqual(10);
});

test.each([
  ['topLeft', { posX: 0, posY: 0 }],
  ['topRight', { posX: 1, posY: 0 }],
  ['bottomLeft', { posX: 0, posY: 1 }],
  ['bottomRight', { posX: 1, posY: 1 }],
])('a screen reader moves the stamp to %s', async (actionName, stored) => {
  await renderCamera({ posX: 0.5, posY: 0.5 });
  fireEvent(screen.getByLabelText(/^Stamp: /), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await wait();
  expect(JSON.parse(phone.storage.get('settings'))).toMatchObject(stored);
});
