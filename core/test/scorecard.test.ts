import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {judge} from '../src/scorecard/scorecard';
import {anyAnswers, SEEDED} from './support/situation';

test('Go means four yeses, and every No is named in the order asked', () => {
  fc.assert(
    fc.property(anyAnswers, answers => {
      const failed = Object.keys(answers).filter(factor => !answers[factor]);
      const allYes = answers.geography && answers.crew && answers.bonding && answers.timeline;
      assert.deepEqual(judge(answers), {result: allYes ? 'go' : 'no_go', failed});
    }),
    SEEDED,
  );
});
