import {lazily, readData} from '../data-files';
import {stemsOf, wordsOf} from './words';

type SignsFile = {signs: Record<string, string[]>; groups: Record<string, string>; openers: string};

const GAP = String.raw`(?: \w+){0,4}`;

/** An opening is matched word for word, since "submit it" is an order and "submitted it" is not. */
const subjectOf = (question: string): string =>
  ` ${wordsOf(question).join(' ')} | ${stemsOf(question).join(' ')} `;

const signs = lazily(() => {
  const file = readData<SignsFile>('coach/signs.yaml');
  const openers = `(?: (?:${file.openers.split(', ').join('|')}))*`;
  const toPattern = (phrase: string): string =>
    phrase.startsWith('^')
      ? `^${openers}${phrase.slice(1)}`
      : phrase
          .split('*')
          .map(words => ` ${stemsOf(words).join(' ')}`)
          .join(GAP);
  return Object.entries(file.signs).flatMap(([entryId, lines]) =>
    lines.map(line => ({
      entryId,
      conditions: line.split(', ').map(name => {
        const phrases = file.groups[name.replace(/^no /, '')]!.split(', ');
        return {
          group: new RegExp(`(?:${phrases.map(toPattern).join('|')}) `),
          wanted: !name.startsWith('no '),
        };
      }),
    })),
  );
});

/** The id of the entry that the question's wording calls for outright, such as a refusal. */
export function entrySignalledBy(question: string): string | undefined {
  const subject = subjectOf(question);
  return signs().find(({conditions}) =>
    conditions.every(({group, wanted}) => group.test(subject) === wanted),
  )?.entryId;
}
