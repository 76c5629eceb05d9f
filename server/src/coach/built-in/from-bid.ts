import {describeAmendment} from '@bidfinder/core/amendment-words';
import type {FactName} from '@bidfinder/core/api/facts';
import {beforeYouBid, type Caution} from '@bidfinder/core/before-you-bid';
import {bondOutlook} from '@bidfinder/core/bond-outlook';
import {checklistFor} from '@bidfinder/core/checklist';
import {describeFact, FACT_LABELS, hasPassed} from '@bidfinder/core/fact-words';
import {endingOf, whyNoOffers} from '@bidfinder/core/known-bid';
import {formatUsd} from '@bidfinder/core/money';
import {NOTICE_DOCUMENT_ID} from '@bidfinder/core/passages';
import {FACTOR_LABELS, judge, REMEDIES, RESULT_LABELS} from '@bidfinder/core/scorecard';
import {evidenceFor, siteVisitWarning} from '@bidfinder/core/scorecard-evidence';
import {describeSetAside} from '@bidfinder/core/set-asides';
import {formatDay, localDay} from '@bidfinder/core/time';
import {readStakes} from '../amounts';
import {sourceOfQuote, type Pinned} from '../evidence';
import {findEntry} from '../guide';
import type {BidTopic} from '../search/guide-search';
import {bullets, plain, sentences, type Part} from './compose';
import {describeContacts, notFound, quote, quoteBestPassage, whatIsUnread} from './from-documents';
import {recite} from './from-guide';
import {workOutBonds} from './worked-bonds';

const AMENDMENTS_LISTED = 3;
const DOCUMENTS_LISTED = 8;

const todayOf = ({now, zone}: Pinned): string => localDay(now, zone);

const inGeneral = (entryId: string): Part => recite(findEntry(entryId)!, '**In general:** ');

const cautions = (pinned: Pinned, ...kinds: Caution['about'][]): string[] =>
  beforeYouBid(pinned).flatMap(({about, text}) => (kinds.includes(about) ? text : []));

/** A fact in a few words and in the bid's own, or else the rule that holds when a bid is silent. */
function tellFact(pinned: Pinned, name: FactName, ruleId: string, advice?: string | null): Part[] {
  const fact = pinned.bid.facts[name];
  const passage = quoteBestPassage(pinned);
  if (!fact) {
    return [passage ?? notFound(pinned), inGeneral(ruleId)];
  }
  const brief = plain(describeFact(name, pinned.bid, todayOf(pinned))!);
  return [
    sentences(`${FACT_LABELS[name]}: **${brief}**.`, advice),
    quote(fact),
    {
      text: '',
      sources: pinned.passages
        .filter(found => found.answers && !found.quote.includes(fact.quote))
        .slice(0, 2)
        .map(sourceOfQuote),
    },
  ];
}

function deadline(pinned: Pinned): string {
  const {title, lines} = evidenceFor('timeline', pinned);
  return sentences(`${lines[0]} (${title.toLowerCase()}).`, whyNoOffers(pinned.bid, pinned.now));
}

function scope(pinned: Pinned): Part[] {
  const {title, agency, description} = pinned.bid;
  const source = {documentId: NOTICE_DOCUMENT_ID, name: 'Notice', page: null};
  const opening = description.trim().slice(0, 500);
  return [
    `**${plain(title)}**, for ${plain(agency)}.`,
    quoteBestPassage(pinned) ??
      (opening ? quote({source, quote: opening}) : notFound(pinned, 'a scope of work')),
    'Read the whole statement of work and any drawings before you price it.',
  ];
}

function siteVisit(pinned: Pinned): Part[] {
  const visit = pinned.bid.facts.siteVisit;
  const advice =
    visit?.offered && visit.mandatory === null
      ? 'I did not find whether it is mandatory, so ask.'
      : siteVisitWarning(pinned);
  const [brief, words, ...more] = tellFact(pinned, 'siteVisit', 'site-visit', advice);
  return [brief, words, visit?.attendance && quote(visit.attendance), ...more];
}

