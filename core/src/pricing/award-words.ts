import type {Award, JobAwards, ListedAward} from '../api/awards';
import {describeMiles, describePlace, LOCATION_NOT_STATED} from '../places/place-words';
import {tradeInSentence, type Trade} from '../profile/trades';
import {countOf} from '../units/counts';
import {formatUsd} from '../units/money';
import {dayInWords} from '../units/time';

export const SAMPLE_AWARDS = 'Sample awards: these are invented.';
export const LEADS_MEANING =
  'A general contractor who has just won a job nearby may need subcontractors. That work needs no federal bond and no past federal job. Call and ask.';

export const awardUrl = ({noticeId}: Award): string => `https://sam.gov/opp/${noticeId}/view`;

export function describeAmount({amountUsd, isCeiling}: Award): string {
  if (amountUsd === null) {
    return 'Amount not stated';
  }
  const amount = formatUsd(Math.round(amountUsd));
  return isCeiling ? `Up to ${amount}` : amount;
}

export const describeAwardDay = ({awardedOn}: Award): string =>
  dayInWords(awardedOn, 'MMM D, YYYY');

/** "Penns Contracting Inc won it for $11,859,000" */
export function describeWin(award: Award): string {
  const who = award.winner ?? 'A firm that the notice does not name';
  if (award.amountUsd === null) {
    return `${who} won it`;
  }
  const amount = formatUsd(Math.round(award.amountUsd));
  return `${who} won it${award.isCeiling ? `, with orders of up to ${amount}` : ` for ${amount}`}`;
}

export function describeAwardPlace(award: ListedAward): string {
  const miles = award.distanceMiles === null ? null : describeMiles(award.distanceMiles, award);
  return [describePlace(award) ?? LOCATION_NOT_STATED, miles].filter(Boolean).join(' · ');
}

/** "12 roofing awards within 100 miles" */
export function describeSimilar({total, radiusMiles}: JobAwards, trade: Trade): string {
  const noun = `${tradeInSentence(trade)} award`;
  if (total === 0) {
    return `No ${noun}s on record`;
  }
  return `${countOf(total, noun)} ${radiusMiles === null ? 'nationwide' : `within ${radiusMiles} miles`}`;
}
