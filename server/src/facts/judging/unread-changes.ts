import type {Weighed} from '../findings';
import {readMentions, whichAt} from '../mentions';
import type {Prose} from '../prose';
import {isAboutTheWork, isConditional} from './stance';
import {clauseOf} from './standard-text';

const SUBJECTS: [Weighed, string][] = [
  ['value', 'magnitude'],
  ['performance', 'period of performance|performance period|contract duration|completion time'],
  ['liquidatedDamages', 'liquidated damages'],
  ['whoMayBid', 'set[ -]aside'],
  ['awardBasis', 'basis (?:of|for) award'],
  ['questionsDue', '(?:question|rfi)s? (?:deadline|due date|period)|deadline for questions'],
  [
    'submission',
    'submi(?:ssion|ttal) (?:method|address)|method of submission|(?:proposal|quote|offer|bid)s(?= will no longer be accepted (?:through|via|by|in|at))',
  ],
];
const ANY_SUBJECT = new RegExp(`\\b(?:${SUBJECTS.map(([, words]) => words).join('|')})\\b`, 'gi');
const EACH_SUBJECT = SUBJECTS.map(([, words]) => new RegExp(words, 'iy'));

const IS_CHANGED =
  /^(?: (?:of|for|in|on)(?: [\w-]+){1,4}| \w+)? (?:is|are|has been|have been) (?:hereby )?(?:changed|extended|shortened|increased|decreased|reduced|withdrawn|dissolved|rescinded|removed)\b|^ will no longer/i;
const CHANGES_IT =
  /\b(?:amendment|hereby)\b[^.]{0,60}\b(?:change|extend|shorten|increase|decrease|reduce|withdraw|dissolve|remove)s? the (?:[\w-]+ ){0,3}$/i;
const BY_SOME_DAYS = /^[^.]{0,60}\bby (?:an additional )?(?:[a-z-]+ \()?\d+\)? (?:\w+ )?days/i;

/**
 * The facts that a text says it changes. Where the new value cannot be read, the old one must not stand.
 * A change `isRelative` when it gives only a difference, so that no figure in the text is the new one.
 */
export const findChanges = (prose: Prose): {name: Weighed; isRelative: boolean}[] =>
  readMentions(prose, {anchor: ANY_SUBJECT}, mention =>
    (IS_CHANGED.test(mention.after) || CHANGES_IT.test(mention.before)) &&
    !/\b(?:not?|may|could)\b/i.test(mention.before.slice(-60)) &&
    !isConditional(mention) &&
    !isAboutTheWork(mention) &&
    !clauseOf(mention)
      ? {
          name: SUBJECTS[whichAt(EACH_SUBJECT, mention)]![0],
          isRelative: BY_SOME_DAYS.test(mention.after),
        }
      : null,
  );
