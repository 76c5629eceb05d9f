import {readAmounts} from '../../text/amount-ranges';
import {sentenceOf, type Mention} from '../mentions';
import {afterLast, endOf, matchesOf} from '../spans';

/** Where one statement of a sentence ends and the next begins. */
const TURN =
  /; ?|,? \(?(?:but|however|whereas|although|though|while),? |(?:,| and|, and) (?=(?:an?|the|no|bid|offer|payment|performance)\b)(?<=\b(?:required|needed|necessary|waived|applicable|apply|applies|accepted|mandatory|optional),?(?: and)? )| (?<=: ?(?:[☒☑] )?(?:yes|no|none|n\/a|required|not required) )(?=[\w &/-]{3,40}:)/gi;

/** The part of a sentence that speaks of the mention. */
export function statementOf({before, word, after}: Mention): {before: string; after: string} {
  const turns = matchesOf(TURN, before + word + after);
  const end = before.length + word.length;
  const previous = turns.findLast(turn => endOf(turn) <= before.length);
  const next = turns.find(({index}) => index >= end);
  return {
    before: before.slice(previous ? endOf(previous) : 0),
    after: after.slice(0, next && next.index - end),
  };
}

const NOT = String.raw`(?:\bnot|n['’]t|\bcannot|\bnever|\bno longer)\b(?! (?:later|less|more|only|limited|(?:to )?exceed|be (?:less|more)))`;
const DENIED_BEFORE = new RegExp(
  String.raw`\b(?:no(?! later| less| more|\.| \d)|neither|nor|waive[sd]?|waiving|exempt from|remov(?:e[sd]?|ing)|delet(?:e[sd]?|ing)|eliminat\w+|prohibits?|rescind\w*|other than|nothing|none of)\b(?: [\w/&()-]+,?){0,8}? $|\b(?:instead of|rather than|in (?:lieu|place) of)(?: [\w-]+){0,4} $|${NOT}(?: [\w/&()'’-]+,?){0,14} $`,
  'i',
);
/** A denial reaches no further than the next verb that has a subject of its own. */
const NEW_STATEMENT =
  /\b(?:and|so|therefore|because|since|as),? (?:\S+ ){0,4}(?:is|are|shall|must|will)\b|\b(?:shall|must|please)\b(?! not)|: /gi;
const DENIED_AFTER = new RegExp(
  String.raw`^(?:(?: act)? (?:does|do) not\b(?! exceed)|[^.:]{0,110}?(?:${NOT} (?:be |being |been |going to be )?(?:\w+ly )?(?:requir|need|necessar|applica|apply|accept|allow|permit|authoriz|use[d ]|utiliz|assess|impos|includ|consider|retriev|a requirement)|\b(?:is|are|was|been|be) (?:hereby |now )?(?:waived|deleted|removed|rescinded|withdrawn|dissolved|prohibited|unnecessary|inapplicable|unacceptable|optional))|s?(?: \([^)]{1,30}\))?(?: (?:is )?required| requirements?| applies)? ?[:?–-]? ?(?:[☒☑] ?|\[x\] ?)?(?:(?<=[:?–☒☑\]-] ?|required )no(?=[,;]|\.(?! ?\d)| ?$| [A-Z☒☑])|none|n\/a|not (?:applicable|required)|waived)(?![a-z]))`,
  'i',
);
const AFFIRMED_FIRST =
  /\b(?:is|are|be) (?:required|applicable)|\b(?:shall|must|will) be (?!required)|\bappl(?:y|ies)\b(?<!not apply)|\b(?:that|which|who|if|unless|or)\b (?:\S+ ){0,3}not\b/i;

/** "An offer without it will be rejected" demands it. */
const LACKING =
  /\b(?:without|lack(?:s|ing)?|missing|omit\w*|fail(?:s|ure|ing)? to|not (?:\w+ )?(?:include|contain|accompanied|submit|provide|furnish|attend|have)|(?:no|not)\b[^.]{0,60}\bunless (?:it is |they are )?accompanied)\b[^.]{0,170}$/i;
const PENALTY =
  /\b(?:reject|non-? ?(?:responsive|compliant)|ineligible|(?:not|no \w+ (?:will|shall)) (?:be )?(?:considered|eligible|evaluated|accepted)|unacceptable|disqualif|eliminated|excluded)/i;

export const isDemandedOnPain = (mention: Mention): boolean =>
  LACKING.test(mention.before) &&
  PENALTY.test(sentenceOf(mention)) &&
  !/\bnot (?:be )?(?:\w+ ){0,4}(?:reject|disqualif|exclud|ineligible|non-?responsive)/i.test(
    sentenceOf(mention),
  );

const LIFTS = String.raw`(?:waive|remove|delete|eliminate|drop|relax|rescind)\w*|optional|exempt\w*`;
const UPHELD_BEFORE = new RegExp(
  String.raw`(?:${NOT}|\bno\b)(?: \w+){0,3} (?:${LIFTS}|exceptions?)(?: [\w-]+){0,6} $`,
  'i',
);
const UPHELD_AFTER = new RegExp(String.raw`^[^.,:]{0,60}?${NOT} (?:be |been )?(?:${LIFTS})`, 'i');

/** Two denials, as in "will not be waived", make a demand. */
const isUpheld = ({before, after}: {before: string; after: string}): boolean =>
  UPHELD_BEFORE.test(before.slice(-100)) || UPHELD_AFTER.test(after);

export function isDenied(mention: Mention): boolean {
  const {before, after} = statementOf(mention);
  const denial = DENIED_AFTER.exec(after)?.[0];
  const lead = before.slice(-130);
  return (
    (DENIED_BEFORE.test(afterLast(lead, NEW_STATEMENT) ?? lead) ||
      (denial !== undefined && !AFFIRMED_FIRST.test(denial))) &&
    !isUpheld({before, after}) &&
    !isDemandedOnPain(mention)
  );
}

const CONDITION_BEFORE =
  /\b(?:if(?! (?:awarded|selected|successful|interested|(?:you|your (?:firm|company)) (?:are interested|is interested|wish|would|plan|intend|choose|want)))|when(?! (?:combined|submitting|responding|preparing))|whenever|where(?! (?:the )?work)|unless|in the event|in case|provided that|assuming|we (?:assume|believe|understand)|whether|should (?:the|an?|any) |for example,? (?:if|a)|(?:who|that|which) (?:are|is) required to|contracts (?:that|which) require|depending|to determine|reserves the right|business(?:es)? only(?=:))\b|^\W*(?:should|were|(?:for|on|under) (?:contracts|acquisitions|procurements|solicitations))\b/i;
const CONDITION_AFTER =
  /^[^.]{0,90}?\b(?:(?:if|when|where|as) (?:applicable|required|necessary|requested|needed|any)\b|only (?:if|when|where|after)\b|upon request|at the (?:\S+ ){0,3}discretion|(?:required|appl(?:y|ies)|needed) (?:if|when|where)(?! submitting))/i;
const POSSIBILITY =
  /\b(?:may|might|could) (?:also |or may not )?(?:be (?:required|requested|needed|set|used|assessed|subject|asked)|require|request|apply|result|set)\b/i;

/** Whether the words hold only in some case, which this job may not be. */
export function isConditional(mention: Mention): boolean {
  const {before, after} = statementOf(mention);
  return (
    CONDITION_BEFORE.test(before.slice(-160)) ||
    (/^ ?if /i.test(before) && CONDITION_BEFORE.test(before)) ||
    CONDITION_AFTER.test(after) ||
    POSSIBILITY.test(before.slice(-90) + mention.word + after.slice(0, 70))
  );
}

const OF_THE_WORK =
  /\b(?:the|a) (?:prime|designer|engineer|architect|superintendent|inspector|subcontractor)s? (?:shall|will|must|made|conducted|performed)\b|\b(?:change order|value engineering|modification|(?:each|any|individual|future) (?:task |delivery |work )?order|equitable adjustment|shop drawings?)/i;

/** Whether the words are about running the contract, and not about winning it. */
export const isAboutTheWork = ({before, word, after}: Mention): boolean =>
  OF_THE_WORK.test(before.slice(-160) + word + after.slice(0, 40));

const APPLICABILITY =
  /\b(?:appli(?:es|cable)|apply|used?|required|included?|insert(?:ed)?|only)\b[^.]{0,25}\b(?:to|on|in|for|where|when|if)\b[^.]{0,90}$|\b(?:sub)?(?:contracts|orders|acquisitions|awards|solicitations|procurements|actions|projects|(?:each|any) (?:project|contract))\b[^.]{0,70}$/i;
const COMPARED_BEFORE =
  /\b(?:than|over|above|exceed\w*|excess of|at least|below|under)\b[^.]{0,12}$/i;
const COMPARED_AFTER =
  /^[^.]{0,25}?\b(?:or|and) (?:more|greater|longer|above|over|less|higher|up(?! to))\b/i;

/** Whether a figure is the line at which some rule starts to apply, and so not this job's own. */
export const isThreshold = ({before, after}: Mention): boolean =>
  (COMPARED_BEFORE.test(before.slice(-30).replace(/later than/i, '')) ||
    COMPARED_AFTER.test(after)) &&
  (APPLICABILITY.test(before.slice(-140)) || CONDITION_BEFORE.test(before.slice(-140)));

const ABOVE_PRICE =
  /\b(?:exceed(?:s|ing)?|over|above|greater than|more than|excess of) (?=\$)|\bunless\b[^$]{0,50}(?=\$[\d,.]+ or less)|(?=\$[\d,.]+k? (?:or|and) (?:more|greater|above|over))/gi;
const CAP =
  /\b(?:not?|never|cap(?:ped)?|maximum|up to)\b(?: \w+){0,3} $|\bwhichever\b|\b(?:assets|limit|capacity|amounts)\b/i;

/** The price above which a demand holds. A cap on its amount is no such price. */
export function priceCondition(mention: Mention): number | undefined {
  const {before, after} = statementOf(mention);
  // "Over $35,000 but not over $150,000" is one condition.
  const sentence =
    (/\$[^;]*\bbut not\b/i.test(mention.before) ? mention.before : before) + mention.word + after;
  const condition = [...sentence.matchAll(ABOVE_PRICE)].find(
    ({index}) => !CAP.test(sentence.slice(Math.max(0, index - 30), index)),
  );
  const price = condition && readAmounts(sentence.slice(endOf(condition)), '');
  return price?.lowUsd ?? price?.highUsd ?? undefined;
}

const DEMANDED_BEFORE =
  /\b(?:(?:shall|must|required to|needs? to|ha(?:ve|s) to|are to|is to|will|should|please|sure to) (?:also |each |still |then )?(?:furnish|provide|submit|include|obtain|post|deliver|execute|contain|carry)|requires?|requiring|accompanied by|(?:adds?|adding) (?:an? |the )?requirement for|there will be)\b[^;]{0,90}$|^ ?(?:furnish|provide|submit|include|enclose|attach)\b[^;]{0,70}$/i;
const DEMANDED_AFTER =
  /^(?:[^;]{0,130}?\b(?:(?:is|are|be) (?:[☒☑,] ?)*(?:also |still |hereby |now |therefore )?(?:required?|mandatory|needed|due)|is,? required|(?:shall|must|are to|is to) (?:be (?:furnished|provided|submitted|included|received|delivered|executed)|accompany))\b|s?(?: \([^)]{1,30}\))?(?: requirements?)?:? (?:[-–☒☑] ?)?(?:required|applies|apply)\b|s?(?: required| requirements?)? ?[:?–-] ?(?:[☒☑] ?|\[x\] ?)?yes\b)/i;
