import {NOTICE_DOCUMENT_ID} from '@bidfinder/core/documents/passages';
import {dayInWords} from '@bidfinder/core/units/time';
import {WEIGHED, type Findings, type Weighed} from '../facts/findings';
import {mergeFacts} from '../facts/merge-facts';
import {readFacts} from '../facts/read-facts';
import {isOnlyANote, restates} from './amendment-notes';
import type {Notice} from './notice';
import {postedAt} from './versions';

export type NoticeText = {
  /** The text that stands, newest first. It holds every fact's quote. */
  description: string;
  facts: Findings;
  /** When each fact was first said. An amendment often repeats old text. */
  factsPostedAt: Partial<Record<Weighed, string>>;
};

const NOTICE_SOURCE = {documentId: NOTICE_DOCUMENT_ID, name: 'Notice', page: null};

const factsOf = (notice: Notice): Findings =>
  readFacts([{source: NOTICE_SOURCE, text: notice.description}], postedAt(notice));

/** The versions whose text still stands, oldest first: the last full description and the notes since. */
function standingTexts(versions: Notice[]): Notice[] {
  let standing: Notice[] = [];
  for (const notice of versions.filter(({description}) => description)) {
    const text = notice.description;
    const others = standing.filter(({description}) => !restates(text, description));
    standing = isOnlyANote(text, others[0]?.description ?? '') ? [...others, notice] : [notice];
  }
  return standing;
}

function joinTexts(texts: Notice[]): string {
  return texts
    .toReversed()
    .map(({description, posted}, index) =>
      index === 0
        ? description
        : `Earlier notice, posted ${dayInWords(posted.slice(0, 10), 'MMM D, YYYY')}:\n${description}`,
    )
    .join('\n\n');
}

function datesOfFacts(
  facts: Findings,
  versions: Notice[],
  texts: Notice[],
): NoticeText['factsPostedAt'] {
  const bare = (text: string): string => text.replace(/\s+/g, '');
  const searched = versions.length > 1 ? versions.map(({description}) => bare(description)) : [];
  const firstToSay = (quote: string): Notice =>
    versions[searched.findIndex(text => text.includes(bare(quote)))] ?? texts.at(-1)!;
  return Object.fromEntries(
    WEIGHED.flatMap(name =>
      facts[name] ? [[name, postedAt(firstToSay(facts[name].quote)).toISOString()]] : [],
    ),
  );
}

/** Whether the feed's deadline has moved since an instant. */
function hasNewDeadline(versions: Notice[], since: string | undefined): boolean {
  const then = since && versions.findLast(notice => postedAt(notice).toISOString() <= since);
  const now = versions.findLast(({deadline}) => deadline);
  return Boolean(then && now && postedAt(now) > postedAt(then) && now.deadline !== then.deadline);
}

/** The description and facts of a job whose versions run oldest first. */
export function readNoticeText(versions: Notice[]): NoticeText {
  const [first = versions[0]!, ...notes] = standingTexts(versions);
  const texts = [first, ...notes];
  let facts = texts.map(factsOf).reduce((earlier, later) => mergeFacts(earlier, later));
  // The project's size is often given only in the advance notice.
  const advance = versions
    .slice(0, versions.indexOf(first))
    .findLast(({kind, description}) => kind !== first.kind && description);
  const value = !facts.value && advance && factsOf(advance).value;
  if (value) {
    facts = {...facts, value};
    texts.unshift(advance);
  }
  const factsPostedAt = datesOfFacts(facts, versions, texts);
  if (hasNewDeadline(versions, factsPostedAt.deadlineNote)) {
    facts = {...facts, deadlineNote: null};
  }
  return {description: joinTexts(texts), facts, factsPostedAt};
}
