import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';

// The router's helpers mock Reanimated, and a bottom sheet hangs under that mock.
jest.dontMock('react-native-reanimated');

// Each sheet that renders draws this harmless notice from Reanimated a dozen times over.
const DEPENDENCIES_NOTICE = '[Reanimated] Dependencies should only be used on the web';
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(DEPENDENCIES_NOTICE)) warn(message, ...details);
};
