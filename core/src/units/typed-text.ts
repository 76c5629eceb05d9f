/** Text as it looks on screen: pasting brings wide digits, direction marks and spaces around it. */
export function visibleText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .trim();
}
