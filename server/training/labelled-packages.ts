import {readdirSync, readFileSync, statSync} from 'node:fs';
import {basename, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {toPackage, type Package} from '../src/coach/passages/package-index';
import {readFile} from '../src/documents/formats/read-file';
import {toTextPages} from '../src/documents/text-pages';
import type {TextPage} from '../src/facts/prose';
import {groupsOf} from './labelled-turns';

/** A passage answers when it holds any of `words`. With none, the package does not say. A ~ marks one that the bid's facts answer too. */
export type PackageQuestion = {question: string; words: string[]; isOfAFact: boolean};

export type LabelledPackage = {
  name: string;
  pages: TextPage[];
  pack: Package;
  questions: PackageQuestion[];
};

const SHARED_DATA = fileURLToPath(new URL('../../../shared/data/', import.meta.url));

const bare = (text: string): string => text.replace(/\s+/g, '').replaceAll('’', "'").toLowerCase();

export const holdsAny = (text: string, words: string[]): boolean =>
  words.some(phrase => bare(text).includes(bare(phrase)));

async function pagesOf(path: string): Promise<TextPage[]> {
  const file = {id: path, name: basename(path)};
  const bytes = new Uint8Array(readFileSync(path));
  const {pageCount = null, pages = []} = await readFile({
    ...file,
    bytes,
    postedAt: '2026-01-01',
    maxPages: 2000,
  });
  return toTextPages({...file, pageCount, pages: pages.map(page => JSON.parse(page))});
}

const filesAt = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .map(name => join(path, name))
    : [path];

/** `paths` are of files or folders in the shared data. */
export function readPackageQuestions(): {
  name: string;
  paths: string[];
  questions: PackageQuestion[];
}[] {
  const folder = new URL('packages/', import.meta.url);
  return readdirSync(folder)
    .sort()
    .map(name => {
      const [paths, lines] = groupsOf(new URL(name, folder))[0]!;
      const questions = lines.map(line => {
        const [question, places] = line.split(/ :: ?/);
        return {
          question: question!.replace(/^~/, ''),
          isOfAFact: line.startsWith('~'),
          words: places ? places.split(' | ') : [],
        };
      });
      return {name, paths: paths.split(' '), questions};
    });
}

export async function readLabelledPackages(): Promise<LabelledPackage[]> {
  const packages = [];
  for (const {name, paths, questions} of readPackageQuestions()) {
    const files = paths.flatMap(path => filesAt(join(SHARED_DATA, path)));
    const pages: TextPage[] = [];
    for (const file of files) {
      pages.push(...(await pagesOf(file)));
    }
    const whole = pages.map(({text}) => text).join(' ');
    const stray = questions.find(({words}) => words.length > 0 && !holdsAny(whole, words));
    if (stray) {
      throw new Error(`${name}: the files do not hold the answer to "${stray.question}".`);
    }
    const amendments = files.filter(file => /amendment/i.test(basename(file)));
    packages.push({name, pages, pack: toPackage(pages, amendments), questions});
  }
  return packages;
}
