import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {readCode, readEmail} from '../src/profile/sign-in';

test('an address reads the same however it is pasted', () => {
  for (const typed of [
    " Pat.O'Neil+bids@Example.com\n",
    "mailto:pat.o'neil+bids@example.com",
    "Pat <pat.o'neil+bids@example.com>",
    "\u202apat.o'neil+bids@example.com\u202c",
  ]) {
    assert.equal(readEmail(typed), "pat.o'neil+bids@example.com");
  }
  fc.assert(
    fc.property(
      fc.emailAddress(),
      email => email.length > 254 || readEmail(email.toUpperCase()) === email,
    ),
    {seed: 1},
  );
});

test('what is read is one address, with nothing that could reach a mail header', () => {
  for (const typed of [
    '',
    'pat',
    'pat@example',
    'pat@example..com',
    'pat @example.com',
    `${'a'.repeat(250)}@example.com`,
  ]) {
    assert.equal(readEmail(typed), null);
  }
  const pieces = fc.array(fc.constantFrom('pat', '@example.com', ...'@.,;<>" \r\n'), {
    maxLength: 6,
  });
  fc.assert(
    fc.property(pieces, parts => /^[a-z.]+@[a-z.]+$/.test(readEmail(parts.join('')) ?? 'a@b')),
    {seed: 1, numRuns: 3000},
  );
});

test('a code keeps its leading zeros and may come in groups', () => {
  for (const typed of ['012345', ' 012 345 ', '012-345', '０１２３４５']) {
    assert.equal(readCode(typed), '012345');
  }
  for (const typed of ['', '12345', '1234567', 'O12345']) {
    assert.equal(readCode(typed), null);
  }
});
