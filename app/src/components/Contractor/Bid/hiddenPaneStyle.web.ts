import type {ViewStyle} from 'react-native';

/** Keeps a pane's size and scroll position, and takes it out of the tab order. */
export const HIDDEN_PANE = {visibility: 'hidden'} as ViewStyle;
