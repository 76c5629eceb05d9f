import type {Bid} from '@bidfinder/core/api/bids';
import type {Scorecards, NewScorecard, Scorecard} from '@bidfinder/core/api/scorecards';
import {judge, type Answers} from '@bidfinder/core/scorecard/scorecard';
import {useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import {request} from '../http/request';
import {serverNow} from '../http/serverClock';
import {defineCollection} from '../outbox/collection';

export type OwnScorecard = Omit<Scorecard, 'profileId'>;

const scorecards = defineCollection<OwnScorecard>('scorecards', async () => {
  const reply = await request<Scorecards>({url: '/scorecards'});
  return Object.fromEntries(reply.scorecards.map(scorecard => [scorecard.id, scorecard]));
});

function useOldestFirst(): OwnScorecard[] {
  const {records} = scorecards.useRecords();
  return useMemo(
    () => Object.values(records).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [records],
  );
}

/** The newest Scorecard of each job, by job id. `noticeId` is the version that was scored. */
export function useLatestScorecards(): Map<string, OwnScorecard> {
  const all = useOldestFirst();
  return useMemo(() => new Map(all.map(scorecard => [scorecard.jobId, scorecard])), [all]);
}

/** A job's Scorecards, newest first. */
export function useScorecardsOf(jobId: string): OwnScorecard[] {
  const all = useOldestFirst();
  return useMemo(() => all.filter(scorecard => scorecard.jobId === jobId).reverse(), [all, jobId]);
}

/** The new one is dated after the one that it `replaces`, whatever this phone's clock says. */
export function saveScorecard(
  {jobId, noticeId}: Pick<Bid, 'jobId' | 'noticeId'>,
  answers: Answers,
  replaces: OwnScorecard | undefined,
): Promise<void> {
  const takenAt = Math.max(serverNow(), replaces ? Date.parse(replaces.createdAt) + 1 : 0);
  const data: Required<NewScorecard> = {
    ...answers,
    id: uuid(),
    noticeId,
    createdAt: new Date(takenAt).toISOString(),
  };
  return scorecards.write(
    data.id,
    {...data, ...judge(answers), jobId},
    {method: 'post', url: '/scorecards', data},
  );
}

export function deleteScorecard(id: string): Promise<void> {
  return scorecards.write(id, undefined, {method: 'delete', url: `/scorecards/${id}`});
}
