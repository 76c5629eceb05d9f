import type {Evidence, Pinned, Reply} from '../evidence';
import {chooseEntries, type Choice} from '../search/choose-entries';
import {compose, type Part} from './compose';
import {BID_ANSWERS} from './from-bid';
import {notFound, quoteBestPassage} from './from-documents';
import {answerFromGuide, recite} from './from-guide';

const NEAREST =
  'I am not sure that I follow, and I only cover federal bidding. The nearest thing in my guide:';
const DO_NOT_KNOW =
  "I don't know that one. I only cover federal bidding: bonds, wages, forms, set-asides, SAM registration and getting paid. Try other words, or open a bid and ask there, where I can search its documents. The contracting officer or an APEX Accelerator can also help.";

const ASKS_MEANING =
  /\bwhat(?:['’]?s| is| are) an? |\b(?:mean|means|meaning|stands? for|define|difference|in general)\b/i;

function answerAboutBid(evidence: Evidence, pinned: Pinned, {entries, fit}: Choice): Part[] {
  const {question} = evidence;
  const entry = fit === 'nearest' ? undefined : entries[0];
  const general = answerFromGuide(entry ? [entry] : [], evidence);
  const isGeneral = entry && (ASKS_MEANING.test(question) || entry.sameOnEveryBid);
  if (pinned.topic) {
    const meaning = ASKS_MEANING.test(question) && entry?.citation ? general : [];
    return [...meaning, ...BID_ANSWERS[pinned.topic](pinned, question)];
  }
  const passage = quoteBestPassage(pinned);
  if (entry && fit === 'close' && !entry.citation) {
    return general;
  }
  if (isGeneral && fit === 'close') {
    return [...general, passage];
  }
  const rule = entry?.citation && recite(entry, '**In general:** ');
  return passage ? [passage, fit === 'close' && rule] : [notFound(pinned), rule];
}

/** Composes an answer from the evidence alone, with no model. */
export function answerBuiltIn(evidence: Evidence): Reply {
  const choice = chooseEntries(evidence.guide, evidence.question);
  const [entry] = choice.entries;
  if (entry?.subject === 'refusals' && choice.fit === 'close') {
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
