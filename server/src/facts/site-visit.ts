import type {Facts} from '@bidfinder/core/api/facts';
import {findDates} from '../text/dates';
import {sentenceEnd} from '../text/sentences';
import {isChange, standingDate} from './changes';
import {quoteOf, readMentions, sentenceOf, type Mention, type Page, type Quoted} from './mentions';
import {visitDate} from './visit-date';

type Visit = NonNullable<Facts['siteVisit']>;
type Attendance = {mandatory: boolean; mention: Mention; last: number};

const VISIT =
  /site(?:\(s\))?[ -]?(?:visi?t|walk(?:[ -]?(?:through|thru))?|tour|showing|inspection|meeting)s?\b|walk[ -]?(?:through|thru)s?\b|job[ -]?(?:walk|showing)s?\b|visit the (?:(?:project|work|job) )?site\b/gi;

/** Visits made during the work, by the contractor or an inspector, are not for bidders. */
const DURING_THE_WORK =
  /\b(?:(?<!and |one |a )final|post-?award|pre-?construction|after award|punch|periodic|monthly|weekly|quarterly|annual|status meetings)\b[^.]{0,40}$/i;
const FOR_BIDDERS =
  /\b(?:offeror|bidder|quoter|vendor|interested|prospective|pre-? ?(?:bid|propos|quot)|organized|attendance|encouraged|mandatory)/i;
const IS_PLANNED =
  /^\)? (?:will|shall|is|has been|may) (?:be )?(?:\w+ly )?(?:held|scheduled|conducted|offered|planned|arranged|available)/i;

const NONE_BEFORE =
  /\b(?:no|not be an?|not (?:hold|conduct|host|offer|schedule)(?:ing)? an?) (?:(?:formal|organized|scheduled|official|pre-?\w+) )*$/i;
const NONE_AFTER =
  /^(?::? (?:none|n\/?a)\b| (?:will|is|has|are) not (?:be |been |being )?(?:held|scheduled|conducted|offered|planned|available))/i;
const CALLED_OFF = /^[^;]{0,70}?\b(?:is|been|was) (?:hereby )?(cancell?ed|postponed)\b/i;

const OPTIONAL =
  /\b(?:not|non)[ -]?(?:be |a )?(?:mandatory|required|requirement)|\b(?:optional|encouraged|urged|recommended)\b/i;
const MANDATORY =
  /\bmandatory\b|\b(?:must|required to) attend\b|\b(?:attendance|visit|walk-?through)\b[^,.]{0,30}\b(?:is|are|will be) required\b(?! to)/i;
const ABOUT_SIGNING_UP = /\b(?:rsvp|regist|identification|\bid\b|ppe\b|badge|passport|form\b)/i;
const OTHER_DUTY =
  /\bnot required to (?!attend|visit|participate|(?:submit|make) (?:an? )?(?:bid|quot|offer|propos))/i;
const WITHDRAWN =
  /\bno longer (?:be )?(?:mandatory|required)|\bmandatory\b[^.]{0,60}\b(?:rescinded|waived|removed|to (?:optional|encouraged))/i;
const ON_ATTENDING = /^ ?(?:\S+ ){0,7}?(?:attend|participation)|^ ?(?:It|This(?: visit)?) is\b/i;

const isForBidders = ({before, after}: Mention): boolean =>
  !DURING_THE_WORK.test(before) && !after.endsWith('?');

function saysMandatory(words: string): boolean | null {
  const sentence = words.replace(OTHER_DUTY, '');
  if (WITHDRAWN.test(sentence)) {
    return false;
  }
  if (ABOUT_SIGNING_UP.test(sentence) && !/mandatory (?:\S+ )?(?:site|walk|job)/i.test(sentence)) {
    return null;
  }
  const optional = OPTIONAL.exec(sentence);
  const isDenied = optional !== null && /^no/i.test(optional[0]);
  if (
    isDenied ||
    /\bno (?:mandatory|site visit is required)|\bnot\b[^,.]{0,20}\b(?:mandatory|required)/i.test(
      sentence,
    )
  ) {
    return false;
  }
  if (MANDATORY.test(sentence)) {
    return /\b(?:if|whether)\b[^,]{0,40}\b(?:mandatory|required)/i.test(sentence) ? null : true;
  }
  return optional ? false : null;
}

