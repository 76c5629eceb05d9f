export const TRADES = [
  'hvac',
  'roofing',
  'flooring',
  'fencing',
  'welding',
  'painting',
  'electrical',
  'plumbing',
  'concrete',
  'general',
] as const;

export type Trade = (typeof TRADES)[number];

export const TRADE_LABELS: Record<Trade, string> = {
  hvac: 'HVAC',
  roofing: 'Roofing',
  flooring: 'Flooring',
  fencing: 'Fencing',
  welding: 'Welding',
  painting: 'Painting',
  electrical: 'Electrical',
  plumbing: 'Plumbing',
  concrete: 'Concrete',
  general: 'General',
};

/** Each trade's 2022 NAICS codes. A notice under one of them is in that trade's `bids`. */
export const TRADE_CODES: Record<Trade, readonly string[]> = {
  hvac: ['238220'],
  roofing: ['238160'],
  flooring: ['238330', '238340'],
  fencing: ['238990'],
  welding: ['238190', '811310', '238120'],
  painting: ['238320'],
  electrical: ['238210'],
  plumbing: ['238220'],
  concrete: ['238110'],
  general: ['236220', '236210', '236118'],
};

/** The trade as it reads inside a sentence: "2 roofing bids", "2 HVAC bids". */
export function tradeInSentence(trade: Trade): string {
  return trade === 'hvac' ? TRADE_LABELS.hvac : trade;
}

/** A profile's trades, the main one first. One that an earlier release stored has only `trade`. */
export function tradesOf(profile: {
  trade: Trade | null;
  trades?: readonly Trade[];
}): readonly Trade[] {
  return profile.trades ?? (profile.trade ? [profile.trade] : []);
}
