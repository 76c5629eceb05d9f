import type {CoachSource} from '@bidfinder/core/api/coach';
import {progressOf, type RegistrationProgress} from '@bidfinder/core/registration';
import type {Account} from '../accounts/profiles';
import type {Db} from '../database/database';
import type {StoredJob} from '../notices/job-store';
import {findSteps} from '../registration/steps';
import {exchangesOf, type Exchange, type Thread} from './threads';

export type Asked = {
  account: Account;
  question: string;
  now: Date;
  thread: Thread | null;
  job: StoredJob | null;
};
export type Evidence = Asked & {registration: RegistrationProgress; history: Exchange[]};
export type Reply = {text: string; sources: CoachSource[]};

export async function gatherEvidence(db: Db, asked: Asked): Promise<Evidence> {
  return {
    ...asked,
    registration: progressOf(await findSteps(db, asked.account.id)),
    history: asked.thread ? await exchangesOf(db, asked.thread.id, 5) : [],
  };
}
