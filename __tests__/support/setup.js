import { AppState } from 'react-native';
import { NOW, listen, resetPhone } from './phone';

// jest-expo has mocks of its own for these two, which would win over those in __mocks__/.
jest.mock('expo-file-system', () => jest.requireActual('../../__mocks__/expo-file-system'));
jest.mock('expo-file-system/legacy', () => require('expo-file-system').legacy);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These are single calls with no behaviour worth modelling.
jest.mock('expo-dev-client', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation', () => ({
  Orientation: { PORTRAIT_UP: 1, PORTRAIT_DOWN: 2 },
  getOrientationAsync: async () => 1,
  addOrientationChangeListener: (listener) => require('./phone').listen('orientation', listener),
  OrientationLock: { PORTRAIT_UP: 3 },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  resetPhone();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => listen('appState', listener);
});
