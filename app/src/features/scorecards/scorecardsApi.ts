import type {Verdict} from '@bidfinder/core/scorecard';

const NONE = new Map<string, Verdict & {noticeId: string}>();

/** The newest Scorecard of each job, by job id. `noticeId` is the version that was scored. */
export function useLatestScorecards(): Map<string, Verdict & {noticeId: string}> {
  return NONE;
}
