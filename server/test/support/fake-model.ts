import {randomUUID} from 'node:crypto';
import {json} from 'node:stream/consumers';
import {serveOnLoopback} from './loopback';

export const FAKE_ANSWER = 'Read the solicitation first.';

/** The body of a chat completion. */
export const completion = (content, finishReason = 'stop', message = {}) => ({
  id: 'chatcmpl-1',
  object: 'chat.completion',
  model: 'test-model',
  choices: [
    {index: 0, message: {role: 'assistant', content, ...message}, finish_reason: finishReason},
  ],
  usage: {prompt_tokens: 10, completion_tokens: 5, total_tokens: 15},
});

/** Starts a streamed completion. */
export function streamTo(response) {
  response.writeHead(200, {'content-type': 'text/event-stream'});
  const event = (content, finish_reason = null, usage?) =>
    `data: ${JSON.stringify({id: 'chatcmpl-1', choices: [{index: 0, delta: {content}, finish_reason}], usage})}\n\n`;
  return {
    write(content) {
      response.write(event(content));
    },
    end(content = '', reason = 'stop', usage?) {
      response.end(`${event(content, reason, usage)}data: [DONE]\n\n`);
    },
  };
}

/**
 * An OpenAI-compatible endpoint on loopback. Give its `env` to the server; `requests` records each call.
 * `answerWith` takes the answer's text, a whole reply `{status, headers, body}`, or a function of
 * `(requestBody, response)` that gives either, at once or later.
 */
export async function startFakeModel() {
  const requests = [];
  let script = FAKE_ANSWER;
  const {url, close} = await serveOnLoopback(async (request, response) => {
    const body = await json(request);
    const prompt = body.messages.map(message => message.content).join('\n');
    requests.push({path: request.url, headers: request.headers, body, prompt});
    const reply = typeof script === 'function' ? await script(body, response) : script;
    if (reply === undefined) {
      return;
    }
    const {
      status = 200,
      headers,
      body: sent,
    } = typeof reply === 'string' ? {body: completion(reply)} : reply;
    if (body.stream && sent.choices?.[0]) {
      const [{message, finish_reason}] = sent.choices;
      return streamTo(response).end(message.content, finish_reason, sent.usage);
    }
    response.writeHead(status, {'content-type': 'application/json', ...headers});
    response.end(typeof sent === 'string' ? sent : JSON.stringify(sent));
  });
  return {
    env: {COACH_BASE_URL: `${url}/v1`, COACH_MODEL: 'test-model', COACH_PROVIDER: 'Test Models'},
    requests,
    answerWith: next => (script = next),
    /** Fails every call, in a way that is not retried. */
    fail: () =>
      (script = {status: 400, body: {error: {message: 'No', type: 'invalid_request_error'}}}),
    reset() {
      script = FAKE_ANSWER;
      requests.length = 0;
    },
    close,
  };
}

/** A new contractor who has allowed their questions to go to the model. */
export async function consentingContractor(server, fields?) {
  const contractor = await server.newContractor(fields);
  await contractor.post('/coach/consent', {granted: true});
  return contractor;
}

/** Buys unlimited questions in the test store. */
export const unlockCoach = contractor =>
  contractor.post('/entitlements', {
    source: 'local',
    productId: 'coach_unlock',
    receipt: `local:${randomUUID()}`,
  });
