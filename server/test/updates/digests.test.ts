import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {DAY_MS, HOUR_MS} from '@bidfinder/core/units/time';
import {readSettings} from '../../src/runtime/settings';
import {noticeRow, TEST_NOW} from '../support/extract';
import {startFakeSmtp} from '../support/fake-smtp';
import {eventually} from '../support/scratch';
import {startServer} from '../support/server';
import {FILLER, load, untilNoRows} from './support';

const PUBLIC_URL = 'https://bids.example.com';
const WANTS_MAIL = {emailUpdates: true};

let server, smtp;
before(async () => {
  smtp = await startFakeSmtp();
  server = await startServer({rows: [FILLER], env: {...smtp.env, PUBLIC_URL: `${PUBLIC_URL}/`}});
});
beforeEach(() => server.clock.set(TEST_NOW));
after(() => server.close().then(smtp.close));

/** Moves the clock, and waits until all that is then due has been looked at. */
async function goTo(instant) {
  server.clock.set(instant);
  await untilNoRows(
    server.db,
    `select from updates where mail_at <= '${new Date(instant).toISOString()}'`,
  );
}

const roof = Title => noticeRow({Title});
const headerOf = (mail, name) => mail.headerLines.find(({key}) => key === name).line;

test("a digest goes at 6:00 in the ZIP's zone, once, to a proved address that asked", async () => {
  await smtp.newContractor(server, 'denver@example.com', WANTS_MAIL);
  await smtp.newContractor(server, 'boston@example.com', {
    ...WANTS_MAIL,
    zip: '02108',
    radiusMiles: null,
  });
  await smtp.newContractor(server, 'unasked@example.com');
  await smtp.newContractor(server, 'quiet@example.com', {...WANTS_MAIL, trade: 'fencing'});
  const unproved = await server.newContractor(WANTS_MAIL);
  await unproved.post('/sessions/link', {email: 'unproved@example.com'});
  const addresses = () => smtp.digestsTo().map(({to}) => to.text.split('@')[0]);
  await load(server, [roof('Roof one'), roof('Roof two')]);

  await goTo('2027-01-07T12:55:00Z');
  assert.deepEqual(addresses(), ['boston']);
  await load(server, [roof('Roof three')]);
  await goTo('2027-01-07T13:00:00Z');
  await goTo('2027-01-08T04:00:00Z');
  assert.deepEqual(addresses(), ['boston', 'denver']);
  await goTo('2027-01-09T20:00:00Z');
  assert.deepEqual(
    smtp
      .digestsTo()
      .map(({subject, text}) => [subject.slice(0, 9), text.match(/Roof \w+/g).sort()]),
    [
      ['2 new job', ['Roof one', 'Roof two']],
      ['3 new job', ['Roof one', 'Roof three', 'Roof two']],
      ['1 new job', ['Roof three']],
    ],
  );
});

test("SAM.gov's words stay text, and only a POST unsubscribes", async () => {
  const contractor = await smtp.newContractor(server, 'text@example.com');
  await load(server, [roof('Roof <img src=x> & "gutters"\nBcc: x@example.com')]);
  await contractor.patch('/me', WANTS_MAIL);
  await goTo('2027-01-07T13:00:00Z');
  const [mail] = smtp.digestsTo('text@example.com');
  assert.match(mail.text, /^New job: Roof <img src=x> & "gutters" Bcc: /);
  assert.doesNotMatch(mail.html, /<img/);
  assert.equal(
    headerOf(mail, 'list-unsubscribe-post'),
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  );
  const [, link] = /^List-Unsubscribe: <(\S+)>$/.exec(headerOf(mail, 'list-unsubscribe'));
  assert.ok(link.startsWith(`${PUBLIC_URL}/unsubscribe/`));
  assert.ok(mail.text.includes(link) && mail.html.includes(`href="${link}"`));

  const address = link.replace(PUBLIC_URL, server.url);
  const wantsMail = async () => (await contractor.get('/me')).body.emailUpdates;
  assert.match(await (await fetch(address)).text(), /<form method="post">/);
  const mistyped = address.slice(0, -1) + (address.endsWith('0') ? '1' : '0');
  assert.equal((await fetch(mistyped, {method: 'POST'})).status, 404);
  assert.equal(await wantsMail(), true);
  for (const body of [new URLSearchParams(), new FormData()]) {
    await contractor.patch('/me', WANTS_MAIL);
    body.set('List-Unsubscribe', 'One-Click');
    assert.equal((await fetch(address, {method: 'POST', body})).status, 200);
    assert.equal(await wantsMail(), false);
  }
});

test('a refusal delays one digest and no other, and an unsubscribe ends one that waits', async () => {
  const emails = ['late', 'prompt', 'leaver'].map(name => `${name}@example.com`);
  const contractors = [];
  for (const email of emails) {
    contractors.push(await smtp.newContractor(server, email, WANTS_MAIL));
  }
  const counts = () => emails.map(email => smtp.digestsTo(email).length);
  smtp.refused.add(emails[0]).add(emails[2]);
  await load(server, [roof('Roof one')]);
  await goTo('2027-01-07T13:00:00Z');
  assert.deepEqual(counts(), [0, 1, 0]);

  await contractors[2].patch('/me', {emailUpdates: false});
  await load(server, [roof('Roof two')]);
  server.clock.advance(HOUR_MS);
  await eventually(() => smtp.refusals >= 3);
  await goTo(server.clock.now());
  smtp.refused.clear();
  await goTo(server.clock.now().getTime() + DAY_MS);
  assert.deepEqual(counts(), [1, 2, 0]);
  assert.match(smtp.digestsTo(emails[0])[0].subject, /^2 new jobs/);
});

test('PUBLIC_URL is a plain web address', () => {
  for (const url of [
    'bids.example.com',
    'https://pat:pw@example.com',
    'https://example.com/?a=1',
  ]) {
    assert.throws(() => readSettings({}, {PUBLIC_URL: url}), /PUBLIC_URL must be/);
  }
});
