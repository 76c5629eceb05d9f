// Neither feed has a flag for a cancelled job, so it is read from the notice's words.

const CANCELLED_TITLE =
  /(^|--|[-–—:*([|] ?)\W{0,5}cancell?(ed|ation)\b|\bcancell?ed\W{0,5}$|\b(notice of|solicitation|rf[pq]) cancell?(ed|ation)\b|\bcancell?ation (notice|of (solicitation|rf[pq]))/gi;
const THE_JOB =
  '(?:solicitation|requirement|procurement|acquisition|project|notice|opportunity|synopsis|rf[pq]|ifb|request for \\w+|invitation for bids?)';
const ITS_NUMBER = '(?: (?:no\\.|number|#))?(?:,? \\(?(?=[a-z-]{0,12}\\d)[\\w-]{1,40}\\)?,?)?';
const CANCELLED_TEXT = new RegExp(
  [
    `\\b${THE_JOB}${ITS_NUMBER} (?:is|has been) (?:hereby |being |now |officially )?cancell?ed\\b`,
    `\\b(?:(?:is|issued|posted) to|hereby) cancels? (?:(?:this|the|subject) ){0,2}${THE_JOB}\\b`,
    `^\\W{0,5}(?:${THE_JOB} )?cancell?ed\\b`,
  ].join('|'),
  'gi',
);
const ONLY_SUPPOSED =
  /\b(if|unless|until|when|whether|event|should|case|right|not|previous|prior|original|earlier|replaces|supersedes)\b[^.;:]*$/i;
const AN_EVENT = '(?:site visit|meeting|conference|walk-?\\w{0,7}|industry day)';
const EVENT_BEFORE = new RegExp(`${AN_EVENT}(?: (?:for|of) (?:this|the))? $`, 'i');
const EVENT_AFTER = new RegExp(`^ (?:of )?(?:the )?${AN_EVENT}`, 'i');
const NOTICE_NUMBER = /[\w-]{0,20}\d[\w-]{8,20}/;
const REVIVED = /\b(reinstat|re-?open|rescind)/i;

type Words = {title: string; description: string; solicitationNumber: string};

const bare = (text: string): string => text.replace(/[\W_]/g, '').toUpperCase();

/** Boilerplate about a right to cancel does not count, nor does the end of a site visit or of another solicitation. */
export function saysCancelled({title, description, solicitationNumber}: Words): boolean {
  function saidIn(raw: string, pattern: RegExp): boolean {
    const text = /cancel/i.test(raw) ? raw.replace(/\s+/g, ' ') : '';
    return [...text.matchAll(pattern)].some(({0: words, index}) => {
      const before = text.slice(Math.max(0, index - 80), index);
      const after = text.slice(index + words.length, index + words.length + 300);
      const [number] = NOTICE_NUMBER.exec(words + (/^ [\w-]{1,40}/.exec(after) ?? '')) ?? [];
      return (
        !ONLY_SUPPOSED.test(before) &&
        !EVENT_BEFORE.test(before) &&
        !EVENT_AFTER.test(after) &&
        !REVIVED.test(`${text.slice(0, 300)} ${after}`) &&
        (!number || !solicitationNumber || bare(solicitationNumber).includes(bare(number)))
      );
    });
  }
  return saidIn(title, CANCELLED_TITLE) || saidIn(description, CANCELLED_TEXT);
}
