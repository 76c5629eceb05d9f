import assert from 'node:assert/strict';
import {test} from 'node:test';
import {convert} from 'html-to-text';
import {readOperator} from '../../src/legal/operator';
import {readSettings} from '../../src/runtime/settings';
import {startServer} from '../support/server';

const OPERATOR = {OPERATOR_NAME: 'Roofs & <b>Sons</b>', OPERATOR_EMAIL: 'help@example.com'};

/** The three pages as a visitor with no token reads them. */
async function readPages(t, env) {
  const server = await startServer({rows: [], env});
  t.after(server.close);
  const read = async path => {
    const {status, headers, body} = await server.get(path);
    assert.deepEqual([status, headers.get('content-type')], [200, 'text/html; charset=utf-8']);
    return convert(body, {wordwrap: false});
  };
  return Promise.all(['/terms', '/privacy', '/delete-data'].map(read));
}

test('the pages name the operator and the AI provider as text, and state the limits in force', async t => {
  const [terms, privacy, deletion] = await readPages(t, {
    ...OPERATOR,
    COACH_BASE_URL: 'http://127.0.0.1:1/v1',
    COACH_MODEL: 'any',
    COACH_PROVIDER: '<i>Example</i> AI',
  });
  for (const page of [terms, privacy, deletion]) {
    assert.match(page, /run by Roofs & <b>Sons<\/b> .* help@example\.com/);
  }
  assert.match(terms, /5 Coach questions a day and 1 adviser call a month/);
  assert.match(terms, /serves the 5 profiles.*lasts 30 minutes.*up to 2 hours/s);
  assert.match(privacy, /<i>Example<\/i> AI runs the AI/);
  assert.doesNotMatch(privacy, /No AI service/);
  assert.match(deletion, /does not cancel a subscription.*ask us to delete it/s);
});

test('with no operator and no model, the pages invent neither', async t => {
  const [terms, privacy, deletion] = await readPages(t, {});
  assert.doesNotMatch(terms, /written by AI/);
  assert.match(privacy, /No AI service.*has not given a name/s);
  assert.doesNotMatch(deletion, /ask us/);
});

test('a server that takes money, or names half an operator, does not start', () => {
  for (const [env, stores] of [
    [{}, {play_store: () => {}}],
    [{}, {app_store: () => {}}],
    [{OPERATOR_NAME: 'Example LLC'}, {}],
    [{...OPERATOR, OPERATOR_EMAIL: 'https://example.com'}, {}],
  ]) {
    assert.throws(() => readOperator({settings: readSettings({}, env), stores}), /OPERATOR_EMAIL/);
  }
});
