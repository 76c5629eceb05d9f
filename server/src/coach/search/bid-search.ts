import {findBidTopics, readingsOf, type BidTopic} from './bid-topics';
import {coversAll, type Match} from './matcher';
import {searchPackage, type Found} from './package-search';
import type {Package} from './passages';
import {findScope} from './scope';

export type BidReading = {
  /** The field or fact of the bid that the question is for, or null when it is for the documents. */
  topic: BidTopic | null;
  /** Others that the same message asks for. */
  alsoAsked: BidTopic[];
  passages: Found[];
};

type Asked = {question: string; history: {question: string}[]; guide: Match<unknown>[]};

/** How solicitations put each topic, for when the question's own words find nothing. */
const SEARCHES: Partial<Record<BidTopic, string>> = {
  siteVisit: 'site visit',
  questionsDue: 'questions due',
  performance: 'period of performance calendar days',
  liquidatedDamages: 'liquidated damages',
  submission: 'submit offer by email',
  value: 'magnitude',
};

export function searchBid(
  pack: Package,
  title: string,
  {question, history, guide}: Asked,
): BidReading {
  const readings = readingsOf(
    question,
    history.map(exchange => exchange.question),
  );
  const {topics, isWhole, rest} = findBidTopics(readings);
  const [topic, ...alsoAsked] = topics;
  const searches = (topic && rest ? [rest, ...readings] : readings).map(text =>
    searchPackage(pack, text),
  );
  const answering = searches.find(found => found[0]?.answers);
  const passages = answering ?? searches[0]!;
  // A passage or rule that answers the whole question beats a fact that answers part of it.
  const isBeaten = rest || (!isWhole && (answering || coversAll(guide[0])));
  const isOneOfSeveral = rest || topics.length > 1;
  if (topic === 'scope' && (isOneOfSeveral || !isBeaten)) {
    return {topic, alsoAsked, passages: findScope(pack, title)};
  }
  if (!topic || isBeaten) {
    return {topic: null, alsoAsked: isOneOfSeveral ? topics : [], passages};
  }
  const standard = SEARCHES[topic];
  if (answering || !standard) {
    return {topic, alsoAsked, passages};
  }
  // Where a passage settles a fact, the facts reader has it already, so these are only leads.
  const leads = searchPackage(pack, standard).map(found => ({...found, answers: false}));
  return {topic, alsoAsked, passages: leads};
}
