import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import {notFound} from '../http/errors';
import {requireJob} from '../jobs/job-store';
import {lockProfile, type Account} from '../profiles/profiles';
import {answerAsGiven} from './built-in/answer';
import {gatherEvidence} from './evidence';
import type {CoachNeeds} from './needs';
import {findSubject} from './subjects';
import {coachExchanges, coachThreads, type Offer} from './tables';
import {findExchange, requireThread, type Exchange} from './threads';

/** The id of the answer that offered it, and its place there. */
const CHOICE_ID = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.\d$/;

/** A choice is answered and stored once, so picking it again gives the same message. */
export const choiceKey = (choiceId: string): string => `choice ${CHOICE_ID.exec(choiceId)?.[0]}`;

/** The id of a new answer, and its choices. */
export function withIds(offers: Omit<Offer, 'id'>[]): Pick<Exchange, 'id' | 'choices'> {
  const id = randomUUID();
  return {id, choices: offers.map((offer, at) => ({...offer, id: `${id}.${at}`}))};
}

/** Answers a choice that this contractor was offered, from what was stored with it. Nothing is counted, and no model is asked. */
export async function pickChoice(
  services: CoachNeeds,
  account: Account,
  choiceId: string,
): Promise<Exchange> {
  const {db, clock} = services;
  const [, exchangeId] = CHOICE_ID.exec(choiceId) ?? [];
  const [offering] = exchangeId
    ? await db
        .select()
        .from(coachExchanges)
        .where(and(eq(coachExchanges.profileId, account.id), eq(coachExchanges.id, exchangeId)))
    : [];
  const offer = offering?.choices.find(({id}) => id === choiceId);
  const subject = findSubject(offer?.subject);
  if (!offering || !offer || !subject) {
    throw notFound('choice');
  }
  const askKey = choiceKey(choiceId);
  const picked = await findExchange(db, account.id, askKey);
  if (picked) {
    return picked;
  }

  const thread = await requireThread(db, account.id, offering.threadId);
  const job = thread.noticeId ? await requireJob(db, thread.noticeId) : null;
  const evidence = await gatherEvidence(services, {
    account,
    question: offering.question,
    thread,
    job,
    subject,
  });
  const {text, sources, outcome} = answerAsGiven({subject, passage: offer.passage}, evidence);
  return db.transaction(async tx => {
    const now = clock.now();
    await lockProfile(tx, account.id);
    const [kept] = await tx
      .update(coachThreads)
      .set({updatedAt: now})
      .where(eq(coachThreads.id, thread.id))
      .returning();
    if (!kept) {
      throw notFound('conversation');
    }
    await tx
      .insert(coachExchanges)
      .values({
        profileId: account.id,
        threadId: thread.id,
        askKey,
        question: offer.label,
        answer: text,
        sources,
        engine: 'built_in',
        outcome,
        subject: subject.id,
        createdAt: now,
      })
      .onConflictDoNothing();
    return (await findExchange(tx, account.id, askKey))!;
  });
}
