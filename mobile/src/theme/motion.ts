import { Platform } from 'react-native';

/** Runs an `Animated` timing off the JavaScript thread. A browser has no other. */
export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web', isInteraction: false };
