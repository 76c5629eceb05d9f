import type {Facts} from '@bidfinder/core/api/facts';
import {hourBeside} from '../text/hours';
import {sentenceEnd} from '../text/sentences';
import {isChange, standingDate} from './changes';
import {quoteOf, readMentions, type Mention, type Page} from './mentions';
import {statedDate} from './stated-date';

const QUESTIONS =
  /questions?\b|[ie]nquir(?:y|ies)|\brfi(?:['’]?s)?\b|requests? for (?:information|clarification)|clarifications?\b|\bq ?& ?a\b/gi;

/** A notice may itself be a request for information, so these words need more to show a question. */
const MAY_BE_THE_NOTICE = /^(?:rfi|request for information)$/i;
const ASKING_PERIOD =
  /^(?:\(s\)|\))? (?:submission |submittal )?(?:deadline|cut-? ?off|period|due date)|^(?:\(s\))?\)? (?:are|shall|must) /i;

const ANSWERED =
  /\b(?:answers?|answering|answered|responses?|respond(?:ing)?|repl(?:y|ies)|address(?:es)?)(?: (?:to|for|of|and))?(?: (?:all|any|the|these|those|following|submitted|received|additional|contractors?|vendors?|offerors?|bidders?|industry|written|technical|projnet)['’]?){0,3} $|\b(?:answers|responses) to (?:\S+ ){0,2}\S*$|\b(?:following|below|these|survey) $/i;
/** What the questions are about says nothing of whose deadline follows. */
const SUBJECT =
  /\b(?:regarding|concerning|about|on|for|to|with|of|from|following|after) (?:th(?:is|e) )?(?:[\w/-]+ ){0,2}?(?:request for )?(?:proposals?|quot(?:e|ation)s?|bids?|bidding|site visit|amendment)\b(?! (?:due|date|deadline|is due)|(?<=s) (?:are|must|shall)\b)|\bnot (?:be )?(?:\w+ (?:or|and) )?(?:answered|responded)/gi;
const OTHER_EVENT =
  /\b(?:(?:proposal|quot(?:e|ation)|offer|bid|response|capabilit(?:y|ies))s?\b|answer(?:s|ed)\b|respond|posted|published|issued|award|site visit|conference|session|industry day|meeting|regist|rsvp|as of\b|dated\b|amendment|see attach|solicitation (?:clos|due|is|has))/i;
const DEADLINE =
  /\b(?:due|later than|nlt|by|deadline|cut-? ?off|clos(?:e[ds]?|ing)|until|through|before|prior to|after|extended|ends?|suspense|(?:must|shall) be (?:submitted|received))\b/i;
const DEADLINE_BEFORE =
  /\b(?:due|date|deadline|cut-? ?off|last day|final day|period|extend(?:s|ed)?)\b[^.:]{0,60}$/i;
const CARRIES_ON =
  /^ ?(?:The (?:deadline|cut-? ?off|due date)(?: date)?(?: for (?:submission|receipt))? (?:is|will)|They (?:must|are|shall)|(?:Deadline|Due|NLT|No later than)\b|ProjNet will (?:be (?:disabled|closed)|close))/i;

type Reading = {day: string; changed: boolean; fact: NonNullable<Facts['questionsDue']>};

function readDeadline(mention: Mention, postedAt: Date): Reading | null {
  const {page, end, before, word, after} = mention;
  const isTheNotice =
    MAY_BE_THE_NOTICE.test(word) &&
    (/\bthis $/i.test(before) ||
      !(ASKING_PERIOD.test(after) || /\b(?:all|any|for) $/i.test(before)));
  if (isTheNotice || ANSWERED.test(before.slice(-70))) {
    return null;
  }
  const next = end + after.length;
  const carriesOn = CARRIES_ON.test(page.text.slice(next, next + 60));
  const text = carriesOn ? page.text.slice(end, sentenceEnd(page.text, next + 1)) : after;
  const dates = statedDate(text, before, postedAt);
  if (!dates?.stated.day) {
    return null;
  }
  const opening = text.slice(0, dates.first.start);
  const inNextSentence = opening.length > after.length;
  const gap = opening
    .slice(inNextSentence ? after.length : 0)
    .replace(/^\)? ?(?:and|&|\/) ?answers?\b(?=.{0,20}(?:period|deadline)| due)/i, '')
    .replace(SUBJECT, '');
  const isDeadline =
    inNextSentence || DEADLINE.test(gap) || (gap.length <= 70 && DEADLINE_BEFORE.test(before));
  if (!isDeadline || OTHER_EVENT.test(gap)) {
    return null;
  }
  const {day} = dates.stated;
  const hour = hourBeside(text, dates.stated);
  return {
    day,
    changed: isChange(mention),
    fact: {date: day, time: hour.time, ...quoteOf(mention, end + hour.end)},
  };
}

export function readQuestionsDue(pages: Page[], postedAt: Date): Facts['questionsDue'] {
  const readings = readMentions(pages, QUESTIONS, mention => readDeadline(mention, postedAt));
  return standingDate(readings)?.fact ?? null;
}
