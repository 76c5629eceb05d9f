import {describeAmendment} from '@bidfinder/core/bids/amendment-words';
import {endingOf, whyNoOffers} from '@bidfinder/core/bids/known-bid';
import {describeSetAside} from '@bidfinder/core/bids/set-asides';
import {describeBonds} from '@bidfinder/core/bonding/words';
import {checklistFor} from '@bidfinder/core/checklist/checklist';
import {beforeYouBid, type Caution} from '@bidfinder/core/scorecard/caution-words';
import {evidenceFor} from '@bidfinder/core/scorecard/evidence-words';
import {FACTOR_LABELS, judge, REMEDIES, RESULT_LABELS} from '@bidfinder/core/scorecard/scorecard';
import {hasPassed, dayInWords, localDay} from '@bidfinder/core/units/time';
import {sourceOfQuote, type Pinned} from '../evidence';
import type {BidTopic} from '../search/bid-topics';
import {bullets, plain, sentences, type Part} from './compose';
import {describeContacts, notFound, quoteBestPassage, whatIsUnread} from './from-documents';
import {inGeneral, tellBonds, tellFact, tellSiteVisit, todayOf} from './from-facts';

const AMENDMENTS_LISTED = 3;
const DOCUMENTS_LISTED = 8;

const cautions = (pinned: Pinned, ...kinds: Caution['about'][]): string[] =>
  beforeYouBid(pinned).flatMap(({about, text}) => (kinds.includes(about) ? text : []));

function deadline(pinned: Pinned): string {
  const {title, lines} = evidenceFor('timeline', pinned);
  return sentences(`${lines[0]} (${title.toLowerCase()}).`, whyNoOffers(pinned.bid, pinned.now));
}

function scope(pinned: Pinned): Part[] {
  const {title, agency} = pinned.bid;
  const passage = quoteBestPassage(pinned);
  return [
    `**${plain(title)}**, for ${plain(agency)}.`,
    passage ?? notFound(pinned, 'a description of the work'),
    passage && 'Read the whole statement of work and any drawings before you price it.',
  ];
}

function forms(pinned: Pinned): Part[] {
  const advice = sentences(
    'Sign it, price every line and acknowledge every amendment.',
    describeBonds(pinned.bid, null).guarantee,
    "The solicitation's instructions may list more.",
  );
  return [whyNoOffers(pinned.bid, pinned.now), ...tellFact(pinned, 'forms', advice)];
}

function eligibility(pinned: Pinned): Part[] {
  const setAside = describeSetAside(pinned.bid.setAside);
  const [reserved] = cautions(pinned, 'setAside');
  const who = setAside
    ? sentences(
        `Set-aside: **${plain(setAside.label)}**.`,
        reserved ??
          "Any firm that is small under the solicitation's size standard can bid, with no certification.",
      )
    : 'The listing names **no set-aside**. That means "not stated", so check the solicitation.';
  return [
    whyNoOffers(pinned.bid, pinned.now),
    who,
    sentences(...cautions(pinned, 'siteVisit', 'registration')),
  ];
}

function amendments({bid, zone}: Pinned): Part[] {
  const changes = bid.amendments
    .slice(0, AMENDMENTS_LISTED)
    .map(change =>
      sentences(
        `**${dayInWords(localDay(change.postedAt, zone))}:**`,
        ...describeAmendment(change, zone),
      ),
    );
  return [
    changes.length > 0
      ? `This notice has changed since it was posted:\n${bullets(changes)}`
      : 'I have seen **no amendment** to this notice. Look on SAM.gov again on the last day.',
    inGeneral('amendments'),
  ];
}

