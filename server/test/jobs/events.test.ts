import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newsOf} from '@bidfinder/core/bids/news';
import {loadNotices} from '../../src/feed/load';
import {feedStates, jobEvents, jobs} from '../../src/jobs/tables';
import {noticeRow} from '../support/extract';
import {startServer, writeExtract} from '../support/server';

const version = (number, day, columns = {}) =>
  noticeRow({'Sol#': number, PostedDate: `2027-01-0${day} 10:00:00.000-05`, ...columns});

test('each thing that happens to a job is one event, and only a real change is news', async t => {
  const first = version('A1', 2);
  const server = await startServer({rows: [first]});
  t.after(server.close);
  let seen = 0;
  async function newEvents(rows?) {
    if (rows) {
      const input = {files: [{path: writeExtract(rows), name: 'The file'}], notices: []};
      const accept = () => ({updatedAt: server.clock.now()});
      await loadNotices(
        server.services,
        {input, keeps: 'none', accept},
        new AbortController().signal,
      );
    }
    const events = await server.db.select().from(jobEvents).orderBy(jobEvents.id);
    const fresh = events.slice(seen);
    seen = events.length;
    return fresh.map(({kind, what, isNews}) => `${what ?? kind}${isNews ? ', news' : ''}`).sort();
  }
  const bidOf = async ({NoticeId}) => (await server.get(`/bids/${NoticeId}`)).body;

  assert.deepEqual(await newEvents(), ['appeared']);
  const lookedAt = server.clock.now().toISOString();
  const moved = version('A1', 4, {ResponseDeadLine: '2027-02-01T14:00:00-07:00'});
  const late = version('B2', 1);
  assert.deepEqual(await newEvents([first, moved, late]), ['appeared, news', 'deadline, news']);
  assert.deepEqual(
    [newsOf(await bidOf(first), lookedAt), newsOf(await bidOf(late), lookedAt)],
    ['Amended', 'New'],
  );
  assert.deepEqual(await newEvents([moved, late, first]), []);

  await server.db.update(jobs).set({fingerprint: 'older rules'});
  await server.db.update(feedStates).set({rules: 'older rules'});
  const newlyMatched = version('C3', 3);
  assert.deepEqual(await newEvents([first, moved, late, newlyMatched]), ['appeared']);

  const edited = {...moved, SetASideCode: 'SBA'};
  const rows = [
    first,
    edited,
    late,
    version('B2', 5, {Type: 'Award Notice'}),
    newlyMatched,
    version('C3', 5, {Description: 'This solicitation is cancelled.'}),
  ];
  assert.deepEqual(await newEvents(rows), ['awarded, news', 'cancelled, news', 'setAside, news']);
  assert.deepEqual(await newEvents(rows), []);
  const {amendments} = await bidOf(first);
  assert.deepEqual(
    amendments.map(({changes}) => changes.map(({what}) => what)),
    [['deadline', 'setAside']],
  );
});
