import type {WageRate} from '@bidfinder/core/api/wages';
import {ratesFor} from '@bidfinder/core/pricing/rates';
import {
  describeDetermination,
  describeFringe,
  describeMissingWages,
  describeRate,
  LAW_MEANINGS,
} from '@bidfinder/core/pricing/wage-words';
import {stemmer} from 'stemmer';
import {sourceOfQuote, type Evidence, type Pinned} from '../evidence';
import {isEveryday, wordingsOf} from '../passages/document-vocabulary';
import {language, stemsOf, wordsOf} from '../ranking/words';
import {bullets, link, plain, sentences, type Part} from './compose';

const RATES_LISTED = 5;
const LONGEST_NOTE = 300;
/** Words of a classification's name that name no craft. */
const NO_CRAFT = new Set(
  stemsOf('pay rate wage fringe hour hourly base scale sheet include exclude'),
);

/** The rates whose names hold the most of the question's words. */
function ratesNamed(rates: WageRate[], question: string): WageRate[] {
  const asked = wordsOf(question)
    .filter(word => !language().filler.has(word) && !isEveryday([word]))
    .map(word =>
      wordingsOf([word]).flatMap(({words, likeness}) =>
        likeness === 'hint' ? [] : stemsOf(words.join(' ')).join(' '),
      ),
    )
    .filter(([own]) => !NO_CRAFT.has(own!));
  const counts = rates.map(({name}) => {
    const stems = ` ${stemsOf(name.replace(/\(.*/, '')).join(' ')} `;
    return asked.filter(forms => forms.some(form => stems.includes(` ${form} `))).length;
  });
  const most = counts.reduce((best, count) => Math.max(best, count), 1);
  return rates.filter((_rate, at) => counts[at] === most);
}

const lineOf = (rate: WageRate): string =>
  sentences(
    `${plain(rate.name, 70)}${rate.appliesTo ? ` (${plain(rate.appliesTo, 50)})` : ''}: **${describeRate(rate)}**.`,
    plain(describeFringe(rate) ?? ''),
  );

const CRAFT = /^(?!labor$).*(?:[a-z]{3}(?:er|or|ian)|mason|mechanic|tech)s?$/;

/** A craft that the question asks about and the determination does not list. */
export function craftUnlisted(rates: WageRate[], question: string): string | undefined {
  const isCraft = (word: string): boolean =>
    CRAFT.test(word) &&
    !language().filler.has(word) &&
    !isEveryday([word]) &&
    !NO_CRAFT.has(stemmer(word));
  return ratesNamed(rates, question).length > 0 ? undefined : wordsOf(question).find(isCraft);
}

/** The crafts that the question names, or else the contractor's own and laborers. */
export function tellWageRates(
  {wages, bid}: Pinned,
  {question, account}: Pick<Evidence, 'question' | 'account'>,
): Part[] {
  if (!wages || wages.rates.length === 0) {
    return [
      sentences(
        "I did not find this bid's wage rates.",
        wages && plain(describeMissingWages(wages), LONGEST_NOTE),
      ),
    ];
  }
  const unlisted = craftUnlisted(wages.rates, question);
  const allRates = link('All the rates', 'wages', {noticeId: bid.noticeId});
  if (unlisted) {
    const text = `I did not find a rate for **${plain(unlisted)}** in this bid's wage determination. It may go by another name there, so read the list. If it is missing, ask the contracting officer to add it on SF 1444.`;
    return [{text, sources: [allRates]}];
  }
  const named = ratesNamed(wages.rates, question);
  const {own, laborers, rest} = ratesFor(wages.rates, account.trades);
  const likely = [...own.slice(0, RATES_LISTED - 1), ...laborers.slice(0, 1)];
  const listed = (named.length > 0 ? named : likely.length > 0 ? likely : rest).slice(
    0,
    RATES_LISTED,
  );
  const from = [...new Set(listed.map(rate => wages.determinations[rate.determination]!))];
  const caveat = sentences(
    LAW_MEANINGS[from[0]!.law],
    from.length > 1 &&
      'These come from more than one determination, so check which covers your work.',
    named.length === 0 && 'A craft that is not shown here has another rate, or may not be listed.',
  );
  return [
    {text: bullets(listed.map(lineOf)), sources: listed.slice(0, 3).map(sourceOfQuote)},
    {
      text: `From ${plain(from.map(describeDetermination).join(' and '), LONGEST_NOTE)}. ${caveat}`,
      sources: [allRates],
    },
  ];
}
