export const ZIP_HINT = 'Enter a 5-digit ZIP';

/** The five digits of a ZIP as people type or paste it, ZIP+4 included; null for anything else. */
export function readZip(text: string): string | null {
  const visible = text.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '');
  return /^(\d{5})(?:\s*[-\u2010-\u2015]\s*\d{0,4}|\s*\d{4})?$/.exec(visible.trim())?.[1] ?? null;
}
