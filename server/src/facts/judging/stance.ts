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
  String.raw`\b(?:no(?! later| less| more|\.| \d)|neither|nor|waive[sd]?|waiving|exempt from|remov(?:e[sd]?|ing)|delet(?:e[sd]?|ing)|eliminat\w+|prohibits?|rescind\w*|other than)\b(?: [\w/&()-]+,?){0,8}? $|${NOT}(?: [\w/&()'’-]+,?){0,14} $`,
  'i',
);
/** A denial reaches no further than the next verb that has a subject of its own. */
const NEW_STATEMENT =
  /\b(?:and|so|therefore|because|since|as),? (?:\S+ ){0,4}(?:is|are|shall|must|will)\b|\b(?:shall|must|please)\b(?! not)|: /gi;
const DENIED_AFTER = new RegExp(
  String.raw`^(?:[^.:]{0,110}?(?:${NOT} (?:be |being |been |going to be )?(?:\w+ly )?(?:requir|need|necessar|applica|apply|accept|allow|permit|authoriz|use[d ]|utiliz|assess|impos|includ|consider|retriev|a requirement)|\b(?:is|are|was|been|be) (?:hereby |now )?(?:waived|deleted|removed|rescinded|prohibited|unnecessary|inapplicable|unacceptable|optional))|s?(?: \([^)]{1,30}\))?(?: (?:is )?required| requirements?| applies)? ?[:?–-]? ?(?:[☒☑] ?|\[x\] ?)?(?:(?<=[:?–☒☑\]-] ?|required )no(?=[,;]|\.(?! ?\d)| ?$| [A-Z☒☑])|none|n\/a|not (?:applicable|required)|waived)(?![a-z]))`,
  'i',
);
const AFFIRMED_FIRST =
  /\b(?:is|are|be) (?:required|applicable)|\b(?:shall|must|will) be (?!required)|\bappl(?:y|ies)\b(?<!not apply)|\b(?:that|which|who|if|unless|or)\b (?:\S+ ){0,3}not\b/i;

/** "An offer without it will be rejected" demands it. */
const LACKING =
  /\b(?:without|lacking|missing|omit\w*|fail(?:s|ure|ing)? to|not (?:\w+ )?(?:include|contain|accompanied|submit|provide|furnish|attend|have))\b[^.]{0,170}$/i;
const PENALTY =
  /\b(?:reject|non-? ?(?:responsive|compliant)|ineligible|not (?:be )?(?:considered|eligible|evaluated|accepted)|unacceptable|disqualif|eliminated|excluded)/i;

export const isDemandedOnPain = (mention: Mention): boolean =>
  LACKING.test(mention.before) &&
  PENALTY.test(sentenceOf(mention)) &&
  !/\bnot (?:be )?(?:\w+ ){0,4}(?:reject|disqualif|exclud|ineligible|non-?responsive)/i.test(
    sentenceOf(mention),
  );

export function isDenied(mention: Mention): boolean {
  const {before, after} = statementOf(mention);
  const denial = DENIED_AFTER.exec(after)?.[0];
  const lead = before.slice(-130);
  return (
    (DENIED_BEFORE.test(afterLast(lead, NEW_STATEMENT) ?? lead) ||
      (denial !== undefined && !AFFIRMED_FIRST.test(denial))) &&
    !isDemandedOnPain(mention)
  );
}

const CONDITION_BEFORE =
  /\b(?:if(?! (?:awarded|selected|successful|interested|(?:you|your (?:firm|company)) (?:are interested|is interested|wish|would|plan|intend|choose|want)))|when(?! (?:combined|submitting|responding|preparing))|whenever|where(?! (?:the )?work)|unless|in the event|whether|should (?:the|an?|any) |depending|to determine|reserves the right|business(?:es)? only(?=:))\b/i;
const CONDITION_AFTER =
  /^[^.]{0,90}?\b(?:(?:if|when|where|as) (?:applicable|required|necessary|requested|needed|any)\b|only (?:if|when|where|after)\b|upon request|(?:required|appl(?:y|ies)|needed) (?:if|when|where)(?! submitting))/i;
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
  /\b(?:appli(?:es|cable)|apply|used|required|included?|insert(?:ed)?|only)\b[^.]{0,25}\b(?:to|on|in|for|where|when|if)\b[^.]{0,90}$|\b(?:sub)?(?:contracts|orders|acquisitions|awards|solicitations|procurements|actions|projects|(?:each|any) (?:project|contract))\b[^.]{0,70}$/i;
const COMPARED_BEFORE =
  /\b(?:than|over|above|exceed\w*|excess of|at least|below|under)\b[^.]{0,12}$/i;
const COMPARED_AFTER = /^[^.]{0,25}?\b(?:or|and) (?:more|greater|longer|above|over|less|higher)\b/i;

/** Whether a figure is the line at which some rule starts to apply, and so not this job's own. */
export const isThreshold = ({before, after}: Mention): boolean =>
  (COMPARED_BEFORE.test(before.slice(-30).replace(/later than/i, '')) ||
    COMPARED_AFTER.test(after)) &&
  (APPLICABILITY.test(before.slice(-140)) || CONDITION_BEFORE.test(before.slice(-140)));

const ABOVE_PRICE =
  /\b(?:exceed(?:s|ing)?|over|above|greater than|more than|excess of) (?=\$)|\bunless\b[^$]{0,50}(?=\$[\d,.]+ or less)|(?=\$[\d,.]+k? (?:or|and) (?:more|greater|above|over))/gi;
const CAP = /\b(?:not?|never|cap(?:ped)?|maximum|up to)\b(?: \w+){0,3} $|\bwhichever\b/i;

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
  String.raw`${NOT} (?:be )?(?:(?:required|obligated|asked|expected|necessary|need|have) to \w+|requir(?:e|ing)\b|need\b|ask(?:ing)? for|request(?:ing)?\b)|\bexempt from\b|\bno obligation\b|\bneed not\b|\bdo not (?:send|submit|furnish) (?:an? )?(?:\w+ )?$|\bno (?:\w+ )?(?:requirement|need)s? (?:for|to)\b|\b(?:waiv|remov|delet|eliminat|rescind)\w+|(?:^|\band )not an? (?:\w+ )?$|\bthere (?:is|are|will be) no\b|\bthere will not be\b`,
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

/** Whether a denial says that the thing is not needed. "Faxed bonds are not accepted" does not. */
function isLifted(mention: Mention): boolean {
  const {before, after} = statementOf(mention);
  const lead = before.slice(-130);
  const isSaid =
    LIFTED_BEFORE.test(lead) ||
    LIFTED_AFTER.test(after.slice(0, 130)) ||
    (/\b(?:no|neither|nor)\b/i.test(lead) && NONE_IS.test(after));
  return (
    isSaid && !QUALIFIED.test(lead.slice(-70) + after.slice(0, 110)) && !isConditional(mention)
  );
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
    return isLifted(mention) ? {required: false} : null;
  }
  if (
    !isDemanded &&
    !DEMANDED_BEFORE.test(before) &&
    !DEMANDED_AFTER.test(after) &&
    !isDemandedOnPain(mention)
  ) {
    return null;
  }
  const aboveUsd = priceCondition(mention);
  if (aboveUsd) {
    return {required: true, aboveUsd};
  }
  return isConditional(mention) ? null : {required: true};
}
