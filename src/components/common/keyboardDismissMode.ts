import { Platform } from 'react-native';

/**
 * The keyboard covers the end of a list, and an iPhone's number pad has no key that closes it.
 * A browser would blur the input at any scroll, including one that typing causes.
 */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';