function readAttendance(mention: Mention): Attendance | null {
  const {page, end, after} = mention;
  const next = end + after.length;
  const own = saysMandatory(sentenceOf(mention));
  if (own !== null) {
    return {mandatory: own, mention, last: next};
  }
  const last = sentenceEnd(page.text, Math.min(next + 1, page.text.length));
  const following = page.text.slice(next, last);
  const mandatory = ON_ATTENDING.test(following) ? saysMandatory(following) : null;
  return mandatory === null ? null : {mandatory, mention, last};
}

/** Keeps the words on attendance inside the visit's quote where they fit, and beside it otherwise. */
function withAttendance(
  quoteTo: (last?: number) => Quoted,
  {page, start}: Mention,
  said: Attendance | undefined,
): Pick<Visit, 'mandatory' | 'attendance' | 'quote' | 'source'> {
  if (!said) {
    return {mandatory: null, ...quoteTo()};
  }
  const {mandatory, mention, last} = said;
  const attendance = quoteOf(mention, last);
  const own = quoteTo();
  const joined = mention.page === page && last > start ? quoteTo(last) : own;
  const whole = [own, joined].find(
    ({quote}) => quote.includes(own.quote) && quote.includes(attendance.quote),
  );
  return whole ? {mandatory, ...whole} : {mandatory, ...own, attendance};
}

function undated(mention: Mention, offered: boolean, said?: Attendance): Visit {
  const quoted = withAttendance(last => quoteOf(mention, last), mention, said);
  return {date: null, time: null, offered, ...quoted};
}

export function readSiteVisit(pages: Page[], postedAt: Date): Facts['siteVisit'] {
  const mentions = readMentions(pages, VISIT, mention => (isForBidders(mention) ? mention : null));
  const attendances = mentions.flatMap(mention => readAttendance(mention) ?? []);
  // The standard clause urges a visit even where the notice goes on to require one.
  const said =
    attendances.find(({mention}) => isChange(mention)) ??
    attendances.find(({mandatory}) => mandatory) ??
    attendances[0];

  const dated = mentions.flatMap(mention => {
    const date = visitDate(mention, postedAt);
    return date ? [{...date, mention, changed: isChange(mention)}] : [];
  });
  const calledOff = mentions.find(({after}) => CALLED_OFF.test(after));
  const how = calledOff && CALLED_OFF.exec(calledOff.after);
  const [droppedDay] = findDates(how?.[0] ?? '', postedAt).map(({day}) => day);
  const standing = standingDate(
    dated.filter(
      ({day, mention, changed}) =>
        !how || (droppedDay ? day > droppedDay : changed && mention !== calledOff),
    ),
  );
  if (standing) {
    const {day, time, mention, first, last} = standing;
    const quoteTo = (end = last): Quoted => quoteOf(mention, Math.max(last, end), first);
    return {date: day, time, offered: true, ...withAttendance(quoteTo, mention, said)};
  }
  if (calledOff) {
    return undated(calledOff, /postponed/i.test(how?.[1] ?? ''));
  }
  const refused = mentions.find(
    ({before, after}) =>
      (NONE_BEFORE.test(before) && !/^ (?:is |are )?(?:required|necessary)/i.test(after)) ||
      NONE_AFTER.test(after),
  );
  if (refused) {
    return undated(refused, false);
  }
  const spoken = said && FOR_BIDDERS.test(sentenceOf(said.mention)) ? said : undefined;
  const planned = spoken?.mention ?? mentions.find(({after}) => IS_PLANNED.test(after));
  return planned ? undated(planned, true, spoken) : null;
}
