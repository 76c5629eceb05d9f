import type {Bid} from '@bidfinder/core/api/bids';
import type {BidderLimit} from '@bidfinder/core/api/facts';
import {topOfRange, type UsdRange} from '@bidfinder/core/units/money';
import {narrows} from '../facts/comparisons';
import type {Findings} from '../facts/findings';

type Marks = Pick<Bid, 'whoMayBid' | 'mandatoryVisitOn' | 'deadlineWithdrawn'>;
type ValueFields = Pick<Bid, 'valueUsd' | 'valueLowUsd' | 'valueHighUsd'>;

/** What a job's public attachments put on its card. A field that is left out follows the notice. */
export type DocumentValue = Partial<UsdRange> & Marks;

const LIMIT_OF_CODE: [RegExp, BidderLimit][] = [
  [/^(?:8AN|HZS|SDVOSBS|VSS|(?:ED)?WOSBSS)$/, 'sole_source'],
  [/^8A$/, '8a'],
  [/^HZC$/, 'hubzone'],
  [/^SDVOSBC$/, 'sdvosb'],
  [/^VSA$/, 'vosb'],
  [/^(?:ED)?WOSB$/, 'wosb'],
  [/^(?:IEE|ISBEE|BICIV)$/, 'native'],
  [/^SB[AP]$/, 'small'],
];

/** The narrower of what the text and the feed's code say. */
function narrowerLimit(said: BidderLimit | undefined, setAside: string | null): BidderLimit | null {
  const coded = LIMIT_OF_CODE.find(([code]) => code.test(setAside?.toUpperCase() ?? ''))?.[1];
  const codeIsNarrower = coded && (!said || said === 'anyone' || narrows(coded, said));
  return codeIsNarrower ? coded : (said ?? null);
}

function valueFields(range: UsdRange | null): ValueFields {
  return {
    valueUsd: topOfRange(range),
    valueLowUsd: range?.lowUsd ?? null,
    valueHighUsd: range?.highUsd ?? null,
  };
}

/** The fields of a card that are read from text. */
export function cardFields(found: Findings, setAside: string | null): ValueFields & Marks {
  return {
    ...valueFields(found.value),
    whoMayBid: narrowerLimit(found.whoMayBid?.limit, setAside),
    mandatoryVisitOn: (found.siteVisit?.mandatory && found.siteVisit.date) || null,
    deadlineWithdrawn: found.deadlineNote !== null,
  };
}

export function documentValueOf(card: ValueFields & Marks): DocumentValue {
  const {valueLowUsd, valueHighUsd, whoMayBid, mandatoryVisitOn, deadlineWithdrawn} = card;
  return {
    lowUsd: valueLowUsd,
    highUsd: valueHighUsd,
    whoMayBid,
    mandatoryVisitOn,
    deadlineWithdrawn,
  };
}

/** Only what the files change is stored, so the rest goes on following the notice. */
export function beyondTheNotice(read: DocumentValue, notice: DocumentValue): DocumentValue | null {
  const differs = (key: keyof DocumentValue): boolean => read[key] !== notice[key];
  const changed = (Object.keys(read) as (keyof DocumentValue)[]).filter(key =>
    key.endsWith('Usd') ? differs('lowUsd') || differs('highUsd') : differs(key),
  );
  return changed.length > 0 ? Object.fromEntries(changed.map(key => [key, read[key]])) : null;
}

/** What was read with a job's attachments goes before what its notice alone says. */
export function withDocumentValue(card: Bid, value: DocumentValue | null): Bid {
  if (!value) {
    return card;
  }
  const {lowUsd, highUsd, ...marks} = value;
  const hasRange = lowUsd !== undefined && highUsd !== undefined;
  return {...card, ...(hasRange && valueFields({lowUsd, highUsd})), ...marks};
}
