import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createClient} from './client';

export const ADVISER_EMAIL = 'adviser@example.com';

export const codeIn = mail => /^Your code is (\d{6})/m.exec(mail)[1];

/** The newest code that a server without SMTP_URL saved for an address. It needs the server's `storage.DATA_DIR`. */
export function mailedCode(server, email) {
  const outbox = join(server.storage.DATA_DIR, 'outbox');
  const mails = readdirSync(outbox)
    .filter(name => name.endsWith('.eml'))
    .sort()
    .map(name => readFileSync(join(outbox, name), 'utf8'));
  return codeIn(mails.findLast(mail => mail.split(/\r?\n/).includes(`To: ${email}`)));
}

/** Proves an address by mailed code, from `client` or a fresh device. Gives the signed-in client, with its `profile`. */
export async function signIn(server, email, client?) {
  client ??= createClient(server.url, (await server.post('/sessions')).body.token);
  assert.equal((await client.post('/sessions/link', {email})).status, 202);
  const {status, body} = await client.post('/sessions/link', {
    email,
    code: mailedCode(server, email),
  });
  assert.equal(status, 200);
  return {...createClient(server.url, body.token), profile: body.profile};
}

/** Needs a server started with `env: {ADVISER_EMAILS: ADVISER_EMAIL}`. `publish(hours)` opens a slot that far ahead. */
export async function signInAdviser(server, email = ADVISER_EMAIL) {
  const adviser = await signIn(server, email);
  assert.equal(adviser.profile.role, 'adviser');
  return {
    ...adviser,
    async publish(hoursAhead, meetingUrl = 'https://meet.example.com/room') {
      const now = Date.parse((await server.get('/health')).headers.get('date'));
      const startAt = new Date(now + hoursAhead * 3_600_000).toISOString();
      const {status, body} = await adviser.post('/adviser/slots', {startAt, meetingUrl});
      assert.equal(status, 201, body.message);
      return body;
    },
  };
}
