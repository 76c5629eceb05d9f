type Findings = {cutShort: boolean; unsupported: string[]; numberRemoved: boolean};

const NOTE = '\n\n**Note from the app:** ';
const MOST_NAMED = 8;

function warnAbout(figures: string[]): string {
  const more = figures.length - MOST_NAMED;
  const named = [...figures.slice(0, MOST_NAMED), ...(more > 0 ? [`${more} more`] : [])];
  const pronoun = figures.length > 1 ? 'them' : 'it';
  return `Not found in the sources or your question: **${named.join('; ')}**. Do not rely on ${pronoun} without checking.`;
}

/** A model's answer, followed by what the server has to say about it. */
export function withNotes(text: string, {cutShort, unsupported, numberRemoved}: Findings): string {
  const notes = [
    unsupported.length > 0 && warnAbout(unsupported),
    cutShort && 'This answer was cut short.',
    numberRemoved && 'A tax or bank number was removed from your question before it was sent.',
  ].filter(Boolean);
  return notes.length > 0 ? text + NOTE + notes.join(' ') : text;
}

/** A model that is shown the notes starts to write its own. */
export const withoutNotes = (answer: string): string => answer.split(NOTE)[0]!;
