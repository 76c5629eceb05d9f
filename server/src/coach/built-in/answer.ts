import type {Evidence, Pinned, Reply} from '../evidence';
import {findEntry, type Entry} from '../guide';
import {chooseEntries} from '../search/choose-entries';
import {compose, type Part} from './compose';
import {BID_ANSWERS} from './from-bid';
import {notFound, quoteBestPassage} from './from-documents';
import {answerFromGuide, recite} from './from-guide';

/** On a bid, the guide speaks only when it fits this well, since most questions there are about the documents. */
const SURE_FROM = 0.7;

const ASKS_MEANING =
  /\bwhat(?:['’]?s| is| are) an? |\b(?:mean|means|meaning|stands? for|define|difference|in general)\b/i;

function answerAboutBid(evidence: Evidence, pinned: Pinned, entries: Entry[]): Part[] {
  const {question, guide} = evidence;
  const sure = (guide[0]?.score ?? 0) >= SURE_FROM ? entries[0] : undefined;
  const general = answerFromGuide(sure ? [sure] : [], evidence);
  const asksMeaning = ASKS_MEANING.test(question);
  if (pinned.topic) {
    return [...(asksMeaning ? general : []), ...BID_ANSWERS[pinned.topic](pinned, question)];
  }
  const passage = quoteBestPassage(pinned);
  if (sure?.subject === 'replies') {
    return general;
  }
  if (sure && (asksMeaning || sure.subject === 'registration')) {
    return [...general, passage];
  }
  return [passage ?? notFound(pinned), sure && recite(sure, '**In general:** ')];
}

/** Composes an answer from the evidence alone, with no model. */
export function answerBuiltIn(evidence: Evidence): Reply {
  const entries = chooseEntries(evidence.guide);
  if (evidence.pinned && entries[0]?.subject !== 'refusals') {
    return compose(answerAboutBid(evidence, evidence.pinned, entries));
  }
  return compose(answerFromGuide(entries.length > 0 ? entries : [findEntry('unknown')!], evidence));
}
