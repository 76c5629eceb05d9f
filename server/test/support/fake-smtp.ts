import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createClient} from './client';
import {codeIn} from './sign-in';

/**
 * A mail server on loopback. It refuses the addresses in `refused`, and awaits `beforeReply(mail)`
 * between keeping a digest and saying that it has.
 */
export async function startFakeSmtp() {
  const mails = [];
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onRcptTo({address}, _session, done) {
      const isRefused = fake.refused.has(address);
      fake.refusals += Number(isRefused);
      done(isRefused ? Object.assign(new Error('Try later'), {responseCode: 451}) : null);
    },
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      mails.push(mail);
      await (mail.html && fake.beforeReply(mail));
      done();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const fake = {
    env: {SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`},
    refused: new Set(),
    refusals: 0,
    beforeReply(_mail) {},
    digestsTo: (email?) => mails.filter(({html, to}) => html && (!email || to.text === email)),
    /** A Denver roofer who has proved `email`. */
    async newContractor(server, email, fields = {}) {
      const contractor = await createClient(server.url).newContractor(fields);
      await contractor.post('/sessions/link', {email});
      const code = codeIn(mails.findLast(({to}) => to.text === email).text);
      await contractor.post('/sessions/link', {email, code});
      return contractor;
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
  return fake;
}
