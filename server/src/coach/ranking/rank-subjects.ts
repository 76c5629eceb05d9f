import MiniSearch from 'minisearch';
import {stemmer} from 'stemmer';
import {lazily} from '../data-files';
import {allEntries} from '../guide';
import {allSubjects, needsBid, type Subject} from '../subjects';
import {featuresOf} from './question-features';
import {chancesOf, type Candidate, type Contest, type Weights} from './ranker';
import {createSpeller} from './spelling';
import {readFitted} from './weights-file';
import {language, termsOf, wordsOf} from './words';

/** A question where it was asked. `last` is the subject of the answer before it. */
export type Turn = {question: string; onBid: boolean; last?: Subject};

export type Ranked = {subject: Subject; chance: number};

export const subjectWeights = lazily(() => readFitted('subjects'));

const guideIndex = lazily(() => {
  const index = new MiniSearch({
    fields: ['title', 'text', 'words'],
    tokenize: text => termsOf(wordsOf(text)),
  });
  index.addAll(allEntries());
  return index;
});

export const subjectsFor = (onBid: boolean): Subject[] =>
  allSubjects().filter(subject => (onBid ? subject.id !== 'which-bid' : !needsBid(subject)));

function tagsOf(subject: Subject, last?: Subject): string[] {
  const {id, kind, family, entry} = subject;
  const tags = [id, `#${family}`, kind === 'cheat' && '#cheat', entry?.id !== id && entry?.id];
  const ties = [subject === last && '@same', family === last?.family && '@family'];
  return [...tags, ...ties].filter(tag => typeof tag === 'string');
}

export function contestOfSubjects({question, onBid, last}: Turn): Contest {
  const features = featuresOf(question);
  if (last) {
    // The fewer things a question names, the more it leans on the one before.
    const named = termsOf(wordsOf(question)).length;
    const leaning = 2 / (2 + named);
    features.set(`<${last.id}`, leaning).set(`<#${last.family}`, leaning);
  }
  if (onBid) {
    features.set('on a bid', 1 / 2);
  }
  const found = guideIndex().search(question);
  const scores = new Map(found.map(({id, score, queryTerms}) => [id, score / queryTerms.length]));
  const best = Math.max(...scores.values(), 1);
  return {
    features,
    candidates: subjectsFor(onBid).map((subject): Candidate => {
      const score = scores.get(subject.entry?.id) ?? 0;
      return {
        tags: tagsOf(subject, last),
        measures: score ? {guideMatch: Math.log1p(score) / 3, shareOfBestMatch: score / best} : {},
      };
    }),
  };
}

const speller = lazily(() =>
  createSpeller([
    ...language().words,
    ...allEntries().flatMap(({title, text}) => wordsOf(`${title} ${text}`)),
  ]),
);

/** Runs of letters catch a misspelt word, but not the phrase that it is part of, such as "bid guarentee". */
const respelt = (question: string, {features}: Weights): string =>
  question.replace(/[a-z]{5,}/gi, word =>
    features.has(stemmer(word)) ? word : speller()(word.toLowerCase()),
  );

export function rankSubjects(turn: Turn, weights: Weights): Ranked[] {
  const chances = chancesOf(
    weights,
    contestOfSubjects({...turn, question: respelt(turn.question, weights)}),
  );
  return subjectsFor(turn.onBid)
    .map((subject, at) => ({subject, chance: chances[at]!}))
    .sort((a, b) => b.chance - a.chance);
}
