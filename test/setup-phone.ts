import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Expo Router's test library installs this mock, and the drag lists need two hooks that it lacks.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useAnimatedRef: jest.requireActual('react-native-reanimated').useAnimatedRef,
  useComposedEventHandler: () => () => undefined,
}));
