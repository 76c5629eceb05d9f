import type {
  CoachConversation,
  CoachMessage,
  CoachThread,
  ReportedAnswer,
} from '@bidfinder/core/api/coach';
import {withReminder} from '@bidfinder/core/coach/coach';
import {and, desc, eq, isNotNull} from 'drizzle-orm';
import type {Db} from '../database/database';
import {mayQuotePrivateFile} from '../documents/added/quoting';
import {HttpError, notFound} from '../http/errors';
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

/** A model also sees the conversation, so what earlier answers quoted counts for its answers. */
async function mayHoldPrivateWords(db: Db, exchange: Exchange): Promise<boolean> {
  const {profileId, threadId, engine} = exchange;
  const {jobId} = await requireThread(db, profileId, threadId);
  const sawEverything = engine === 'model';
  const quotedIds = (sawEverything ? await exchangesOf(db, threadId) : [exchange])
    .flatMap(({sources}) => sources)
    .flatMap(source => (source.kind === 'document' ? source.documentId : []));
  return jobId !== null && mayQuotePrivateFile(db, {profileId, jobId, quotedIds, sawEverything});
}

export async function reportAnswer(
  db: Db,
  profileId: string,
  id: string,
  now: Date,
  {shareAddedFile = false} = {},
): Promise<void> {
  const isThis = and(eq(coachExchanges.profileId, profileId), eq(coachExchanges.id, id));
  const [exchange] = await db.select().from(coachExchanges).where(isThis);
  if (!exchange) {
    throw notFound('answer');
  }
  if (exchange.reportedAt) {
    return;
  }
  if (!shareAddedFile && (await mayHoldPrivateWords(db, exchange))) {
    throw new HttpError(
      409,
      'quotes_added_file',
      'This answer may quote a file that you added. An adviser would see those words, though not the file. Send it only if you may share them.',
    );
  }
  await db.update(coachExchanges).set({reportedAt: now}).where(isThis);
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
