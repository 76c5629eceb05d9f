import {AwardList, AwardQuery, JobAwards} from '@bidfinder/core/api/awards';
import {NoticeId} from '@bidfinder/core/api/schema';
import {isWithinRadius, milesToBid} from '@bidfinder/core/places/distance';
import {Type} from '@sinclair/typebox';
import type {TradeAwards} from '../awards/award-index';
import {awardsOfJob} from '../awards/award-store';
import {similarAwards} from '../awards/similar-awards';
import {PUBLIC, type Api} from '../http/api';
import {HttpError} from '../http/errors';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {joinCards, nearby, type Found} from './list-body';
import {dropBlankArea, readArea, sendOnce, sendWhole, type Area} from './send-list';
import type {ServedAwards} from './served-awards';
import {reusable, type WholeList} from './whole-list';

function awardsBody(
  list: TradeAwards,
  {from, radius}: Area,
  sample: boolean,
  limit = Infinity,
): Buffer {
  const found: Found[] = [];
  let total = 0;
  for (const entry of from && radius !== null ? nearby(list, from, radius) : list.entries) {
    const miles = milesToBid(from, entry);
    if (isWithinRadius(miles, radius) && ++total <= limit) {
      found.push({json: entry.json, miles});
    }
  }
  return joinCards(['{"awards":[', found, `],"total":${total},"sample":${sample}}`]);
}

export function awardRoutes(api: Api, {db}: Needs<'db'>, served: Readonly<ServedAwards>): void {
  const wholeLists = new WeakMap<TradeAwards, WholeList>();

  function requireIndex(): ServedAwards['index'] {
    if (!served.ready && served.index.revision === 0) {
      throw new HttpError(503, 'loading', 'The awards are still loading. Try again in a moment.');
    }
    return served.index;
  }

  api.get(
    '/awards',
    {
      config: PUBLIC,
      schema: {
        summary: "A trade's awards of the last five years, newest first",
        querystring: AwardQuery,
        response: {200: AwardList},
      },
      preValidation: dropBlankArea,
    },
    (request, reply) => {
      const {trade, limit} = request.query;
      const area = readArea(request.query);
      const {byTrade, sample} = requireIndex();
      const list = byTrade[trade];
      if (area.from || limit) {
        sendOnce(request, reply, awardsBody(list, area, sample, limit));
        return;
      }
      const whole = wholeLists.get(list) ?? reusable(awardsBody(list, area, sample));
      wholeLists.set(list, whole);
      sendWhole(request, reply, whole);
    },
  );

  api.get(
    '/bids/:noticeId/awards',
    {
      config: PUBLIC,
      schema: {
        summary: "Who won this job, and the trade's awards around it",
        params: Type.Object({noticeId: NoticeId}),
        querystring: Type.Pick(AwardQuery, ['trade']),
        response: {200: JobAwards},
      },
    },
    async ({params, query}) => {
      const job = await requireJob(db, params.noticeId);
      const {byTrade, sample} = requireIndex();
      const won = await awardsOfJob(db, job.jobId);
      return {won, ...similarAwards(byTrade[query.trade], job), sample};
    },
  );
}
