import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import fc from 'fast-check';
import {useEverything} from '../accounts/everything';
import {startFakeApple} from '../billing/support/fake-apple';
import {startFakePlay} from '../billing/support/fake-play';
import {startShop} from '../billing/support/shop';
import {noticeRow} from '../support/extract';
import {ADVISER_EMAIL, signIn, signInAdviser} from '../support/sign-in';
import {spoiled, valuesFor} from './odd-values';
import {NOTICE_ID, requestsTo} from './sample-requests';

const SEED = Number(process.env.SEED ?? 14);
const RUNS = Number(process.env.RUNS ?? 12);
const EMAIL = 'owner@example.com';

let server, apple, play, adviser, owner, routes, target;
/** Real values by field name, from the server's own replies. */
const known = {};

function learn(value, name?) {
  if (typeof value === 'string') {
    known[name] = [...new Set([...(known[name] ?? []), value])].slice(0, 20);
  } else if (value && typeof value === 'object') {
    Object.entries(value).forEach(([field, part]) =>
      learn(part, Array.isArray(value) ? name : field),
    );
  }
}

before(async () => {
  [apple, play] = [await startFakeApple(), await startFakePlay()];
  server = await startShop([apple, play, {source: 'local', env: {}}], {
    rows: [noticeRow({NoticeId: NOTICE_ID})],
    env: {ADVISER_EMAILS: ADVISER_EMAIL},
  });
  adviser = await signInAdviser(server);
  await Promise.all([adviser.publish(24), adviser.publish(48)]);
  owner = await signIn(server, EMAIL, await server.newContractor());
  const {receipt} = await useEverything(server, owner);
  routes = Object.entries((await server.get('/openapi.json')).body.paths).flatMap(
    ([path, operations]) =>
      Object.entries(operations).map(([verb, operation]) => {
        const method = verb.toUpperCase();
        return {...operation, method, path, name: `${method} ${path}`};
      }),
  );
  for (const {path} of routes.filter(
    route => route.method === 'GET' && !route.path.includes('{'),
  )) {
    learn((await (path.startsWith('/adviser') ? adviser : owner).get(path)).body);
  }
  const {id} = (await owner.get('/slots')).body.slots[0];
  target = {id, profileId: id, email: EMAIL, pending: {email: EMAIL, code: '000000'}, receipt};
});
after(() => server.close().then(apple.close).then(play.close));

/** All that a request to this operation can carry, as one schema. */
function schemaOf({parameters = [], requestBody}) {
  const objectOf = place => {
    const own = parameters.filter(parameter => parameter.in === place);
    return {
      type: 'object',
      properties: Object.fromEntries(own.map(({name, schema}) => [name, schema])),
      required: own.filter(({required}) => required).map(({name}) => name),
    };
  };
  const body = requestBody?.content['application/json']?.schema;
  const properties = {path: objectOf('path'), query: objectOf('query'), ...(body && {body})};
  return {type: 'object', properties, required: Object.keys(properties)};
}

/** The route's hand-written valid request, where it has one. */
function sampleOf(route) {
  try {
    const [, address, body] = requestsTo(route, target)[0];
    const {pathname, searchParams} = new URL(address, server.url);
    const pattern = new RegExp(`^${route.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    return {
      path: {...pattern.exec(pathname).groups},
      query: Object.fromEntries(searchParams),
      body,
    };
  } catch {
    return null;
  }
}

async function send(route, request) {
  const {path, query, body} = request ?? {};
  const asText = value => encodeURIComponent(String(value).toWellFormed());
  const filled = route.path.replace(/\{(\w+)\}/g, (_whole, name) => asText(path?.[name]));
  const search = Object.entries(query ?? {}).map(([name, value]) => `${name}=${asText(value)}`);
  const caller = route.path.startsWith('/adviser') ? adviser : owner;
  return caller.call(route.method, `${filled}?${search.join('&')}`, body);
}

test('no route gives 5xx for any value', async t => {
  const failures = [];
  let sent = 0;
  // What deletes goes last, and the profile last of all, so that the other routes find their rows.
  const lateness = ({method, path}) =>
    method === 'DELETE' ? ['/me', '/sessions/current'].indexOf(path) + 2 : 0;
  for (const route of routes.toSorted((a, b) => lateness(a) - lateness(b))) {
    const schema = schemaOf(route);
    const made = fc.sample(valuesFor(schema, '', known), {seed: SEED, numRuns: RUNS});
    const requests = [...made, ...spoiled(schema, sampleOf(route) ?? made[0])];
    const waiting = new Map(requests.map(request => [JSON.stringify(request), request])).entries();
    async function sendRest() {
      for (const [words, request] of waiting) {
        const {status} = await send(route, request);
        sent += 1;
        if (status >= 500) {
          failures.push(`${status} from ${route.name}: ${words.slice(0, 300)}`);
        }
      }
    }
    // Two requests to delete one profile would race, which rightly gives a 503.
    await Promise.all(Array.from({length: lateness(route) > 1 ? 1 : 4}, sendRest));
    if ((await owner.get('/me')).status === 401) {
      owner = await server.newContractor();
    }
  }
  t.diagnostic(`${sent} requests to ${routes.length} routes`);
  assert.ok(routes.length > 40);
  assert.deepEqual(failures, []);
});

test('a number without end, a day that does not exist and a slot in the year 9999 are refused', async () => {
  const contractor = await server.newContractor();
  const slotAt = startAt =>
    adviser.post('/adviser/slots', {startAt, meetingUrl: 'https://example.com/a'});
  const answers = {noticeId: NOTICE_ID, geography: true, crew: true, bonding: true, timeline: true};
  const replies = await Promise.all([
    contractor.put('/registration/Infinity', {status: 'done'}),
    contractor.post('/scorecards', {...answers, createdAt: '2026-02-31T10:00:00Z'}),
    slotAt('2027-02-31T10:00:00Z'),
    slotAt('9999-12-31T23:45:00Z'),
  ]);
  assert.deepEqual(
    replies.map(({status}) => status),
    [400, 400, 400, 400],
  );
});
