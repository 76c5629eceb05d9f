import {createHash, randomUUID} from 'node:crypto';
import type {CoachAnswer, CoachQuestion} from '@bidfinder/core/api/coach';
import {withReminder} from '@bidfinder/core/coach/coach';
import {eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {HttpError, notFound} from '../http/errors';
import {requireJob, type StoredJob} from '../jobs/job-store';
import {lockProfile} from '../profiles/profiles';
import {shorten} from '../text/shorten';
import {countQuestion, questionsLeft} from './allowance';
import {answerBuiltIn} from './built-in/answer';
import {hasConsent} from './consent';
import {gatherEvidence} from './evidence';
import {admitQuestion, type Asker} from './limits';
import {answerWithModel} from './model/answer';
import type {CoachNeeds} from './needs';
import {stripPrivateNumbers} from './private-numbers';
import {releaseHold, whileHolding} from './question-leases';
import {coachExchanges, coachThreads} from './tables';
import {requireThread, type Thread} from './threads';

const TITLE_LENGTH = 60;

type Place = {thread: Thread | null; job: StoredJob | null};

/** A thread keeps the bid that it began with. */
async function findPlace(
  db: Db,
  profileId: string,
  {threadId, noticeId}: CoachQuestion,
): Promise<Place> {
  const thread = threadId ? await requireThread(db, profileId, threadId) : null;
  const pinned = thread?.noticeId ?? noticeId;
  return {thread, job: pinned ? await requireJob(db, pinned) : null};
}

async function saveThread(
  tx: Db,
  profileId: string,
  {thread, job}: Place,
  question: string,
  now: Date,
): Promise<string> {
  const change = {jobId: job?.jobId, noticeId: job?.noticeId, updatedAt: now};
  const [saved] = await (thread
    ? tx.update(coachThreads).set(change).where(eq(coachThreads.id, thread.id)).returning()
    : tx
        .insert(coachThreads)
        .values({...change, profileId, title: shorten(question, TITLE_LENGTH), createdAt: now})
        .returning());
  if (!saved) {
    throw notFound('conversation');
  }
  return saved.id;
}

export async function askCoach(
  services: CoachNeeds,
  asker: Asker,
  sent: CoachQuestion,
): Promise<CoachAnswer> {
  const {db, clock, model} = services;
  const {account} = asker;
  const question = stripPrivateNumbers(sent.text.normalize('NFKC').replaceAll('\0', '').trim());
  if (question === '') {
    throw new HttpError(400, 'invalid', 'Type a question first.');
  }
  const place = await findPlace(db, account.id, sent);
  if (model && !(await hasConsent(services, account.id))) {
    throw new HttpError(
      403,
      'consent_needed',
      `Allow sending your questions to ${model.provider} first.`,
    );
  }
  // A draft that was edited before the retry is a new question, whatever its id.
  const askKey = createHash('sha256')
    .update(JSON.stringify([sent.messageId ?? randomUUID(), question]))
    .digest('base64url');

  const exchange = await whileHolding(services, {account, askKey}, async () => {
    await admitQuestion(services, asker);
    const evidence = await gatherEvidence(services, {
      account,
      question,
      now: clock.now(),
      ...place,
    });
    const {text, sources} = model
      ? await answerWithModel(services, model, evidence)
      : answerBuiltIn(evidence);
    return db.transaction(async tx => {
      const now = clock.now();
      await lockProfile(tx, account.id);
      const threadId = await saveThread(tx, account.id, place, question, now);
      await countQuestion(tx, account, now);
      await releaseHold(tx, {account, askKey});
      const [saved] = await tx
        .insert(coachExchanges)
        .values({
          profileId: account.id,
          threadId,
          askKey,
          question,
          answer: text,
          sources,
          engine: model ? 'model' : 'built_in',
          createdAt: now,
        })
        .returning();
      return saved!;
    });
  });
  return {
    ...exchange,
    text: withReminder(exchange.answer),
    questionsLeft: await questionsLeft(db, account, clock.now()),
  };
}
