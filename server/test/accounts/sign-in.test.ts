import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {after, before, beforeEach, test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import {SMTPServer} from 'smtp-server';
import {createMailer} from '../../src/mail/mailer';
import {readSettings} from '../../src/runtime/settings';
import {createClient} from '../support/client';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';
import {codeIn} from '../support/sign-in';
import {mentionsOf} from './everything';

const inbox = [];
let refusing = false;
const smtp = new SMTPServer({
  disableReverseLookup: true,
  logger: false,
  onAuth: ({username, password}, _session, done) =>
    done(password === 'p@ss' ? null : new Error('Wrong password'), {user: username}),
  onRcptTo: (_address, _session, done) => done(refusing ? new Error('Not now') : null),
  async onData(stream, {envelope, secure}, done) {
    const to = envelope.rcptTo.map(({address}) => address);
    inbox.push({to, from: envelope.mailFrom.address, secure, mail: await text(stream)});
    done();
  },
});

let server;
before(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://codes%40example.org:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  server = await startServer({rows: [noticeRow()], env: {SMTP_URL, RATE_LIMITS: 'on'}});
});
beforeEach(() => server.clock.advance(2 * DAY_MS));
after(() => server.close().then(() => smtp.close()));

const link = (client, email, code?) => client.post('/sessions/link', {email, code});
async function askForCode(client, email) {
  assert.equal((await link(client, email)).status, 202);
  return codeIn(inbox.at(-1).mail);
}
const otherThan = code => (code === '000000' ? '000001' : '000000');

test('a code mailed through SMTP signs a second device in', async () => {
  const first = await server.newContractor({trade: 'welding'});
  await link(first, 'pat@example.com', await askForCode(first, 'pat@example.com'));
  const second = createClient(server.url, (await server.post('/sessions')).body.token);

  const code = await askForCode(second, ' Pat@Example.com ');
  const {body} = await link(second, 'PAT@example.com', `${code.slice(0, 3)} ${code.slice(3)}`);

  const {to, from, secure} = inbox.at(-1);
  assert.deepEqual(
    {to, from, secure},
    {to: ['pat@example.com'], from: 'codes@example.org', secure: true},
  );
  const me = (await createClient(server.url, body.token).get('/me')).body;
  assert.deepEqual([me.id, me.trade, me.email], [first.profile.id, 'welding', 'pat@example.com']);
  assert.doesNotMatch(server.logLines.join(), new RegExp(`pat@|"${code}"|${body.token}`));
});

test('a known address and an unknown one get the same replies, and an unproved one is not stored', async () => {
  const owner = await server.newContractor();
  await link(owner, 'known@example.com', await askForCode(owner, 'known@example.com'));
  const stranger = await server.newContractor();
  const seen = [];
  for (const email of ['known@example.com', 'unknown@example.com']) {
    const asked = await link(stranger, email);
    const guessed = await link(stranger, email, otherThan(codeIn(inbox.at(-1).mail)));
    seen.push([asked.status, asked.body, guessed.status, guessed.body]);
  }
  assert.deepEqual(seen[0], seen[1]);
  assert.deepEqual(await mentionsOf(server.db, 'unknown@example.com'), {});
});

test('a code works once, for its own address and profile, for ten minutes', async () => {
  const [pat, sam] = [await server.newContractor(), await server.newContractor()];
  const email = 'once@example.com';
  const late = await askForCode(pat, email);
  server.clock.advance(10 * MINUTE_MS);
  assert.equal((await link(pat, email, late)).body.code, 'code_spent');

  const code = await askForCode(pat, email);
  server.clock.advance(9 * MINUTE_MS);
  assert.equal((await link(pat, 'another@example.com', code)).status, 400);
  assert.equal((await link(sam, email, code)).status, 400);
  const replies = await Promise.all([link(pat, email, code), link(pat, email, code)]);
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 400]);
});

test('five wrong guesses end a code, however fast they come', async () => {
  const pat = await server.newContractor();
  const code = await askForCode(pat, 'guess@example.com');
  const guesses = await Promise.all(
    Array.from({length: 20}, () => link(pat, 'guess@example.com', otherThan(code))),
  );
  assert.equal(guesses.filter(({body}) => body.code === 'wrong_code').length, 5);
  assert.equal((await link(pat, 'guess@example.com', code)).body.code, 'code_spent');
});

test('codes are limited by email address and by network, whichever profile asks', async () => {
  async function accepted(count, emailOf) {
    const asks = Array.from({length: count}, async (_none, n) =>
      link(await server.newContractor(), emailOf(n)),
    );
    const statuses = (await Promise.all(asks)).map(({status}) => status);
    assert.deepEqual([...new Set(statuses)].sort(), [202, 429]);
    return statuses.filter(status => status === 202).length;
  }
  assert.equal(await accepted(12, () => 'popular@example.com'), 10);
  assert.equal(await accepted(12, n => `person${n}@example.com`), 20 - 12);
});

test('a mail that fails is said so, and the earlier code still works', async () => {
  const pat = await server.newContractor();
  const code = await askForCode(pat, 'fails@example.com');
  refusing = true;
  const reply = await link(pat, 'fails@example.com').finally(() => (refusing = false));
  assert.deepEqual([reply.status, reply.body.code], [503, 'mail_failed']);
  assert.equal((await link(pat, 'fails@example.com', code)).status, 200);
});

test('what is not one address gets no mail', async () => {
  const pat = await server.newContractor();
  const sent = inbox.length;
  for (const email of [
    '',
    'pat',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ]) {
    assert.match((await link(pat, email)).body.message, /Enter an email address/);
  }
  assert.equal(inbox.length, sent);
});

test('signing out ends one device only, and needs a way back in', async () => {
  const [phone, tablet] = [await server.newContractor(), await server.newContractor()];
  assert.equal((await phone.delete('/sessions/current')).status, 409);
  for (const device of [phone, tablet]) {
    await link(device, 'out@example.com', await askForCode(device, 'out@example.com'));
  }
  assert.equal((await phone.delete('/sessions/current')).status, 204);
  assert.deepEqual([(await phone.get('/me')).status, (await tablet.get('/me')).status], [401, 200]);
});

test('bad mail settings stop the start by name', () => {
  assert.throws(() => createMailer(readSettings({}, {SMTP_URL: 'mail.example.com'})), /SMTP_URL/);
  assert.throws(() => createMailer(readSettings({}, {MAIL_FROM: 'nobody'})), /MAIL_FROM/);
});
