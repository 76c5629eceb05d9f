import type {ViewStyle} from 'react-native';

/** `display: 'none'` would drop the native views, and a WebView would then lose its place. */
export const HIDDEN_PANE: ViewStyle = {opacity: 0, pointerEvents: 'none'};
