import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {contractKindOf} from '../../src/awards/contract-kind';
import {readWinner} from '../../src/awards/winner';

test("parts the winner's name from each form of address", () => {
  const forms = {
    'SAMPLE ROOFING INC Golden CO 80401 USA': 'Sample Roofing Inc',
    'SAMPLE ROOFING CO Colorado Springs CO 80903-1234 USA': 'Sample Roofing Co',
    'Sample Builders 12 N 5TH ST STE 4 West Fargo ND 58078 USA': 'Sample Builders',
    'SAMPLE 55, LLC 190 CO RD 5 Rye CO 81069 US': 'Sample 55, LLC',
    '3 Sample Brothers PO BOX 12 Nome AK 99762 USA': '3 Sample Brothers',
    'SAMPLE ELEVATOR WORKS RAPID CITY 57703 SDN': 'Sample Elevator Works',
    'Sample Works, LLC North Pole AK 99705 USA': 'Sample Works, LLC',
    'SAMPLE COMPANY, THE Towson MD USA': 'The Sample Company',
    'Sample Bau GmbH Bad Homburg 61348 DEU': 'Sample Bau GmbH',
    'Sample Fence USA': 'Sample Fence USA',
    'Sample Heating AIR': 'Sample Heating AIR',
    'Multiple Vendors Oakdale LA 71463 USA': null,
    'SEE ATTACHMENT Philadelphia PA USA': null,
    'null ': null,
  };
  for (const [field, name] of Object.entries(forms)) {
    assert.equal(readWinner(field), name, field);
  }
});

test('a winner is never more than the field held', () => {
  const piece = fc.constantFrom(...'ACME LLC CO 80401 USA Golden 12 ST , THE DEU'.split(' '));
  const field = fc.oneof(
    fc.string(),
    fc.array(piece).map(words => words.join(' ')),
  );
  fc.assert(
    fc.property(field, text => (readWinner(text) ?? '').length <= text.length),
    {seed: 18, numRuns: 500},
  );
});

test('tells a standing contract from an order under one and from a single job', () => {
  const kind = (number, clues = {}) =>
    contractKindOf({
      number,
      solicitationNumber: 'TEST0126R0001',
      title: 'Roof repairs',
      description: '',
      awardedOn: '2026-03-01',
      ...clues,
    });
  assert.equal(kind('TEST0126C0001'), 'single');
  assert.equal(
    kind('TEST0126C0001', {title: 'Replace ceiling', description: 'The ceiling grid'}),
    'single',
  );
  assert.equal(kind('TEST0126D0001'), 'standing');
  assert.equal(kind('TEST0127D0001', {awardedOn: '2026-11-01'}), 'standing');
  assert.equal(kind('TEST0125D0001', {title: 'Roofing IDIQ'}), 'standing');
  assert.equal(kind('', {title: 'Multiple Award Task Order Contract'}), 'standing');
  assert.equal(kind('1234', {description: 'An indefinite-delivery contract.'}), 'standing');
  assert.equal(kind('TEST0122D0001'), 'order');
  assert.equal(kind('TEST0126F0001', {title: 'Roofing MATOC, Building 4'}), 'order');
  assert.equal(kind('TEST0126D0001TEST0126F0002'), 'order');
  assert.equal(kind('TEST0126A0001', {title: 'BPA Call for roof repairs'}), 'order');
});
