// What a notice's words say about the notice itself. Neither feed has a flag for these.

const LONGEST_NOTE = 1500;
const LONGEST_POINTER = 200;
const STRETCH = 40;

const OPENS_AS_AMENDMENT = /\b(amendment|modification|q ?& ?a\b|questions and answers)/i;
const NOTE_WORDS =
  /\b(amend|modif|exten[ds]|updat|revis|correct|reschedul|postpon|cancel|q ?& ?a\b|questions? and answers?|responses? to|rfis?\b|sign[- ]?in sheet|site visit|due date|has been (changed|posted|added|uploaded))/i;
const POINTER_WORDS = /\b(see|refer to|attach(ed|ments?)|uploaded|posted|n\/a)\b/i;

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

/** Whether most of the earlier text is there again, going by a few stretches of it. */
export function restates(text: string, earlierText: string): boolean {
  const stretches = [0.1, 0.3, 0.5, 0.7, 0.9].map(share => {
    const start = Math.floor(Math.max(0, earlierText.length - STRETCH) * share);
    return earlierText.slice(start, start + STRETCH);
  });
  return stretches.filter(stretch => text.includes(stretch)).length >= 4;
}

/** An amendment's text that points to a change or a file, and does not describe the work. */
export function isOnlyANote(text: string, earlierText: string): boolean {
  return (
    text.length < earlierText.length / 4 ||
    OPENS_AS_AMENDMENT.test(text.slice(0, 100)) ||
    (text.length <= LONGEST_NOTE && NOTE_WORDS.test(text.slice(0, 300))) ||
    (text.length <= LONGEST_POINTER && POINTER_WORDS.test(text))
  );
}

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

/** An amendment is sometimes titled only "Amendment 0002". */
export const namesTheWork = (title: string): boolean =>
  !/^((amendment|amend|mod|modification|update|no|cancell?ed)\b|[\W\d_])*$/i.test(
    title.slice(0, 100),
  );
