import {visibleText} from '../units/typed-text';

export const ZIP_HINT = 'Enter a 5-digit ZIP';

/** The five digits of a ZIP as people type or paste it, ZIP+4 included; null for anything else. */
export function readZip(text: string): string | null {
  return (
    /^(\d{5})(?:\s*[-\u2010-\u2015]\s*\d{0,4}|\s*\d{4})?$/.exec(visibleText(text))?.[1] ?? null
  );
}
