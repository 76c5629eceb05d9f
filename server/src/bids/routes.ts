import {BidList, BidQuery, Health} from '@bidfinder/core/api/bids';
import {DEFAULT_RADIUS_MILES} from '@bidfinder/core/places/distance';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Feed} from '../feed/feed';
import {PUBLIC, type Api} from '../http/api';
import {HttpError} from '../http/errors';
import type {Needs} from '../needs';
import {chooseEncoding, gzipQuickly, type Encoding} from './compression';
import {listBody, type Freshness, type ListQuery} from './list-body';
import {keepListCurrent} from './served-list';
import {wholeList, type WholeList} from './whole-list';

const SMALLEST_WORTH_COMPRESSING = 2048;

function readArea({lat, lon, radius: text}: BidQuery): Omit<ListQuery, 'nowMs'> {
  const from = lat === undefined || lon === undefined ? null : {lat, lon};
  const radius = text === 'any' ? null : Number(text ?? DEFAULT_RADIUS_MILES);
  if (!from && (radius !== null || lat !== lon)) {
    throw new HttpError(400, 'invalid', 'Give both lat and lon, or neither with radius=any.');
  }
  return {from, radius};
}

/** Most bodies are at hand, and sending those without a promise is measurably quicker. */
function sendJson(
  reply: FastifyReply,
  body: Buffer | Promise<Buffer>,
  encoding: Encoding | null,
): void {
  const send = (bytes: Buffer): void => {
    if (encoding) {
      reply.header('content-encoding', encoding);
    }
    void reply.type('application/json; charset=utf-8').send(bytes);
  };
  if (body instanceof Promise) {
    body.then(send, error => reply.send(error));
  } else {
    send(body);
  }
}

function sendWhole(request: FastifyRequest, reply: FastifyReply, list: WholeList): void {
  const {etag} = list;
  reply.headers({etag, 'cache-control': 'no-cache', vary: 'accept-encoding'});
  // A proxy may drop or add the W/ in front.
  if (request.headers['if-none-match']?.includes(etag.slice(2))) {
    void reply.code(304).send();
    return;
  }
  const encoding = chooseEncoding(request.headers['accept-encoding'], ['br', 'gzip']);
  sendJson(reply, list.bodyIn(encoding), encoding);
}

export async function bidRoutes(
  api: Api,
  services: Needs<'db' | 'exclusively' | 'clock' | 'log'> & {feed: Feed},
): Promise<void> {
  const {feed, clock} = services;
  const served = keepListCurrent(api, services);
  const freshness = (): Freshness => ({
    updatedAt: served.state?.updatedAt?.toISOString() ?? null,
    stale: feed.isStale(served.state),
    sample: feed.sample,
  });

  api.get(
    '/health',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whether the bids are loaded, and how old they are',
        response: {200: Health},
      },
    },
    async () => {
      const {ready, state} = served;
      const ageMs = state?.updatedAt && clock.now().getTime() - state.updatedAt.getTime();
      return {
        ready,
        ...freshness(),
        ageSeconds: typeof ageMs === 'number' ? Math.max(0, Math.round(ageMs / 1000)) : null,
        checkedAt: state?.checkedAt?.toISOString() ?? null,
        problem: state?.problem ?? null,
        apiProblem: (feed.topUp && state?.apiTrouble?.problem) ?? null,
      };
    },
  );

  api.get(
    '/bids',
    {
      config: PUBLIC,
      schema: {
        summary: "A trade's open bids, soonest deadline first",
        querystring: BidQuery,
        response: {200: BidList},
      },
      // A client with no place may send lat=&lon=.
      preValidation({query}, _reply, done) {
        for (const name of ['lat', 'lon', 'radius'] as const) {
          if ((query[name] as unknown) === '') {
            query[name] = undefined;
          }
        }
        done();
      },
    },
    (request, reply) => {
      const {from, radius} = readArea(request.query);
      // An empty list would be taken, and cached, for "no bids".
      if (!served.ready && served.list.revision === 0) {
        reply.header('retry-after', 5);
        throw new HttpError(503, 'loading', 'The bids are still loading. Try again in a moment.');
      }
      const list = served.list.byTrade[request.query.trade];
      const nowMs = clock.now().getTime();
      if (from) {
        const body = listBody(list, {from, radius, nowMs}, freshness());
        const accepted =
          body.length < SMALLEST_WORTH_COMPRESSING ? undefined : request.headers['accept-encoding'];
        const encoding = chooseEncoding(accepted, ['gzip']);
        sendJson(reply, encoding ? gzipQuickly(body) : body, encoding);
      } else {
        sendWhole(request, reply, wholeList(list, freshness(), nowMs));
      }
    },
  );
}