function bonds(pinned: Pinned, question: string, name: 'bonds' | 'bidGuarantee'): Part[] {
  const {bid} = pinned;
  const stakes = readStakes(question);
  const [priceUsd] = stakes.pricesUsd;
  const capacityUsd = stakes.capacityUsd ?? pinned.capacityUsd;
  const priced = priceUsd && {valueUsd: priceUsd, valueLowUsd: priceUsd, valueHighUsd: priceUsd};
  const {need, needsSurety, shortfall, guarantee} = bondOutlook({...bid, ...priced}, capacityUsd);
  const fact = bid.facts[name] ?? bid.facts.bonds ?? bid.facts.bidGuarantee;
  const guaranteeLine =
    bid.facts.bidGuarantee?.required === false ? 'No bid guarantee is required.' : guarantee;
  const lines =
    name === 'bonds' ? [need, shortfall, guaranteeLine] : [guaranteeLine, need, shortfall];
  return [
    sentences(!!priceUsd && `At **${formatUsd(priceUsd)}**:`, ...lines),
    fact
      ? quote(fact)
      : (quoteBestPassage(pinned) ?? `That is the usual rule. ${notFound(pinned, 'bond terms')}`),
    !!priceUsd && !!fact && needsSurety && `**In general:** ${workOutBonds(priceUsd, null)}`,
    {...recite(findEntry(name === 'bonds' ? 'bonds-when' : 'bid-guarantee')!), text: ''},
  ];
}

function forms(pinned: Pinned): Part[] {
  const advice = sentences(
    'Sign it, price every line and acknowledge every amendment.',
    bondOutlook(pinned.bid, null).guarantee,
    "The solicitation's instructions may list more.",
  );
  return [whyNoOffers(pinned.bid, pinned.now), ...tellFact(pinned, 'forms', 'bid-package', advice)];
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
    quoteBestPassage(pinned),
  ];
}

function amendments({bid, zone}: Pinned): Part[] {
  const changes = bid.amendments
    .slice(0, AMENDMENTS_LISTED)
    .map(change =>
      sentences(
        `**${formatDay(localDay(change.postedAt, zone))}:**`,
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

/** How each thing that a bid's own fields and facts settle is told. */
export const BID_ANSWERS: Record<BidTopic, (pinned: Pinned, question: string) => Part[]> = {
  scope,
  siteVisit,
  forms,
  eligibility,
  amendments,
  nextSteps,
  fit,
  place,
  contact,
  documents,
  bonds: (pinned, question) => bonds(pinned, question, 'bonds'),
  bidGuarantee: (pinned, question) => bonds(pinned, question, 'bidGuarantee'),
  deadline: pinned => [
    deadline(pinned),
    !whyNoOffers(pinned.bid, pinned.now) &&
      sentences('It must arrive by then.', ...cautions(pinned, 'siteVisit', 'registration')),
  ],
  submission: pinned => tellFact(pinned, 'submission', 'how-to-submit', deadline(pinned)),
  value: pinned => tellFact(pinned, 'value', 'magnitude', 'That is a rough size, not a target.'),
  questionsDue: pinned => tellFact(pinned, 'questionsDue', 'questions', 'Send them in writing.'),
  performance: pinned => tellFact(pinned, 'performance', 'start-work'),
  liquidatedDamages: pinned => tellFact(pinned, 'liquidatedDamages', 'late-finish'),
  wages: pinned =>
    tellFact(
      pinned,
      'wages',
      'davis-bacon',
      "Pay at least the base rate plus fringe in this bid's wage determination.",
    ),
  naics: pinned => [
    pinned.bid.naicsCode
      ? `This job is listed under NAICS **${plain(pinned.bid.naicsCode)}**, which sets its size standard.`
      : 'The listing gives no NAICS code.',
    quoteBestPassage(pinned),
  ],
};
