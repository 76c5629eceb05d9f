/** Styles are in pixels, which a browser's font-size setting does not touch. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const textScale = (): number => BROWSER_TEXT_SCALE;
