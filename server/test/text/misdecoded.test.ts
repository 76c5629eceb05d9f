import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withoutMisdecoding} from '../../src/text/misdecoded';

test('letters that were read in the wrong encoding are put right, and real ones stay', () => {
  assert.equal(
    withoutMisdecoding('Keep it at 70Â°F.Â Donâ€™t cut Â½ in. at the cafÃ©.Â'),
    'Keep it at 70°F. Don’t cut ½ in. at the café.',
  );
  assert.equal(withoutMisdecoding('SÃO PAULO, CHÂTEAU, pâté'), 'SÃO PAULO, CHÂTEAU, pâté');
});
