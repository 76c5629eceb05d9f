import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {startFakeModel} from '../support/fake-model';
import {ROOT, scratchFolder} from '../support/scratch';

const QUESTIONS = `
title: Replace the roof
trade: roofing
posted: 2027-01-04
files: {sow: work.txt}
answerable:
  how long is the warranty: sow 20 years
unanswerable: [is there asbestos, where do we park, do we need a crane]
`;

let model, file;
before(async () => {
  model = await startFakeModel();
  const folder = scratchFolder();
  file = join(folder, 'roof.yaml');
  writeFileSync(file, QUESTIONS);
  writeFileSync(join(folder, 'work.txt'), 'The membrane shall carry a warranty of 20 years.');
});
after(() => model.close());

const askModel = env =>
  new Promise(resolve => {
    const options = {
      cwd: ROOT,
      env: {PATH: process.env.PATH, npm_config_update_notifier: 'false', ...env},
    };
    execFile('npm', ['run', '--silent', 'ask-model', '--', file], options, (error, out, err) =>
      resolve({code: error?.code ?? 0, output: out + err}),
    );
  });

test('it scores the configured model, and leaves the configured database alone', async () => {
  model.answerWith(({messages}) => {
    const asked = messages.at(-1).content.split('\n').at(-1);
    const answers = {
      'how long is the warranty': 'Twenty years [S1].',
      'where do we park': 'Lot C.',
    };
    return answers[asked] ?? 'I did not find that.';
  });
  const {code, output} = await askModel({...model.env, DATABASE_URL: 'not a database'});
  assert.match(output, /PASS how long is the warranty\n.*Twenty years\./);
  assert.match(output, /MISS where do we park/);
  assert.match(output, /sources: 1 of 1\. .*: 2 of 3\./);
  assert.deepEqual([code, model.requests.length], [1, 4]);
});

test('it stops early on an endpoint that keeps failing, and says why', async () => {
  model.reset();
  model.answerWith({status: 404, body: {error: {message: 'No such model'}}});
  const {code, output} = await askModel(model.env);
  assert.match(output, /Check COACH_MODEL/);
  assert.deepEqual([code, model.requests.length], [2, 3]);
});

test('with no model set, it says what to set', async () => {
  const {code, output} = await askModel({});
  assert.match(output, /Set COACH_BASE_URL/);
  assert.equal(code, 2);
});