/** A question about how to meet a demand does not ask whether there is one. */
const ASKS_HOW =
  /\b(?:original|hard ?cop|wet|seal|electronic|e-?mail|subcontractors?|each|options?|separate|additional|form|amount|percent)/i;

function answeredStance(mention: Mention): boolean | null {
  const {reply} = mention.asked!;
  if (reply === 'required' || reply === 'not_required') {
    return reply === 'required' || (ASKS_HOW.test(sentenceOf(mention)) ? null : false);
  }
  const sentence = sentenceOf(mention);
  if (
    reply === null ||
    !/requir|need|necessary|mandatory|waive|appl(?:y|ies|icable)|will there be|have to|must|part of/i.test(
      sentence,
    )
  ) {
    return null;
  }
  if (/\bwaive/i.test(sentence)) {
    return reply === 'no';
  }
  if (isDenied(mention)) {
    return reply === 'yes' ? false : null;
  }
  return reply === 'yes' || (ASKS_HOW.test(sentence) ? null : false);
}

const LIFTED_BEFORE = new RegExp(
  String.raw`${NOT} (?:be |being |(?:intend|plan|going) to )?(?:(?:required|obligated|asked|expected|necessary(?: for (?:the )?\w+)?|need|have) to \w+|requir(?:e|ing)\b|need\b|ask(?:ing)? for|request(?:ing)?\b)|\bexempt from\b|\bno obligation\b|\bneed not\b|\b(?:do|should) not (?:send|submit|furnish) (?:an? )?(?:\w+ )?$|\bno (?:\w+ )?(?:requirement|need)s? (?:for|to)\b|\b(?:waiv|remov|delet|eliminat|rescind)\w+|(?:^|\band )not an? (?:\w+ )?$|\bthere (?:is|are|will be) no\b|\bthere will not be\b`,
  'i',
);
const LIFTED_AFTER = new RegExp(
  String.raw`${NOT} (?:be |going to be )?(?:requir|need|necessar|applica|apply|assess|a requirement)|\b(?:waived|deleted|removed|rescinded|unnecessary|inapplicable|optional|none|n\/a)\b|^[^.]{0,25}(?:[:?–☒☑\]-]|required) ?no\b`,
  'i',
);
const NONE_IS = /^[^.]{0,80}\b(?:requir|need|necessary|appl[iy]|requested|assessed)|^s?\.?$/i;
/** Not needed yet, or not in some form, is no answer to whether it is needed. */
const QUALIFIED =
  /\b(?:until|at this (?:time|stage)|phase (?:one|1|i)\b|original|hard ?cop|wet\b|raised|seal\b|notariz|separate|additional|subcontractors?|options?\b|(?:under|below|less than) the)|\$/i;

