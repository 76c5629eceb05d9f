/** What a notice's words say about the notice itself. Neither feed has a flag for these. */

const LONGEST_NOTE = 1500;
const LONGEST_POINTER = 200;

const NOTE_WORDS =
  /\b(amend|modif|exten[ds]|updat|revis|correct|reschedul|postpon|cancel|q ?& ?a\b|questions? and answers?|responses? to|rfis?\b|sign[- ]?in sheet|site visit|due date|has been (changed|posted|added|uploaded))/i;
const POINTER_WORDS = /\b(see|refer to|attach(ed|ments?)|uploaded|posted|n\/a)\b/i;

const CANCELLED_TITLE =
  /(^|--|[-–—:*([|] ?)\W{0,5}cancell?(ed|ation)\b|\bcancell?ed\W{0,5}$|\b(notice of|solicitation|rf[pq]) cancell?(ed|ation)\b|\bcancell?ation (notice|of (solicitation|rf[pq]))/i;
const THE_JOB =
  '(?:solicitation|requirement|procurement|acquisition|project|notice|opportunity|synopsis|rf[pq]|ifb|request for \\w+|invitation for bids?)';
const ITS_NUMBER = '(?: (?:no\\.|number|#))?(?:,? \\(?[\\w-]*\\d[\\w-]*\\)?,?)?';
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
const REVIVED = /\b(reinstat|re-?open|rescind)/i;

/** An amendment's text that points to a change or a file, and does not describe the work. */
export function isOnlyANote(text: string, earlierText: string): boolean {
  return (
    text.length < earlierText.length / 4 ||
    (text.length <= LONGEST_NOTE && NOTE_WORDS.test(text.slice(0, 300))) ||
    (text.length <= LONGEST_POINTER && POINTER_WORDS.test(text))
  );
}

type Words = {title: string; description: string; solicitationNumber: string};

/** Boilerplate about a right to cancel does not count, nor does the end of some other solicitation. */
export function saysCancelled({title, description, solicitationNumber}: Words): boolean {
  if (CANCELLED_TITLE.test(title)) {
    return true;
  }
  if (!/cancel/i.test(description)) {
    return false;
  }
  const bare = (text: string): string => text.replace(/\W/g, '').toUpperCase();
  const text = description.replace(/\s+/g, ' ');
  return [...text.matchAll(CANCELLED_TEXT)].some(({0: words, index}) => {
    const end = index + words.length;
    const after = text.slice(end, end + 40);
    const [number] = /[\w-]{0,20}\d[\w-]{8,20}/.exec(words + (/^ [\w-]+/.exec(after) ?? '')) ?? [];
    return (
      !ONLY_SUPPOSED.test(text.slice(Math.max(0, index - 80), index)) &&
      !/^ ?(site visit|meeting|conference|walk)/i.test(after) &&
      !/\b(site visit|meeting|conference) (for|of) (this|the) $/i.test(
        text.slice(Math.max(0, index - 30), index),
      ) &&
      !REVIVED.test(text.slice(0, 300) + text.slice(end, end + 300)) &&
      (!number || !solicitationNumber || bare(solicitationNumber).includes(bare(number)))
    );
  });
}
