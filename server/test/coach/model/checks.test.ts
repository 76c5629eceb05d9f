import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatUsd} from '@bidfinder/core/units/money';
import {DAY_MS, dayInWords} from '@bidfinder/core/units/time';
import fc from 'fast-check';
import {takeCitations} from '../../../src/coach/model/citations';
import {figureCheck} from '../../../src/coach/model/figures';
import {stripPrivateNumbers} from '../../../src/coach/private-numbers';
import {TEST_NOW} from '../../support/extract';

fc.configureGlobal({seed: 5, numRuns: 300});

const flagged = (answer, grounds) => figureCheck(grounds, new Date(TEST_NOW))(answer);
const twoOf = values => fc.uniqueArray(values, {minLength: 2, maxLength: 2});

/** Each # becomes a digit. */
const filled = (...patterns) =>
  fc
    .tuple(fc.constantFrom(...patterns), fc.infiniteStream(fc.nat(9)))
    .map(([pattern, digits]) => pattern.replace(/#/g, () => digits.next().value));

const inSentence = words =>
  fc
    .tuple(
      fc.constantFrom('', 'is ', 'SAM rejects (', 'here:', 'step 4\n', 'mine -'),
      words,
      fc.constantFrom('', '.', ' right?', ', thanks', ') why', '- is it ok'),
    )
    .map(parts => parts.join(''));

test('no part of a tax, bank or card number survives, and stripping twice changes nothing', () => {
  const secrets = filled(
    ...['###-##-####', '### ## ####', '###.##.####', '##-#######', '##‑#######', '#########'],
    ...['####-####-####-####', '#### ###### #####', '############', 'EIN##-#######'],
    ...['ssn#########', 'routing ### ### ###', 'account number is ######', 'acct no. #####'],
    ...['checking ###-####-##', 'routing ######### account #######', 'tax id ## ### ####'],
  );
  fc.assert(
    fc.property(inSentence(secrets), text => {
      const stripped = stripPrivateNumbers(text);
      assert.doesNotMatch(stripped.replace('step 4', ''), /\d/);
      assert.equal(stripPrivateNumbers(stripped), stripped);
    }),
  );
});

test('amounts, dates, ZIPs, phones, codes, clauses and solicitation numbers are left alone', () => {
  const harmless = filled(
    ...['$###,###', '$########', '###k', 'ZIP #####', '#####-####', 'NAICS 23####', '52.2##-##'],
    ...['252.2##-7###', 'W912QR-##-R-####', 'FA######Q####', '###-###-####', '2027-0#-1#'],
    ...['the bank gave me $######', 'bank line of ###,###', 'section ## ## ##', 'SF 1442'],
    ...['my SAM account has NAICS 23####', 'my account ZIP is #####', 'the bank lends 1##000'],
  );
  fc.assert(fc.property(inSentence(harmless), text => stripPrivateNumbers(text) === text));
});

test('an amount is supported however it is written, and any other is flagged', () => {
  const writer = fc.constantFrom(
    thousands => formatUsd(thousands * 1000),
    thousands => `${formatUsd(thousands * 1000)}.00`,
    thousands => `$${thousands}K`,
    thousands => `$${thousands / 1000} million`,
    thousands => `${thousands * 1000} dollars`,
  );
  fc.assert(
    fc.property(twoOf(fc.integer({min: 1, max: 9999})), writer, writer, ([a, b], ours, theirs) => {
      const answer = `Either **${theirs(a)}** or ${theirs(b)}, I think.`;
      assert.deepEqual(flagged(answer, `It is ${ours(a)}.`), [theirs(b)]);
    }),
  );
});

test('a wage that is off by cents is flagged', () => {
  fc.assert(
    fc.property(fc.integer({min: 700, max: 9000}), fc.integer({min: 1, max: 49}), (cents, off) => {
      const [right, wrong] = [cents, cents + off].map(each => (each / 100).toFixed(2));
      assert.deepEqual(flagged(`$${right} or $${wrong}`, `ROOFER....${right}`), [`$${wrong}`]);
    }),
  );
});

test('a date is supported however it is written, and any other is flagged', () => {
  const day = fc
    .integer({min: -100, max: 200})
    .map(days => new Date(Date.parse(TEST_NOW) + days * DAY_MS).toISOString().slice(0, 10));
  const format = fc.constantFrom('MMMM D, YYYY', 'MMM Do', 'D MMM YYYY', 'M/D/YY', 'YYYY-MM-DD');
  fc.assert(
    fc.property(twoOf(day), format, format, ([a, b], ours, theirs) => {
      const answer = `It is ${dayInWords(a, theirs)}, not ${dayInWords(b, theirs)}.`;
      assert.deepEqual(flagged(answer, `Due ${dayInWords(a, ours)}.`), [dayInWords(b, theirs)]);
    }),
  );
});

test('a wrong year, a wrong weekday, an impossible day and an invented clause are flagged', () => {
  const grounds = 'Due Jan 27, 2027. See 52.228-15.';
  assert.deepEqual(flagged('Wednesday, January 27, under FAR 52.228-15.', grounds), []);
  assert.deepEqual(flagged('Jan 27, 2028; Monday, Jan 27; Feb 30; FAR 52.228-1', grounds), [
    'Jan 27, 2028',
    'Jan 27',
    'Feb 30',
    'section 52.228-1',
  ]);
});

test('citations are read in the forms that models write, and other brackets stay', () => {
  const cases = [
    ['Yes [S2][S1] [S2].', 'Yes.', 'ba'],
    ['Yes [S1], [S3].', 'Yes.', 'ac'],
    ['Yes [1, 3] (S2).', 'Yes.', 'acb'],
    ['Yes [Source: S2-S9].', 'Yes.', 'bc'],
    ['Yes [S0] 【S4】.', 'Yes.', ''],
    ['Two (2) copies [signed].', 'Two (2) copies [signed].', ''],
  ];
  for (const [answer, text, sources] of cases) {
    assert.deepEqual(takeCitations(answer, [...'abc']), {text, sources: [...sources]});
  }
});
