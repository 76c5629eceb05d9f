import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {buildRows} from '../../src/feed/job-rows';
import {scan} from '../../src/feed/scan';
import {Sources} from '../../src/feed/sources';
import {amendmentsOf} from '../../src/jobs/event-store';
import {extractBytes, noticeRow, TEST_NOW} from '../support/extract';
import {eventually, scratchFolder} from '../support/scratch';
import {startServer} from '../support/server';

export const ALL_ROOFING = '/bids?trade=roofing&radius=any';

export const roofingList = async server => (await server.get(ALL_ROOFING)).body;

export const idsOf = list => list.map(item => item.noticeId ?? item.NoticeId).sort();

export const roofingIds = async server => idsOf((await roofingList(server)).bids);

export const manyRows = (count, columns = {}) =>
  Array.from({length: count}, () => noticeRow(columns));

/** Cells that no trade has a use for. */
export const OTHER_WORK = {
  Title: 'Software licenses',
  NaicsCode: '513210',
  ClassificationCode: '7A21',
  Description: '',
};

/** A later version of a row's job. */
export const versionOf = (row, columns = {}) =>
  noticeRow({'Sol#': row['Sol#'], PostedDate: '2027-01-05 10:00:00.000-05', ...columns});

export function writeScratch(name, content) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
}

/** The real server in live mode, fed by a fake SAM.gov. */
export async function startLive(sam, {env, ...options} = {}) {
  const server = await startServer({flags: {live: true}, env: {...sam.env, ...env}, ...options});
  return {
    ...server,
    /** Moves the clock until a refresh is due, and waits until its outcome is served. */
    async refresh(afterMs = HOUR_MS) {
      const from = server.clock.now().getTime() + afterMs;
      server.clock.advance(afterMs);
      await eventually(
        async () => Date.parse((await server.get('/health')).body.checkedAt) >= from,
      );
    },
  };
}

/** The counts of each load that a server has logged. */
export const loadsOf = server =>
  server.logLines.map(line => JSON.parse(line)).filter(({msg}) => msg === 'Loaded notices');

/** What the reader thread makes of these files, run on this thread with no database. */
export function readFiles(...contents) {
  const files = contents.map(content => ({
    path: writeScratch('notices', content),
    name: 'The file',
  }));
  const sources = new Sources({files, notices: []});
  const {changed, flaws} = scan(sources, {stored: new Map(), rules: ''});
  const {rows, notices, events, failures} = buildRows(sources, {
    changed,
    lastLoad: null,
    now: new Date(TEST_NOW),
  });
  assert.deepEqual(failures, []);
  const jobs = rows
    .toSorted((a, b) => a.id.localeCompare(b.id))
    .map(({id, card, detail, status, matches}) => ({
      ...JSON.parse(card),
      ...JSON.parse(detail),
      status,
      amendments: amendmentsOf(events.filter(({jobId}) => jobId === id).reverse()),
      trades: JSON.parse(matches).map(({trade}) => trade),
      ids: notices
        .filter(({jobId}) => jobId === id)
        .map(notice => notice.id)
        .sort(),
    }));
  return {jobs, flaws};
}

/** The one job that these rows make. */
export function jobOf(...rows) {
  const {jobs} = readFiles(extractBytes(rows));
  assert.equal(jobs.length, 1);
  return jobs[0];
}

export const searchReply = records =>
  JSON.stringify({totalRecords: records.length, opportunitiesData: records});
