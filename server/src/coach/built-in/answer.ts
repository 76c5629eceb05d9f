import type {Evidence, Pinned, Reply} from '../evidence';
import {nearestBidTopic} from '../search/bid-topics';
import {chooseEntries, type Choice} from '../search/choose-entries';
import {compose, type Part} from './compose';
import {BID_ANSWERS} from './from-bid';
import {notFound, quoteBestPassage} from './from-documents';
import {answerFromGuide, recite} from './from-guide';

const NEAREST =
  'I am not sure that I follow, and I only cover federal bidding. The nearest thing in my guide:';
const DO_NOT_KNOW =
  "I don't know that one. I only cover federal bidding: bonds, wages, forms, set-asides, SAM registration and getting paid. Try other words, or open a bid and ask there, where I can search its documents. The contracting officer or an APEX Accelerator can also help.";

/** A rule that accounts for less of a question about a bid is more often a stray match than a help. */
const RELEVANT_COVERAGE = 0.6;
const PARTS_WHEN_SEVERAL = 2;

const ASKS_MEANING =
  /\bwhat(?:['’]?s| is| are) an? |\b(?:mean|means|meaning|stands? for|define|difference|in general)\b/i;

/** Keeps "not found" from being taken to deny what the bid does say on the subject. */
function nearestFact(pinned: Pinned, question: string): Part {
  const topic = nearestBidTopic(question);
  const opening = topic && BID_ANSWERS[topic](pinned, question).find(Boolean);
  return typeof opening === 'string' && topic !== 'scope' && `This may help. ${opening}`;
}

function answerAboutBid(evidence: Evidence, pinned: Pinned, {entries, fit}: Choice): Part[] {
  const {question, guide} = evidence;
  const entry = fit === 'nearest' ? undefined : entries[0];
  const general = answerFromGuide(entry ? [entry] : [], evidence);
  const asksMeaning = ASKS_MEANING.test(question);
  const isClose = fit === 'certain' || fit === 'close';
  const topics = pinned.topic ? [pinned.topic, ...pinned.alsoAsked] : pinned.alsoAsked;
  if (!entry?.citation && (fit === 'certain' || (isClose && topics.length === 0))) {
    return general;
  }
  const passage = quoteBestPassage(pinned);
  const told = topics.flatMap(topic =>
    BID_ANSWERS[topic](topic === pinned.topic ? pinned : {...pinned, passages: []}, question)
      .filter(Boolean)
      .slice(0, topics.length > 1 ? PARTS_WHEN_SEVERAL : undefined),
  );
  if (pinned.topic) {
    return [...(asksMeaning && entry?.citation ? general : []), ...told];
  }
  if (told.length > 0) {
    return passage ? [passage, ...told] : [...told, notFound(pinned, 'more than that')];
  }
  if (isClose && (asksMeaning || entry?.sameOnEveryBid)) {
    return [...general, passage];
  }
  const rule = entry && recite(entry, entry.citation ? '**In general:** ' : '');
  if (passage) {
    return [passage, isClose && rule];
  }
  const isRelevant = (guide[0]?.coverage ?? 0) >= RELEVANT_COVERAGE;
  return [notFound(pinned), nearestFact(pinned, question), isRelevant && rule];
}

/** Composes an answer from the evidence alone, with no model. */
export function answerBuiltIn(evidence: Evidence): Reply {
  const choice = chooseEntries(evidence.guide, evidence.question);
  const [entry] = choice.entries;
  if (entry?.subject === 'refusals' && ['certain', 'close'].includes(choice.fit)) {
    return recite(entry, "I can't help with that. ");
  }
  if (evidence.pinned) {
    return compose(answerAboutBid(evidence, evidence.pinned, choice));
  }
  return compose(
    entry
      ? [choice.fit === 'nearest' && NEAREST, ...answerFromGuide(choice.entries, evidence)]
      : [DO_NOT_KNOW],
  );
}
