import assert from 'node:assert/strict';
import {eventually} from './scratch';

/** Talks to a server over HTTP. Each verb gives `{status, headers, body}`. */
export function createClient(url, token?) {
  async function call(method, path, body?, headers?) {
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await reply.text();
    const isJson = text && reply.headers.get('content-type')?.includes('json');
    return {status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(text) : text};
  }
  return {
    url,
    token,
    call,
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: (path, body?) => call('POST', path, body),
    put: (path, body?) => call('PUT', path, body),
    patch: (path, body?) => call('PATCH', path, body),
    delete: (path, body?) => call('DELETE', path, body),
    untilReady: () =>
      eventually(async () => (await call('GET', '/health').catch(() => null))?.body.ready),
    /** A client signed in as a new Denver roofer, with its `profile`. */
    async newContractor(fields = {}) {
      const contractor = createClient(url, (await call('POST', '/sessions')).body.token);
      const reply = await contractor.patch('/me', {trade: 'roofing', zip: '80202', ...fields});
      assert.equal(reply.status, 200);
      return {...contractor, profile: reply.body};
    },
  };
}
