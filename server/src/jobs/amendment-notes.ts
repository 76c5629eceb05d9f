const LONGEST_NOTE = 1500;
const LONGEST_POINTER = 200;
const STRETCH = 40;

const OPENS_AS_AMENDMENT = /\b(amendment|modification|q ?& ?a\b|questions and answers)/i;
const NOTE_WORDS =
  /\b(amend|modif|exten[ds]|updat|revis|correct|reschedul|postpon|cancel|q ?& ?a\b|questions? and answers?|responses? to|rfis?\b|sign[- ]?in sheet|site visit|due date|has been (changed|posted|added|uploaded))/i;
const POINTER_WORDS = /\b(see|refer to|attach(ed|ments?)|uploaded|posted|n\/a)\b/i;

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

/** An amendment is sometimes titled only "Amendment 0002". */
export const namesTheWork = (title: string): boolean =>
  !/^((amendment|amend|mod|modification|update|no|cancell?ed)\b|[\W\d_])*$/i.test(
    title.slice(0, 100),
  );
