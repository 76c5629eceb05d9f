import assert from 'node:assert/strict';
import {Uuid} from '@bidfinder/core/api/schema';
import {BLANK_WORKSHEET, withCrew} from '@bidfinder/core/pricing/worksheet';

export const NOTICE_ID = 'a'.repeat(32);
export const QUESTION = {text: 'What is a bid bond?', messageId: 'first'};

const ANSWERS = {geography: false, crew: false, bonding: true, timeline: false};

/** A value for each path parameter but `id`. These are the same for everyone. */
const PARAMETERS = {
  noticeId: NOTICE_ID,
  documentId: 'b'.repeat(32),
  entryId: 'bonds-when',
  itemId: 'sam',
  stepNo: 1,
  secret: 'c'.repeat(32),
  signature: 'd'.repeat(32),
  environment: 'production',
};

const QUERIES = {
  'GET /awards': 'trade=roofing&radius=any',
  'GET /bids/{noticeId}/awards': 'trade=roofing',
  'GET /bids': 'trade=roofing&radius=any',
  'GET /geocode': 'zip=80202',
  'POST /bids/{noticeId}/documents': 'name=Scope.txt',
};

/** The bodies to send to each route that takes one, filled with what belongs to somebody. */
const BODIES = {
  'PATCH /me': ({id, email}) => [{id, email, trade: 'hvac'}],
  'POST /sessions/link': ({email, pending}) => [{email}, pending],
  'POST /scorecards': ({id}) => [{id, noticeId: NOTICE_ID, ...ANSWERS}],
  'PUT /registration/{stepNo}': () => [{status: 'in_progress'}],
  'PUT /registration/{stepNo}/notes': () => [{notes: 'Mine'}],
  'PUT /worksheets/{noticeId}': () => [{worksheet: withCrew(BLANK_WORKSHEET, 'row'), base: null}],
  'POST /coach': ({id}) => [QUESTION, {...QUESTION, threadId: id}, {...QUESTION, messageId: id}],
  'POST /coach/lost-answer': ({id}) => [
    {...QUESTION, messageId: id},
    {...QUESTION, threadId: id},
  ],
  'POST /coach/consent': () => [{granted: false}],
  // A receipt itself is proof of purchase, and Restore shares it on purpose.
  'POST /entitlements': ({id}) => [
    {source: 'local', productId: 'coach_unlock', receipt: `local:${id}`},
  ],
  'POST /test-store/events': ({receipt}) => [{receipt, event: 'refunded'}],
  'POST /notifications/app-store/{environment}': ({id}) => [{signedPayload: id}],
  'POST /notifications/play-store': ({id}) => [{message: {data: id}}],
  'POST /updates/seen': () => [{ids: ['1', '2', '3']}],
  'POST /bookings': ({id}) => [{slotId: id, contactName: 'Sam'}],
  'POST /adviser/slots': () => [
    {startAt: '2027-02-01T17:00:00Z', meetingUrl: 'https://meet.example.com/other'},
  ],
};

/** Valid requests to an OpenAPI operation, as `[method, path, body]`, that name `target` wherever they can. */
export function requestsTo({name, method, path, requestBody}, target) {
  const filled = path.replace(/\{(\w+)\}/g, (_whole, parameter) => {
    const value = {...PARAMETERS, id: target.id}[parameter];
    assert.ok(value, `Add ${parameter} to PARAMETERS in sample-requests.ts`);
    return value;
  });
  const {profileId} = target;
  const address = `${filled}?profileId=${profileId}&${QUERIES[name] ?? ''}`;
  if (!requestBody) {
    return [[method, address]];
  }
  assert.ok(BODIES[name], `Add ${name} to BODIES in sample-requests.ts`);
  const bodies = BODIES[name](target);
  const {properties} = requestBody.content['application/json'].schema;
  for (const [field, {pattern}] of Object.entries(properties)) {
    const isTried = pattern !== Uuid.pattern || bodies.some(body => body[field] === target.id);
    assert.ok(isTried, `Send an id as ${field} of ${name} in sample-requests.ts`);
  }
  return bodies.map(body => [method, address, {...body, profileId}]);
}
