import {PixelRatio} from 'react-native';

/** A phone enlarges text by itself, so styles are left alone. */
export const BROWSER_TEXT_SCALE: number = 1;

/** How much the user has enlarged text, for layouts that must make room. */
export const textScale = (): number => PixelRatio.getFontScale();
