import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {draftLink} from '../src/bids/mail-draft-words';
import {draftsFor} from '../src/bids/mail-drafts';
import {bidWith, HOLE, NOW, SEEDED, ZONE} from './support/situation';

const CONTACTS = [{email: null}, {email: 'Desk <desk@example.gov>'}];
const SENDER = {
  trade: 'fencing',
  city: 'Denver',
  state: 'CO',
  crewSize: null,
  bondingCapacityUsd: null,
  certifications: null,
};
const visit = {offered: true, date: '2027-01-12'};
const jobWith = fields =>
  bidWith({solicitationNumber: 'W912-27-Q-0007', contacts: CONTACTS, ...fields});
const addresses = fields =>
  Object.fromEntries(draftsFor(jobWith(fields), NOW, ZONE).map(({kind, to}) => [kind, to]));

test("each draft goes to the address that the text gives for it, or else to the notice's contact", () => {
  const facts = {
    siteVisit: visit,
    visitSignUp: {date: '2027-01-08', to: 'gate@example.gov'},
    questionsDue: {date: '2027-01-15', to: 'ask@example.gov'},
    submission: {method: 'email', to: 'offers@example.gov'},
  };
  assert.deepEqual(addresses({facts}), {
    visit: 'gate@example.gov',
    question: 'ask@example.gov',
    documents: 'desk@example.gov',
  });
  assert.equal(addresses({facts, stage: 'research'}).reply, 'offers@example.gov');
  assert.equal(
    addresses({facts: {siteVisit: {...visit, quote: 'Tell site@example.gov.'}}}).visit,
    'site@example.gov',
  );
});

test('no draft is offered that could do no good', () => {
  assert.deepEqual(addresses({contacts: []}), {});
  assert.deepEqual(addresses({status: 'awarded'}), {});
  assert.equal(addresses({facts: {siteVisit: {...visit, date: '2027-01-05'}}}).visit, undefined);
  assert.equal(
    addresses({stage: 'research', facts: {submission: {method: 'portal'}}}).reply,
    undefined,
  );
});

test('a reply claims nothing that the contractor has not said', () => {
  const bodyFor = sender =>
    new URL(
      draftLink({kind: 'reply', to: 'desk@example.gov'}, jobWith({}), sender),
    ).searchParams.get('body');
  assert.match(bodyFor(SENDER), /\[small or large\].*Certifications: \[.*Crew: \[/s);
  assert.match(
    bodyFor({...SENDER, certifications: ['hubzone'], crewSize: 5, bondingCapacityUsd: 150_000}),
    /HUBZone.*fencing, from Denver, CO.*Crew: 5.*\$150,000/s,
  );
});

test('whatever the title holds, a draft has one recipient, the number, and no other field', () => {
  const title = fc.string({
    unit: fc.constantFrom('&bcc=x@y.z', '\r\n', '?', '#', '%', 'é', '\ud83d', 'Roof '),
  });
  fc.assert(
    fc.property(title, fc.constantFrom('reply', 'visit', 'question', 'documents'), (text, kind) => {
      const link = new URL(
        draftLink({kind, to: 'desk@example.gov'}, jobWith({title: text}), SENDER),
      );
      assert.equal(link.pathname, 'desk@example.gov');
      assert.deepEqual([...link.searchParams.keys()], ['subject', 'body']);
      assert.match(link.searchParams.get('subject'), /^[^\r\n]+W912-27-Q-0007[^\r\n]*$/);
      assert.doesNotMatch(link.searchParams.get('body'), HOLE);
    }),
    SEEDED,
  );
});
