import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {formatPhone, mailLink, phoneLink} from '../src/bids/contact-links';
import {SEEDED} from './support/situation';

test('dials what can be dialled, and nothing that is in doubt', () => {
  for (const [text, link] of [
    ['3035550101', 'tel:3035550101'],
    ['1 (303) 555-0101 ext. 204', 'tel:13035550101,204'],
    ['303.555.0101x7', 'tel:3035550101,7'],
    ['+81 46 555 0101', 'tel:+81465550101'],
    ['0465550101', null],
    ['555-0101', null],
    ['0000000000', null],
    ['303-555-0101 or 303-555-0102', null],
    ['No calls, please', null],
  ]) {
    assert.equal(phoneLink(text), link, text);
  }
});

test('a number is made readable without changing a digit', () => {
  assert.equal(formatPhone('3035550101'), '(303) 555-0101');
  fc.assert(
    fc.property(
      fc.stringMatching(/^[02-9]\d{8,10}$/),
      digits => formatPhone(digits).replace(/\D/g, '') === digits,
    ),
    SEEDED,
  );
});

test('mail goes to the first address', () => {
  assert.equal(
    mailLink('Offers <offers@example.gov>; other@example.gov', 'Roof & gutters'),
    'mailto:offers@example.gov?subject=Roof%20%26%20gutters',
  );
  assert.equal(mailLink('See the solicitation', 'Roof'), null);
});

test("a notice's text can add nothing else to a link", () => {
  const pieces = fc.oneof(
    fc.constantFrom('a@example.gov', '?bcc=', '&body=', '\n', '3035550101', ' x', '*#', '\ud83d'),
    fc.string(),
  );
  const text = fc.array(pieces, {maxLength: 4}).map(parts => parts.join(''));
  fc.assert(
    fc.property(text, text, (field, subject) => {
      assert.match(mailLink(field, subject) ?? '', /^(mailto:[^?&\s]+\?subject=[^?&#\s]*)?$/);
      assert.match(phoneLink(field) ?? '', /^(tel:\+?\d+(,\d+)?)?$/);
    }),
    SEEDED,
  );
});
