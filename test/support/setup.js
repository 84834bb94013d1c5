import AsyncStorage from '@react-native-async-storage/async-storage';
// It defines hooks, which Jest refuses if a test is the first to load it.
import '@testing-library/react-native';
import { Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { NOW } from './fixtures';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Each of React Native's exports is a getter that calls `require`, which is slow in Jest.
jest.mock('react-native', () => {
  const exportsByName = new Map();
  return new Proxy(jest.requireActual('react-native'), {
    get(reactNative, name) {
      if (!exportsByName.has(name)) exportsByName.set(name, reactNative[name]);
      return exportsByName.get(name);
    },
  });
});

// React captures a stack for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// React keeps this clock under fake timers, and captures 10,000 more stacks for each second of it.
performance.now = () => 0;

// React Native's preset reports 200% text, which would select every large-text layout.
const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
let consoleErrorSpy;

beforeEach(async () => {
  consoleErrorSpy = jest.spyOn(console, 'error');
  Dimensions.set({ window: DEFAULT_WINDOW });
  // Fake timers make every wait independent of the machine's speed.
  jest.useFakeTimers({ now: new Date(NOW) });
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  // React and Redux Toolkit report their development warnings here.
  expect(consoleErrorSpy).not.toHaveBeenCalled();
});
