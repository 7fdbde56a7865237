import { TextDecoder } from 'node:util';
import { View } from 'react-native';

// Under Node, @exodus/bytes expects Node's TextDecoder, which Expo's runtime has replaced.
globalThis.TextDecoder = TextDecoder;

// expo-router's testing library replaces reanimated with this mock, which lacks one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./FakeModal').FakeModal,
}));

// A list ignores presses on a row until it has measured that row.
View.prototype.measure.mockImplementation((callback) => callback(0, 0, 390, 100, 0, 0));
