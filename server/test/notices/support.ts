import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {HOUR_MS} from '@bidfinder/core/time';
import {noticeRow} from '../support/extract';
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
