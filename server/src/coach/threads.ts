import type {
  CoachConversation,
  CoachMessage,
  CoachThread,
  ReportedAnswer,
} from '@bidfinder/core/api/coach';
import {withReminder} from '@bidfinder/core/coach/coach';
import {and, desc, eq, isNotNull, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {notFound} from '../http/errors';
import {findBids} from '../jobs/job-store';
import {coachExchanges, coachThreads} from './tables';

export type Thread = typeof coachThreads.$inferSelect;
export type Exchange = typeof coachExchanges.$inferSelect;

const MAX_REPORTS_LISTED = 200;

const ownThread = (profileId: string, id: string) =>
  and(eq(coachThreads.profileId, profileId), eq(coachThreads.id, id));

const bidsOf = (db: Db, rows: {jobId: string | null}[]) =>
  findBids(db, [...new Set(rows.flatMap(row => row.jobId ?? []))]);

/** A thread follows its job, so it shows the newest version's id and title. */
async function describeThreads(db: Db, threads: Thread[]): Promise<CoachThread[]> {
  const bids = await bidsOf(db, threads);
  return threads.map(thread => {
    const bid = bids.get(thread.jobId ?? '');
    return {
      ...thread,
      noticeId: bid?.noticeId ?? thread.noticeId,
      bidTitle: bid?.title ?? null,
      createdAt: thread.createdAt.toISOString(),
      updatedAt: thread.updatedAt.toISOString(),
    };
  });
}

function messagesOf(exchange: Exchange): CoachMessage[] {
  const {id, questionId, question, answer, sources, engine, outcome, choices, reportedAt} =
    exchange;
  const createdAt = exchange.createdAt.toISOString();
  const reported = reportedAt !== null;
  return [
    {
      id: questionId,
      role: 'user',
      text: question,
      sources: [],
      engine: null,
      reported: false,
      createdAt,
    },
    {
      id,
      role: 'assistant',
      text: withReminder(answer),
      sources,
      engine,
      outcome,
      choices,
      reported,
      createdAt,
    },
  ];
}

export async function requireThread(db: Db, profileId: string, id: string): Promise<Thread> {
  const [thread] = await db.select().from(coachThreads).where(ownThread(profileId, id));
  if (!thread) {
    throw notFound('conversation');
  }
  return thread;
}

export async function listThreads(db: Db, profileId: string): Promise<CoachThread[]> {
  const threads = await db
    .select()
    .from(coachThreads)
    .where(eq(coachThreads.profileId, profileId))
    .orderBy(desc(coachThreads.updatedAt));
  return describeThreads(db, threads);
}

/** Oldest first. */
export async function exchangesOf(db: Db, threadId: string, latest?: number): Promise<Exchange[]> {
  const query = db
    .select()
    .from(coachExchanges)
    .where(eq(coachExchanges.threadId, threadId))
    .orderBy(desc(coachExchanges.position));
  return (await (latest ? query.limit(latest) : query)).reverse();
}

export async function readConversation(
  db: Db,
  profileId: string,
  id: string,
): Promise<CoachConversation> {
  const [thread] = await describeThreads(db, [await requireThread(db, profileId, id)]);
  return {...thread!, messages: (await exchangesOf(db, id)).flatMap(messagesOf)};
}

export async function deleteThread(db: Db, profileId: string, id: string): Promise<void> {
  const deleted = await db.delete(coachThreads).where(ownThread(profileId, id)).returning();
  if (deleted.length === 0) {
    throw notFound('conversation');
  }
}

export async function findExchange(
  db: Db,
  profileId: string,
  askKey: string,
): Promise<Exchange | undefined> {
  const [exchange] = await db
    .select()
    .from(coachExchanges)
    .where(and(eq(coachExchanges.profileId, profileId), eq(coachExchanges.askKey, askKey)));
  return exchange;
}

export async function reportAnswer(
  db: Db,
  profileId: string,
  id: string,
  now: Date,
): Promise<void> {
  const reported = await db
    .update(coachExchanges)
    .set({reportedAt: sql`coalesce(${coachExchanges.reportedAt}, ${now.toISOString()})`})
    .where(and(eq(coachExchanges.profileId, profileId), eq(coachExchanges.id, id)))
    .returning({id: coachExchanges.id});
  if (reported.length === 0) {
    throw notFound('answer');
  }
}

export async function listReports(db: Db): Promise<ReportedAnswer[]> {
  const {id, question, answer, engine, reportedAt} = coachExchanges;
  const rows = await db
    .select({id, question, answer, engine, reportedAt, jobId: coachThreads.jobId})
    .from(coachExchanges)
    .innerJoin(coachThreads, eq(coachThreads.id, coachExchanges.threadId))
    .where(isNotNull(reportedAt))
    .orderBy(desc(reportedAt))
    .limit(MAX_REPORTS_LISTED);
  const bids = await bidsOf(db, rows);
  return rows.map(row => ({
    ...row,
    bidTitle: bids.get(row.jobId ?? '')?.title ?? null,
    reportedAt: row.reportedAt!.toISOString(),
  }));
}
