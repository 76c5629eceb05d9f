import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {createStores} from '../../../src/billing/stores';
import {createClock} from '../../../src/runtime/clock';
import {readSettings} from '../../../src/runtime/settings';
import {serveOnLoopback} from '../../support/loopback';
import {scratchFolder} from '../../support/scratch';
import {startServer} from '../../support/server';

export const isPremium = async user => (await user.get('/me')).body.premium;
export const planOf = async user => (await user.get('/entitlements')).body;

export function scratchFile(contents) {
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, contents);
  return file;
}

/** Serves `answer`, which gives `[status, body]`. Set `trouble` to a function that may answer in its place, or hold it up. */
export async function serveStore(answer) {
  const store = {trouble: null};
  const loopback = await serveOnLoopback(async (request, response) => {
    const call = {
      method: request.method,
      url: new URL(request.url, 'http://store'),
      bearer: request.headers.authorization?.split(' ')[1],
      body: await text(request),
    };
    const proper = () => answer(call).catch(() => [401, {}]);
    const [status, body] = (await store.trouble?.(call, proper)) ?? (await proper());
    response.writeHead(status, {'content-type': 'application/json'}).end(JSON.stringify(body));
  });
  return Object.assign(store, loopback);
}

/** The real server and store libraries, with each store's calls sent to its fake. */
export function startShop(fakes, options = {}) {
  const stores = {};
  for (const {env, url, source} of [fakes].flat()) {
    const network = {origin: url, checkRevocation: false};
    stores[source] = createStores(readSettings({}, env), createClock(), network)[source];
  }
  const env = {OPERATOR_NAME: 'Example LLC', OPERATOR_EMAIL: 'help@example.com', ...options.env};
  return startServer({rows: [], services: {stores}, ...options, env});
}

/** Holds back the store's next answer, as it stood when asked. Resolves, once asked, to the function that lets it go. */
export function holdNextAnswer(store) {
  return new Promise(asked => {
    store.trouble = async ({bearer}, proper) => {
      if (!bearer) {
        return null;
      }
      store.trouble = null;
      const answer = await proper();
      await new Promise(release => asked(release));
      return answer;
    };
  });
}
