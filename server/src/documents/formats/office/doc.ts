import WordExtractor from 'word-extractor';

/** A Word 97 file's text, and then that of its text boxes and footnotes. */
export async function readDoc(bytes: Uint8Array): Promise<string> {
  const document = await new WordExtractor().extract(Buffer.from(bytes));
  const boxes = document.getTextboxes({includeHeadersAndFooters: false});
  // A table's row ends in a tab. Any other line is a paragraph.
  return [document.getBody(), boxes, document.getFootnotes()]
    .join('\n')
    .replace(/(?<!\t)\n+/g, '\n\n')
    .replaceAll('\t\n', '\n')
    .replace(/\n{3,}/g, '\n\n');
}
