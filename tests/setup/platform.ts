import { Platform } from 'react-native';

// Babel writes the platform into what it compiles. expo-router skips Babel, and reads it here.
Object.assign(process.env, { EXPO_OS: Platform.OS });
