import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import ICAL from 'ical.js';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';
import {signIn} from '../support/sign-in';
import {amended, load, MOVED, save} from './support';

const row = noticeRow({
  Title: `Roof; gutters, and \\ flashing at Cañon City ${'é'.repeat(80)}\rEND:VEVENT`,
  Description: 'A site visit will be held on January 12, 2027 at 10:00 AM.',
});

let server;
before(async () => (server = await startServer({rows: [row, noticeRow()]})));
after(() => server.close());

/** The entries as a parser that shares no code with our writer reads them. */
async function entriesAt(url) {
  const reply = await fetch(url);
  assert.match(reply.headers.get('content-type'), /^text\/calendar/);
  const calendar = new ICAL.Component(ICAL.parse(await reply.text()));
  return calendar.getAllSubcomponents('vevent').map(part => {
    const {uid, summary, startDate, sequence, description} = new ICAL.Event(part);
    const status = part.getFirstPropertyValue('status');
    return {uid, summary, start: startDate.toString(), sequence, description, status};
  });
}

const subscribe = async contractor => (await contractor.post('/calendar')).body.url;

test('saved jobs and booked calls are in the feed, and a moved deadline keeps its entry', async () => {
  const contractor = await server.newContractor();
  assert.deepEqual((await contractor.get('/calendar')).body, {url: null});
  const url = await subscribe(contractor);
  assert.ok(url.startsWith(`${server.url}/calendar/`));
  assert.deepEqual(await entriesAt(url), []);

  await save(contractor, row);
  const [slot] = (await contractor.get('/slots')).body.slots;
  const booking = (await contractor.post('/bookings', {slotId: slot.id, contactName: 'Pat'})).body;
  const [call, deadline, visit, ...others] = await entriesAt(url);
  const {title} = (await server.get(`/bids/${row.NoticeId}`)).body;
  assert.deepEqual(
    [Date.parse(call.start), call.description, deadline.start, visit.start, others],
    [Date.parse(slot.startAt), booking.meetingUrl, '2027-01-27T21:00:00Z', '2027-01-12', []],
  );
  assert.equal(deadline.summary, `Offers due: ${title.replace(/\s+/g, ' ')}`);
  assert.deepEqual(await entriesAt(`${server.url}/bids/${row.NoticeId}/calendar.ics`), [
    deadline,
    visit,
  ]);

  await load(server, [amended(row, 5, MOVED)]);
  const [, moved] = await entriesAt(url);
  assert.deepEqual([moved.uid, moved.start], [deadline.uid, '2027-02-03T21:00:00Z']);
  assert.ok(moved.sequence > deadline.sequence);

  await load(server, [amended(row, 6, {Description: 'This solicitation is cancelled.'})]);
  const [, cancelled] = await entriesAt(url);
  assert.deepEqual([cancelled.uid, cancelled.status], [deadline.uid, 'CANCELLED']);
  assert.match(cancelled.summary, /^Cancelled\. /);
});

test('addresses outlive a merge, and end when replaced, turned off or deleted with the profile', async () => {
  const statusesOf = urls => Promise.all(urls.map(async url => (await fetch(url)).status));
  const linked = await signIn(server, 'pat@example.com', await server.newContractor());
  const device = await server.newContractor();
  const urls = [await subscribe(linked), await subscribe(device)];
  await signIn(server, 'pat@example.com', device);
  assert.deepEqual(await statusesOf(urls), [200, 200]);
  assert.equal((await linked.get('/calendar')).body.url, urls[1]);

  urls.push(await subscribe(linked));
  assert.deepEqual(await statusesOf(urls), [404, 404, 200]);
  await linked.delete('/calendar');
  urls.push(await subscribe(linked));
  await linked.delete('/me');
  assert.deepEqual(await statusesOf(urls), [404, 404, 404, 404]);
});
