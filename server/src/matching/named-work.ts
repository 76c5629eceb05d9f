import type {Trade} from '@bidfinder/core/profile/trades';
import {firstWith, type Mention} from './mentions';
import type {Evidence} from './purchase';

/** The mentions that show whose work a notice is. One with no trade is work outside the ten. */
export type NamedWork = {mentions: Mention[]; from: 'title' | 'description'};

const MENTIONS_TO_STAND_OUT = 3;
const SHARE_TO_STAND_OUT = 0.7;
const SHARE_UNDER_OWN_CODE = 0.3;

const namesWork = ({sense, aside}: Mention): boolean =>
  !aside && (sense === 'work' || sense === 'action' || sense === 'otherWork');

function namedInTitle({title, naics, product}: Evidence): Mention[] {
  const plain = title.filter(namesWork);
  const namesNoTrade = naics.meant.length === 0 || naics.catchAll;
  const backed = (trade: Trade | null): boolean =>
    trade !== null &&
    (naics.hinted.includes(trade) || (namesNoTrade && product.hinted.includes(trade)));
  // A machine tool has a cooling loop too, and a dam has gates.
  const isOthersEquipment = product.otherWork && (naics.meant.length === 0 || naics.catchAll);
  const weak = title.filter(
    ({sense, trade, aside}) =>
      !aside &&
      !isOthersEquipment &&
      ((sense === 'alone' && naics.kind !== 'goods') ||
        ((sense === 'alone' || sense === 'hint') && backed(trade))),
  );
  if (plain.length > 0) {
    // A trade keeps its own code on a weak word or an aside, unless the work named shares the code.
    const codeIsTaken = plain.some(({trade}) => !trade || naics.meant.includes(trade));
    const own = [...title.filter(({aside}) => aside), ...weak].filter(
      ({trade}) => trade && naics.meant.includes(trade),
    );
    return codeIsTaken || naics.catchAll ? plain : [...plain, ...own];
  }
  const special = weak.filter(({trade}) => trade !== 'general');
  const best = special.length > 0 ? special : weak;
  return firstWith(best, 'alone') ? best.filter(({sense}) => sense === 'alone') : best;
}

/** A renovation's description lists every trade, so a trade counts only when it stands out. */
function namedInDescription({description, naics}: Evidence): Mention[] {
  const isOwn = (trade: Trade | null): boolean =>
    trade !== null && naics.meant.includes(trade) && !naics.catchAll;
  const named = description().filter(
    mention => namesWork(mention) || (mention.sense === 'alone' && isOwn(mention.trade)),
  );
  const counts = new Map<Trade | null, number>();
  named.forEach(({trade}) => counts.set(trade, (counts.get(trade) ?? 0) + 1));
  return named.filter(({trade}) => {
    const count = counts.get(trade)!;
    return isOwn(trade)
      ? count >= named.length * SHARE_UNDER_OWN_CODE
      : count >= MENTIONS_TO_STAND_OUT && count >= named.length * SHARE_TO_STAND_OUT;
  });
}

/** The title decides. The description speaks only for a vague title on work that a trade may do. */
export function findNamedWork(evidence: Evidence): NamedWork {
  const {naics, product} = evidence;
  const inTitle = namedInTitle(evidence);
  const mayBeTradeWork =
    naics.kind === 'construction' || naics.meant.length > 0 || product.hinted.length > 0;
  return inTitle.length > 0 || !mayBeTradeWork
    ? {mentions: inTitle, from: 'title'}
    : {mentions: namedInDescription(evidence), from: 'description'};
}
