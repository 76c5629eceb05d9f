import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {COACH_UNAVAILABLE, withReminder} from '@bidfinder/core/coach/coach';
import {createModel} from '../../../src/coach/model/client';
import {TEST_NOW} from '../../support/extract';
import {completion, consentingContractor, startFakeModel} from '../../support/fake-model';
import {freePort} from '../../support/loopback';
import {startServer} from '../../support/server';

const QUESTION = 'Do I need a bond for the zeppelin hangar?';

let model, server;
before(async () => {
  model = await startFakeModel();
  server = await startServer({rows: [], env: {...model.env, LOG_LEVEL: 'debug'}});
});
beforeEach(() => {
  model.reset();
  configure();
  server.clock.set(TEST_NOW);
  server.logLines.length = 0;
});
after(() => Promise.all([server.close(), model.close()]));

const modelWith = env => createModel({env: {...model.env, COACH_API_KEY: 'secret-key', ...env}});
const configure = (env?) => Object.assign(server.services.model, modelWith(env));

async function ask() {
  const user = await consentingContractor(server);
  const reply = await user.post('/coach', {text: QUESTION});
  return {...reply, left: (await user.get('/coach/status')).body.questionsLeft};
}

async function assertUnavailable(hint) {
  const {status, body, left} = await ask();
  assert.deepEqual(
    [status, body, left],
    [503, {code: 'coach_unavailable', message: COACH_UNAVAILABLE}, 5],
  );
  const log = server.logLines.join('');
  assert.match(log, hint);
  assert.doesNotMatch(log, /zeppelin|ZIP|secret-key|pondering/);
}

/** Endpoints quote the request in their errors. */
const error = (status, type) => ({
  status,
  headers: {'retry-after': '0'},
  body: {error: {code: status, type, message: `Cannot answer "${QUESTION}" for secret-key`}},
});
const ok = (...parts) => ({body: completion(...parts)});

const FAILURES = [
  ['a wrong key', error(401, 'authentication_error'), 1, /COACH_API_KEY/],
  ['no credit', error(402, 'insufficient_quota'), 1, /answered 402/],
  ['an unknown model', error(404, 'not_found_error'), 1, /COACH_MODEL/],
  ['a flat error', {status: 400, body: {object: 'error', message: QUESTION}}, 1, /answered 400/],
  ['a rate limit', error(429, 'rate_limit_error'), 2, /answered 429/],
  ['a model still loading', error(503, 'unavailable_error'), 2, /answered 503/],
  ['a web page', {headers: {'content-type': 'text/html'}, body: '<html>'}, 1, /COACH_BASE_URL/],
  ['no choices', {body: {...completion(''), choices: []}}, 1, /No usable reply/],
  ['null content', ok(null), 1, /empty/],
  ['blank content', ok(' \n'), 1, /empty/],
  ['a citation alone', ok('[S1]'), 1, /no words/],
  ['reasoning that never closes', ok('<think>pondering'), 1, /empty/],
  ['reasoning up to the limit', ok('', 'length', {reasoning: 'pondering'}), 1, /COACH_MAX_TOKENS/],
];

for (const [name, reply, calls, hint] of FAILURES) {
  test(`${name} is a free 503, logged without content`, async () => {
    model.answerWith(reply);
    await assertUnavailable(hint);
    assert.equal(model.requests.length, calls);
  });
}

const STALLS = {
  'never answers': () => undefined,
  'stops halfway through its reply': (_body, response) => {
    response.writeHead(200, {'content-type': 'application/json'}).write('{"choices":');
  },
  'asks for a wait past the deadline': {...error(429), headers: {'retry-after': '50'}},
};

for (const [name, script] of Object.entries(STALLS)) {
  test(`a model that ${name} is given up at the deadline`, async () => {
    configure({COACH_TIMEOUT_MS: '300'});
    model.answerWith(script);
    await assertUnavailable(/COACH_TIMEOUT_MS/);
  });
}

test('an endpoint that is down is a free 503', async () => {
  configure({COACH_BASE_URL: `http://127.0.0.1:${await freePort()}/v1`});
  await assertUnavailable(/No usable reply/);
});

const ANSWERS = [
  ['reasoning in tags', ok('<think>pondering</think>\nYes.'), 'Yes.'],
  ['reasoning with only a closing tag', ok('pondering</think>Yes.'), 'Yes.'],
  ['a reasoning_content field', ok('Yes.', 'stop', {reasoning_content: 'pondering'}), 'Yes.'],
  ['a reasoning field', ok('Yes.', 'stop', {reasoning: 'pondering'}), 'Yes.'],
  ['a NUL character', ok('Ye\0s.'), 'Yes.'],
  ['one busy reply', () => (model.requests.length > 1 ? 'Yes.' : error(503)), 'Yes.'],
];

for (const [name, reply, text] of ANSWERS) {
  test(`${name} leaves a clean answer that counts once`, async () => {
    model.answerWith(reply);
    const {body, left} = await ask();
    assert.deepEqual([body.text, left], [withReminder(text), 4]);
    assert.doesNotMatch(server.logLines.join(''), /zeppelin|Yes\./);
  });
}

test('an answer that reaches the output limit, or runs on without one, says that it was cut short', async () => {
  for (const reply of [ok('You need a', 'length'), ok('On and on. '.repeat(50_000))]) {
    model.answerWith(reply);
    const {text} = (await ask()).body;
    assert.ok(text.endsWith(withReminder('This answer was cut short.')) && text.length < 6200);
  }
});

test("a model's refusal is shown in our own words", async () => {
  for (const reply of [ok(null, 'stop', {refusal: 'Policy 7'}), ok('Policy 7', 'content_filter')]) {
    model.answerWith(reply);
    assert.match((await ask()).body.text, /^I can't help with that\. Ask me/);
  }
});

test('the daily cap holds for all users at once, and lifts at midnight UTC', async () => {
  configure({COACH_CALLS_PER_DAY: '3'});
  server.clock.set('2027-02-01T23:00:00Z');
  const replies = await Promise.all(Array.from({length: 6}, ask));
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 200, 200, 503, 503, 503]);
  await assertUnavailable(/COACH_CALLS_PER_DAY/);
  assert.equal(model.requests.length, 3);
  server.clock.set('2027-02-02T00:00:00Z');
  assert.equal((await ask()).status, 200);
});

test('settings that cannot work stop the start and name themselves', () => {
  const wrong = {COACH_MODEL: '', COACH_EXTRA_FIELDS: '[1]', COACH_PROMPT_CHARS: '500'};
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(() => modelWith({[name]: value}), new RegExp(name));
  }
  assert.equal(modelWith({COACH_BASE_URL: 'none'}), null);
});
