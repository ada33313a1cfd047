import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';

// The router's helpers mock Reanimated, and a bottom sheet hangs under that mock.
jest.dontMock('react-native-reanimated');
