import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {blocksOf} from '../src/coach/markdown';
import {labelSources} from '../src/coach/source-words';
import {SEEDED} from './support/situation';

test("a model's Markdown becomes bold and lists, and a link or a tag stays plain words", () => {
  const answer =
    '### Steps\n\n1. **Sign** it\n   - with `blue` *ink*\n---\n* See [this](https://example.com/a) <b>now</b>\n2 * 3 * 4';
  assert.deepEqual(
    blocksOf(answer).map(({marker, nested, text}) => [marker, nested, text]),
    [
      [null, false, '**Steps**'],
      ['1.', false, '**Sign** it'],
      ['•', true, 'with blue ink'],
      ['•', false, 'See this (https://example.com/a) <b>now</b>'],
      [null, false, '2 * 3 * 4'],
    ],
  );
});

test('no two sources of an answer have the same label', () => {
  const source = fc.record({
    kind: fc.constantFrom('document', 'guide'),
    name: fc.constantFrom('Notice', 'Scope.pdf'),
    page: fc.constantFrom(null, 1),
    quote: fc.constantFrom(
      'The contractor shall provide a roof',
      'The contractor shall provide a fence',
      'Bonds are required',
    ),
  });
  fc.assert(
    fc.property(
      fc.array(source),
      sources => new Set(labelSources(sources)).size === sources.length,
    ),
    SEEDED,
  );
});
