import type {Facts} from '@bidfinder/core/api/facts';
import {CHANGE} from './changes';
import type {Findings} from './findings';
import {namesOfferForm} from './forms';
import type {Quoted} from './mentions';

/** The later fact, unless it only repeats the earlier one with the detail left out. */
function newer<T extends Quoted>(
  earlier: T | null,
  later: T | null,
  isDetailed: (fact: T) => boolean = () => true,
): T | null {
  if (!earlier || !later) {
    return later ?? earlier;
  }
  return isDetailed(later) || !isDetailed(earlier) || CHANGE.test(later.quote) ? later : earlier;
}

/** A visit that is only moved stays mandatory, and keeps the earlier words that say so. */
function newerVisit(earlier: Facts['siteVisit'], later: Facts['siteVisit']): Facts['siteVisit'] {
  const isOnAttendance = later?.date === null && later.mandatory !== null && earlier?.date;
  const visit = isOnAttendance
    ? earlier
    : newer(earlier, later, ({date, offered}) => date !== null || !offered);
  const rule = [later, earlier].find(each => each && each.mandatory !== null);
  if (!visit?.offered || !rule || rule === visit) {
    return visit;
  }
  const {mandatory, quote, source, attendance = {quote, source}} = rule;
  return {...visit, mandatory, attendance};
}

/** `later` is from an amendment or a newer version, and wins wherever it speaks. */
export function mergeFacts(earlier: Findings, later: Findings): Findings {
  const keepsOfferForm = earlier.forms && !namesOfferForm(later.forms?.names ?? []);
  return {
    ...later,
    value: newer(earlier.value, later.value),
    siteVisit: newerVisit(earlier.siteVisit, later.siteVisit),
    questionsDue: newer(earlier.questionsDue, later.questionsDue),
    performance: newer(earlier.performance, later.performance, ({days}) => days !== null),
    bonds: newer(earlier.bonds, later.bonds),
    bidGuarantee: newer(
      earlier.bidGuarantee,
      later.bidGuarantee,
      ({required, percent}) => !required || percent !== null,
    ),
    wages: newer(earlier.wages, later.wages),
    liquidatedDamages: newer(
      earlier.liquidatedDamages,
      later.liquidatedDamages,
      ({perDayUsd}) => perDayUsd !== null,
    ),
    // An amendment's own SF 30 comes on top of the offer form, and does not replace it.
    forms: keepsOfferForm ? earlier.forms : later.forms,
    submission: newer(
      earlier.submission,
      later.submission,
      ({method, to}) => to !== null || method !== earlier.submission?.method,
    ),
  };
}
