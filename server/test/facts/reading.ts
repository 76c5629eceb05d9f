import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readFacts} from '../../src/facts/read-facts';

/** A Wednesday. */
export const POSTED_AT = new Date('2027-01-06T16:00:00Z');

export const read = (...texts) =>
  readFacts(
    texts.map((text, index) => ({
      text,
      source: {documentId: 'file', name: 'File', page: index + 1},
    })),
    POSTED_AT,
  );

/** One test for each [text, expected] pair, comparing what `pick` takes from the text's facts. */
export function testReadings(pick, cases) {
  for (const [text, expected] of cases) {
    test(text, () => assert.deepEqual(pick(read(text)) ?? null, expected));
  }
}

const oneLine = text => text.replace(/[\s\p{Cc}]+/gu, ' ');

const quotesIn = found =>
  found && typeof found === 'object'
    ? [...(found.quote ? [found] : []), ...Object.values(found).flatMap(quotesIn)]
    : [];

export function assertTrueQuotes(facts, texts) {
  const quoted = quotesIn(facts);
  for (const {quote, source} of quoted) {
    assert.ok(quote.length >= 15 && quote.length <= 400, `${quote.length} characters: ${quote}`);
    const page = oneLine(texts[source.page - 1]).trim();
    const at = oneLine(texts.slice(source.page - 1).join(' '))
      .trim()
      .indexOf(oneLine(quote));
    assert.ok(at >= 0 && at < page.length, quote);
  }
}

export async function pdfPages(bytes) {
  const {getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({data: bytes, verbosity: 0}).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const {items} = await (await pdf.getPage(number)).getTextContent();
    pages.push(items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''));
  }
  await pdf.destroy();
  return pages;
}

/** A fact without its quote and place. */
export const fieldsOf = fact =>
  fact &&
  Object.fromEntries(
    Object.entries(fact).filter(([name]) => name !== 'quote' && name !== 'source'),
  );
