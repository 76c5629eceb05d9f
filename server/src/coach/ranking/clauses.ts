const CLAUSE_END = /(?<=[a-z)]{2}|\d)[.?!;]+\s+|,\s+|\s+-+\s+|\n+/i;

const ASKING_WORD = String.raw`(?:wh\w+|hows?|is|are|do|does|did|can|could|will|would|should|any)\b`;
const ASKS = new RegExp(String.raw`^(?:(?:and|but|so|also|plus|oh|ok),? )*${ASKING_WORD}`, 'i');
const SECOND_QUESTION = new RegExp(String.raw` (?:and also|and|also|plus) (?=${ASKING_WORD})`, 'i');
const REFERS_BACK = /\b(?:it|its|that|them|those|one)\b|^(?:and|what about|how about)\b/i;

export const clausesOf = (text: string): string[] =>
  text.split(CLAUSE_END).filter(clause => /\w/.test(clause));

/** The clauses of a message that ask something, without the story around them. */
export const questionsIn = (text: string): string[] =>
  clausesOf(text).flatMap(clause => (ASKS.test(clause) ? clause.split(SECOND_QUESTION) : []));

/** Whether it may lean on something said before. */
export const refersBack = (text: string): boolean => REFERS_BACK.test(text);
