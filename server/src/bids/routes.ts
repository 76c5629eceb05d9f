import {BidList} from '@bidfinder/core/api/bids';
import {OneOf} from '@bidfinder/core/api/schema';
import {TRADES} from '@bidfinder/core/trades';
import {Type} from '@sinclair/typebox';
import {repeatWhileServing} from '../background';
import {PUBLIC, type Api} from '../http/api';
import {readFeedState, saveFeedState, type FeedState} from '../notices/feed-state';
import {FeedError} from '../notices/notice';
import type {Services} from '../services';
import {listBody} from './list-body';
import {emptyList, readOpenList} from './open-list';

export async function bidRoutes(api: Api, services: Services): Promise<void> {
  const {db, feed, clock, log} = services;
  let list = emptyList();
  let state: FeedState | undefined;
  let loaded = false;
  let ready = false;
  repeatWhileServing(api, 'follow the list', 500, async signal => {
    loaded ||= await services.exclusively('refresh', () =>
      feed.refresh(services, state, signal).catch(async (error: unknown) => {
        if (!(error instanceof FeedError)) {
          throw error;
        }
        log.warn(error.message);
        await saveFeedState(db, feed.sample, {problem: error.message});
      }),
    );
    state = await readFeedState(db, feed.sample);
    if (state && state.revision !== list.revision) {
      list = await readOpenList(db, state, list);
    }
    ready = loaded;
  });
  api.get('/health', {config: PUBLIC, schema: {summary: 'Readiness'}}, async () => ({ready}));
  api.get(
    '/bids',
    {
      config: PUBLIC,
      schema: {
        summary: "A trade's open bids",
        querystring: Type.Object({
          trade: OneOf(TRADES),
          lat: Type.Optional(Type.Number()),
          lon: Type.Optional(Type.Number()),
          radius: Type.String({default: '100'}),
        }),
        response: {200: BidList},
      },
    },
    async ({query: {trade, lat, lon, radius}}, reply) => {
      const from = lat === undefined || lon === undefined ? null : {lat, lon};
      const body = listBody(
        list.byTrade[trade],
        {from, radius: radius === 'any' ? null : Number(radius), nowMs: clock.now().getTime()},
        {
          updatedAt: state?.updatedAt?.toISOString() ?? null,
          stale: Boolean(state?.problem),
          sample: feed.sample,
        },
      );
      return reply.type('application/json').send(body as never);
    },
  );
}