function nextSteps(pinned: Pinned): Part[] {
  const {bid, now, zone} = pinned;
  if (endingOf(bid, now)) {
    return [deadline(pinned), 'Look in the Bids tab for jobs that are still open.'];
  }
  const past: unknown[] = [bid.facts.siteVisit, bid.facts.questionsDue].filter(
    event => event && hasPassed(event.date, todayOf(pinned)),
  );
  const steps = checklistFor(bid, now, zone).filter(({fact}) => !past.includes(fact));
  return [
    sentences(deadline(pinned), ...cautions(pinned, 'setAside', 'siteVisit', 'registration')),
    {
      text: steps.map(({label}, index) => `${index + 1}. ${label}`).join('\n'),
      sources: steps.flatMap(({fact}) => (fact ? sourceOfQuote(fact) : [])).slice(0, 3),
    },
  ];
}

function fit(pinned: Pinned): Part[] {
  const verdict = pinned.scorecard && judge(pinned.scorecard);
  return [
    verdict
      ? sentences(
          `Your Scorecard says **${RESULT_LABELS[verdict.result]}**.`,
          ...verdict.failed.map(factor => `${FACTOR_LABELS[factor]}: ${REMEDIES[factor].advice}`),
        )
      : "That is your call, and this bid's **Scorecard** helps you make it in four questions.",
    `Before you bid:\n${bullets(beforeYouBid(pinned).map(({text}) => text))}`,
    !whyNoOffers(pinned.bid, pinned.now) && deadline(pinned),
  ];
}

function place(pinned: Pinned): Part[] {
  const {title, lines} = evidenceFor('geography', pinned);
  const where = plain([pinned.bid.popAddress, title].filter(Boolean).join(', '));
  return [sentences(`**${where}**.`, ...lines), quoteBestPassage(pinned)];
}

function contact(pinned: Pinned): Part[] {
  const contacts = describeContacts(pinned.bid);
  return [
    contacts.length > 0
      ? `The notice names:\n${bullets(contacts)}`
      : (quoteBestPassage(pinned) ??
        'I found no contact in this notice. Look on its SAM.gov page.'),
    inGeneral('questions'),
  ];
}

function documents({bid}: Pinned): Part[] {
  const read = bid.documents
    .filter(({state}) => state === 'ready')
    .map(({name}) => plain(name, 80));
  const more = read.splice(DOCUMENTS_LISTED).length;
  return [`I have read:\n${bullets(more ? [...read, `${more} more`] : read)}`, whatIsUnread(bid)];
}

function listing({bid, zone}: Pinned): Part[] {
  const fields = {
    Agency: bid.agency,
    'Solicitation number': bid.solicitationNumber,
    'NAICS code': bid.naicsCode,
    'First posted': dayInWords(localDay(bid.firstPostedAt, zone)),
  };
  const lines = Object.entries(fields).map(
    ([label, value]) => `${label}: **${plain(value) || 'Not stated'}**`,
  );
  return [bullets(lines)];
}

/** How each thing that a bid's own fields and facts settle is told. */
export const BID_ANSWERS: Record<BidTopic, (pinned: Pinned, question: string) => Part[]> = {
  scope,
  siteVisit: tellSiteVisit,
  forms,
  eligibility,
  amendments,
  nextSteps,
  fit,
  place,
  contact,
  documents,
  listing,
  bonds: (pinned, question) => tellBonds(pinned, question, 'bonds'),
  bidGuarantee: (pinned, question) => tellBonds(pinned, question, 'bidGuarantee'),
  deadline: pinned => [
    deadline(pinned),
    !whyNoOffers(pinned.bid, pinned.now) &&
      sentences('It must arrive by then.', ...cautions(pinned, 'siteVisit', 'registration')),
  ],
  submission: pinned => tellFact(pinned, 'submission', deadline(pinned)),
  value: pinned => tellFact(pinned, 'value', 'That is a rough size, not a target.'),
  questionsDue: pinned => tellFact(pinned, 'questionsDue', 'Send them in writing.'),
  performance: pinned => tellFact(pinned, 'performance'),
  liquidatedDamages: pinned => tellFact(pinned, 'liquidatedDamages'),
  wages: pinned =>
    tellFact(
      pinned,
      'wages',
      "Pay at least the base rate plus fringe in this bid's wage determination.",
    ),
};
