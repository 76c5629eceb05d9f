import type {BidDetail, BidDocument} from '../api/documents';
import {NOTICE_DOCUMENT_ID} from './passages';

/** Below this, a notice is only a pointer such as "See attached". */
const SHORTEST_USEFUL_NOTICE = 300;
const DESCRIBES_THE_WORK = 4;

/** What a file's name promises a first-time reader, in facts' worth. The first that matches counts. */
const NAME_WORTH: [RegExp, number][] = [
  [/wage|\bwd\b|sign in|questionnaire|\bppq\b/, -3],
  [/amend|\bsf ?30\b|\bq ?& ?a\b/, -1],
  [/\b(sow|pws|soo)\b|(statement|scope) of work|work statement/, 4],
  [/solicitation|\b(rf[pq]|ifb|sf ?(1442|1449|18))\b|combined/, 3],
  [/\bspec/, 2],
];

/** The document to open when none was asked for: the one that tells most about the job. */
export function mostUsefulDocument(bid: BidDetail): string {
  const quoted = [...Object.values(bid.facts), ...(bid.toSend ?? [])];
  function worthOf({id, name}: BidDocument): number {
    const words = name.toLowerCase().replace(/[_+.-]/g, ' ');
    return (
      quoted.filter(fact => fact?.source.documentId === id).length +
      (bid.work?.source.documentId === id ? DESCRIBES_THE_WORK : 0) +
      (NAME_WORTH.find(([pattern]) => pattern.test(words))?.[1] ?? 0)
    );
  }
  const noticeLength = bid.description.trim().length;
  const files = bid.documents.filter(({id}) => id !== NOTICE_DOCUMENT_ID);
  const showable = bid.documents.filter(({id, viewerPath}) =>
    id === NOTICE_DOCUMENT_ID ? noticeLength >= SHORTEST_USEFUL_NOTICE : viewerPath !== null,
  );
  const beingRead = files.filter(({state}) => state === 'reading');
  const choices = [showable, beingRead, noticeLength > 0 ? [] : files].find(
    some => some.length > 0,
  );
  return (
    choices?.reduce((best, next) => (worthOf(next) > worthOf(best) ? next : best)).id ??
    NOTICE_DOCUMENT_ID
  );
}
