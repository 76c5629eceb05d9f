import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {rowsMentioning, useEverything} from '../accounts/everything';
import {startFakeApple} from '../billing/support/fake-apple';
import {startFakePlay} from '../billing/support/fake-play';
import {startShop} from '../billing/support/shop';
import {createClient} from '../support/client';
import {noticeRow} from '../support/extract';
import {ADVISER_EMAIL, mailedCode, signIn, signInAdviser} from '../support/sign-in';
import {NOTICE_ID, QUESTION, requestsTo} from './sample-requests';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /sessions',
  'GET /geocode',
  'GET /awards',
  'GET /bids',
  'GET /bids/{noticeId}',
  'GET /bids/{noticeId}/awards',
  'GET /bids/{noticeId}/calendar.ics',
  'GET /documents/{documentId}',
  'GET /documents/{documentId}/file',
  'GET /documents/{documentId}/text',
  'GET /documents/{documentId}/layout',
  'GET /guide/{entryId}',
  // These have a secret in their address.
  'GET /calendar/{secret}/dates.ics',
  'GET /unsubscribe/{id}/{signature}',
  'POST /unsubscribe/{id}/{signature}',
  'GET /terms',
  'GET /privacy',
  'GET /delete-data',
  // These check the store's own signature.
  'POST /notifications/app-store/{environment}',
  'POST /notifications/play-store',
];

const UUIDS = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const TIMES_AND_TOKENS =
  /\d{4}-?\d\d-?\d\dT[\d:.]+Z|"ageSeconds":\d+|"token":"[^"]+"|\/calendar\/[\w-]+/g;

let server, routes, apple, play;
before(async () => {
  [apple, play] = [await startFakeApple(), await startFakePlay()];
  // Some routes exist only when their store does.
  server = await startShop([apple, play, {source: 'local', env: {}}], {
    rows: [noticeRow({NoticeId: NOTICE_ID})],
    env: {ADVISER_EMAILS: ADVISER_EMAIL},
  });
  const {paths} = (await server.get('/openapi.json')).body;
  routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return {...operation, method, path, name: `${method} ${path}`};
    }),
  );
});
after(() => server.close().then(apple.close).then(play.close));

/** What a contractor who does not exist would own. */
const nobody = () => ({
  id: randomUUID(),
  profileId: randomUUID(),
  email: 'nobody@example.com',
  pending: {email: 'nobody@example.com', code: '000000'},
  receipt: `local:${randomUUID()}`,
});

async function routesAnswering(client, isWanted) {
  const names = [];
  for (const route of routes) {
    const {status} = await client.call(...requestsTo(route, nobody())[0]);
    names.push(...(isWanted(status) ? [route.name] : []));
  }
  return names.sort();
}

test('only the public routes answer without a live token, and the OpenAPI says which they are', async () => {
  const deleted = await server.newContractor();
  await deleted.delete('/me');
  const {profile} = await server.newContractor();
  for (const client of [server, deleted, createClient(server.url, profile.id)]) {
    const open = await routesAnswering(client, status => status !== 401);
    assert.deepEqual(open, PUBLIC_ROUTES.toSorted());
  }
  const calledPublic = routes.filter(({security}) => security.length === 0).map(({name}) => name);
  assert.deepEqual(calledPublic.sort(), PUBLIC_ROUTES.toSorted());
});

test('all of /adviser gives 403 to a contractor', async () => {
  const contractor = await server.newContractor();
  const forAdvisers = routes.filter(({path}) => path.startsWith('/adviser'));
  assert.ok(forAdvisers.length > 0);
  for (const route of forAdvisers) {
    const {status} = await contractor.call(...requestsTo(route, nobody())[0]);
    assert.equal(status, 403, route.name);
  }
});

/** Sends a request as a new contractor. `told` is the reply without what differs from one call to the next. */
async function sendAsStranger(request) {
  const {status, body} = await (await server.newContractor()).call(...request);
  const text = JSON.stringify(body);
  assert.ok(status < 500 && body.code !== 'invalid', `${request[1]} was not tried: ${text}`);
  return {text, told: `${status} ${text.replace(UUIDS, '').replace(TIMES_AND_TOKENS, '')}`};
}

async function newOwner(adviser) {
  const email = 'owner@example.com';
  const owner = await signIn(server, email, await server.newContractor({crewSize: 7}));
  await adviser.publish(24);
  const {receipt} = await useEverything(server, owner);
  assert.equal((await owner.post('/coach', QUESTION)).status, 200);
  const pending = {email: 'pending@example.com', code: mailedCode(server, 'pending@example.com')};
  const profileId = owner.profile.id;
  const own = await rowsMentioning(server.db, [profileId]);
  return {profileId, email, pending, receipt, ids: [...new Set(JSON.stringify(own).match(UUIDS))]};
}

test("on every route, another contractor's ids give nothing away and change nothing", async t => {
  const adviser = await signInAdviser(server);
  await adviser.publish(48);
  // What each route says while there is nobody to give away.
  const usual = new Map();
  for (const route of routes) {
    usual.set(route, await Promise.all(requestsTo(route, nobody()).map(sendAsStranger)));
  }
  const owner = await newOwner(adviser);
  const stored = await rowsMentioning(server.db, owner.ids);
  const isOwners = ({row}) =>
    row.includes(`"profile_id":"${owner.profileId}"`) || stored.some(was => was.row === row);

  for (const route of routes) {
    await t.test(route.name, async () => {
      const sent = new Set();
      for (const id of owner.ids) {
        for (const [index, request] of requestsTo(route, {...owner, id}).entries()) {
          const words = JSON.stringify(request);
          if (!sent.has(words)) {
            sent.add(words);
            const {text, told} = await sendAsStranger(request);
            assert.equal(told, usual.get(route)[index].told, words);
            // A Scorecard's id is chosen by its sender, and so comes back.
            const given = owner.ids.filter(each => each !== request[2]?.id && text.includes(each));
            assert.deepEqual(given, [], words);
          }
        }
      }
      assert.deepEqual((await rowsMentioning(server.db, owner.ids)).filter(isOwners), stored);
    });
  }
});
