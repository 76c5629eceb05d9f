import {daysLeft, describeDue} from '@bidfinder/core/bids/deadline';
import type {Entry} from '@bidfinder/core/bids/entries';
import {STAGE_WORDS} from '@bidfinder/core/bids/stages';
import {describeMiles} from '@bidfinder/core/places/place-words';
import {CERTIFICATION_WORDS} from '@bidfinder/core/profile/certification-words';
import {tradeInSentence} from '@bidfinder/core/profile/trades';
import {countOf, listInWords} from '@bidfinder/core/units/counts';
import {formatUsd} from '@bidfinder/core/units/money';
import type {Evidence, Reply} from '../evidence';
import {allEntries, findEntry} from '../guide';
import type {OwnTopic} from '../subjects';
import {bullets, link, plain, sentences, type Part} from './compose';
import {describeProgress, recite} from './from-guide';

const JOBS_LISTED = 3;
const DAYS_AHEAD = 7;

const TO_BIDS = link('Your bids', 'bids');
const TO_PROFILE = link('Your profile', 'profile');
const NO_PROFILE = {text: 'Set your trade and ZIP first, and I can look.', sources: [TO_PROFILE]};
const STILL_LOADING = 'The bids are still loading. Ask again in a moment.';

function listJobs(opening: string, entries: Entry[], {now, account}: Evidence): Reply {
  const listed = entries.slice(0, JOBS_LISTED);
  const lines = listed.map(({bid, miles}) => {
    const date = `${STAGE_WORDS[bid.stage].dateLabel} ${describeDue(bid, now, account.timeZone)}`;
    return [`**${plain(bid.title, 70)}**`, miles !== null && describeMiles(miles, bid), date]
      .filter(Boolean)
      .join(' · ');
  });
  return {
    text: `${opening}\n${bullets(lines)}`,
    sources: [
      ...listed.map(({bid}) => link(plain(bid.title, 40), 'bid', {noticeId: bid.noticeId})),
      TO_BIDS,
    ],
  };
}

const tradesOf = ({account}: Evidence): string => listInWords(account.trades.map(tradeInSentence));

const rangeOf = ({account: {radiusMiles, zip}}: Evidence): string =>
  radiusMiles === null ? 'at any distance' : `within ${radiusMiles} miles of ${zip}`;

function jobs(evidence: Evidence): Part[] {
  const {own} = evidence;
  if (!own?.list) {
    return [own ? STILL_LOADING : NO_PROFILE];
  }
  const {shown, folded, wider} = own.list;
  const found = `for ${tradesOf(evidence)} ${rangeOf(evidence)}`;
  return [
    shown.length > 0
      ? listJobs(
          `Your list has **${countOf(shown.length, 'job')}** ${found}. The nearest:`,
          shown,
          evidence,
        )
      : {text: `Your list has **no open job** ${found} now.`, sources: [TO_BIDS]},
    sentences(
      folded.uncertified.length > 0 &&
        `It leaves out ${countOf(folded.uncertified.length, 'job')} for certified firms.`,
      wider &&
        `Widening it to ${wider.radius === null ? 'any distance' : `${wider.radius} miles`} adds ${wider.more}.`,
    ),
    shown.length === 0 && recite(findEntry('small-jobs')!),
  ];
}

const dueSoon = (entries: Entry[], {now, account}: Evidence): Entry[] =>
  entries
    .filter(({bid}) => !bid.deadlineWithdrawn && daysLeft(bid, now, account.timeZone) <= DAYS_AHEAD)
    .sort((a, b) => a.dueAt - b.dueAt);

function due(evidence: Evidence): Part[] {
  const {own} = evidence;
  if (!own) {
    return [NO_PROFILE];
  }
  const soon = dueSoon(own.saved, evidence);
  const others = dueSoon(own.list?.shown ?? [], evidence).filter(
    ({bid}) => !soon.some(each => each.bid.jobId === bid.jobId),
  );
  const within = `in the next ${DAYS_AHEAD} days`;
  return [
    soon.length > 0 &&
      listJobs(`You have **${countOf(soon.length, 'saved bid')}** due ${within}:`, soon, evidence),
    soon.length === 0 &&
      (own.saved.length > 0
        ? listJobs(`**None** of your saved bids is due ${within}. The next:`, own.saved, evidence)
        : {
            text: 'You have **no open saved bids**. Save one, and I can follow its date.',
            sources: [TO_BIDS],
          }),
    others.length > 0 &&
      listJobs(
        `Your list has ${countOf(others.length, soon.length > 0 ? 'other job' : 'job')} due ${within}:`,
        others,
        evidence,
      ),
  ];
}

function next(evidence: Evidence): Part[] {
  const {registration, own, account} = evidence;
  const soon = dueSoon(own?.saved ?? [], evidence);
  const urgent = soon.length > 0 && listJobs('Due soon, from your saved bids:', soon, evidence);
  const bonding =
    account.bondingCapacityUsd === null &&
    'Talk to a surety agent about bonding, and put your limit in your profile.';
  if (registration.nextStepNo === null) {
    return [
      describeProgress(evidence),
      urgent || jobs(evidence)[0],
      sentences('Take the Scorecard on a job before you price it.', bonding),
    ];
  }
  const howTo = allEntries().find(({step}) => step === registration.nextStepNo)!;
  const count = own?.list?.shown.length;
  return [
    registration.done === 0 && recite(findEntry('sam-steps')!),
    describeProgress(evidence),
    recite(howTo),
    urgent,
    sentences(
      bonding,
      !!count &&
        `Meanwhile, look at the ${countOf(count, 'job')} in your Bids tab to learn what they ask for.`,
    ),
  ];
}

function ready(evidence: Evidence): Part[] {
  const isDone = evidence.registration.nextStepNo === null;
  const progress = describeProgress(evidence);
  const verdict = isDone
    ? '**Yes, once SAM shows you as Active.**'
    : '**Not yet,** going by your steps here.';
  return [{...progress, text: `${verdict} ${progress.text}`}, recite(findEntry('sam-active')!)];
}

function status({account: {certifications}}: Evidence): Part[] {
  const held = certifications?.map(each => CERTIFICATION_WORDS[each].name) ?? [];
  const text = sentences(
    'You can bid jobs with no set-aside and, if your firm is small, **small business** set-asides.',
    held.length > 0 &&
      `Your profile says **${listInWords(held)}**, so you can bid those set-asides too.`,
    certifications?.length === 0 &&
      'Your profile lists no certification, so on other set-asides you can only subcontract.',
    !certifications &&
      'If you hold a certification, add it to your profile, and your list will show what it opens.',
  );
  return [{text, sources: [TO_PROFILE]}, recite(findEntry('certifications')!)];
}

function profile(evidence: Evidence): Part[] {
  const {crewSize, bondingCapacityUsd: limitUsd} = evidence.account;
  const lines = [
    `Trade: **${tradesOf(evidence) || 'not set'}**, ${rangeOf(evidence)}`,
    `Crew: **${crewSize ?? 'not set'}**`,
    `Bonding limit: **${limitUsd === null ? 'not set' : formatUsd(limitUsd)}**`,
  ];
  const change = 'Change these in your profile, under Settings, and the distance in the Bids tab.';
  return [{text: `${bullets(lines)}\n${change}`, sources: [TO_PROFILE]}];
}

const TELLINGS = {next, ready, jobs, due, status, profile};

/** Answers from the contractor's own steps, profile, saved bids and list. */
export const tellOwn = (topic: OwnTopic, evidence: Evidence): Part[] => TELLINGS[topic](evidence);