/** "Not required for the design phase" and "need not be on the SF 24" lift only a part of the demand. */
const LIFTED_IN_PART =
  /\b(?:required|needed|necessary|need|apply|applicable) (?:to|for|on|in|during|from) (?!(?:\w+ ){0,2}(?:this|these|such)\b|(?:the |your |an? |any )?(?:subject |current |resulting |resultant )?(?:project|solicitation|contract|order|work|job|requirement|acquisition|procurement|purchase|effort|award|rf[pq]|ifb|offer|quot|proposal|bid|accordance|submi\w+ (?:an? |the |your )?(?:offer|quot|proposal|bid))|be (?:submitted|provided|furnished|included)(?:[.,;]|$| with| for))/i;
const DENIAL = /\b(?:no(?!\.| later)|not|never|cannot|waiv\w+)\b|n['’]t\b/gi;
/** A demand that is made of some firms or for some work. */
const DEMANDED_IN_PART = /\bbusiness(?:es)? only\b|\bonly (?:for|of|from|on) (?!this)/i;

/** Whether a denial says that the thing is not needed. "Faxed bonds are not accepted" does not. */
function isLifted(mention: Mention): boolean {
  const {before, after} = statementOf(mention);
  const lead = before.slice(-130);
  const isSaid =
    LIFTED_BEFORE.test(lead) ||
    LIFTED_AFTER.test(after.slice(0, 130)) ||
    (/\b(?:no|neither|nor)\b/i.test(lead) && NONE_IS.test(after));
  const own =
    (afterLast(lead, /, |\band\b/gi) ?? lead) +
    after.split(/[,(]|\b(?:and|because|since|as)\b/i)[0]!;
  return (
    isSaid &&
    matchesOf(DENIAL, own).length <= 1 &&
    !QUALIFIED.test(lead.slice(-70) + after.slice(0, 110)) &&
    !LIFTED_IN_PART.test(after.slice(0, 160)) &&
    !isConditional(mention)
  );
}

const UP_TO_A_PRICE =
  /^[^.$]{0,40}\b(?:required|needed|necessary),? (?:unless\b[^.$]{0,50}\b(?:exceeds?|over|above|than) |(?:for|on|if)\b[^.$]{0,50}(?:\b(?:under|below|less than) |(?=\$[\d,.]+ or less)))(?=\$)/i;

/** "Not required unless the price exceeds $150,000" is a demand above that price. */
function liftedUpTo({after}: Mention): number | undefined {
  const words = UP_TO_A_PRICE.exec(after);
  const price = words && readAmounts(after.slice(words[0].length), '');
  return price?.highUsd ?? price?.lowUsd ?? undefined;
}

export type Stance = {required: boolean; aboveUsd?: number};

/** Whether the thing mentioned is demanded of this job, or said not to be; null when the words settle neither. */
export function stanceOf(mention: Mention, isDemanded = false): Stance | null {
  if (mention.asked) {
    const required = answeredStance(mention);
    return required === null ? null : {required};
  }
  const {before, after} = statementOf(mention);
  if (isDenied(mention)) {
    const line = liftedUpTo(mention);
    return line ? {required: true, aboveUsd: line} : isLifted(mention) ? {required: false} : null;
  }
  if (
    !isDemanded &&
    !DEMANDED_BEFORE.test(before) &&
    !DEMANDED_AFTER.test(after) &&
    !isUpheld({before, after}) &&
    !isDemandedOnPain(mention)
  ) {
    return null;
  }
  const aboveUsd = priceCondition(mention);
  if (aboveUsd) {
    return {required: true, aboveUsd};
  }
  const isInDoubt =
    (isConditional(mention) && !/\bunless (?:\w+ ){0,2}accompanied/i.test(before)) ||
    DEMANDED_IN_PART.test(before.slice(-60) + after.slice(0, 60));
  return isInDoubt ? null : {required: true};
}
