import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  findPassage,
  findQuote,
  findWords,
  passageFragment,
  splitAtSpans,
} from '../src/documents/passages';

const cut = (text, span) => span && text.slice(span.start, span.end);

test('a quote is found across line breaks, case and curly marks', () => {
  const text = 'İstanbul. The Offeror’s site\nvisit is on 12–13 May.';
  assert.equal(
    cut(text, findQuote(text, "…the offeror's site visit is on 12-13")),
    'The Offeror’s site\nvisit is on 12–13',
  );
  assert.equal(findQuote(text, 'a walk-through'), null);
  assert.equal(findQuote(text, ' '), null);
});

test('any stretch of a text is found, and marking it loses nothing', () => {
  fc.assert(
    fc.property(fc.string(), fc.string({minLength: 1}), fc.string(), (before, words, after) => {
      fc.pre(words.trim() !== '');
      const text = before + words + after;
      const spans = findWords(text, words);
      const pieces = splitAtSpans(text, spans);
      assert.ok(spans.length > 0);
      assert.equal(pieces.map(piece => piece.text).join(''), text);
    }),
    {seed: 1},
  );
});

test('a quote stays text in the fragment', () => {
  const quote = 'A&B #1 = 50% + "more"';
  const fragment = new URLSearchParams(
    passageFragment({page: 3, quote: `${quote}\ud83d`}, 1).slice(1),
  );
  assert.deepEqual([fragment.get('page'), fragment.get('quote')], ['3', quote]);
});

test('a quote that runs on to the next page is found as far as its page goes', () => {
  const word = fc.constantFrom('offers', 'are', 'due', 'by', 'noon', 'Tuesday');
  const words = fc.array(word, {minLength: 2, maxLength: 12});
  fc.assert(
    fc.property(words, words, (here, overleaf) => {
      const page = `Section 4.\n${here.join('\n')}\n`;
      const quote = [...here, ...overleaf].join(' ');
      assert.equal(cut(page, findPassage(page, quote)), here.join('\n'));
      assert.equal(findPassage(`${page}End.`, quote), null);
    }),
    {seed: 14},
  );
});
