import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {withReminder} from '@bidfinder/core/coach/coach';
import {COACH_STREAM_TYPE} from '@bidfinder/core/coach/stream';
import fc from 'fast-check';
import {checkedSoFar} from '../../../src/coach/model/checked-so-far';
import {createModel} from '../../../src/coach/model/client';
import {
  completion,
  consentingContractor,
  FAKE_ANSWER,
  startFakeModel,
  streamTo,
} from '../../support/fake-model';
import {eventually} from '../../support/scratch';
import {startServer} from '../../support/server';

let model, server;
before(async () => {
  model = await startFakeModel();
  server = await startServer({rows: [], env: model.env});
});
beforeEach(() => model.reset());
after(() => Promise.all([server.close(), model.close()]));

const refusal = (status, message) => ({status, body: {error: {message}}});
const sizeOf = ({messages}) => messages.reduce((sum, {content}) => sum + content.length, 0);
const fill = budget => ({system: '', messages: [{role: 'user', content: 'x'.repeat(budget)}]});

/** The sizes of the prompts that two questions in a row send. */
async function sizesSent(onText?) {
  const {complete} = createModel({env: model.env});
  assert.equal((await complete(fill, onText)).text, FAKE_ANSWER);
  await complete(fill, onText);
  return model.requests.map(({body}) => sizeOf(body));
}

for (const [name, reply] of Object.entries({
  'llama.cpp': refusal(400, 'the request exceeds the available context size'),
  vLLM: refusal(
    400,
    "'max_tokens' or 'max_completion_tokens' is too large. The maximum context length is 4096",
  ),
  'a proxy': {status: 413, body: '<html>'},
})) {
  test(`a prompt that ${name} refuses is sent shorter, and the size is remembered`, async () => {
    model.answerWith(body => (sizeOf(body) > 12_000 ? reply : FAKE_ANSWER));
    assert.deepEqual(await sizesSent(), [40_000, 20_000, 10_000, 10_000]);
  });
}

for (const onText of [undefined, () => {}]) {
  test(`an answer to a prompt that was silently cut is not kept${onText ? ', in a stream' : ''}`, async () => {
    model.answerWith(body => {
      const tokens = Math.min(4096, Math.round(sizeOf(body) / 4));
      return {
        body: {
          ...completion(tokens < 4096 ? FAKE_ANSWER : 'A guess.'),
          usage: {prompt_tokens: tokens},
        },
      };
    });
    assert.deepEqual(await sizesSent(onText), [40_000, 11_468, 11_468]);
  });
}

test('a refusal that a shorter prompt does not cure lowers no size', async () => {
  const {complete} = createModel({env: model.env});
  model.fail();
  await assert.rejects(complete(fill), /answered 400/);
  model.reset();
  await complete(fill);
  assert.equal(sizeOf(model.requests[0].body), 40_000);
});

test('an endpoint that wants max_completion_tokens gets it, with no setting', async () => {
  const unsupported = "Unsupported parameter: 'max_tokens'. Use 'max_completion_tokens' instead.";
  model.answerWith(body => ('max_tokens' in body ? refusal(400, unsupported) : FAKE_ANSWER));
  assert.deepEqual(await sizesSent(), [40_000, 40_000, 40_000]);
  assert.deepEqual(
    model.requests.map(({body}) => body.max_completion_tokens),
    [undefined, 600, 600],
  );
});

async function askForStream(user, more = {}) {
  return fetch(`${server.url}/coach`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      accept: COACH_STREAM_TYPE,
      'content-type': 'application/json',
    },
    body: JSON.stringify({text: 'Do I need a bond?', ...more}),
  });
}

const linesOf = async reply =>
  (await reply.text())
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
const questionsLeft = async user => (await user.get('/coach/status')).body.questionsLeft;

test('a stream shows checked sentences before the model has finished, and holds back an invented sum', async () => {
  let writing;
  model.answerWith((_body, response) =>
    (writing = streamTo(response)).write('<think>Hm. So.</think>Usually [S1]. It'),
  );
  const reply = await askForStream(await consentingContractor(server));
  writing.write(' costs $1,234. Ask an agent. Then');
  writing.end(' bid.');
  const [first, {answer}, ...more] = await linesOf(reply);
  assert.deepEqual([first, more], [{partial: 'Usually.'}, []]);
  assert.match(answer.text, /^Usually\. It costs \$1,234\..*Not found in the sources.*\$1,234/s);
  assert.ok(!('profileId' in answer));
});

test('a stream that stops early is a free failure, and a refusal before it keeps its status', async () => {
  const user = await consentingContractor(server);
  model.answerWith((_body, response) => {
    streamTo(response).write('Usually. It');
    response.end();
  });
  assert.equal((await linesOf(await askForStream(user))).at(-1).error.code, 'coach_unavailable');
  model.answerWith(refusal(401, 'No'));
  assert.equal((await askForStream(user)).status, 503);
  assert.equal(await questionsLeft(user), 5);
});

test('an answer whose caller has left is kept, and is found for free', async () => {
  const user = await consentingContractor(server);
  const lookFor = () =>
    user.post('/coach/lost-answer', {text: 'Do I need a bond?', messageId: 'one'});
  let writing;
  model.answerWith((_body, response) => (writing = streamTo(response)).write('Usually. It'));
  await (await askForStream(user, {messageId: 'one'})).body.cancel();
  assert.equal((await lookFor()).status, 404);
  writing.write(' depends. Ask');
  writing.end('.');
  const {text} = await eventually(
    async () => (await lookFor()).body.text && (await lookFor()).body,
  );
  assert.deepEqual(
    [text, await questionsLeft(user), model.requests.length],
    [withReminder('Usually. It depends. Ask.'), 4, 1],
  );
});

test('wherever an answer is cut, what shows is its start and holds no refused sentence', () => {
  const sentence = fc.constantFrom(
    'Bonds are due. ',
    'It is $9.50 a day. ',
    'See Bldg. 4 [S1].\n',
    '- Sign it\n',
  );
  fc.assert(
    fc.property(fc.array(sentence), fc.nat(200), (sentences, cut) => {
      const whole = sentences.join('');
      const shown = checkedSoFar(whole.slice(0, cut), text => !text.includes('$9.50'));
      return whole.replaceAll(' [S1]', '').startsWith(shown) && !shown.includes('$');
    }),
    {seed: 3, numRuns: 300},
  );
});
