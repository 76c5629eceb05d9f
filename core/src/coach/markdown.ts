/** A paragraph, or an item of a list with its bullet or number. In `text`, `**` marks bold and nothing else is markup. */
export type Block = {text: string; marker: string | null; nested: boolean};

const ITEM = /^( *)(?:[-*+•]|(\d{1,2})[.)]) +(.*)/;

/** A link keeps its address as plain words, so that nobody is sent anywhere unseen. */
const inline = (text: string): string =>
  text
    .replace(/!?\[([^[\]]{0,200})\]\(([^()\s]{1,500})\)/g, '$1 ($2)')
    .replace(/^#{1,6} +(.*)/, (_all, heading: string) => `**${heading.replace(/\*/g, '')}**`)
    .replace(/\b__([^_]+)__\b/g, '**$1**')
    .replace(/`([^`]+)`/g, '$1')
    .replace(/(^|\s)\*([^\s*][^*]{0,200})\*(?=[\s.,;:!?]|$)/g, '$1$2');

/** The little Markdown that answers are written in. */
export function blocksOf(answer: string): Block[] {
  return answer
    .split('\n')
    .filter(line => /[^\s*_-]/.test(line))
    .map(line => {
      const [item, indent = '', number, text = ''] = ITEM.exec(line) ?? [];
      return item
        ? {text: inline(text), marker: number ? `${number}.` : '•', nested: indent.length >= 2}
        : {text: inline(line.trim()), marker: null, nested: false};
    });
}
