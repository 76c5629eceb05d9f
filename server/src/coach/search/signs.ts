import {lazily, readData} from '../data-files';
import {stemsOf} from './words';

type SignsFile = {signs: Record<string, string[]>; groups: Record<string, string>; openers: string};

const signs = lazily(() => {
  const file = readData<SignsFile>('coach/signs.yaml');
  const anyOf = (phrases: string): string =>
    `(?:${phrases
      .split(', ')
      .map(phrase => phrase.split(' ').map(toPattern).join(''))
      .join('|')})`;
  const toPattern = (word: string): string => {
    if (word === '^') {
      return `^${anyOf(file.openers)}*`;
    }
    return word === '*' ? String.raw`(?: \w+){0,4}` : ` ${stemsOf(word).join(' ')}`;
  };
  const groups = new Map(
    Object.entries(file.groups).map(([name, phrases]) => [name, new RegExp(`${anyOf(phrases)} `)]),
  );
  return Object.entries(file.signs).flatMap(([entryId, lines]) =>
    lines.map(line => ({
      entryId,
      conditions: line.split(', ').map(name => ({
        group: groups.get(name.replace(/^no /, ''))!,
        wanted: !name.startsWith('no '),
      })),
    })),
  );
});

/** The id of the entry that the question's wording calls for outright, such as a refusal. */
export function entrySignalledBy(question: string): string | undefined {
  const stems = ` ${stemsOf(question).join(' ')} `;
  return signs().find(({conditions}) =>
    conditions.every(({group, wanted}) => group.test(stems) === wanted),
  )?.entryId;
}
