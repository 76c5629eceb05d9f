import {spawnServer} from '../../../server/test/support/process';
import {freshStorage} from '../../../server/test/support/server';
import {ADVISER_EMAIL, mailedCode} from '../../../server/test/support/sign-in';

export async function startSampleServer() {
  const storage = await freshStorage();
  const server = await spawnServer({env: {...storage, ADVISER_EMAILS: ADVISER_EMAIL}});
  await server.untilReady();
  return {...server, adviserEmail: ADVISER_EMAIL, codeFor: email => mailedCode({storage}, email)};
}
