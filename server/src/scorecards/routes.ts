import {randomUUID} from 'node:crypto';
import {NoContent, Uuid} from '@bidfinder/core/api/schema';
import {Scorecards, NewScorecard, Scorecard} from '@bidfinder/core/api/scorecards';
import {judge} from '@bidfinder/core/scorecard/scorecard';
import {fromWallClock} from '@bidfinder/core/units/time';
import {Type} from '@sinclair/typebox';
import {and, desc, eq, type SQL} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {Api} from '../http/api';
import {HttpError, notFound} from '../http/errors';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {addOnce, type RowLimit} from '../profiles/owned-rows';
import {scorecards} from './tables';

const LIMIT: RowLimit = {most: 2000, of: 'Scorecards'};

const isOwn = (profileId: string, id?: string): SQL | undefined =>
  and(eq(scorecards.profileId, profileId), id ? eq(scorecards.id, id) : undefined);

const toScorecard = (row: Omit<typeof scorecards.$inferSelect, 'keptSince'>): Scorecard => ({
  ...row,
  ...judge(row),
  createdAt: row.createdAt.toISOString(),
});

async function findScorecards(db: Db, profileId: string, id?: string): Promise<Scorecard[]> {
  const rows = await db
    .select()
    .from(scorecards)
    .where(isOwn(profileId, id))
    .orderBy(desc(scorecards.createdAt));
  return rows.map(toScorecard);
}

/** A phone whose clock runs fast must not pin its Scorecard above every later one. */
function timeTaken(claimed: string | undefined, now: Date): Date {
  const taken = claimed === undefined ? now : fromWallClock(claimed, 'UTC').toDate();
  if (Number.isNaN(taken.getTime()) || taken.getTime() < 0) {
    throw new HttpError(400, 'invalid', 'createdAt is not a real time.');
  }
  return taken < now ? taken : now;
}

export async function scorecardRoutes(api: Api, {db, clock}: Needs<'db' | 'clock'>): Promise<void> {
  api.get(
    '/scorecards',
    {
      schema: {
        summary: "The caller's Scorecards, newest first",
        response: {200: Scorecards},
      },
    },
    async ({account}) => ({scorecards: await findScorecards(db, account.id)}),
  );

  api.post(
    '/scorecards',
    {schema: {summary: 'Score a bid', body: NewScorecard, response: {200: Scorecard}}},
    async ({account, body}) => {
      const {jobId} = await requireJob(db, body.noticeId);
      const id = body.id ?? randomUUID();
      const createdAt = timeTaken(body.createdAt, clock.now());
      const row = {...body, id, profileId: account.id, jobId, createdAt};
      if (await addOnce(db, scorecards, row, LIMIT)) {
        return toScorecard(row);
      }
      const [stored] = await findScorecards(db, account.id, id);
      if (!stored) {
        throw notFound('Scorecard');
      }
      return stored;
    },
  );

  api.delete(
    '/scorecards/:id',
    {
      schema: {
        summary: 'Delete a Scorecard',
        params: Type.Object({id: Uuid}),
        response: {204: NoContent},
      },
    },
    async ({account, params}, reply) => {
      const deleted = await db.delete(scorecards).where(isOwn(account.id, params.id)).returning();
      if (deleted.length === 0) {
        throw notFound('Scorecard');
      }
      return reply.code(204).send(null);
    },
  );
}
