import type {ViewStyle} from 'react-native';

/** `display: 'none'` would drop the native views, and a WebView would then lose its place. */
export const UNSEEN: ViewStyle = {opacity: 0, pointerEvents: 'none'};
