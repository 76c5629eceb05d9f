import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {findQuote, findWords, passageFragment, splitAtSpans} from '../src/documents/passages';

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
