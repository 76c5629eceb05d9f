import {sql} from 'drizzle-orm';
import {loadNotices} from '../../src/feed/load';
import {deliverNews} from '../../src/updates/deliver';
import {searchReply, writeScratch} from '../feed/support';
import {noticeRow} from '../support/extract';
import {eventually} from '../support/scratch';
import {writeExtract} from '../support/server';

export const FAR_AWAY = {PopCity: 'Boston', PopState: 'MA', PopZip: '02108'};
export const PAINTING = {
  Title: 'Paint the interior of Building 9',
  NaicsCode: '238320',
  Description: 'Prepare and paint all walls.',
};
/** In every list, since an extract with no rows is refused. */
export const FILLER = noticeRow({...FAR_AWAY, ...PAINTING});
export const MOVED = {ResponseDeadLine: '2027-02-03T14:00:00-07:00'};

/** A later version of a row, posted on that day of January. */
export function amended(row, day, columns = {}) {
  const {NoticeId, Link} = noticeRow();
  return {...row, NoticeId, Link, PostedDate: `2027-01-0${day} 10:00:00.000-05`, ...columns};
}

/** A query that has a row while any update is still on its way. */
export const NEWS_ON_ITS_WAY = `
  select from job_events where is_news and not is_told and published is not null
  union all select from stories where is_pending or awaits = 'files'`;

export const untilNoRows = (db, query) =>
  eventually(async () => (await db.execute(sql.raw(query))).rows.length === 0);

/** Publishes these rows and API records as the whole list, as a restart with --notices would. */
export async function publish(server, rows, records = []) {
  const paths = [writeExtract([FILLER, ...rows]), writeScratch('reply.json', searchReply(records))];
  const input = {files: paths.map(path => ({path, name: 'The file'})), notices: []};
  const accept = () => ({updatedAt: server.clock.now()});
  await loadNotices(server.services, {input, keeps: 'none', accept}, new AbortController().signal);
}

export async function load(server, rows, records = []) {
  await publish(server, rows, records);
  // The server would get to it within half a second.
  await deliverNews(server.services, new AbortController().signal);
  await untilNoRows(server.db, NEWS_ON_ITS_WAY);
}

export const updatesOf = async contractor => (await contractor.get('/updates')).body.updates;

export const textsOf = async contractor => (await updatesOf(contractor)).map(({text}) => text);

export async function save(contractor, ...rows) {
  for (const {NoticeId} of rows) {
    await contractor.put(`/saved/${NoticeId}`);
  }
}
