import {readdirSync, readFileSync} from 'node:fs';
import {findSubject, type Subject} from '../src/coach/subjects';

/** Any of `right` answers it, or with `needsAll` only all of them. It follows one of `after`, if there are any. */
export type Labelled = {
  question: string;
  right: Subject[];
  needsAll: boolean;
  after: Subject[];
};

export const linesOf = (file: URL): string[] =>
  readFileSync(file, 'utf8')
    .split('\n')
    .filter(line => line !== '' && !line.startsWith('#'));

/** The lines below each "= heading". */
export function groupsOf(file: URL): [heading: string, lines: string[]][] {
  const groups: [string, string[]][] = [];
  for (const line of linesOf(file)) {
    if (line.startsWith('= ')) {
      groups.push([line.slice(2), []]);
    } else {
      groups.at(-1)![1].push(line);
    }
  }
  return groups;
}

export function subjectsNamed(ids: string): Subject[] {
  return (ids.match(/[\w:-]+/g) ?? []).map(id => {
    const subject = findSubject(id);
    if (!subject) {
      throw new Error(`No subject is called "${id}".`);
    }
    return subject;
  });
}

export function readLabelledTurns(): Labelled[] {
  const folder = new URL('subjects/', import.meta.url);
  return readdirSync(folder)
    .sort()
    .flatMap(file =>
      groupsOf(new URL(file, folder)).flatMap(([heading, questions]) => {
        const [right = [], after = []] = heading.split('<').map(subjectsNamed);
        const needsAll = heading.includes('&');
        return questions.map(question => ({question, right, needsAll, after}));
      }),
    );
}
